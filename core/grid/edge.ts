import { contains } from "../geometry/measure";
import type { LonLat, Polygon } from "../geometry/shapes";
import {
  cellToLonLat,
  type Grid,
  lonLatToCell,
  NO_DATA,
  polygonMask,
  valueAt,
} from "./grid";

const NEIGHBOURS = [
  [0, -1],
  [-1, 0],
  [1, 0],
  [0, 1],
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
] as const;

/**
 * A cell belongs to a field when its centre is inside, which leaves slivers along the boundary.
 * Those show, and read out, the value next to them. Means and areas leave them out.
 */
const neighbouringValue = (
  { width, height, values }: Grid,
  column: number,
  row: number,
): number => {
  for (const [across, down] of NEIGHBOURS) {
    const x = column + across;
    const y = row + down;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const value = values[y * width + x]!;
    if (!Number.isNaN(value)) return value;
  }
  return NO_DATA;
};

/** The value drawn at a point: none outside the boundary or in its holes. */
export const valueInField = (
  grid: Grid,
  boundary: Polygon,
  point: LonLat,
): number => {
  if (!contains(boundary, point)) return NO_DATA;
  const value = valueAt(grid, point);
  if (!Number.isNaN(value)) return value;
  const [column = 0, row = 0] = lonLatToCell(grid.placing, point).map(
    Math.floor,
  );
  return contains(
    boundary,
    cellToLonLat(grid.placing, [column + 0.5, row + 0.5]),
  )
    ? NO_DATA
    : neighbouringValue(grid, column, row);
};

const STEPS_PER_CELL = 4;

/** A copy of the grid whose values reach the boundary, for drawing clipped to it. */
export const reachBoundary = (grid: Grid, boundary: Polygon): Grid => {
  const { width, height, placing } = grid;
  const inside = polygonMask(grid, boundary);
  const values = grid.values.slice();
  for (const ring of boundary.coordinates) {
    const corners = ring.map((point) => lonLatToCell(placing, point));
    corners.slice(1).forEach(([toX, toY], index) => {
      const [fromX, fromY] = corners[index]!;
      const steps = Math.ceil(
        Math.hypot(toX - fromX, toY - fromY) * STEPS_PER_CELL,
      );
      for (let step = 0; step < steps; step++) {
        const column = Math.floor(fromX + ((toX - fromX) * step) / steps);
        const row = Math.floor(fromY + ((toY - fromY) * step) / steps);
        if (column < 0 || row < 0 || column >= width || row >= height) continue;
        const cell = row * width + column;
        if (!inside[cell] && Number.isNaN(values[cell])) {
          values[cell] = neighbouringValue(grid, column, row);
        }
      }
    });
  }
  return { ...grid, values };
};
