import { cellFrom, CENTRE } from "./footprint";
import { layBlock, type Sheet } from "./sheet";

/**
 * One side of a ribbon as the grid sees it: a step for each stretch that stays in one line of cells.
 * Positions are along the axis that the ribbon follows, and across it. A side never turns back along it.
 */
export interface Stairs {
  along: number;
  across: number;
  /** Whether `along` rises or falls. */
  way: 1 | -1;
  /** The cell reached, times `way`, so that it only grows. */
  reached: number;
  /** For each step, its cell across and what it reaches. */
  steps: Int32Array;
  size: number;
}

export const MAX_STEPS = 8192;

export const newStairs = (): Stairs => ({
  along: NaN,
  across: NaN,
  way: 1,
  reached: 0,
  steps: new Int32Array(2 * MAX_STEPS),
  size: 0,
});

/** The first step only marks the start. */
export const startAt = (
  stairs: Stairs,
  way: 1 | -1,
  along: number,
  across: number,
): void => {
  stairs.along = along;
  stairs.across = across;
  stairs.way = way;
  stairs.reached = stairs.steps[1] = (way * cellFrom(along)) | 0;
  stairs.size = 2;
};

const addStep = (
  steps: Int32Array,
  size: number,
  cell: number,
  reached: number,
): number => {
  const at = size > 2 && steps[size - 2] === cell ? size - 2 : size;
  steps[at] = cell;
  steps[at + 1] = reached;
  return at + 2;
};

const addSlope = (stairs: Stairs, slope: number, end: number): void => {
  const { way, steps } = stairs;
  let { reached, size } = stairs;
  const firstCell = way > 0 ? reached : -reached - 1;
  let across = stairs.across + (firstCell + CENTRE - stairs.along) * slope;
  const drift = way * slope;
  while (reached < end) {
    const cell = cellFrom(across);
    const high = cell + CENTRE;
    const low = high - 1;
    do across += drift;
    while (++reached < end && low < across && across <= high);
    size = addStep(steps, size, cell, reached);
  }
  stairs.size = size;
};

export const drawTo = (stairs: Stairs, along: number, across: number): void => {
  const end = (stairs.way * cellFrom(along)) | 0;
  if (end > stairs.reached) {
    const cell = cellFrom(across);
    if (cell === cellFrom(stairs.across))
      stairs.size = addStep(stairs.steps, stairs.size, cell, end);
    else
      addSlope(stairs, (across - stairs.across) / (along - stairs.along), end);
    stairs.reached = end;
  }
  stairs.along = along;
  stairs.across = across;
};

/** Lays a block for each step of either side. The two must start together and end together. */
export const layBetween = (
  sheet: Sheet,
  { steps: one, size, way }: Stairs,
  { steps: other }: Stairs,
  followsRows: boolean,
): void => {
  let start = (way * one[1]!) | 0;
  for (let at = 2, otherAt = 2; at < size;) {
    const reached = Math.min(one[at + 1]!, other[otherAt + 1]!);
    const end = (way * reached) | 0;
    const first = Math.min(start, end);
    const last = Math.max(start, end);
    const from = Math.min(one[at]!, other[otherAt]!);
    const to = Math.max(one[at]!, other[otherAt]!);
    if (followsRows) layBlock(sheet, first, from, last, to);
    else layBlock(sheet, from, first, to, last);
    if (one[at + 1] === reached) at += 2;
    if (other[otherAt + 1] === reached) otherAt += 2;
    start = end;
  }
};
