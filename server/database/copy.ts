import { finished } from "node:stream/promises";
import type { ClientBase } from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { release } from "../threads/release";

const HEADER = Buffer.from("PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0", "latin1");

const integer = (value: number, size: 2 | 4): Buffer => {
  const bytes = Buffer.allocUnsafe(size);
  bytes.writeIntBE(value, 0, size);
  return bytes;
};

/** Stores rows by binary COPY, which for large values takes about half the work of an insert. Text and JSON go as UTF-8. */
export const copyRows = async (
  client: ClientBase,
  table: string,
  rows: (Uint8Array | null)[][],
): Promise<void> => {
  const parts: Uint8Array[] = [HEADER];
  for (const row of rows) {
    parts.push(integer(row.length, 2));
    for (const value of row) {
      parts.push(integer(value?.length ?? -1, 4));
      if (value) parts.push(value);
    }
  }
  const bytes = Buffer.concat([...parts, integer(-1, 2)]);
  const copy = copyFrom(`copy ${table} from stdin (format binary)`);
  await finished(client.query(copy).end(bytes));
  release(bytes);
};
