import { localPlane } from "../geometry/localPlane";
import { M2_PER_HA } from "../geometry/measure";
import { forEachSpan } from "../geometry/scanline";
import { distanceToSegment } from "../geometry/segment";
import {
  boundsOf,
  centreOf,
  type LonLat,
  type Point,
  type Polygon,
  polygonBounds,
} from "../geometry/shapes";
import {
  cellToLonLat,
  type Lattice,
  lonLatToCell,
  MAX_GRID_CELLS,
  type Placing,
} from "../grid/grid";
import { slantOf } from "./slant";

export const CELL_M = 0.5;
export const CELL_HA = (CELL_M * CELL_M) / M2_PER_HA;

const BAND_ROWS = 256;
const NO_SPANS: number[] = [];

/** A field on its 0.5 m lattice. The lattice depends on the boundary alone, so a season's jobs share it. */
export interface Ground extends Lattice {
  /** The columns of one row that are in the field, as `from, to` pairs in one list. */
  spansAt: (row: number) => readonly number[];
  holds: (column: number, row: number) => boolean;
  /** Whether a point, in cells, is in the field or no further than this from it. */
  isWithin: (point: Point, metres: number) => boolean;
}

/** Turned to follow the field's sides. Passes along rows or columns are the quickest to lay, and draw with no steps. */
const latticeOver = (boundary: Polygon): Lattice => {
  const centre = centreOf(polygonBounds(boundary));
  const { metresPerLon, metresPerLat, toMetres } = localPlane(centre);
  const outline = boundary.coordinates[0]!;
  const slant = (slantOf(outline.map(toMetres)) * Math.PI) / 180;
  const [cos, sin] = [CELL_M * Math.cos(slant), CELL_M * Math.sin(slant)];
  const placedAt = ([lon, lat]: LonLat): Placing => [
    lon,
    cos / metresPerLon,
    sin / metresPerLon,
    lat,
    sin / metresPerLat,
    -cos / metresPerLat,
  ];
  const centred = placedAt(centre);
  const [left, top, right, bottom] = boundsOf(
    outline.map((point) => lonLatToCell(centred, point)),
  );
  return {
    width: Math.ceil(right - left),
    height: Math.ceil(bottom - top),
    placing: placedAt(cellToLonLat(centred, [left, top])),
  };
};

export const groundOf = (boundary: Polygon): Ground => {
  const { width, height, placing } = latticeOver(boundary);
  const rings = boundary.coordinates.map((ring) =>
    ring.map((point) => lonLatToCell(placing, point)),
  );

  // Rows are scanned a band at a time as they are needed, so one sample costs the same in any size of field.
  const bands = new Array<number[][]>(Math.ceil(height / BAND_ROWS));
  const scanBand = (top: number): number[][] => {
    const rows = new Array<number[]>(BAND_ROWS).fill(NO_SPANS);
    forEachSpan(
      rings.map((ring) => ring.map(([x, y]): Point => [x, y - top])),
      { width, height: BAND_ROWS },
      (row, from, to) => {
        if (rows[row] === NO_SPANS) rows[row] = [from, to];
        else rows[row]!.push(from, to);
      },
    );
    return rows;
  };
  const spansAt = (row: number): number[] => {
    if (row < 0 || row >= height) return NO_SPANS;
    const band = (row / BAND_ROWS) | 0;
    const top = band * BAND_ROWS;
    return (bands[band] ??= scanBand(top))[row - top]!;
  };

  const holds = (x: number, y: number): boolean => {
    const spans = spansAt(Math.floor(y) | 0);
    for (let at = 0; at < spans.length; at += 2) {
      if (x < spans[at + 1]!) return x >= spans[at]!;
    }
    return false;
  };
  const isNearEdge = (point: Point, metres: number): boolean => {
    const [x, y] = point;
    const reach = metres / CELL_M;
    if (x < -reach || y < -reach || x > width + reach || y > height + reach)
      return false;
    return rings.some((ring) =>
      ring.some(
        (to, index) =>
          index > 0 && distanceToSegment(point, ring[index - 1]!, to) <= reach,
      ),
    );
  };
  const isWithin = (point: Point, metres: number): boolean =>
    holds(point[0], point[1]) || isNearEdge(point, metres);

  return { width, height, placing, spansAt, holds, isWithin };
};

/** A lattice small enough for a phone, whose cells are `step` by `step` of the ground's. */
export const coarseLattice = (
  ground: Ground,
  minCellM: number,
): { lattice: Lattice; step: number } => {
  let step = Math.ceil(minCellM / CELL_M);
  while (
    Math.ceil(ground.width / step) * Math.ceil(ground.height / step) >
    MAX_GRID_CELLS
  )
    step++;
  return {
    step,
    lattice: {
      width: Math.ceil(ground.width / step),
      height: Math.ceil(ground.height / step),
      placing: ground.placing.map((term, index) =>
        index % 3 === 0 ? term : term * step,
      ) as Placing,
    },
  };
};
