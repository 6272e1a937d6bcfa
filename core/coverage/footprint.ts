import { CELL_M } from "./ground";
import type { Swath } from "./swaths";

/** The cells whose centres a convex shape holds: a `from, to` pair of columns for each row from `top`. */
export interface Footprint {
  top: number;
  spans: number[];
}

const ARC_STEP = Math.PI / 12;

/** `corners` is x, y, x, y and so on, clockwise as seen with rows running down. */
const fillConvex = (corners: number[]): Footprint => {
  let top = Infinity;
  let bottom = -Infinity;
  for (let index = 1; index < corners.length; index += 2) {
    const row = Math.ceil(corners[index]! - 0.5);
    top = Math.min(top, row);
    bottom = Math.max(bottom, row);
  }
  const spans = new Array<number>(2 * (bottom - top)).fill(0);
  for (let index = 0; index < corners.length; index += 2) {
    const x1 = corners[index]!;
    const y1 = corners[index + 1]!;
    const x2 = corners[(index + 2) % corners.length]!;
    const y2 = corners[(index + 3) % corners.length]!;
    const side = y2 > y1 ? 1 : 0;
    const slope = (x2 - x1) / (y2 - y1);
    const end = Math.ceil(Math.max(y1, y2) - 0.5);
    for (let row = Math.ceil(Math.min(y1, y2) - 0.5); row < end; row++) {
      spans[2 * (row - top) + side] =
        Math.ceil(x1 + (row + 0.5 - y1) * slope - 0.5) | 0;
    }
  }
  return { top: top | 0, spans };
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

const headingOf = ({ from, to }: Swath): number =>
  Math.atan2(to[1] - from[1], to[0] - from[0]);

/** The fan that the implement's outer half sweeps where two strips meet at an angle. */
export const joinOf = (previous: Swath, swath: Swath): Footprint => {
  const heading = headingOf(previous);
  const turn =
    ((headingOf(swath) - heading + 3 * Math.PI) % (2 * Math.PI)) - Math.PI;
  const start = turn > 0 ? heading - Math.PI / 2 : heading + Math.PI / 2 + turn;
  const steps = Math.ceil(Math.abs(turn) / ARC_STEP) || 1;
  const radius = Math.min(previous.widthM, swath.widthM) / 2 / CELL_M;
  const [x, y] = swath.from;
  const corners = [x, y];
  for (let step = 0; step <= steps; step++) {
    const angle = start + (Math.abs(turn) * step) / steps;
    corners.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  }
  return fillConvex(corners);
};
