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
import type { RateUnit } from "@fencerow/core/records/sample";
import type { Db } from "../database/tables";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { seasons } from "../fields/seasons";
import { jobs } from "../jobs/jobs";
import { type Reader, requireRecord } from "../records/source";
import { readTrack } from "./track";
import { readChunks } from "./chunkStore";
import type { LayerPlan } from "./layerSets";
import { digestOf } from "./updateCoverage";
import { periodsOf, type WorkingJob, workingJobs } from "./workingJobs";

const readingsOf = async (
  db: Db,
  job: WorkingJob,
  unit: RateUnit,
): Promise<Reading[]> =>
  job.machineId
    ? readingsIn(
        swathsOf(await readTrack(db, job.machineId, periodsOf(job)), job),
        unit,
        job.crop,
      )
    : [];

/** The layers as a manager sees them, whoever asks. */
export const planJobLayers = async (
  reader: Reader,
  id: string,
): Promise<LayerPlan<JobLayers>> => {
  const { db } = reader;
  const record = await requireRecord(reader, jobs, id);
  const [job] = await workingJobs(db, { id });
  if (!job?.layersVersion) {
    const { areaHa } = await requireRecord(
      reader,
      seasons,
      await seasonOfRecord(reader, record),
    );
    const summary = {
      coveredHa: 0,
      overlapHa: 0,
      skippedHa: 0,
      untouchedHa: areaHa,
      coveragePath: null,
      ratePath: null,
      rateUnit: null,
    };
    return {
      version: digestOf(summary),
      draw: async () => ({ summary, grids: {} }),
    };
  }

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

export const planYieldMap = async (
  reader: Reader,
  seasonId: string,
): Promise<LayerPlan<YieldMap>> => {
  const { db } = reader;
  const { boundary } = await requireRecord(reader, seasons, seasonId);
  const harvests = (
    await workingJobs(db, { seasonId, type: "harvest" })
  ).filter((job) => job.layersVersion);
  const version = digestOf(harvests.map((job) => job.layersVersion));
  const folder = `/seasons/${seasonId}/yield-map/${version}`;
  return {
    version,
    draw: async () => {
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
