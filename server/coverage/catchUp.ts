import { setTimeout } from "node:timers/promises";
import type { Context } from "../context";
import type { Db } from "../database/tables";
import { lockFarm } from "../records/write";
import { noteStrays } from "./strays";
import { updateCoverage } from "./updateCoverage";
import { periodsOf, workingJobs } from "./workingJobs";

const BETWEEN_ROUNDS_MS = 1000;
const MAX_ROUND_REST_MS = 20_000;
/** Under load, rounds last longer and take in more samples each, leaving the time to intake. */
const REST_PER_WORK = 3;

const takeArrivals = (db: Db, farmId: string) =>
  db
    .with("taken", (query) =>
      query.deleteFrom("arrivals").where("farmId", "=", farmId).returningAll(),
    )
    .selectFrom("taken")
    .select(({ fn }) => [
      "machineId",
      fn.min("firstTs").as("firstTs"),
      fn.max("lastTs").as("lastTs"),
      fn.agg<boolean>("bool_or", ["harvesting"]).as("harvesting"),
    ])
    .groupBy("machineId")
    .execute();

/** Takes a farm's new samples into its jobs. After a failure they stay waiting for the next round. */
export const catchUpFarm = (
  { db, log }: Context,
  farmId: string,
): Promise<void> =>
  db
    .transaction()
    .execute(async (db) => {
      await lockFarm(db, farmId);
      for (const {
        machineId,
        firstTs,
        lastTs,
        harvesting,
      } of await takeArrivals(db, farmId)) {
        const arrived = {
          fromMs: Date.parse(firstTs),
          toMs: Date.parse(lastTs),
        };
        const jobs = await workingJobs(db, { machineId }, arrived);
        for (const job of jobs) {
          if (periodsOf(job, arrived.fromMs, arrived.toMs).length > 0)
            await updateCoverage(db, job, arrived);
        }
        if (harvesting) await noteStrays(db, machineId, arrived, jobs);
      }
    })
    .catch((error) => log.error({ err: error }, "Coverage was not updated"));

/** Keeps taking in what any process has stored, also before a crash. Returns the way to stop. */
export const keepCatchingUp = (context: Context): (() => Promise<void>) => {
  const stopping = new AbortController();
  const { signal } = stopping;

  const round = async () => {
    const farms = await context.db
      .selectFrom("arrivals")
      .select("farmId")
      .distinct()
      .execute();
    for (const { farmId } of farms) {
      const began = performance.now();
      await catchUpFarm(context, farmId);
      const restMs = (performance.now() - began) * REST_PER_WORK;
      await setTimeout(
        Math.min(restMs, MAX_ROUND_REST_MS / farms.length),
        null,
        { signal },
      );
    }
  };

  const repeat = async () => {
    while (!signal.aborted) {
      try {
        await setTimeout(BETWEEN_ROUNDS_MS, null, { signal });
        await round();
      } catch (error) {
        if (!signal.aborted)
          context.log.warn(
            { err: error },
            "Coverage is waiting for the database",
          );
      }
    }
  };

  const stopped = repeat();
  return async () => {
    stopping.abort();
    await stopped;
  };
};
