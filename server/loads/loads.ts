import { overfillRefusal } from "@fencerow/core/bins/capacity";
import { idSchema } from "@fencerow/core/records/common";
import { loadInputSchema, loadSchema } from "@fencerow/core/records/load";
import { bins } from "../bins/bins";
import { recountBin } from "../bins/content";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { enforce } from "../http/refusals";
import { requireRecord, type DeletableSource } from "../records/source";
import { notAfter } from "../records/write";

export const loads: DeletableSource<"loads"> = {
  kind: "loads",
  noun: "load",
  permission: "harvest.edit",
  schema: loadSchema,
  input: loadInputSchema,
  filters: { fieldId: idSchema, seasonId: idSchema, binId: idSchema },

  read: ({ db }, ids) =>
    db.selectFrom("loads").selectAll().where("id", "in", ids).execute(),

  save: async (write, { stamp, input, before }) => {
    const { db, member, now } = write;
    const load = {
      ...stamp,
      ...input,
      seasonId: await seasonOfRecord(write, input, before),
      authorId: before?.authorId ?? member.id,
      netKg: input.grossKg - input.tareKg,
      // A later time would keep the load in its bin through every emptying until then.
      ts: notAfter(now, input.ts ?? before?.ts ?? stamp.editedAt),
    };
    if (load.binId) {
      const bin = await requireRecord(write, bins, load.binId, "binId");
      enforce(overfillRefusal(bin, load, before));
    }
    await (
      before
        ? db.updateTable("loads").set(load).where("id", "=", load.id)
        : db.insertInto("loads").values(load)
    ).execute();
    for (const binId of new Set([load.binId, before?.binId])) {
      if (binId) await recountBin(db, binId);
    }
  },

  remove: async ({ db }, { id, binId }) => {
    await db.deleteFrom("loads").where("id", "=", id).execute();
    if (binId) await recountBin(db, binId);
  },
};
