import type { Lattice } from "./grid";

/** Grows each 1 of a mask into a square that reaches this many cells further. */
export const widen = (
  mask: Uint8Array,
  { width, height }: Pick<Lattice, "width" | "height">,
  reach: number,
): Uint8Array => {
  const wide = new Uint8Array(mask.length);
  for (let start = mask.indexOf(1); start >= 0;) {
    const row = Math.floor(start / width);
    let end = start + 1;
    while (end < (row + 1) * width && mask[end]) end++;
    const from = Math.max(0, start - row * width - reach);
    const to = Math.min(width, end - row * width + reach);
    const lastRow = Math.min(height - 1, row + reach);
    for (let near = Math.max(0, row - reach); near <= lastRow; near++) {
      wide.fill(1, near * width + from, near * width + to);
    }
    start = mask.indexOf(1, end);
  }
  return wide;
};
