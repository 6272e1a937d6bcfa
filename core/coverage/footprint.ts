import { CELL_M } from "./ground";
import type { Swath } from "./swaths";

/** The cells whose centres a convex shape holds: a `from, to` pair of columns for each row from `top`. */
export interface Footprint {
  top: number;
  left: number;
  right: number;
  spans: number[];
}

const ARC_STEP = Math.PI / 12;
const NO_CELLS: Footprint = { top: 0, left: 0, right: 0, spans: [] };

/** The first cell whose centre is at or past a position. */
const cellFrom = (position: number): number => Math.ceil(position - 0.5) | 0;

/** `corners` is x, y, x, y and so on, clockwise as seen with rows running down. */
const fillConvex = (corners: number[]): Footprint => {
  let left = cellFrom(corners[0]!);
  let top = cellFrom(corners[1]!);
  let right = left;
  let bottom = top;
  for (let index = 2; index < corners.length; index += 2) {
    const column = cellFrom(corners[index]!);
    const row = cellFrom(corners[index + 1]!);
    left = Math.min(left, column);
    right = Math.max(right, column);
    top = Math.min(top, row);
    bottom = Math.max(bottom, row);
  }
  if (left === right || top === bottom) return NO_CELLS;

  const spans = new Array<number>(2 * (bottom - top));
  let x1 = corners[corners.length - 2]!;
  let y1 = corners[corners.length - 1]!;
  for (let index = 0; index < corners.length; index += 2) {
    const x2 = corners[index]!;
    const y2 = corners[index + 1]!;
    const side = y2 > y1 ? 1 : 0;
    const slope = (x2 - x1) / (y2 - y1);
    const end = cellFrom(side ? y2 : y1);
    for (let row = cellFrom(side ? y1 : y2); row < end; row++) {
      spans[2 * (row - top) + side] = cellFrom(x1 + (row + 0.5 - y1) * slope);
    }
    x1 = x2;
    y1 = y2;
  }
  return { top, left, right, spans };
};

/** A swath's flat-ended strip. The swath must have moved. */
export const stripOf = ({ from, to, widthM, lengthM }: Swath): Footprint => {
  const half = widthM / 2 / lengthM;
  const x = (to[1] - from[1]) * half;
  const y = (from[0] - to[0]) * half;
  // prettier-ignore
  return fillConvex([
    from[0] + x, from[1] + y,
    to[0] + x, to[1] + y,
    to[0] - x, to[1] - y,
    from[0] - x, from[1] - y,
  ]);
};

/** The fan that the implement's outer half sweeps where two strips meet at an angle. */
export const joinOf = (previous: Swath, swath: Swath): Footprint => {
  const x1 = previous.to[0] - previous.from[0];
  const y1 = previous.to[1] - previous.from[1];
  const x2 = swath.to[0] - swath.from[0];
  const y2 = swath.to[1] - swath.from[1];
  const turn = Math.atan2(x1 * y2 - y1 * x2, x1 * x2 + y1 * y2);
  if (turn === 0) return NO_CELLS;

  const heading = Math.atan2(y1, x1);
  const start = turn > 0 ? heading - Math.PI / 2 : heading + Math.PI / 2 + turn;
  const steps = Math.ceil(Math.abs(turn) / ARC_STEP);
  const radius = Math.min(previous.widthM, swath.widthM) / 2 / CELL_M;
  const [x, y] = swath.from;
  const corners = [x, y];
  for (let step = 0; step <= steps; step++) {
    const angle = start + (Math.abs(turn) * step) / steps;
    corners.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  }
  return fillConvex(corners);
};
