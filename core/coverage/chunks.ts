/**
 * A chunk is 256 by 256 cells at one bit each, in two planes: worked at least once, then at least twice.
 * A word holds 32 cells of a row, so a swath is laid with a few operations a row.
 */
export type Chunk = Int32Array;

/** Only worked ground has a chunk. */
export type Chunks = Map<number, Chunk>;

export const CHUNK_CELLS = 256;
export const PLANE_WORDS = (CHUNK_CELLS * CHUNK_CELLS) / 32;

const KEYS_PER_ROW = 1 << 15;

export const newChunk = (): Chunk => new Int32Array(2 * PLANE_WORDS);

export const chunkKey = (column: number, row: number): number =>
  (row >> 8) * KEYS_PER_ROW + (column >> 8);

/** Where a cell's word lies in its chunk's first plane. The word for the row below comes next. */
export const wordIndex = (column: number, row: number): number =>
  (((column & 255) >> 5) << 8) | (row & 255);

/** Every bit for a position before the word, and none for one past it. It has no branches, since it runs twice for each word laid. */
const bitsFrom = (position: number): number =>
  (-1 << (position & ~(position >> 31))) & ((position - 32) >> 31);

/** The bits from `from` up to `to`, either of which may lie outside the word. */
export const bitsBetween = (from: number, to: number): number =>
  bitsFrom(from) & ~bitsFrom(to);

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

export interface CellCounts {
  covered: number;
  overlapped: number;
}

/** A word mostly repeats the one above, so bits are counted once for each run. */
const countPlane = (chunks: Chunks, first: number): number => {
  let cells = 0;
  for (const chunk of chunks.values()) {
    for (let at = first, end = first + PLANE_WORDS; at < end;) {
      const start = at;
      const word = chunk[at++]!;
      while (at < end && chunk[at] === word) at++;
      cells += (at - start) * countBits(word);
    }
  }
  return cells;
};

export const countCells = (chunks: Chunks): CellCounts => ({
  covered: countPlane(chunks, 0),
  overlapped: countPlane(chunks, PLANE_WORDS),
});

/** Cells that any of several jobs on one ground has worked. */
export const countUnion = (jobs: readonly Chunks[]): number => {
  const union: Chunks = new Map();
  for (const [key, chunk] of jobs.flatMap((chunks) => [...chunks])) {
    union.set(
      key,
      union.get(key)?.map((word, index) => word | chunk[index]!) ?? chunk,
    );
  }
  return countPlane(union, 0);
};
