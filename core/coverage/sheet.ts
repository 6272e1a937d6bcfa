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

/** Marks bits that were laid on worked ground as overlap, except in the wake. */
const layOverlap = (
  sheet: Sheet,
  chunk: Chunk,
  bits: number,
  column: number,
  top: number,
  bottom: number,
): void => {
  const { wake } = sheet;
  const nearsWake =
    top < wake.bottom &&
    wake.top < bottom &&
    column < wake.right &&
    wake.left < column + 32;
  for (let row = top; row < bottom;) {
    const overlap = nearsWake ? foreignBits(wake, bits, column, row) : bits;
    const word = wordIndex(column, row) + PLANE_WORDS;
    const fresh = overlap & ~chunk[word]!;
    const rows = layRun(chunk, word, nearsWake ? 1 : bottom - row, overlap);
    sheet.reworked += rows * countBits(overlap);
    sheet.overlapped += rows * countBits(fresh);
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
  const first = Math.max(top, 0);
  const end = Math.min(bottom, sheet.height);
  if (from >= to || first >= end) return;
  sheet.covered += (to - from) * (end - first);
  for (let column = from & -32; column < to; column += 32) {
    const bits = bitsBetween(from - column, to - column);
    for (let row = first; row < end;) {
      const chunk = (touched[placeOf(width, column, row)] ??= chunkAt(
        sheet,
        column,
        row,
      ));
      const word = wordIndex(column, row);
      const worked = chunk[word]! & bits;
      const most = Math.min(end - row, CHUNK_CELLS - (row & 255));
      const rows = layRun(chunk, word, most, bits);
      if (worked !== 0) {
        sheet.covered -= rows * countBits(worked);
        layOverlap(sheet, chunk, worked, column, row, row + rows);
      }
      row += rows;
    }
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
