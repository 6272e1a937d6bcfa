import { sum } from "d3-array";
import { contours } from "d3-contour";
import simplify from "simplify-js";
import type { LonLat, Polygon } from "../geometry/shapes";
import { cellToLonLat, type Lattice } from "../grid/grid";

// Every phone keeps every alert, so a speckled zone is drawn more simply than it is measured.
const MAX_POINTS = 300;
const MAX_HOLES = 12;
const FINEST_TOLERANCE_CELLS = 0.1;

const toDecimetres = (degrees: number): number =>
  Math.round(degrees * 1e6) / 1e6;

const simplifyRings = (rings: number[][][]) => {
  const [outer = [], ...holes] = rings;
  const largest = holes.sort((a, b) => b.length - a.length).slice(0, MAX_HOLES);
  const exact = [outer, ...largest].map((ring) =>
    ring.map(([x, y]) => ({ x: x!, y: y! })),
  );
  for (let tolerance = FINEST_TOLERANCE_CELLS; ; tolerance += 0.5) {
    const simpler = exact
      .map((ring) => simplify(ring, tolerance, true))
      .filter((ring) => ring.length > 3);
    if (sum(simpler, (ring) => ring.length) <= MAX_POINTS) return simpler;
  }
};

/** The outline of side-touching cells. */
export const zoneOutline = (
  { width, placing }: Lattice,
  cells: readonly number[],
): Polygon => {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const cell of cells) {
    left = Math.min(left, cell % width);
    right = Math.max(right, (cell % width) + 1);
    top = Math.min(top, Math.floor(cell / width));
    bottom = Math.max(bottom, Math.floor(cell / width) + 1);
  }
  const columns = right - left;
  const patch = new Array<number>(columns * (bottom - top)).fill(0);
  for (const cell of cells)
    patch[(Math.floor(cell / width) - top) * columns + (cell % width) - left] =
      1;

  const [rings = []] = contours()
    .size([columns, bottom - top])
    .smooth(false)
    .contour(patch, 0.5).coordinates;
  return {
    type: "Polygon",
    coordinates: simplifyRings(rings).map((ring) =>
      ring.map(({ x, y }): LonLat => {
        const [lon, lat] = cellToLonLat(placing, [left + x, top + y]);
        return [toDecimetres(lon), toDecimetres(lat)];
      }),
    ),
  };
};
