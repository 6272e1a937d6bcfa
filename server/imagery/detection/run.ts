import type { Farm } from "@fencerow/core/records/farm";
import { calendarDateIn } from "@fencerow/core/units/dates";
import type { Context } from "../../context";
import type { ImageryFeed } from "../feed";

/** What one farm's detection works with. */
export interface Run extends Pick<Context, "db" | "pool" | "clock" | "log"> {
  feed: ImageryFeed;
  farm: Pick<Farm, "id" | "timeZone">;
  today: string;
}

/** Null on a server with no imagery feed. */
export const startRun = async (
  { db, pool, clock, log, imagery: feed }: Context,
  farmId: string,
): Promise<Run | null> => {
  if (!feed) return null;
  const farm = await db
    .selectFrom("farms")
    .select(["id", "timeZone"])
    .where("id", "=", farmId)
    .executeTakeFirstOrThrow();
  const today = calendarDateIn(clock.now(), farm.timeZone);
  return { db, pool, clock, log, feed, farm, today };
};
