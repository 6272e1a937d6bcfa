import { alertInputSchema, alertSchema } from "@fencerow/core/records/alert";
import type { EditableSource } from "../records/source";
import { setStatus } from "./status";

export const alerts: EditableSource<"alerts"> = {
  kind: "alerts",
  noun: "alert",
  permission: "alerts.dismiss",
  schema: alertSchema,
  input: alertInputSchema,
  filters: alertInputSchema.shape,

  read: ({ db }, ids) =>
    db.selectFrom("alerts").selectAll().where("id", "in", ids).execute(),

  save: ({ db }, { stamp, input }) =>
    setStatus(db, stamp.id, input.status, stamp.editedAt),
};
