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
  let key = -1;
  let chunk = newChunk();
  let fresh = 0;
  let again = 0;

  const lay = (footprint: Footprint): void => {
    const { top, spans } = footprint;
    const bottom = Math.min(ground.height, top + (spans.length >> 1));
    for (let row = Math.max(0, top); row < bottom; row++) {
      const from = Math.max(0, spans[2 * (row - top)]!);
      const to = Math.min(ground.width, spans[2 * (row - top) + 1]!);
      if (from >= to) continue;
      for (let column = from & -32; column < to; column += 32) {
        if (key !== chunkKey(column, row)) {
          key = chunkKey(column, row);
          if (!chunks.has(key)) chunks.set(key, newChunk());
          chunk = chunks.get(key)!;
        }
        const word = wordIndex(column, row);
        const bits = bitsBetween(from - column, to - column);
        const worked = chunk[word]! & bits;
        if (worked !== 0) {
          const overlap = worked & ~bitsOf(own, column, row);
          chunk[word + PLANE_WORDS]! |= overlap;
          again += countBits(overlap);
        }
        fresh += countBits(bits ^ worked);
        chunk[word]! |= bits;
      }
    }
  };

  const advance = (swath: Swath, visit?: typeof lay): void => {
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
      visit?.(footprint);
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
    own = own.slice(-2 * kept);
    // One more, from which the oldest join can be drawn again.
    trail = trail.slice(-kept - 1);
  };

  for (const swath of earlierTrail) advance(swath);
  const reworked = swaths.map((swath) => {
    fresh = again = 0;
    advance(swath, lay);
    return again / (fresh + again || 1);
  });
  clipToField(chunks, ground);
  return { trail, reworked };
};
