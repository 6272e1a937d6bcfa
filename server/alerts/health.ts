import { healthOf } from "@fencerow/core/imagery/alertRules";
import type { Db } from "../database/tables";

/** Brings a field's badge in line with its open alerts. */
export const refreshHealth = async (db: Db, fieldId: string): Promise<void> => {
  const open = await db
    .selectFrom("alerts")
    .select("severity")
    .where("fieldId", "=", fieldId)
    .where("status", "=", "open")
    .execute();
  const healthStatus = healthOf(open.map(({ severity }) => severity));
  await db
    .updateTable("fields")
    .set({ healthStatus })
    .where("id", "=", fieldId)
    .where("healthStatus", "!=", healthStatus)
    .execute();
};
