import { canEditObservation } from "@fencerow/core/access/roles";
import { idSchema } from "@fencerow/core/records/common";
import {
  observationInputSchema,
  observationSchema,
} from "@fencerow/core/records/observation";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { markPhotosUsed, refuseForeignPhotos } from "../media/photos";
import type { DeletableSource } from "../records/source";

/** The alerts area checks `alertId` and marks that alert scouted, through a hook. */
export const observations: DeletableSource<"observations"> = {
  kind: "observations",
  noun: "observation",
  permission: "observations.add",
  schema: observationSchema,
  input: observationInputSchema,
  filters: { fieldId: idSchema },
  mayEdit: canEditObservation,

  read: ({ db }, ids) =>
    db.selectFrom("observations").selectAll().where("id", "in", ids).execute(),

  save: async (write, { stamp, input, before }) => {
    const { db, member } = write;
    const row = {
      ...stamp,
      ...input,
      seasonId: await seasonOfRecord(write, input, before),
      authorId: before?.authorId ?? member.id,
      createdAt: input.createdAt ?? before?.createdAt ?? stamp.editedAt,
    };
    await refuseForeignPhotos(write, row.photoKeys);
    await (
      before
        ? db.updateTable("observations").set(row).where("id", "=", row.id)
        : db.insertInto("observations").values(row)
    ).execute();
    if (before) await markPhotosUsed(write, before.photoKeys);
  },

  remove: async (write, { id, photoKeys }) => {
    await write.db.deleteFrom("observations").where("id", "=", id).execute();
    await markPhotosUsed(write, photoKeys);
  },
};
