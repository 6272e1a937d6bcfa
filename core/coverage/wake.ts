import { bitsBetween } from "./chunks";
import {
  type Footprint,
  newFootprint,
  traceJoin,
  traceStrip,
} from "./footprint";
import type { Swath } from "./swaths";

/** Bounds the work of a machine that stands still with its implement running. */
const MAX_OWN_SWATHS = 24;

/** A power of two with room for the join and the strip of those swaths and the next. */
const RING_SIZE = 64;

const ring = Array.from({ length: RING_SIZE }, newFootprint);

/** A pass's footprints are numbered in order: its first swath's join, that swath's strip, and so on. */
export const footprintAt = (number: number): Footprint =>
  ring[number & (RING_SIZE - 1)]!;

export const traceFootprints = (
  pass: readonly Swath[],
  index: number,
): void => {
  const join = footprintAt(2 * index);
  if (index > 0) traceJoin(join, pass[index - 1]!, pass[index]!);
  else join.bottom = join.top;
  traceStrip(footprintAt(2 * index + 1), pass[index]!);
};

/** The first swath of the last width of travel before `next`. It never moves back, even when the width grows. */
export const oldestOwnSwath = (
  pass: readonly Swath[],
  next: number,
  oldestSoFar: number,
): number => {
  const { widthM } = pass[next - 1]!;
  const limit = Math.max(oldestSoFar, next - MAX_OWN_SWATHS);
  let oldest = next;
  for (let metres = 0; metres < widthM && oldest > limit;)
    metres += pass[--oldest]!.lengthM;
  return oldest;
};

/** A pass's own ground: its footprints from `first` up to `end`, and their bounds. */
export interface Wake extends Omit<Footprint, "spans"> {
  first: number;
  end: number;
}

const FAR = 1 << 29;

export const wakeOf = (first: number, end: number): Wake => {
  const wake = { first, end, top: FAR, bottom: -FAR, left: FAR, right: -FAR };
  for (let number = first; number < end; number++) {
    const { top, bottom, left, right } = footprintAt(number);
    if (top === bottom) continue;
    wake.top = Math.min(wake.top, top);
    wake.bottom = Math.max(wake.bottom, bottom);
    wake.left = Math.min(wake.left, left);
    wake.right = Math.max(wake.right, right);
  }
  return wake;
};

/** Those of a word's bits that lie outside the wake. */
export const foreignBits = (
  wake: Wake,
  bits: number,
  column: number,
  row: number,
): number => {
  for (let number = wake.end - 1; number >= wake.first && bits; number--) {
    const { top, bottom, spans } = footprintAt(number);
    if (row < top || row >= bottom) continue;
    const at = 2 * (row - top);
    bits &= ~bitsBetween(spans[at]! - column, spans[at + 1]! - column);
  }
  return bits;
};
