import {
  type Bounds,
  boundsAround,
  type Polygon,
} from "@fencerow/core/geometry/shapes";
import type { Grid } from "@fencerow/core/grid/grid";
import { TRUE_COLOUR } from "@fencerow/core/grid/scales";
import type { Format } from "@fencerow/core/units/format";
import { palette } from "../../constants/theme";
import { type Markup, xml } from "../markup";
import { frameAround, outlinePath } from "./frame";
import { gridImage, type PaintedLayer, uprightRectangle } from "./gridImage";
import { northArrow, type PicturePin, pinMarks, scaleMark } from "./mapMarks";

interface MapPictureParts {
  /** In CSS pixels. The picture fills its parent's width, so give that. */
  width: number;
  height: number;
  format: Pick<Format, "units">;
  boundary: Polygon;
  /** The boundary and the pins when left out. */
  view?: Bounds;
  /** True colour, which is not clipped. */
  backdrop?: Grid | null;
  layer?: PaintedLayer | null;
  zones?: readonly Polygon[];
  region?: Polygon | null;
  pins?: readonly PicturePin[];
  /** A small picture: thin lines, and no north arrow or scale. */
  bare?: boolean;
  /** A finer grid is thinned to this many cells. */
  maxCells?: number;
}

// Ids are shared by every picture in a document.
let picturesMade = 0;

export const mapPicture = ({
  width,
  height,
  format,
  boundary,
  view,
  backdrop,
  layer,
  zones = [],
  region,
  pins = [],
  bare = false,
  maxCells = width * height,
}: MapPictureParts): Markup => {
  const frame = frameAround(
    view ??
      boundsAround(
        [{ boundary }],
        pins.map((pin) => pin.point),
      ),
    { width, height },
    view ? 0 : bare ? 8 : 22,
  );
  const clip = `field-${++picturesMade}`;
  const outline = outlinePath(boundary, frame);
  const line = bare ? 1.2 : 2.2;
  const casedLine = (shape: Polygon, colour: string): Markup => {
    const path = outlinePath(shape, frame);
    return xml`<path d="${path}" stroke="${palette.surface}" stroke-width="${line * 1.8}"/>
      <path d="${path}" stroke="${colour}"/>`;
  };

  return xml`<svg class="map" xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <rect width="${width}" height="${height}" fill="${palette.track}"/>
    ${
      backdrop
        ? xml`<clipPath id="${clip}-ground">${uprightRectangle(backdrop, frame)}</clipPath>
          <g clip-path="url(#${clip}-ground)">${gridImage({ grid: backdrop, scale: TRUE_COLOUR }, frame, maxCells)}</g>`
        : xml`<path d="${outline}" fill="${palette.surface}" fill-rule="evenodd"/>`
    }
    ${
      layer &&
      xml`<clipPath id="${clip}"><path d="${outline}" clip-rule="evenodd"/></clipPath>
        <g clip-path="url(#${clip})">${gridImage(layer, frame, maxCells, boundary)}</g>`
    }
    <g fill="none" stroke-width="${line}" stroke-linejoin="round">
      <path d="${outline}" stroke="${backdrop ? palette.surface : palette.text}"/>
      ${zones.map((zone) => casedLine(zone, palette.alert))}
      ${region && casedLine(region, palette.primary)}
    </g>
    ${!bare && [northArrow(frame), scaleMark(frame, format.units)]}
    ${pinMarks(pins, zones, frame)}
  </svg>`;
};
