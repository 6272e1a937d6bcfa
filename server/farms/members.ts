import { memberSchema } from "@fencerow/core/records/member";
import type { RecordSource } from "../records/source";

export const members: RecordSource<"members"> = {
  kind: "members",
  noun: "member",
  schema: memberSchema,
  read: ({ db }, ids) =>
    db.selectFrom("members").selectAll().where("id", "in", ids).execute(),
};
