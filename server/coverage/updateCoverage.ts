import {
  type Chunks,
  clipToField,
  countCells,
} from "@fencerow/core/coverage/chunks";
import { CELL_HA } from "@fencerow/core/coverage/ground";
import {
  addToMeter,
  EMPTY_METER,
  readMeter,
} from "@fencerow/core/coverage/meter";
import { chunkKeysOf, laySwaths } from "@fencerow/core/coverage/passGrid";
import {
  type Swath,
  swathsOf,
  type TrackPoint,
} from "@fencerow/core/coverage/swaths";
import { sha256 } from "../accounts/secrets";
import type { Db } from "../database/tables";
import type { Period } from "../telemetry/samples";
import type { CoverageState } from "../telemetry/tables";
import { readChunks, writeChunks } from "./chunkStore";
import { meanwhile } from "./meanwhile";
import { growSeasonCut, recountSeasonCut } from "./seasonCut";
import { copyPoint, followTrack } from "./track";
import { periodsOf, type WorkingJob } from "./workingJobs";

const NOTHING_YET: Omit<CoverageState, "basis"> = {
  throughMs: 0,
  covered: 0,
  overlapped: 0,
  meter: EMPTY_METER,
  trail: [],
};

export const digestOf = (...values: unknown[]): string =>
  sha256(JSON.stringify(values)).slice(0, 16);

/** Times after the last sample are left out, so an ordinary pause or resume needs no replay. */
const basisOf = (job: WorkingJob, throughMs: number): string =>
  digestOf(
    job.machineId,
    job.activity,
    job.boundary,
    job.widthM,
    job.rateUnit,
    job.times
      .filter(({ fromMs }) => fromMs < throughMs)
      .map(({ fromMs, toMs }) => [fromMs, Math.min(toMs, throughMs)]),
  );

/** The stored state, unless a late sample or a change to the job has outdated it. */
const usableState = async (db: Db, job: WorkingJob, arrived?: Period) => {
  const { state } =
    (await db
      .selectFrom("jobCoverage")
      .select("state")
      .where("jobId", "=", job.id)
      .executeTakeFirst()) ?? {};
  const isLate = state && arrived && arrived.fromMs <= state.throughMs;
  return state && !isLate && state.basis === basisOf(job, state.throughMs)
    ? state
    : null;
};

const save = async (db: Db, job: WorkingJob, state: CoverageState) => {
  const row = { jobId: job.id, state: JSON.stringify(state) };
  await db
    .insertInto("jobCoverage")
    .values(row)
    .onConflict((conflict) => conflict.column("jobId").doUpdateSet(row))
    .execute();

  const figures = {
    coveredHa: state.covered * CELL_HA,
    overlapHa: state.overlapped * CELL_HA,
    ...readMeter(state.meter, job, job.crop),
  };
  const layersVersion =
    state.meter.workedMs > 0
      ? digestOf(
          figures,
          job.machineId,
          job.type,
          job.status === "done",
          job.boundary,
          job.widthM,
          job.crop,
        )
      : null;
  if (layersVersion === job.layersVersion) return;
  await db
    .updateTable("jobs")
    .set({ ...figures, layersVersion })
    .where("id", "=", job.id)
    .execute();
};

/**
 * Brings a job's figures up to date, under the farm's lock. It carries on from the last sample,
 * touching only the chunks under the new ones, or else replays the job in time order.
 */
export const updateCoverage = async (
  db: Db,
  job: WorkingJob,
  arrived?: Period,
): Promise<void> => {
  const stored = await usableState(db, job, arrived);
  const start = stored ?? NOTHING_YET;
  // Samples past the arrival have one of their own waiting, and would look late if they were taken now.
  const periods = stored
    ? periodsOf(job, stored.throughMs, arrived?.toMs)
    : periodsOf(job);
  if (!stored)
    await db.deleteFrom("coverageChunks").where("jobId", "=", job.id).execute();

  const before: Chunks = new Map();
  const after: Chunks = new Map();
  let { meter, trail } = start;
  let last: TrackPoint | undefined;
  const stock: Swath[] = [];
  await followTrack(db, job.machineId, periods, async (points) => {
    const swaths = swathsOf(last ? [last].concat(points) : points, job, stock);
    last = copyPoint(points.at(-1)!);
    const unread = stored
      ? chunkKeysOf(job.ground, swaths).filter((key) => !after.has(key))
      : [];
    for (const [key, chunk] of await readChunks(db, job.id, unread)) {
      before.set(key, chunk);
      after.set(key, chunk.slice());
    }
    trail = laySwaths(job.ground, after, swaths, trail);
    meter = addToMeter(meter, swaths);
  });
  clipToField(after, job.ground);
  const [, now] = await meanwhile(writeChunks(db, job.id, after), () =>
    countCells(after),
  );

  const was = countCells(before);
  const throughMs = last?.ms ?? start.throughMs;
  await save(db, job, {
    basis: basisOf(job, throughMs),
    throughMs,
    covered: start.covered + now.covered - was.covered,
    overlapped: start.overlapped + now.overlapped - was.overlapped,
    meter,
    trail,
  });

  if (job.type !== "harvest") return;
  if (!stored) await recountSeasonCut(db, job.seasonId, { [job.id]: after });
  else if (after.size > 0) await growSeasonCut(db, job, before, after);
};
