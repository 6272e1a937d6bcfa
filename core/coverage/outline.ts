import { cellFrom, CENTRE } from "./footprint";
import { layBlock, type Sheet } from "./sheet";

/** One of the two ends from which an outline grows. */
interface Pen {
  x: number;
  y: number;
  row: number;
  /** Where its end of the stairs is, and the way that end grows. */
  at: number;
  outward: 1 | -1;
}

/**
 * A shape whose two sides are drawn in step. On the grid they are stairs, and a pen that goes back over
 * the rows of an earlier step encloses a block of cells. So the work follows the steps, and not the cells.
 */
interface Outline {
  sheet: Sheet;
  leftPen: Pen;
  rightPen: Pen;
  /** The last block enclosed, which is held back while it grows. */
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Room for a step on each row that the longest and widest swath reaches. */
const RING_MASK = 4095;

/** The steps between the pens that enclose nothing yet, in a ring: row, column, row and so on. */
const stairs = new Int32Array(RING_MASK + 1);

export const openOutline = (sheet: Sheet, x: number, y: number): Outline => {
  const row = (stairs[0] = cellFrom(y));
  return {
    sheet,
    leftPen: { x, y, row, at: 0, outward: -1 },
    rightPen: { x, y, row, at: 0, outward: 1 },
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
  };
};

const layHeldBlock = ({ sheet, left, top, right, bottom }: Outline): void =>
  layBlock(sheet, left, top, right, bottom);

const enclose = (
  outline: Outline,
  left: number,
  top: number,
  right: number,
  bottom: number,
): void => {
  const isInLine = left === outline.left && right === outline.right;
  if (isInLine && top === outline.bottom) outline.bottom = bottom;
  else if (isInLine && bottom === outline.top) outline.top = top;
  else {
    layHeldBlock(outline);
    outline.left = left;
    outline.top = top;
    outline.right = right;
    outline.bottom = bottom;
  }
};

const stepTo = (outline: Outline, pen: Pen, column: number, end: number) => {
  const { outward } = pen;
  const otherAt = outward > 0 ? outline.leftPen.at : outline.rightPen.at;
  const goesDown = end > pen.row;
  let { at, row } = pen;
  while (row !== end && at !== otherAt) {
    const stepEnd = stairs[(at - 2 * outward) & RING_MASK]!;
    if (stepEnd > row !== goesDown) break;
    const facing = stairs[(at - outward) & RING_MASK]!;
    const stop = goesDown ? Math.min(end, stepEnd) : Math.max(end, stepEnd);
    enclose(
      outline,
      Math.min(column, facing),
      Math.min(row, stop),
      Math.max(column, facing),
      Math.max(row, stop),
    );
    if (stop === stepEnd) at -= 2 * outward;
    row = stop;
  }
  if (row !== end) {
    stairs[(at + outward) & RING_MASK] = column;
    at += 2 * outward;
  }
  stairs[at & RING_MASK] = pen.row = end;
  pen.at = at;
};

const stepAlong = (outline: Outline, pen: Pen, slope: number, end: number) => {
  const way = end > pen.row ? 1 : -1;
  const firstRow = Math.min(pen.row, pen.row + way);
  let crossing = pen.x + (firstRow + CENTRE - pen.y) * slope;
  let column = cellFrom(crossing);
  for (let row = pen.row + way; row !== end; row += way) {
    const next = cellFrom((crossing += way * slope));
    if (next !== column) stepTo(outline, pen, column, row);
    column = next;
  }
  stepTo(outline, pen, column, end);
};

export const drawTo = (
  outline: Outline,
  pen: Pen,
  x: number,
  y: number,
): void => {
  const row = cellFrom(y);
  if (row !== pen.row) {
    const column = cellFrom(x);
    if (column === cellFrom(pen.x)) stepTo(outline, pen, column, row);
    else stepAlong(outline, pen, (x - pen.x) / (y - pen.y), row);
  }
  pen.x = x;
  pen.y = y;
};

/** Joins the pens, which lays the rest of the cells whose centres the outline holds. */
export const closeOutline = (outline: Outline): void => {
  drawTo(outline, outline.rightPen, outline.leftPen.x, outline.leftPen.y);
  layHeldBlock(outline);
};
