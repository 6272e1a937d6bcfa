import type { Point } from "./shapes";

/**
 * Visits each run of cells whose centres lie inside the rings, by the even-odd rule.
 * Rings are in columns and rows, open or closed; `to` is exclusive.
 */
export const forEachSpan = (
  rings: readonly (readonly Point[])[],
  size: { width: number; height: number },
  visit: (row: number, from: number, to: number) => void,
): void => {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length]!;
      const endRow = Math.min(size.height, Math.ceil(Math.max(y1, y2) - 0.5));
      for (
        let row = Math.max(0, Math.ceil(Math.min(y1, y2) - 0.5));
        row < endRow;
        row++
      ) {
        const x = x1 + ((row + 0.5 - y1) * (x2 - x1)) / (y2 - y1);
        const crossings = crossingsByRow.get(row);
        if (crossings) crossings.push(x);
        else crossingsByRow.set(row, [x]);
      }
    });
  }
  for (const [row, crossings] of crossingsByRow) {
    // Most rows have two, and a call to sort costs more than the rest of the row.
    if (crossings.length > 2) crossings.sort((a, b) => a - b);
    else if (crossings[0]! > crossings[1]!) crossings.reverse();
    for (let index = 0; index < crossings.length; index += 2) {
      const from = Math.max(0, Math.ceil(crossings[index]! - 0.5));
      const to = Math.min(size.width, Math.ceil(crossings[index + 1]! - 0.5));
      if (from < to) visit(row, from, to);
    }
  }
};
