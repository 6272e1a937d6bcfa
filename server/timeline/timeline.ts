import { canSeeJob } from "@fencerow/core/access/roles";
import type { TimelineEvent } from "@fencerow/core/api/timeline";
import { fieldEvents } from "@fencerow/core/timeline/fieldEvents";
import { readFarm } from "../farms/farm";
import type { Reader } from "../records/source";

export const readTimeline = async (
  reader: Reader,
  fieldId: string,
): Promise<TimelineEvent[]> => {
  const { db, member } = reader;
  const [{ timeZone }, allJobs, observations, alerts, loads] =
    await Promise.all([
      readFarm(reader),
      db
        .selectFrom("jobs")
        .select(["id", "operatorId", "completedAt"])
        .where("fieldId", "=", fieldId)
        .execute(),
      db
        .selectFrom("observations")
        .select(["id", "createdAt"])
        .where("fieldId", "=", fieldId)
        .execute(),
      db
        .selectFrom("alerts")
        .select(["id", "imageDate"])
        .where("fieldId", "=", fieldId)
        .execute(),
      db
        .selectFrom("loads")
        .select(["id", "ts"])
        .where("fieldId", "=", fieldId)
        .execute(),
    ]);
  const jobs = allJobs.filter((job) => canSeeJob(member, job));
  return fieldEvents(fieldId, { jobs, observations, alerts, loads }, timeZone);
};
