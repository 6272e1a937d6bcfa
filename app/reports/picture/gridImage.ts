import {
  boundsOf,
  type Point,
  type Polygon,
} from "@fencerow/core/geometry/shapes";
import { resample } from "@fencerow/core/grid/derive";
import {
  cellToLonLat,
  type Grid,
  latticeCorners,
  lonLatToCell,
} from "@fencerow/core/grid/grid";
import type { ColourScale } from "@fencerow/core/grid/scales";
import { sort } from "d3-array";
import { gridPicture } from "../../layers/gridPicture";
import { type Markup, trusted, xml } from "../markup";
import type { Frame } from "./frame";

export interface PaintedLayer {
  grid: Grid;
  scale: ColourScale;
}

/** The part of a grid that the frame shows, thinned to about `maxCells`. Null when none of it shows. */
const partInFrame = (
  grid: Grid,
  frame: Frame,
  maxCells: number,
): Grid | null => {
  const [left, top, right, bottom] = boundsOf(
    frame.corners.map((corner) => lonLatToCell(grid.placing, corner)),
  );
  const column = Math.max(0, Math.floor(left) - 1);
  const row = Math.max(0, Math.floor(top) - 1);
  const columns = Math.min(grid.width, Math.ceil(right) + 1) - column;
  const rows = Math.min(grid.height, Math.ceil(bottom) + 1) - row;
  if (columns <= 0 || rows <= 0) return null;

  const shrink = Math.max(1, Math.sqrt((columns * rows) / maxCells));
  const width = Math.ceil(columns / shrink);
  const height = Math.ceil(rows / shrink);
  const across = columns / width;
  const down = rows / height;
  const [lon, lat] = cellToLonLat(grid.placing, [column, row]);
  const [, lonPerColumn, lonPerRow, , latPerColumn, latPerRow] = grid.placing;
  return resample(grid, {
    width,
    height,
    placing: [
      lon,
      lonPerColumn * across,
      lonPerRow * down,
      lat,
      latPerColumn * across,
      latPerRow * down,
    ],
  });
};

/** The upright rectangle inside a slightly turned grid, so that a backdrop ends in straight edges. */
export const uprightRectangle = (grid: Grid, frame: Frame): Markup => {
  const corners = latticeCorners(grid).map(frame.toPixel);
  const [, left = 0, right = 0] = sort(corners.map(([x]) => Math.round(x)));
  const [, top = 0, bottom = 0] = sort(corners.map(([, y]) => Math.round(y)));
  return xml`<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}"/>`;
};

/** A painted grid, placed by its whole affine: a satellite's rows don't run due east. */
export const gridImage = (
  layer: PaintedLayer,
  frame: Frame,
  maxCells: number,
  boundary?: Polygon,
): Markup | null => {
  const grid = partInFrame(layer.grid, frame, maxCells);
  if (!grid) return null;
  const { width, height, placing } = grid;
  const corner = (cell: Point): Point =>
    frame.toPixel(cellToLonLat(placing, cell));
  const [x, y] = corner([0, 0]);
  const [rightX, rightY] = corner([width, 0]);
  const [bottomX, bottomY] = corner([0, height]);
  const matrix = [
    (rightX - x) / width,
    (rightY - y) / width,
    (bottomX - x) / height,
    (bottomY - y) / height,
    x,
    y,
  ].map((term) => term.toFixed(5));
  const picture = trusted(gridPicture(grid, layer.scale, boundary));
  const rendering = layer.scale.kind === "trueColour" ? "auto" : "pixelated";
  return xml`<image width="${width}" height="${height}" preserveAspectRatio="none"
    transform="matrix(${matrix.join(" ")})" style="image-rendering:${rendering}" href="${picture}"/>`;
};
