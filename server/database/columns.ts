import type { ColumnType } from "kysely";

/** A jsonb column: read as a value, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;
