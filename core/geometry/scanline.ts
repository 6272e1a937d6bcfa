import type { Point } from "./shapes";

/** The first cell whose centre is at or past a position, from 0 to `cells`. */
const cellFrom = (position: number, cells: number): number =>
  Math.max(0, Math.min(cells, Math.ceil(position - 0.5))) | 0;

/**
 * Visits each run of cells whose centres lie inside the rings, by the even-odd rule.
 * Rings are in columns and rows, open or closed; `to` is exclusive.
 */
export const forEachSpan = (
  rings: readonly (readonly Point[])[],
  size: { width: number; height: number },
  visit: (row: number, from: number, to: number) => void,
): void => {
  // Each row's first crossing, then each row's second, and so on. A list for each row would be mostly garbage.
  const crossings: number[][] = [];
  const counts = new Array<number>(size.height).fill(0);
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length]!;
      const endRow = cellFrom(Math.max(y1, y2), size.height);
      for (
        let row = cellFrom(Math.min(y1, y2), size.height);
        row < endRow;
        row++
      ) {
        const x = x1 + ((row + 0.5 - y1) * (x2 - x1)) / (y2 - y1);
        const column = cellFrom(x, size.width);
        let rank = counts[row]!++;
        if (rank === crossings.length)
          crossings.push(new Array<number>(size.height).fill(0));
        for (; rank > 0 && crossings[rank - 1]![row]! > column; rank--)
          crossings[rank]![row] = crossings[rank - 1]![row]!;
        crossings[rank]![row] = column;
      }
    });
  }
  for (let row = 0; row < size.height; row++) {
    for (let rank = 0; rank < counts[row]!; rank += 2) {
      const from = crossings[rank]![row]!;
      const to = crossings[rank + 1]![row]!;
      if (from < to) visit(row, from, to);
    }
  }
};
