import { areaHa, M2_PER_HA } from "../geometry/measure";
import { forEachSpan } from "../geometry/scanline";
import {
  type Bounds,
  cornersOf,
  type LonLat,
  type Point,
  type Polygon,
} from "../geometry/shapes";

/** No grid sent to a phone is larger. */
export const MAX_GRID_CELLS = 250_000;

/** Both markers fail `Number.isFinite`, which is the test for a real value. */
export const NO_DATA = NaN;
export const CLOUD = -Infinity;

/** Affine from a cell's top-left corner to degrees, in GDAL's order. */
export type Placing = [
  lon: number,
  lonPerColumn: number,
  lonPerRow: number,
  lat: number,
  latPerColumn: number,
  latPerRow: number,
];

export interface Lattice {
  width: number;
  height: number;
  placing: Placing;
}

/** Every map layer: numbers, row by row from the top. True colour packs 0xRRGGBB, which a float holds exactly. */
export interface Grid extends Lattice {
  values: Float32Array;
}

export const cellToLonLat = (
  placing: Placing,
  [column, row]: Point,
): LonLat => [
  placing[0] + column * placing[1] + row * placing[2],
  placing[3] + column * placing[4] + row * placing[5],
];

/** `cell` counts row by row, as a grid's values do. */
export const cellCentre = ({ width, placing }: Lattice, cell: number): LonLat =>
  cellToLonLat(placing, [(cell % width) + 0.5, Math.floor(cell / width) + 0.5]);

const determinant = (placing: Placing): number =>
  placing[1] * placing[5] - placing[2] * placing[4];

/** A long loop hands in `cell` to be written over. */
export const lonLatToCell = (
  placing: Placing,
  point: LonLat,
  cell: Point = [NaN, NaN],
): Point => {
  const east = point[0] - placing[0];
  const north = point[1] - placing[3];
  const scale = determinant(placing);
  cell[0] = (east * placing[5] - north * placing[2]) / scale;
  cell[1] = (north * placing[1] - east * placing[4]) / scale;
  return cell;
};

export const valueAt = (grid: Grid, point: LonLat): number => {
  const [column, row] = lonLatToCell(grid.placing, point);
  const inside =
    column >= 0 && row >= 0 && column < grid.width && row < grid.height;
  return inside
    ? grid.values[Math.floor(row) * grid.width + Math.floor(column)]!
    : NO_DATA;
};

export const latticeCorners = ({ width, height, placing }: Lattice): LonLat[] =>
  cornersOf([0, 0, width, height]).map((corner) =>
    cellToLonLat(placing, corner),
  );

export const cellAreaM2 = (lattice: Lattice): number =>
  (areaHa({ type: "Polygon", coordinates: [latticeCorners(lattice)] }) *
    M2_PER_HA) /
  (lattice.width * lattice.height);

/** 1 for each cell whose centre is inside the polygon. */
export const polygonMask = (lattice: Lattice, polygon: Polygon): Uint8Array => {
  const { width, height, placing } = lattice;
  const mask = new Uint8Array(width * height);
  const rings = polygon.coordinates.map((ring) =>
    ring.map((point) => lonLatToCell(placing, point)),
  );
  forEachSpan(rings, lattice, (row, from, to) =>
    mask.fill(1, row * width + from, row * width + to),
  );
  return mask;
};

export const coversBounds = (
  { width, height, placing }: Lattice,
  bounds: Bounds,
): boolean =>
  cornersOf(bounds).every((corner) => {
    const [column, row] = lonLatToCell(placing, corner);
    return column >= 0 && row >= 0 && column <= width && row <= height;
  });
