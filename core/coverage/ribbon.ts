import { ARC_STEP } from "./footprint";
import { CELL_M } from "./ground";
import type { Sheet } from "./sheet";
import { drawTo, layBetween, MAX_STEPS, newStairs, startAt } from "./stairs";
import type { Swath } from "./swaths";

// A ribbon is a stretch of a pass that bends so gently that its strips and joins have one simple outline.
// It holds the very cells that they do, so the result doesn't depend on how samples were batched.

/** A sharper join has an arc, where a ribbon has one straight edge. */
const MIN_JOIN_COSINE = Math.cos(0.99 * ARC_STEP);
/** A ribbon keeps within 45° of its first heading, so it never comes back to its own start. */
const MIN_HEADING_COSINE = Math.SQRT1_2;

/** A ribbon that starts flatter than the first slope follows the rows, until it is steeper than the second. */
const FLAT_SLOPE = 1 / 32;
const MAX_FLAT_SLOPE = 1 / 8;

/** It leaves steps to spare for the ends of the widest swath. */
const MAX_RIBBON_M = (MAX_STEPS - 1000) * CELL_M;

const runOf = ({ from, to }: Swath, axis: 0 | 1): number =>
  to[axis] - from[axis];

const isFlatterThan = (swath: Swath, slope: number): boolean =>
  Math.abs(runOf(swath, 1)) < slope * Math.abs(runOf(swath, 0));

/** The cosine between two swaths' headings, times both their lengths in metres. */
const dot = (a: Swath, b: Swath): number =>
  (runOf(a, 0) * runOf(b, 0) + runOf(a, 1) * runOf(b, 1)) * (CELL_M * CELL_M);

/** Inside the bend, each strip's corner must end in the nearer half of the other. */
const joinsGently = (previous: Swath, swath: Swath): boolean => {
  const { widthM, lengthM } = swath;
  if (widthM !== previous.widthM) return false;
  const cosine = dot(previous, swath) / (previous.lengthM * lengthM);
  const shorterM = Math.min(previous.lengthM, lengthM);
  return (
    cosine > MIN_JOIN_COSINE &&
    widthM * widthM * (1 - cosine * cosine) < shorterM * shorterM
  );
};

/** Where a ribbon from `first` ends. The wake behind it, from `oldest`, has to bend as gently, or it could reach further in. */
export const ribbonEnd = (
  pass: readonly Swath[],
  oldest: number,
  first: number,
): number => {
  let end = first + 1;
  for (let index = first; index > oldest; index--)
    if (!joinsGently(pass[index - 1]!, pass[index]!)) return end;
  const start = pass[first]!;
  const followsRows = isFlatterThan(start, FLAT_SLOPE);
  for (let metres = start.lengthM; end < pass.length; end++) {
    const swath = pass[end]!;
    const keepsToAxis = followsRows
      ? isFlatterThan(swath, MAX_FLAT_SLOPE)
      : runOf(swath, 1) * runOf(start, 1) > 0 &&
        dot(start, swath) > start.lengthM * swath.lengthM * MIN_HEADING_COSINE;
    if (
      !keepsToAxis ||
      !joinsGently(pass[end - 1]!, swath) ||
      (metres += swath.lengthM) > MAX_RIBBON_M
    )
      break;
  }
  return end;
};

const oneSide = newStairs();
const otherSide = newStairs();

/** Follows only the outline, so the ends that the swaths share cost nothing. */
export const layRibbon = (
  sheet: Sheet,
  pass: readonly Swath[],
  first: number,
  end: number,
): void => {
  const start = pass[first]!;
  const followsRows = isFlatterThan(start, FLAT_SLOPE);
  // Below, x is along the axis that the ribbon follows, and y is across it.
  const xAxis = followsRows ? 0 : 1;
  const yAxis = followsRows ? 1 : 0;
  const way = runOf(start, xAxis) > 0 ? 1 : -1;
  const halfM = start.widthM / 2;
  const radiusSquared = (halfM / CELL_M) ** 2;
  let x = start.from[xAxis];
  let y = start.from[yAxis];
  // From the track out to one side.
  let outX = runOf(start, yAxis) * (halfM / start.lengthM);
  let outY = -runOf(start, xAxis) * (halfM / start.lengthM);

  const rear = way * outX < 0 ? 1 : -1;
  startAt(oneSide, way, x + rear * outX, y + rear * outY);
  startAt(otherSide, way, x + rear * outX, y + rear * outY);
  drawTo(oneSide, x + outX, y + outY);
  drawTo(otherSide, x - outX, y - outY);

  for (let index = first + 1; index < end; index++) {
    const { from, to, lengthM } = pass[index]!;
    x = from[xAxis];
    y = from[yAxis];
    const nextX = (to[yAxis] - y) * (halfM / lengthM);
    const nextY = (x - to[xAxis]) * (halfM / lengthM);
    const side = outX * nextY > outY * nextX ? 1 : -1;
    const outer = side > 0 ? oneSide : otherSide;
    drawTo(outer, x + side * outX, y + side * outY);
    drawTo(outer, x + side * nextX, y + side * nextY);
    // Inside the bend, the strips' sides cross.
    const inner = side > 0 ? otherSide : oneSide;
    const mitre =
      (side * radiusSquared) / (radiusSquared + outX * nextX + outY * nextY);
    drawTo(inner, x - (outX + nextX) * mitre, y - (outY + nextY) * mitre);
    outX = nextX;
    outY = nextY;
  }

  x = pass[end - 1]!.to[xAxis];
  y = pass[end - 1]!.to[yAxis];
  drawTo(oneSide, x + outX, y + outY);
  drawTo(otherSide, x - outX, y - outY);
  if (oneSide.reached < otherSide.reached) drawTo(oneSide, x - outX, y - outY);
  else drawTo(otherSide, x + outX, y + outY);
  layBetween(sheet, oneSide, otherSide, followsRows);
};
