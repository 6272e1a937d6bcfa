import { canEditObservation } from "@fencerow/core/access/roles";
import { idSchema } from "@fencerow/core/records/common";
import {
  MAX_PHOTOS,
  observationInputSchema,
  observationSchema,
  TOO_MANY_PHOTOS,
} from "@fencerow/core/records/observation";
import { mergePhotoKeys } from "@fencerow/core/scouting/photoKeys";
import { z } from "zod";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { parseOrRefuse } from "../http/refusals";
import { markPhotosUsed, refuseForeignPhotos } from "../media/photos";
import type { DeletableSource } from "../records/source";

const photoEditSchema = z.object({
  photoKeys: z.array(idSchema).max(MAX_PHOTOS, TOO_MANY_PHOTOS).optional(),
  seenPhotoKeys: z.array(idSchema).optional(),
});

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

  merge: (patch, before) => {
    const { photoKeys, seenPhotoKeys } = parseOrRefuse(photoEditSchema, patch);
    return photoKeys && seenPhotoKeys
      ? {
          photoKeys: mergePhotoKeys(photoKeys, seenPhotoKeys, before.photoKeys),
        }
      : {};
  },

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
