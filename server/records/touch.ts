import type { RecordKind } from "@fencerow/core/records/kinds";
import { sql } from "kysely";
import type { Db } from "../database/tables";

/** Lists records again whose own rows are unchanged, such as when who may see them has. */
export const touchRecords = async (
  db: Db,
  kind: RecordKind,
  ids: string[],
): Promise<void> => {
  await sql`update ${sql.table(kind)} set farm_id = farm_id where id = any(${ids})`.execute(
    db,
  );
};
