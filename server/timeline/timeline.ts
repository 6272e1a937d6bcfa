import { canSeeJob } from "@fencerow/core/access/roles";
import type { TimelineEvent } from "@fencerow/core/api/timeline";
import { instantAt } from "@fencerow/core/units/dates";
import type { NotNull } from "kysely";
import { readFarm } from "../farms/farm";
import type { Reader } from "../records/source";

/** Read from the records themselves, so an event can't be doubled or outlive its record. */
export const readTimeline = async (
  reader: Reader,
  fieldId: string,
): Promise<TimelineEvent[]> => {
  const { db, member } = reader;
  const [{ timeZone }, jobs, observations, alerts, loads] = await Promise.all([
    readFarm(reader),
    db
      .selectFrom("jobs")
      .select(["id", "operatorId", "completedAt as ts"])
      .where("fieldId", "=", fieldId)
      .where("completedAt", "is not", null)
      .$narrowType<{ ts: NotNull }>()
      .execute(),
    db
      .selectFrom("observations")
      .select(["id", "createdAt as ts"])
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

  const events = (
    kind: TimelineEvent["kind"],
    records: { id: string; ts: string }[],
  ) =>
    records.map(({ id, ts }) => ({
      id: `${kind}:${id}`,
      fieldId,
      kind,
      refId: id,
      ts,
    }));

  return [
    ...events(
      "job",
      jobs.filter((job) => canSeeJob(member, job)),
    ),
    ...events("observation", observations),
    ...events(
      "alert",
      alerts.map(({ id, imageDate }) => ({
        id,
        ts: instantAt(imageDate, "00:00", timeZone),
      })),
    ),
    ...events("load", loads),
  ].sort((a, b) => b.ts.localeCompare(a.ts) || a.id.localeCompare(b.id));
};
