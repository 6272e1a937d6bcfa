import { innerPoint } from "../geometry/innerPoint";
import { forEachSpan } from "../geometry/scanline";
import type { LonLat, Polygon } from "../geometry/shapes";
import { type Lattice, lonLatToCell } from "../grid/grid";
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
  /** The runs of cells whose centres lie in the field, in pairs: the first cell, and the one after the last. */
  spans: Int32Array;
  cellCount: number;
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

const cellsInside = (
  lattice: Lattice,
  boundary: Polygon,
): Pick<FieldFrame, "spans" | "cellCount"> => {
  const { placing, width } = lattice;
  const toCell = (point: LonLat) => lonLatToCell(placing, point);
  const spans: number[] = [];
  let cellCount = 0;
  const add = (row: number, from: number, to: number) => {
    spans.push(row * width + from, row * width + to);
    cellCount += to - from;
  };
  const rings = boundary.coordinates.map((ring) => ring.map(toCell));
  forEachSpan(rings, lattice, add);
  if (cellCount === 0) {
    // A strip narrower than a pixel takes the pixel that it lies on.
    const [column, row] = toCell(innerPoint(boundary));
    add(Math.floor(row), Math.floor(column), Math.floor(column) + 1);
  }
  return { spans: new Int32Array(spans), cellCount };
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
    ...cellsInside(lattice, boundary),
    colourWindow,
    colourLattice: placeWindow(colourWindow),
  };
};
