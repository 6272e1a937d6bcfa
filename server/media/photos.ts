import { subDays } from "date-fns";
import { sql } from "kysely";
import { notFound } from "../http/refusals";
import type { Reader } from "../records/source";
import type { Write } from "../records/write";
import type { Task } from "../tasks/task";

/** An observation that lists the photo may still be waiting on a phone. */
const UNLISTED_PHOTO_DAYS = 90;

const keyIn = (keys: string[]) => sql<boolean>`key = any(${keys})`;

export const refuseForeignPhotos = async (
  { db, member }: Reader,
  keys: string[],
): Promise<void> => {
  const foreign = await db
    .selectFrom("photos")
    .select("key")
    .where(keyIn(keys))
    .where("farmId", "!=", member.farmId)
    .executeTakeFirst();
  if (foreign) throw notFound("photo");
};

/** The first photo under a key stays, so phones can cache it for good. False when there already was one. */
export const storePhoto = async (
  write: Write,
  key: string,
  jpeg: Buffer,
): Promise<boolean> => {
  const isNew = await write.db
    .insertInto("photos")
    .values({ key, farmId: write.member.farmId, usedAt: write.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("key")
    .executeTakeFirst();
  // The file is on disk before the row commits, so a listed photo is always whole.
  await (isNew
    ? write.media.put(key, jpeg)
    : refuseForeignPhotos(write, [key]));
  return Boolean(isNew);
};

export const markPhotosUsed = async (
  { db, now }: Write,
  keys: string[],
): Promise<void> => {
  await db
    .updateTable("photos")
    .set({ usedAt: now })
    .where(keyIn(keys))
    .execute();
};

export const removeUnlistedPhotos: Task = {
  name: "removeUnlistedPhotos",
  cron: "30 3 * * *",
  run: async ({ db, clock, media }) => {
    const removed = await db
      .deleteFrom("photos")
      .where(
        "usedAt",
        "<",
        subDays(clock.now(), UNLISTED_PHOTO_DAYS).toISOString(),
      )
      .where(
        sql<boolean>`not exists (select from observations where photo_keys @> array[photos.key])`,
      )
      .returning("key")
      .execute();
    for (const { key } of removed) await media.remove(key);
  },
};
