import { max, transpose } from "d3-array";
import writeExcelFile, {
  type Cell,
} from "write-excel-file/universal-single-thread";
import { type CsvCell, toCsv } from "../csv";
import type { DataSheet, SheetColumn } from "./sheets";

const plainCell = (cell: SheetColumn["cells"][number]): CsvCell =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 16).replace("T", " ")
    : cell;

export const sheetToCsv = ({ columns }: DataSheet): string =>
  toCsv(
    transpose(
      columns.map(({ heading, cells }) => [heading, ...cells.map(plainCell)]),
    ),
  );

const MAX_COLUMN_LETTERS = 50;

const widthOf = ({ heading, cells }: SheetColumn): number =>
  2 +
  Math.min(
    MAX_COLUMN_LETTERS,
    max([heading, ...cells], (cell) => String(plainCell(cell)).length)!,
  );

// Each cell names its type, so text that looks like a formula or a number stays text.
const excelCells = ({ heading, digits, cells }: SheetColumn): Cell[] => {
  const format =
    digits === undefined ? undefined : `#,##${(0).toFixed(digits)}`;
  return [
    { type: String, value: heading, fontWeight: "bold" },
    ...cells.map((value): Cell => {
      if (typeof value === "number") return { type: Number, value, format };
      if (value instanceof Date)
        return { type: Date, value, format: "yyyy-mm-dd hh:mm" };
      return value ? { type: String, value } : null;
    }),
  ];
};

export const sheetsToXlsx = async (
  sheets: readonly DataSheet[],
): Promise<Uint8Array> => {
  const file = writeExcelFile(
    sheets.map(({ name, columns }) => ({
      sheet: name,
      data: transpose<Cell>(columns.map(excelCells)),
      columns: columns.map((column) => ({ width: widthOf(column) })),
      stickyRowsCount: 1,
      stickyColumnsCount: 1,
    })),
  );
  return new Uint8Array(await file.toArrayBuffer());
};
