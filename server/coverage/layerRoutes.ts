import {
  type JobLayers,
  jobLayersSchema,
  yieldMapSchema,
} from "@fencerow/core/api/layers";
import { GRID_MEDIA_TYPE } from "@fencerow/core/grid/gridFile";
import type { Job } from "@fencerow/core/records/job";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { seasonOfRecord } from "../fields/seasonOfRecord";
import { seasons } from "../fields/seasons";
import type { Api } from "../http/api";
import { forbidden, notFound } from "../http/refusals";
import { idParams } from "../http/schemas";
import { jobs, seesRates } from "../jobs/jobs";
import { type Reader, requireRecord } from "../records/source";
import { startLayerDrawer } from "./layerDrawer";
import { readLayerFile } from "./layerSets";

const fileParams = (names: [string, string]) =>
  idParams.extend({
    version: z.string().regex(/^[0-9a-f]{16}$/),
    name: z.enum(names),
  });

const untouchedLayers = async (
  reader: Reader,
  job: Job,
): Promise<JobLayers> => {
  const seasonId = await seasonOfRecord(reader, job);
  const { areaHa } = await requireRecord(reader, seasons, seasonId);
  return {
    coveredHa: 0,
    overlapHa: 0,
    skippedHa: 0,
    untouchedHa: areaHa,
    coveragePath: null,
    ratePath: null,
    rateUnit: null,
  };
};

export const serveLayers = (api: Api): void => {
  const { db } = api.context;
  const { summaryOf, stop } = startLayerDrawer(api.context);
  api.addHook("onClose", stop);

  const sendFile = async (
    reply: FastifyReply,
    { id, ...file }: z.infer<ReturnType<typeof fileParams>>,
  ) => {
    const bytes = await readLayerFile(db, { ownerId: id, ...file });
    if (!bytes) throw notFound("layer");
    return reply.type(GRID_MEDIA_TYPE).send(bytes);
  };

  api.get(
    "/jobs/:id/layers",
    {
      config: { permission: "jobs.read" },
      schema: {
        summary: "A job's areas, and the paths of its coverage and rate grids",
        params: idParams,
        response: { 200: jobLayersSchema },
      },
    },
    async ({ member, params: { id } }) => {
      const job = await requireRecord({ db, member }, jobs, id);
      const layers =
        (await summaryOf({ kind: "job", id })) ??
        (await untouchedLayers({ db, member }, job));
      return seesRates(member, job)
        ? layers
        : { ...layers, ratePath: null, rateUnit: null };
    },
  );

  api.get(
    "/jobs/:id/layers/:version/:name",
    {
      config: { permission: "jobs.read" },
      schema: {
        summary: "One grid file of a job",
        params: fileParams(["coverage", "rate"]),
      },
    },
    async ({ member, params }, reply) => {
      const job = await requireRecord({ db, member }, jobs, params.id);
      if (params.name === "rate" && !seesRates(member, job)) throw forbidden();
      return sendFile(reply, params);
    },
  );

  api.get(
    "/seasons/:id/yield-map",
    {
      config: { permission: "harvest.read" },
      schema: {
        summary: "The paths of a season's raw and cleaned yield grids",
        params: idParams,
        response: { 200: yieldMapSchema },
      },
    },
    async ({ member, params: { id } }) => {
      await requireRecord({ db, member }, seasons, id);
      return summaryOf({ kind: "season", id });
    },
  );

  api.get(
    "/seasons/:id/yield-map/:version/:name",
    {
      config: { permission: "harvest.read" },
      schema: {
        summary: "One yield grid file",
        params: fileParams(["raw", "cleaned"]),
      },
    },
    async ({ member, params }, reply) => {
      await requireRecord({ db, member }, seasons, params.id);
      return sendFile(reply, params);
    },
  );
};
