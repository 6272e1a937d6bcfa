import { CELL_M } from "./ground";
import type { Swath } from "./swaths";

/**
 * The cells whose centres a convex shape holds: a `from, to` pair of columns for each row from `top`.
 * A job has a hundred thousand shapes, so a footprint is traced over again instead of being made anew.
 */
export interface Footprint {
  top: number;
  bottom: number;
  left: number;
  right: number;
  spans: Int32Array;
}

export const ARC_STEP = Math.PI / 12;
const ARC_STEP_COSINE = Math.cos(ARC_STEP);

export const newFootprint = (): Footprint => ({
  top: 0,
  bottom: 0,
  left: 0,
  right: 0,
  spans: new Int32Array(),
});

export const cellsOf = ({ top, bottom, spans }: Footprint): number => {
  let cells = 0;
  for (let at = 0; at < 2 * (bottom - top); at += 2)
    cells += spans[at + 1]! - spans[at]!;
  return cells;
};

/** A hair past the middle of a cell, so that rounding never decides which side of an edge at a round position it is on. */
export const CENTRE = 0.5000001;

/** The first cell whose centre is at or past a position. */
export const cellFrom = (position: number): number =>
  Math.ceil(position - CENTRE) | 0;

/** The outline being traced: x, y, x, y and so on, clockwise as seen with rows running down. The widest fan has 14 corners. */
const corners = new Float64Array(32);

const setCorner = (index: number, x: number, y: number): void => {
  corners[2 * index] = x;
  corners[2 * index + 1] = y;
};

const traceConvex = (footprint: Footprint, cornerCount: number): void => {
  const length = 2 * cornerCount;
  let x1 = corners[length - 2]!;
  let y1 = corners[length - 1]!;
  let row1 = cellFrom(y1);
  let left = cellFrom(x1);
  let right = left;
  let top = row1;
  let bottom = row1;
  for (let index = 0; index < length - 2; index += 2) {
    const column = cellFrom(corners[index]!);
    const row = cellFrom(corners[index + 1]!);
    left = Math.min(left, column);
    right = Math.max(right, column);
    top = Math.min(top, row);
    bottom = Math.max(bottom, row);
  }
  footprint.left = left;
  footprint.right = right;
  footprint.top = top;
  footprint.bottom = left === right ? top : bottom;
  if (footprint.bottom === top) return;
  if (footprint.spans.length < 2 * (bottom - top))
    footprint.spans = new Int32Array(4 * (bottom - top));

  const { spans } = footprint;
  for (let index = 0; index < length; index += 2) {
    const x2 = corners[index]!;
    const y2 = corners[index + 1]!;
    const row2 = cellFrom(y2);
    if (row1 !== row2) {
      const first = Math.min(row1, row2);
      const slope = (x2 - x1) / (y2 - y1);
      const end = 2 * (Math.max(row1, row2) - top);
      let x = x1 + (first + CENTRE - y1) * slope;
      let at = 2 * (first - top) + (row2 > row1 ? 1 : 0);
      for (; at < end; at += 2, x += slope) spans[at] = cellFrom(x);
    }
    x1 = x2;
    y1 = y2;
    row1 = row2;
  }
};

/** A swath's flat-ended strip. The swath must have moved. */
export const traceStrip = (
  footprint: Footprint,
  { from, to, widthM, lengthM }: Swath,
): void => {
  const half = widthM / 2 / lengthM;
  const x = (to[1] - from[1]) * half;
  const y = (from[0] - to[0]) * half;
  setCorner(0, from[0] + x, from[1] + y);
  setCorner(1, to[0] + x, to[1] + y);
  setCorner(2, to[0] - x, to[1] - y);
  setCorner(3, from[0] - x, from[1] - y);
  traceConvex(footprint, 4);
};

/** The fan that the implement's outer half sweeps where two strips meet at an angle. */
export const traceJoin = (
  footprint: Footprint,
  previous: Swath,
  swath: Swath,
): void => {
  const x = swath.from[0];
  const y = swath.from[1];
  const halfM = Math.min(previous.widthM, swath.widthM) / 2;
  // Both headings, each as long as the fan's radius.
  const x1 = (x - previous.from[0]) * (halfM / previous.lengthM);
  const y1 = (y - previous.from[1]) * (halfM / previous.lengthM);
  const x2 = (swath.to[0] - x) * (halfM / swath.lengthM);
  const y2 = (swath.to[1] - y) * (halfM / swath.lengthM);
  const across = x1 * y2 - y1 * x2;
  const along = x1 * x2 + y1 * y2;
  setCorner(1, x, y);
  if (across > 0) {
    setCorner(0, x + y2, y - x2);
    setCorner(2, x + y1, y - x1);
  } else {
    setCorner(0, x - y1, y + x1);
    setCorner(2, x - y2, y + x2);
  }
  let cornerCount = 3;

  const radius = halfM / CELL_M;
  if (along < radius * radius * ARC_STEP_COSINE) {
    const turn = Math.abs(Math.atan2(across, along));
    const start = Math.atan2(corners[5]! - y, corners[4]! - x);
    const steps = Math.ceil(turn / ARC_STEP);
    for (let step = 1; step < steps; step++) {
      const angle = start + (turn * step) / steps;
      setCorner(
        cornerCount++,
        x + radius * Math.cos(angle),
        y + radius * Math.sin(angle),
      );
    }
  }
  traceConvex(footprint, cornerCount);
};
