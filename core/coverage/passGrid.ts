import {
  bitsBetween,
  type Chunk,
  CHUNK_CELLS,
  chunkKey,
  type Chunks,
  countBits,
  newChunk,
  PLANE_WORDS,
  wordIndex,
} from "./chunks";
import {
  cellsOf,
  type Footprint,
  newFootprint,
  traceJoin,
  traceStrip,
} from "./footprint";
import { CELL_M, type Ground } from "./ground";
import { copySwath, follows, type Swath } from "./swaths";

/** Bounds the work of a machine that stands still with its implement running. */
const MAX_TRAIL = 24;

/** The chunks that laying these swaths can change. */
export const chunkKeysOf = (
  ground: Ground,
  swaths: readonly Swath[],
): number[] => {
  const keys = new Set<number>();
  for (const { from, to, widthM } of swaths) {
    const reach = widthM / 2 / CELL_M + 1;
    const first = (axis: 0 | 1): number =>
      Math.max(0, Math.min(from[axis], to[axis]) - reach) & -CHUNK_CELLS;
    const right = Math.min(ground.width, Math.max(from[0], to[0]) + reach);
    const bottom = Math.min(ground.height, Math.max(from[1], to[1]) + reach);
    for (let row = first(1); row < bottom; row += CHUNK_CELLS) {
      for (let column = first(0); column < right; column += CHUNK_CELLS) {
        keys.add(chunkKey(column, row));
      }
    }
  }
  return [...keys];
};

/** A pass's recent footprints, in a ring. Those from `oldest` up to `newest` are its own ground. */
interface Wake {
  footprints: Footprint[];
  oldest: number;
  newest: number;
}

/** A power of two with room for a join and a strip of each swath in the trail. */
const WAKE_SIZE = 64;

const nextFootprint = (wake: Wake): Footprint =>
  (wake.footprints[++wake.newest & (WAKE_SIZE - 1)] ??= newFootprint());

/** Those of a word's bits that lie outside the pass's own ground. */
const foreignBits = (
  { footprints, oldest, newest }: Wake,
  bits: number,
  column: number,
  row: number,
): number => {
  for (let index = newest - 1; index >= oldest && bits !== 0; index--) {
    const { top, bottom, spans } = footprints[index & (WAKE_SIZE - 1)]!;
    if (row < top || row >= bottom) continue;
    const at = 2 * (row - top);
    bits &= ~bitsBetween(spans[at]! - column, spans[at + 1]! - column);
  }
  return bits;
};

/** False for most footprints of a straight pass, which then need no look at the wake. */
const nearsWake = (
  { footprints, oldest, newest }: Wake,
  { top, bottom, left, right }: Footprint,
): boolean => {
  for (let index = newest - 1; index >= oldest; index--) {
    const own = footprints[index & (WAKE_SIZE - 1)]!;
    if (
      Math.max(top, own.top) < Math.min(bottom, own.bottom) &&
      Math.max(left, own.left) < Math.min(right, own.right)
    )
      return true;
  }
  return false;
};

/** Finds or makes a cell's chunk. A pass stays in one for many swaths, so the last is kept at hand. */
const chunkFinder = (chunks: Chunks) => {
  let lastKey = -1;
  let last: Chunk | undefined;
  return (column: number, row: number): Chunk => {
    const key = chunkKey(column, row);
    if (key !== lastKey) last = chunks.get((lastKey = key));
    if (!last) chunks.set(key, (last = newChunk()));
    return last;
  };
};

/**
 * Lays the wake's newest footprint, and counts its cells that an earlier pass had worked.
 * It goes down one column of words at a time, which stays within one chunk.
 */
const lay = (
  ground: Ground,
  chunkAt: (column: number, row: number) => Chunk,
  footprint: Footprint,
  wake: Wake,
): number => {
  const { top, bottom, left, right, spans } = footprint;
  if (top === bottom || left === right) return 0;
  const endRow = Math.min(ground.height | 0, bottom);
  const endColumn = Math.min(ground.width | 0, right);
  const isNearWake = nearsWake(wake, footprint);
  let again = 0;
  for (let column = Math.max(0, left) & -32; column < endColumn; column += 32) {
    for (let row = Math.max(0, top); row < endRow;) {
      const chunk = chunkAt(column, row);
      const stop = Math.min(endRow, (row & -CHUNK_CELLS) + CHUNK_CELLS);
      let from = 0;
      let to = 0;
      let bits = 0;
      let at = 2 * (row - top);
      for (
        let word = wordIndex(column, row);
        row < stop;
        row++, word++, at += 2
      ) {
        if (spans[at] !== from || spans[at + 1] !== to) {
          from = spans[at]!;
          to = spans[at + 1]!;
          bits = bitsBetween(from - column, to - column) | 0;
        }
        const worked = chunk[word]!;
        chunk[word] = worked | bits;
        let overlap = worked & bits;
        if (overlap === 0) continue;
        if (isNearWake) overlap = foreignBits(wake, overlap, column, row) | 0;
        chunk[word + PLANE_WORDS]! |= overlap;
        again += countBits(overlap);
      }
    }
  }
  return again;
};

/** How many of a pass's last swaths make up one width of travel. */
const swathsInLastWidth = (pass: readonly Swath[], atMost: number): number => {
  const { widthM } = pass[pass.length - 1]!;
  let count = 0;
  for (let metres = 0; metres < widthM && count < atMost;)
    metres += pass[pass.length - ++count]!.lengthM;
  return count;
};

/**
 * Lays swaths, in time order, onto a job's chunks, which are then to be clipped to the field.
 * Ground that a pass worked within the last width of its own travel is the inside of a bend, not overlap.
 * `onRework` hears what share of a swath's ground an earlier pass had worked.
 * Returns the trail: copies of the last swaths of the pass under way, with which the next call carries it on.
 */
export const laySwaths = (
  ground: Ground,
  chunks: Chunks,
  swaths: readonly Swath[],
  earlierTrail: readonly Swath[] = [],
  onRework?: (swath: Swath, share: number) => void,
): Swath[] => {
  const wake: Wake = { footprints: [], oldest: 0, newest: -1 };
  const chunkAt = chunkFinder(chunks);
  let pass: Swath[] = [];
  let trailLength = 0;

  const advance = (swath: Swath, isNew: boolean): void => {
    const previous = pass.at(-1);
    if (!follows(swath, previous)) {
      pass = [];
      trailLength = 0;
      wake.oldest = wake.newest + 1;
    } else if (swath.lengthM === 0) {
      pass[pass.length - 1] = { ...previous!, toMs: swath.toMs };
    }
    if (swath.lengthM === 0) return;

    const join = nextFootprint(wake);
    if (pass.length > 0) traceJoin(join, previous!, swath);
    else join.bottom = join.top;
    let again = isNew ? lay(ground, chunkAt, join, wake) : 0;
    const strip = nextFootprint(wake);
    traceStrip(strip, swath);
    again += isNew ? lay(ground, chunkAt, strip, wake) : 0;
    if (again > 0) onRework?.(swath, again / (cellsOf(join) + cellsOf(strip)));

    pass.push(swath);
    const own = swathsInLastWidth(pass, Math.min(trailLength + 1, MAX_TRAIL));
    wake.oldest = Math.max(wake.oldest, wake.newest + 1 - 2 * own);
    // One more, from which the oldest join can be drawn again.
    trailLength = Math.min(trailLength, own) + 1;
  };

  for (const swath of earlierTrail) advance(swath, false);
  for (const swath of swaths) advance(swath, true);
  return pass.slice(-trailLength).map(copySwath);
};
