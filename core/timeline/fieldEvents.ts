import type { TimelineEvent } from "../api/timeline";
import type { HealthAlert } from "../records/alert";
import type { Job } from "../records/job";
import type { Load } from "../records/load";
import type { Observation } from "../records/observation";
import { instantAt } from "../units/dates";

/** The records of one field. */
interface FieldRecords {
  jobs: readonly Pick<Job, "id" | "completedAt">[];
  observations: readonly Pick<Observation, "id" | "createdAt">[];
  alerts: readonly Pick<HealthAlert, "id" | "imageDate">[];
  loads: readonly Pick<Load, "id" | "ts">[];
}

/** Newest first. Made from the records themselves, so an event can't be doubled or outlive its record. */
export const fieldEvents = (
  fieldId: string,
  { jobs, observations, alerts, loads }: FieldRecords,
  timeZone: string,
): TimelineEvent[] => {
  const event = (kind: TimelineEvent["kind"], refId: string, ts: string) => ({
    id: `${kind}:${refId}`,
    fieldId,
    kind,
    refId,
    ts,
  });
  return [
    ...jobs.flatMap(({ id, completedAt }) =>
      completedAt ? event("job", id, completedAt) : [],
    ),
    ...observations.map(({ id, createdAt }) =>
      event("observation", id, createdAt),
    ),
    ...alerts.map(({ id, imageDate }) =>
      event("alert", id, instantAt(imageDate, "00:00", timeZone)),
    ),
    ...loads.map(({ id, ts }) => event("load", id, ts)),
  ].sort(
    (a, b) => Date.parse(b.ts) - Date.parse(a.ts) || (a.id < b.id ? -1 : 1),
  );
};
