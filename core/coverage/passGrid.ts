import {
  bitsBetween,
  CHUNK_CELLS,
  chunkKey,
  type Chunks,
  clipToField,
  countBits,
  newChunk,
  PLANE_WORDS,
  wordIndex,
  WORDS_PER_ROW,
} from "./chunks";
import { type Footprint, joinOf, stripOf } from "./footprint";
import { CELL_M, type Ground } from "./ground";
import { follows, type Swath } from "./swaths";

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

const bitsOf = (
  footprints: readonly Footprint[],
  column: number,
  row: number,
): number => {
  let bits = 0;
  for (const { top, spans } of footprints) {
    const at = 2 * (row - top);
    if (at >= 0 && at < spans.length) {
      bits |= bitsBetween(spans[at]! - column, spans[at + 1]! - column);
    }
  }
  return bits;
};

interface Tally {
  fresh: number;
  again: number;
}

/** Goes down one column of words at a time, which stays within one chunk. */
const lay = (
  ground: Ground,
  chunks: Chunks,
  { top, left, right, spans }: Footprint,
  own: readonly Footprint[],
  tally: Tally,
): void => {
  const bottom = Math.min(ground.height, top + (spans.length >> 1)) | 0;
  const end = Math.min(ground.width, right) | 0;
  for (let column = Math.max(0, left) & -32; column < end; column += 32) {
    for (let row = Math.max(0, top) | 0; row < bottom;) {
      const key = chunkKey(column, row);
      let chunk = chunks.get(key);
      if (!chunk) chunks.set(key, (chunk = newChunk()));
      const stop = Math.min(bottom, (row & -CHUNK_CELLS) + CHUNK_CELLS);
      for (
        let word = wordIndex(column, row);
        row < stop;
        row++, word += WORDS_PER_ROW
      ) {
        const at = 2 * (row - top);
        const bits = bitsBetween(spans[at]! - column, spans[at + 1]! - column);
        const worked = chunk[word]! & bits;
        if (worked !== 0) {
          const overlap = worked & ~bitsOf(own, column, row);
          chunk[word + PLANE_WORDS]! |= overlap;
          tally.again += countBits(overlap);
        }
        tally.fresh += countBits(bits ^ worked);
        chunk[word]! |= bits;
      }
    }
  }
};

export interface Laid {
  /** The last swaths of the pass under way. Hand them to the next call to carry it on. */
  trail: Swath[];
  /** For each swath, the share of its ground that an earlier pass had worked. */
  reworked: number[];
}

/**
 * Lays swaths, in time order, onto a job's chunks. Ground that a pass worked within the last
 * width of its own travel is the inside of a bend, not overlap.
 */
export const laySwaths = (
  ground: Ground,
  chunks: Chunks,
  swaths: readonly Swath[],
  earlierTrail: readonly Swath[] = [],
): Laid => {
  let trail: Swath[] = [];
  let own: Footprint[] = [];

  const advance = (swath: Swath, tally?: Tally): void => {
    const previous = trail.at(-1);
    if (!follows(swath, previous)) {
      trail = [];
      own = [];
    } else if (swath.lengthM === 0) {
      trail[trail.length - 1] = { ...previous!, toMs: swath.toMs };
    }
    if (swath.lengthM === 0) return;

    for (const footprint of [
      joinOf(trail.at(-1) ?? swath, swath),
      stripOf(swath),
    ]) {
      if (tally) lay(ground, chunks, footprint, own, tally);
      own.push(footprint);
    }
    trail.push(swath);

    let kept = 0;
    for (
      let metres = 0;
      metres < swath.widthM && kept < Math.min(trail.length, MAX_TRAIL);
    ) {
      metres += trail[trail.length - ++kept]!.lengthM;
    }
    while (own.length > 2 * kept) own.shift();
    // One more, from which the oldest join can be drawn again.
    while (trail.length > kept + 1) trail.shift();
  };

  for (const swath of earlierTrail) advance(swath);
  const reworked = swaths.map((swath) => {
    const tally = { fresh: 0, again: 0 };
    advance(swath, tally);
    return tally.again / (tally.fresh + tally.again || 1);
  });
  clipToField(chunks, ground);
  return { trail, reworked };
};
