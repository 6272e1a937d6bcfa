import { parse } from "csv-parse/sync";
import readExcelFile from "read-excel-file/node";

/** Each sheet by its name, as rows keyed by their headings. */
export const readWorkbook = async (bytes: Uint8Array) => {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings, ...rows] }) => [
      sheet,
      rows.map((row) =>
        Object.fromEntries(
          headings.map((heading, index) => [heading, row[index]]),
        ),
      ),
    ]),
  );
};

export const readCsv = (content: string | Buffer): Record<string, string>[] =>
  parse(content, { bom: true, columns: true });
