import type { Chunks } from "@fencerow/core/coverage/chunks";
import { CELL_HA } from "@fencerow/core/coverage/ground";
import {
  addToMeter,
  EMPTY_METER,
  readMeter,
} from "@fencerow/core/coverage/meter";
import { chunkKeysOf, laySwaths } from "@fencerow/core/coverage/passGrid";
import { clipToField, newSheet } from "@fencerow/core/coverage/sheet";
import {
  type Swath,
  swathsOf,
  type TrackPoint,
} from "@fencerow/core/coverage/swaths";
import { sha256 } from "../accounts/secrets";
import type { Db } from "../database/tables";
import type { Period } from "../telemetry/samples";
import type { CoverageState } from "../telemetry/tables";
import { readChunks } from "./chunkStore";
import { readProgress, saveProgress } from "./progress";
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

/** False once a late sample or a change to the job has outdated it. */
const isCurrent = (state: CoverageState, job: WorkingJob, arrived?: Period) =>
  !(arrived && arrived.fromMs <= state.throughMs) &&
  state.basis === basisOf(job, state.throughMs);

const figuresOf = (job: WorkingJob, state: CoverageState) => {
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
  return { ...figures, layersVersion };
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
  const { state: found, hasOtherHarvests } = await readProgress(db, job);
  const stored = found && isCurrent(found, job, arrived) ? found : null;
  const start = stored ?? NOTHING_YET;
  // Samples past the arrival have one of their own waiting, and would look late if they were taken now.
  const periods = stored
    ? periodsOf(job, stored.throughMs, arrived?.toMs)
    : periodsOf(job);

  const before: Chunks = new Map();
  const sheet = newSheet(job.ground);
  const after = sheet.chunks;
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
    trail = laySwaths(sheet, swaths, trail);
    meter = addToMeter(meter, swaths);
  });
  clipToField(sheet);

  const throughMs = last?.ms ?? start.throughMs;
  const state = {
    basis: basisOf(job, throughMs),
    throughMs,
    covered: start.covered + sheet.covered,
    overlapped: start.overlapped + sheet.overlapped,
    meter,
    trail,
  };
  const figures = figuresOf(job, state);
  const isOnlyHarvest = job.type === "harvest" && !hasOtherHarvests;
  await saveProgress(db, job, {
    state,
    figures: isOnlyHarvest
      ? { ...figures, seasonCutHa: figures.coveredHa }
      : figures,
    chunks: after,
    isReplay: !stored,
  });

  if (job.type !== "harvest" || isOnlyHarvest) return;
  if (!stored) await recountSeasonCut(db, job.seasonId, { [job.id]: after });
  else if (after.size > 0) await growSeasonCut(db, job, before, after);
};
