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

/** With a period, only the jobs that samples in it could bear on. */
export const workingJobs = async (
  db: Db,
  filter: JobFilter,
  { fromMs, toMs }: Period = { fromMs: -Infinity, toMs: Infinity },
): Promise<WorkingJob[]> => {
  const started = db
    .selectFrom("jobs")
    .selectAll()
    .where(({ and }) => and(filter))
    .where("startedAt", "<=", timestampOf(toMs + MAX_GAP_MS))
    .where((job) =>
      job("completedAt", "is", null).or(
        "completedAt",
        ">=",
        timestampOf(fromMs),
      ),
    );
  const rows = await db
    .selectFrom(started.as("jobs"))
    .innerJoin("seasons", "seasons.id", "jobs.seasonId")
    .leftJoin("machines", "machines.id", "jobs.machineId")
    .select([
      "jobs.id",
      "type",
      "machineId",
      "rateUnit",
      "status",
      "statusChanges",
      "layersVersion",
    ])
    .select(["seasons.id as seasonId", "boundary", "crop"])
    .select(({ fn }) =>
      fn.coalesce("jobs.widthM", "keptWidthM", "machines.widthM").as("widthM"),
    )
    .orderBy("jobs.id")
    .execute();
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
