import type { AlertStatus } from "@fencerow/core/records/alert";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { refreshHealth } from "./health";

export const setStatus = async (
  db: Db,
  alertId: string,
  status: AlertStatus,
  editedAt: string,
): Promise<void> => {
  const { fieldId } = await db
    .updateTable("alerts")
    .set({
      status,
      editedAt: sql`greatest(edited_at, ${editedAt})`,
      ...(status !== "dismissed" && { dismissedReason: null }),
    })
    .where("id", "=", alertId)
    .returning("fieldId")
    .executeTakeFirstOrThrow();
  await refreshHealth(db, fieldId);
};
