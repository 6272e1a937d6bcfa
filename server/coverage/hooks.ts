import { DEFAULT_WIDTH_M } from "@fencerow/core/coverage/swaths";
import { runningTimes } from "@fencerow/core/jobs/runningTimes";
import type { Job } from "@fencerow/core/records/job";
import type { Machine } from "@fencerow/core/records/machine";
import { sameBoundary } from "@fencerow/core/seasons/seasonChange";
import type { Db } from "../database/tables";
import type { RecordHooks } from "../records/hooks";
import { recountSeasonCut } from "./seasonCut";
import { followHarvest, updateStrays } from "./strays";
import { unclaimedDaysNear } from "./unclaimedDays";
import { updateCoverage } from "./updateCoverage";
import { type JobFilter, workingJobs } from "./workingJobs";

const updateJobs = async (db: Db, filter: JobFilter) => {
  for (const job of await workingJobs(db, filter))
    await updateCoverage(db, job);
};

/** Call it once a job has been saved, moved to another status or deleted. */
export const followJobChange = async (
  db: Db,
  changed: Job,
  before = changed,
): Promise<void> => {
  await updateJobs(db, { id: changed.id });

  const harvests = [before, changed].filter(({ type }) => type === "harvest");
  for (const seasonId of new Set(harvests.map((job) => job.seasonId))) {
    if (seasonId) await recountSeasonCut(db, seasonId);
  }
  const times = harvests.flatMap(runningTimes);
  if (times.length === 0) return;
  const period = {
    fromMs: Math.min(...times.map(({ fromMs }) => fromMs)),
    toMs: Math.max(...times.map(({ toMs }) => toMs)),
  };
  for (const machineId of new Set(harvests.map((job) => job.machineId))) {
    if (machineId) await updateStrays(db, machineId, period);
  }
  if (changed.seasonId !== before.seasonId) await followHarvest(db, changed);
};

/** A new header must not rewrite what the old one cut, in a job that is done or was left open in an earlier season. */
const keepWidthOnPastJobs = (db: Db, { id, widthM }: Machine) =>
  db
    .updateTable("jobs")
    .from("fields")
    .set({ keptWidthM: widthM ?? DEFAULT_WIDTH_M })
    .whereRef("fields.id", "=", "jobs.fieldId")
    .where("machineId", "=", id)
    .where("startedAt", "is not", null)
    .where("keptWidthM", "is", null)
    .where(({ eb, ref }) =>
      eb("status", "=", "done").or(
        "jobs.seasonId",
        "!=",
        ref("fields.seasonId"),
      ),
    )
    .execute();

export const coverageHooks: RecordHooks = {
  fields: {
    saved: async ({ db }, field, before) => {
      if (before) await updateJobs(db, { seasonId: field.seasonId });
      if (before && sameBoundary(field.boundary, before.boundary)) return;
      for (const { machineId, day } of await unclaimedDaysNear(
        db,
        field,
        before,
      )) {
        const dayMs = Date.parse(day);
        await updateStrays(db, machineId, { fromMs: dayMs, toMs: dayMs });
      }
    },
  },
  machines: {
    saved: async ({ db }, { id, widthM }, before) => {
      if (!before || widthM === before.widthM) return;
      await keepWidthOnPastJobs(db, before);
      await updateJobs(db, { machineId: id, widthM: null, keptWidthM: null });
    },
  },
  jobs: {
    saved: ({ db }, job, before) => followJobChange(db, job, before),
    deleting: async ({ db }, { id }) => {
      await db.deleteFrom("layerSets").where("ownerId", "=", id).execute();
    },
  },
};
