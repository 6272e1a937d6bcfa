import type { Point, Polygon } from "@fencerow/core/geometry/shapes";
import { resample } from "@fencerow/core/grid/derive";
import { cellToLonLat, type Grid } from "@fencerow/core/grid/grid";
import type { ColourScale } from "@fencerow/core/grid/scales";
import { gridPicture } from "../../layers/gridPicture";
import { type Markup, trusted, xml } from "../markup";
import type { Frame } from "./frame";

export interface PaintedLayer {
  grid: Grid;
  scale: ColourScale;
}

const coarsened = (grid: Grid, maxCells: number): Grid => {
  const shrink = Math.sqrt(grid.values.length / maxCells);
  if (shrink <= 1) return grid;
  const width = Math.ceil(grid.width / shrink);
  const height = Math.ceil(grid.height / shrink);
  const across = grid.width / width;
  const down = grid.height / height;
  const [lon, lonPerColumn, lonPerRow, lat, latPerColumn, latPerRow] =
    grid.placing;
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

/** A painted grid, placed by its whole affine: a satellite's rows don't run due east. */
export const gridImage = (
  layer: PaintedLayer,
  frame: Frame,
  maxCells: number,
  boundary?: Polygon,
): Markup => {
  const grid = coarsened(layer.grid, maxCells);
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
