import { jobLayersSchema, yieldMapSchema } from "@fencerow/core/api/layers";
import { GRID_MEDIA_TYPE } from "@fencerow/core/grid/gridFile";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { seasons } from "../fields/seasons";
import type { Api } from "../http/api";
import { forbidden } from "../http/refusals";
import { idParams } from "../http/schemas";
import { jobs, seesRates } from "../jobs/jobs";
import { requireRecord } from "../records/source";
import { planJobLayers, planYieldMap } from "./layerPlans";
import { layerSummary, readLayerFile } from "./layerSets";

const fileParams = (names: [string, string]) =>
  idParams.extend({
    version: z.string().regex(/^[0-9a-f]{16}$/),
    name: z.enum(names),
  });

export const serveLayers = (api: Api): void => {
  const { db } = api.context;

  const sendFile = async (
    reply: FastifyReply,
    { id, ...file }: z.infer<ReturnType<typeof fileParams>>,
  ) => {
    const bytes = await readLayerFile(db, { ownerId: id, ...file });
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
      const layers = await layerSummary(db, id, (db) =>
        planJobLayers({ db, member }, id),
      );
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
    ({ member, params: { id } }) =>
      layerSummary(db, id, (db) => planYieldMap({ db, member }, id)),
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
