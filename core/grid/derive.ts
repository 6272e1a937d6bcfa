import type { Bounds } from "../geometry/shapes";
import {
  cellToLonLat,
  CLOUD,
  type Grid,
  type Lattice,
  lonLatToCell,
  NO_DATA,
} from "./grid";

/** Null when they don't overlap. */
export const sharedBounds = (a: Bounds, b: Bounds): Bounds | null => {
  const shared: Bounds = [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ];
  return shared[0] < shared[2] && shared[1] < shared[3] ? shared : null;
};

/** A north-up lattice that fills the bounds. */
export const latticeOver = (
  [west, south, east, north]: Bounds,
  width: number,
  height: number,
): Lattice => ({
  width,
  height,
  placing: [west, (east - west) / width, 0, north, 0, (south - north) / height],
});

const sameLattice = (a: Lattice, b: Lattice): boolean =>
  a.width === b.width &&
  a.height === b.height &&
  a.placing.every((term, index) => term === b.placing[index]);

/** The grid's value under the centre of each of the lattice's cells. */
export const resample = (grid: Grid, lattice: Lattice): Grid => {
  if (sameLattice(grid, lattice)) return grid;
  const { width, height, placing } = lattice;
  const source = (column: number, row: number) =>
    lonLatToCell(
      grid.placing,
      cellToLonLat(placing, [column + 0.5, row + 0.5]),
    );
  const values = new Float32Array(width * height).fill(NO_DATA);
  for (let row = 0; row < height; row++) {
    const [startX, startY] = source(0, row);
    const [nextX, nextY] = source(1, row);
    for (let column = 0; column < width; column++) {
      const x = Math.floor(startX + column * (nextX - startX));
      const y = Math.floor(startY + column * (nextY - startY));
      if (x >= 0 && y >= 0 && x < grid.width && y < grid.height) {
        values[row * width + column] = grid.values[y * grid.width + x]!;
      }
    }
  }
  return { width, height, placing, values };
};

/** `after` less `before`. Cloud on either date is cloud, and a gap on either is a gap: neither is a drop. */
export const changeBetween = (before: Grid, after: Grid): Grid => {
  const earlier = resample(before, after).values;
  const later = after.values;
  const values = new Float32Array(later.length);
  for (let cell = 0; cell < values.length; cell++) {
    const from = earlier[cell]!;
    const to = later[cell]!;
    values[cell] = from === CLOUD || to === CLOUD ? CLOUD : to - from;
  }
  return { ...after, values };
};
