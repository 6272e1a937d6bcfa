import { innerPoint } from "../geometry/innerPoint";
import type { Polygon } from "../geometry/shapes";
import { type Lattice, lonLatToCell, polygonMask } from "../grid/grid";
import {
  type PixelLattice,
  placeWindow,
  type SceneWindow,
  unproject,
  windowOver,
} from "./sceneWindow";

/** Each cloud pixel also spoils this much round it, so cloud is looked for this far outside a field. */
export const CLOUD_RIM_M = 40;

// A field fitted to a phone's map leaves ground showing round it: most at the sides
// on the field's page, and most above and below at full screen.
const VIEW_WIDTH_PER_LONG_SIDE = 1.7;
const VIEW_HEIGHT_PER_WIDTH = 2.3;
const VIEW_HEIGHT_PER_HEIGHT = 1.4;
const SMALLEST_VIEW_M = 900;

/** The pixels that every date of one field is read on. */
export interface FieldFrame {
  window: SceneWindow;
  lattice: Lattice;
  /** The cells whose centres lie in the field. */
  cells: Uint32Array;
  colourWindow: SceneWindow;
  colourLattice: Lattice;
}

const viewAround = (pixels: PixelLattice, field: SceneWindow): SceneWindow => {
  const widthM = field.width * field.cellM;
  const heightM = field.height * field.cellM;
  const viewWidthM = Math.max(
    SMALLEST_VIEW_M,
    Math.max(widthM, heightM) * VIEW_WIDTH_PER_LONG_SIDE,
  );
  const viewHeightM = Math.max(
    SMALLEST_VIEW_M,
    widthM * VIEW_HEIGHT_PER_WIDTH,
    heightM * VIEW_HEIGHT_PER_HEIGHT,
  );
  const corners = [-1, 1].map((sign) =>
    unproject(field.epsg, [
      field.west + (widthM + sign * viewWidthM) / 2,
      field.north - (heightM + sign * viewHeightM) / 2,
    ]),
  );
  return windowOver(pixels, corners);
};

const cellsInside = (lattice: Lattice, boundary: Polygon): Uint32Array => {
  const mask = polygonMask(lattice, boundary);
  const cells: number[] = [];
  for (let cell = 0; cell < mask.length; cell++)
    if (mask[cell]) cells.push(cell);
  if (cells.length > 0) return new Uint32Array(cells);
  // A strip narrower than a pixel takes the pixel that it lies on.
  const [column, row] = lonLatToCell(lattice.placing, innerPoint(boundary));
  return Uint32Array.of(Math.floor(row) * lattice.width + Math.floor(column));
};

export const fieldFrame = (
  pixels: PixelLattice,
  boundary: Polygon,
): FieldFrame => {
  const window = windowOver(pixels, boundary.coordinates[0] ?? [], {
    marginM: CLOUD_RIM_M,
  });
  const lattice = placeWindow(window);
  const colourWindow = viewAround(pixels, window);
  return {
    window,
    lattice,
    cells: cellsInside(lattice, boundary),
    colourWindow,
    colourLattice: placeWindow(colourWindow),
  };
};
