import {
  binDeleteRefusal,
  capacityRefusal,
} from "@fencerow/core/bins/capacity";
import { binInputSchema, binSchema } from "@fencerow/core/records/bin";
import { nameRefusal } from "@fencerow/core/records/uniqueName";
import { enforce } from "../http/refusals";
import type { DeletableSource } from "../records/source";
import { notAfter } from "../records/write";
import { readContentT } from "./content";

export const bins: DeletableSource<"bins"> = {
  kind: "bins",
  noun: "bin",
  permission: "harvest.edit",
  schema: binSchema,
  input: binInputSchema,

  read: ({ db }, ids) =>
    db.selectFrom("bins").selectAll().where("id", "in", ids).execute(),

  save: async ({ db, now }, { stamp, input, before }) => {
    const bin = {
      ...stamp,
      ...input,
      emptiedAt: input.emptiedAt && notAfter(now, input.emptiedAt),
    };
    const others = await db
      .selectFrom("bins")
      .select(["id", "name", "deletedAt"])
      .where("farmId", "=", bin.farmId)
      .execute();
    enforce(nameRefusal("bin", bin, others));
    const row = { ...bin, currentT: await readContentT(db, bin) };
    enforce(capacityRefusal(row));
    await (
      before
        ? db.updateTable("bins").set(row).where("id", "=", row.id)
        : db.insertInto("bins").values(row)
    ).execute();
  },

  remove: async ({ db, now }, bin) => {
    enforce(binDeleteRefusal(bin));
    await db
      .updateTable("bins")
      .set({ deletedAt: now })
      .where("id", "=", bin.id)
      .execute();
  },
};
