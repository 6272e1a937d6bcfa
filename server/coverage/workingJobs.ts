import { groundOf } from "@fencerow/core/coverage/ground";
import {
  DEFAULT_WIDTH_M,
  MAX_GAP_MS,
  type Work,
} from "@fencerow/core/coverage/swaths";
import type { Polygon } from "@fencerow/core/geometry/shapes";
import { ACTIVITY_OF_JOB } from "@fencerow/core/jobs/jobTypes";
import { runningTimes } from "@fencerow/core/jobs/runningTimes";
import type { Job } from "@fencerow/core/records/job";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { type Period, timestampOf } from "../telemetry/samples";

/** A job that has started, with all that its coverage depends on. */
export interface WorkingJob
  extends
    Work,
    Pick<Job, "id" | "type" | "status" | "machineId" | "layersVersion"> {
  seasonId: string;
  boundary: Polygon;
  crop: string;
}

export type JobFilter = Partial<
  Pick<Job, "id" | "type" | "machineId" | "seasonId" | "widthM" | "keptWidthM">
>;

type JobRow = Omit<WorkingJob, "ground" | "activity" | "times" | "widthM"> &
  Pick<Job, "statusChanges" | "widthM">;

/**
 * With a period, only the jobs that samples in it could bear on.
 * It runs for every working machine in every round, where building the query would take as long as answering it.
 */
export const workingJobs = async (
  db: Db,
  filter: JobFilter,
  { fromMs, toMs }: Period = { fromMs: -Infinity, toMs: Infinity },
): Promise<WorkingJob[]> => {
  const matches = Object.entries(filter).map(([column, value]) =>
    value === null
      ? sql`${sql.ref(column)} is null`
      : sql`${sql.ref(column)} = ${value}`,
  );
  const { rows } = await sql<JobRow>`
    select id, type, machine_id, rate_unit, status, status_changes, layers_version, season_id, boundary, crop,
      coalesce(width_m, kept_width_m, (select width_m from machines where id = machine_id)) as width_m
    from jobs, lateral (select boundary, crop from seasons where id = season_id) as season
    where ${sql.join(matches, sql` and `)} and started_at <= ${timestampOf(toMs + MAX_GAP_MS)}
      and coalesce(completed_at, 'infinity') >= ${timestampOf(fromMs)}
    order by id`.execute(db);
  // A spread would give each job a hidden class of its own, and V8 would compile the loops over samples again for each.
  return rows.map((row) =>
    Object.assign(row, {
      ground: groundOf(row.boundary),
      activity: ACTIVITY_OF_JOB[row.type],
      times: runningTimes(row),
      widthM: row.widthM ?? DEFAULT_WIDTH_M,
    }),
  );
};

/** The job's running times, each reaching back for the sample that its first swath starts from. */
export const periodsOf = (
  { times }: Work,
  notBeforeMs = -Infinity,
  notAfterMs = Infinity,
): Period[] =>
  times
    .map(({ fromMs, toMs }) => ({
      fromMs: Math.max(fromMs - MAX_GAP_MS, notBeforeMs),
      toMs: Math.min(toMs, notAfterMs),
    }))
    .filter(({ fromMs, toMs }) => fromMs <= toMs);
