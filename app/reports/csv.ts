import Papa from "papaparse";

/** Pass figures as numbers: text that starts like a formula is marked as text, and "-97.9" starts like one. */
export type CsvCell = string | number | null;

// Excel reads a file with no byte-order mark in the computer's old code page.
const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_START = /^[=+\-@\t\r]/;

/** The first row holds the headings. */
export const toCsv = (rows: CsvCell[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
