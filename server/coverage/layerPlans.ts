import type { JobLayers, YieldMap } from "@fencerow/core/api/layers";
import { coverageLayer } from "@fencerow/core/coverage/coverageLayer";
import { groundOf } from "@fencerow/core/coverage/ground";
import {
  rateLayer,
  type Reading,
  readingsIn,
} from "@fencerow/core/coverage/rateLayer";
import { swathsOf } from "@fencerow/core/coverage/swaths";
import { yieldLayers } from "@fencerow/core/coverage/yieldLayers";
import type { Grid } from "@fencerow/core/grid/grid";
import type { RateUnit } from "@fencerow/core/records/sample";
import type { Db } from "../database/tables";
import { readChunks } from "./chunkStore";
import { readTrack } from "./track";
import { digestOf } from "./updateCoverage";
import { periodsOf, type WorkingJob, workingJobs } from "./workingJobs";

export interface Summaries {
  /** Null until a sample has worked for the job. */
  job: JobLayers | null;
  season: YieldMap;
}

export interface LayerOwner<Kind extends keyof Summaries = keyof Summaries> {
  kind: Kind;
  id: string;
}

/** How to draw one version of a job's or a season's layers. */
interface LayerPlan<Summary> {
  version: string;
  draw: () => Promise<{ summary: Summary; grids: Record<string, Grid | null> }>;
}

const readingsOf = async (
  db: Db,
  job: WorkingJob,
  unit: RateUnit,
): Promise<Reading[]> =>
  readingsIn(
    swathsOf(await readTrack(db, job.machineId, periodsOf(job)), job),
    unit,
    job.crop,
  );

const planJobLayers = async (
  db: Db,
  id: string,
): Promise<LayerPlan<JobLayers> | null> => {
  const [job] = await workingJobs(db, { id });
  if (!job?.layersVersion) return null;

  const folder = `/jobs/${id}/layers/${job.layersVersion}`;
  return {
    version: job.layersVersion,
    draw: async () => {
      const { rateUnit } = await db
        .selectFrom("jobs")
        .select("meanRateUnit as rateUnit")
        .where("id", "=", id)
        .executeTakeFirstOrThrow();
      const { grid: coverage, areas } = coverageLayer(
        job.ground,
        await readChunks(db, id),
        job.widthM,
        job.status === "done",
      );
      const rate =
        rateUnit && rateLayer(job.ground, await readingsOf(db, job, rateUnit));
      return {
        summary: {
          ...areas,
          coveragePath: `${folder}/coverage`,
          ratePath: rate && `${folder}/rate`,
          rateUnit,
        },
        grids: { coverage, rate },
      };
    },
  };
};

const planYieldMap = async (
  db: Db,
  seasonId: string,
): Promise<LayerPlan<YieldMap>> => {
  const harvests = (
    await workingJobs(db, { seasonId, type: "harvest" })
  ).filter((job) => job.layersVersion);
  const version = digestOf(harvests.map((job) => job.layersVersion));
  const folder = `/seasons/${seasonId}/yield-map/${version}`;
  return {
    version,
    draw: async () => {
      const { boundary } = await db
        .selectFrom("seasons")
        .select("boundary")
        .where("id", "=", seasonId)
        .executeTakeFirstOrThrow();
      const readings: Reading[][] = [];
      for (const job of harvests)
        readings.push(await readingsOf(db, job, "t/ha"));
      const { raw, cleaned, ...counts } = yieldLayers(
        groundOf(boundary),
        readings.flat(),
      );
      return {
        summary: {
          ...counts,
          rawPath: raw && `${folder}/raw`,
          cleanedPath: cleaned && `${folder}/cleaned`,
        },
        grids: { raw, cleaned },
      };
    },
  };
};

export const planLayers = (
  db: Db,
  { kind, id }: LayerOwner,
): Promise<LayerPlan<unknown> | null> =>
  kind === "job" ? planJobLayers(db, id) : planYieldMap(db, id);
