import { MAX_BATCH_SAMPLES } from "@fencerow/core/api/telemetry";
import type { LonLat } from "@fencerow/core/geometry/shapes";
import { ACTIVITY_OF_JOB } from "@fencerow/core/jobs/jobTypes";
import type { JobInput, JobStatus } from "@fencerow/core/records/job";
import type { RateUnit, SampleInput } from "@fencerow/core/records/sample";
import { calendarDateIn, HOUR_MS } from "@fencerow/core/units/dates";
import { planPasses } from "../machines/planPasses";
import type { DemoFarm } from "./farm";
import type { Planting } from "./fields";
import type { Rig } from "./fleet";

export interface Work {
  job: Pick<JobInput, "type"> & Partial<JobInput>;
  planting: Planting;
  rig: Rig;
  rate: { unit: RateUnit; at: (point: LonLat) => number };
  startMs: number;
  /** Breaks off at this time, leaving the job in this status. */
  unfinished?: { atMs: number; status: "in_progress" | "paused" };
}

export const driveField = ({
  job,
  planting,
  rig,
  rate,
  startMs,
  unfinished,
}: Work): SampleInput[] =>
  planPasses({
    boundary: planting.boundary,
    widthM: rig.widthM,
    speedKph: rig.speedKph,
    activity: ACTIVITY_OF_JOB[job.type],
    startMs: Math.max(startMs, rig.freeFromMs + HOUR_MS),
    rate,
    seed: planting.parcel.number,
  }).filter(
    (sample) => Date.parse(sample.ts) <= (unfinished?.atMs ?? Infinity),
  );

/** Makes the job, moves it through its statuses, and posts the track from the job's machine if it has one. */
export const recordWork = async (
  farm: DemoFarm,
  work: Work,
  track = driveField(work),
): Promise<void> => {
  const { planting, rig, unfinished } = work;
  const from = track[0]!.ts;
  const to = track.at(-1)!.ts;
  const job = {
    fieldId: planting.fieldId,
    seasonId: planting.seasonId,
    machineId: rig.id,
    scheduledFor: calendarDateIn(from, farm.timeZone),
    ...work.job,
  };
  const { id } = await farm.manager("POST", "/jobs", job);
  const move = (status: JobStatus, at: string): Promise<unknown> =>
    farm.manager("POST", `/jobs/${id}/status`, { status, at, manual: true });

  await move("in_progress", from);
  if (unfinished?.status !== "in_progress")
    await move(unfinished?.status ?? "done", to);
  for (
    let sent = 0;
    job.machineId && sent < track.length;
    sent += MAX_BATCH_SAMPLES
  ) {
    await rig.device(
      "POST",
      "/telemetry",
      track.slice(sent, sent + MAX_BATCH_SAMPLES),
    );
  }
  rig.freeFromMs = Date.parse(to);
};
