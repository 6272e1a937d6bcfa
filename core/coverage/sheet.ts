import {
  bitsBetween,
  type CellCounts,
  type Chunk,
  CHUNK_CELLS,
  chunkKey,
  type Chunks,
  countBits,
  newChunk,
  PLANE_WORDS,
  wordIndex,
} from "./chunks";
import type { Footprint } from "./footprint";
import type { Ground } from "./ground";
import { foreignBits, type Wake, wakeOf } from "./wake";

/** Some or all of a job's chunks while swaths are laid on them, and the cells that they have gained. */
export interface Sheet extends CellCounts {
  /** Cells laid on an earlier pass, however many had been there. */
  reworked: number;
  wake: Wake;
  ground: Ground;
  /** The ground's size, as small integers. */
  width: number;
  height: number;
  chunks: Chunks;
  /** The chunks laid on, each at its `placeOf`, where it is found faster than by key. */
  touched: (Chunk | undefined)[];
}

const placeOf = (width: number, column: number, row: number): number =>
  (row >> 8) * ((width >> 8) + 1) + (column >> 8);

export const newSheet = (ground: Ground): Sheet => ({
  covered: 0,
  overlapped: 0,
  reworked: 0,
  wake: wakeOf(0, 0),
  ground,
  width: ground.width | 0,
  height: ground.height | 0,
  chunks: new Map(),
  touched: new Array(
    placeOf(ground.width, ground.width, ground.height) + 1,
  ).fill(undefined),
});

const chunkAt = ({ chunks }: Sheet, column: number, row: number): Chunk => {
  const key = chunkKey(column, row);
  if (!chunks.has(key)) chunks.set(key, newChunk());
  return chunks.get(key)!;
};

/** Sets bits in one word and in those below it that are the same, up to `most` words. Returns how many. */
const layRun = (chunk: Chunk, first: number, most: number, bits: number) => {
  const was = chunk[first]!;
  const end = first + most;
  let word = first;
  do chunk[word++] = was | bits;
  while (word < end && chunk[word] === was);
  return word - first;
};

/** Bits that were laid on worked ground are no gain, and are overlap unless they are in the wake. */
const layOverlap = (
  sheet: Sheet,
  chunk: Chunk,
  bits: number,
  column: number,
  top: number,
  bottom: number,
): void => {
  const { wake } = sheet;
  const cells = countBits(bits);
  sheet.covered -= (bottom - top) * cells;
  for (let row = top; row < bottom;) {
    const mayMeetWake =
      row < wake.bottom && column < wake.right && wake.left < column + 32;
    const clearUntil = mayMeetWake ? Math.min(wake.top, bottom) : bottom;
    const overlap =
      row < clearUntil ? bits : foreignBits(wake, bits, column, row);
    const word = wordIndex(column, row) + PLANE_WORDS;
    const fresh = overlap & ~chunk[word]!;
    const rows = layRun(chunk, word, Math.max(1, clearUntil - row), overlap);
    sheet.reworked += rows * (overlap === bits ? cells : countBits(overlap));
    sheet.overlapped += rows * (fresh === bits ? cells : countBits(fresh));
    row += rows;
  }
};

/** Lays a rectangle of cells, down one column of words at a time. */
export const layBlock = (
  sheet: Sheet,
  left: number,
  top: number,
  right: number,
  bottom: number,
): void => {
  const { width, touched } = sheet;
  const from = Math.max(left, 0);
  const to = Math.min(right, width);
  const end = Math.min(bottom, sheet.height);
  if (from >= to) return;
  for (let first = Math.max(top, 0); first < end;) {
    const stop = Math.min(end, (first & -CHUNK_CELLS) + CHUNK_CELLS);
    sheet.covered += (to - from) * (stop - first);
    const firstPlace = placeOf(width, 0, first);
    // A shift counts modulo 32.
    let bits = -1 << from;
    for (let column = from & -32; column < to; column += 32, bits = -1) {
      if (to - column < 32) bits &= ~(-1 << to);
      const place = firstPlace + (column >> 8);
      const chunk = (touched[place] ??= chunkAt(sheet, column, first));
      let row = first;
      do {
        const word = wordIndex(column, row);
        const worked = chunk[word]! & bits;
        const rows = layRun(chunk, word, stop - row, bits);
        if (worked !== 0)
          layOverlap(sheet, chunk, worked, column, row, row + rows);
        row += rows;
      } while (row < stop);
    }
    first = stop;
  }
};

export const layFootprint = (
  sheet: Sheet,
  { top, bottom, spans }: Footprint,
): void => {
  for (let row = top, at = 0; row < bottom;) {
    const first = row;
    const from = spans[at]!;
    const to = spans[at + 1]!;
    do at += 2;
    while (++row < bottom && spans[at] === from && spans[at + 1] === to);
    layBlock(sheet, from, first, to, row);
  }
};

const clearSpan = (sheet: Sheet, row: number, from: number, to: number) => {
  for (let column = from & -32; column < to; column += 32) {
    const chunk = sheet.touched[placeOf(sheet.width, column, row)];
    const word = wordIndex(column, row);
    if (!chunk || chunk[word] === 0) continue;
    const bits = bitsBetween(from - column, to - column);
    sheet.covered -= countBits(chunk[word]! & bits);
    sheet.overlapped -= countBits(chunk[word + PLANE_WORDS]! & bits);
    chunk[word]! &= ~bits;
    chunk[word + PLANE_WORDS]! &= ~bits;
  }
};

/** Takes back what was laid outside the field. */
export const clipToField = (sheet: Sheet): void => {
  const { ground, width, height, touched } = sheet;
  for (let top = 0; top < height; top += CHUNK_CELLS) {
    const bottom = top + CHUNK_CELLS;
    const band = touched.slice(
      placeOf(width, 0, top),
      placeOf(width, 0, bottom),
    );
    if (!band.some(Boolean)) continue;
    for (let row = top; row < Math.min(bottom, height); row++) {
      const spans = ground.spansAt(row);
      let from = 0;
      for (let at = 0; at < spans.length; at += 2) {
        clearSpan(sheet, row, from, spans[at]!);
        from = spans[at + 1]!;
      }
      clearSpan(sheet, row, from, width);
    }
  }
};
