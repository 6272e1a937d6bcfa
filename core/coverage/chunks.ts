import type { Ground } from "./ground";

/**
 * A chunk is 128 by 128 cells at one bit each, in two planes: worked at least once, then at least twice.
 * A word holds 32 cells of a row, so a swath is laid with a few operations a row.
 */
export type Chunk = Int32Array;

/** Only worked ground has a chunk. */
export type Chunks = Map<number, Chunk>;

export const CHUNK_CELLS = 128;
export const WORDS_PER_ROW = CHUNK_CELLS / 32;
export const PLANE_WORDS = CHUNK_CELLS * WORDS_PER_ROW;

const KEYS_PER_ROW = 1 << 15;

export const newChunk = (): Chunk => new Int32Array(2 * PLANE_WORDS);

export const chunkKey = (column: number, row: number): number =>
  (row >> 7) * KEYS_PER_ROW + (column >> 7);

/** Where a cell's word lies in its chunk's first plane. */
export const wordIndex = (column: number, row: number): number =>
  (row & 127) * WORDS_PER_ROW + ((column & 127) >> 5);

/** The bits from `from` up to `to`, either of which may lie outside the word. */
export const bitsBetween = (from: number, to: number): number =>
  from >= 32 || to <= 0
    ? 0
    : (from <= 0 ? -1 : -1 << from) & (to >= 32 ? -1 : ~(-1 << to));

export const countBits = (word: number): number => {
  const twos = word - ((word >>> 1) & 0x55555555);
  const fours = (twos & 0x33333333) + ((twos >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
};

/** The field's cells in the word that starts at `column`. */
export const fieldBits = (spans: readonly number[], column: number): number => {
  let bits = 0;
  for (let index = 0; index < spans.length; index += 2) {
    bits |= bitsBetween(spans[index]! - column, spans[index + 1]! - column);
  }
  return bits;
};

export const clipToField = (chunks: Chunks, ground: Ground): void => {
  for (const [key, chunk] of chunks) {
    const top = Math.floor(key / KEYS_PER_ROW) * CHUNK_CELLS;
    const left = (key % KEYS_PER_ROW) * CHUNK_CELLS;
    for (let row = top; row < top + CHUNK_CELLS; row++) {
      const spans = ground.spansAt(row);
      for (let column = left; column < left + CHUNK_CELLS; column += 32) {
        const inside = fieldBits(spans, column);
        if (inside === -1) continue;
        const word = wordIndex(column, row);
        chunk[word]! &= inside;
        chunk[word + PLANE_WORDS]! &= inside;
      }
    }
  }
};

export interface CellCounts {
  covered: number;
  overlapped: number;
}

export const countCells = (chunks: Chunks): CellCounts => {
  let covered = 0;
  let overlapped = 0;
  for (const chunk of chunks.values()) {
    for (let word = 0; word < PLANE_WORDS; word++) {
      covered += countBits(chunk[word]!);
      overlapped += countBits(chunk[word + PLANE_WORDS]!);
    }
  }
  return { covered, overlapped };
};

/** Cells that any of several jobs on one ground has worked. */
export const countUnion = (jobs: readonly Chunks[]): number => {
  const union: Chunks = new Map();
  for (const [key, chunk] of jobs.flatMap((chunks) => [...chunks])) {
    union.set(
      key,
      union.get(key)?.map((word, index) => word | chunk[index]!) ?? chunk,
    );
  }
  return countCells(union).covered;
};
