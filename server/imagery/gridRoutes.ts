import { encodeGrid, GRID_MEDIA_TYPE } from "@fencerow/core/grid/gridFile";
import {
  backdropCreditSchema,
  backdropQuerySchema,
} from "@fencerow/core/imagery/backdrop";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { feedFailed, feedNotSetUp } from "../feeds/feedRefusals";
import type { Api } from "../http/api";
import { notFound } from "../http/refusals";
import { idParams } from "../http/schemas";
import { makeBackdrop } from "./backdrop";
import { addColour } from "./detection/colour";
import { startRun } from "./detection/run";

const sendGrid = (reply: FastifyReply, file: Uint8Array | null | undefined) => {
  if (!file) throw notFound("image");
  return reply.type(GRID_MEDIA_TYPE).send(Buffer.from(file));
};

export const gridRoutes = (api: Api): void => {
  const { db, imagery, log } = api.context;
  const config = { permission: "fields.read" } as const;
  const reportFeed = (err: unknown): never => {
    log.warn({ err }, "A satellite picture could not be read");
    throw feedFailed("imagery");
  };

  api.get(
    "/fields/:id/imagery/:version/:layer",
    {
      config,
      schema: {
        summary: "One image's vegetation index or true colour, as a grid file",
        params: idParams.extend({
          version: z.string().regex(/^\w{1,40}$/),
          layer: z.enum(["index", "colour"]),
        }),
      },
    },
    async ({ member, params }, reply) => {
      const image = await db
        .selectFrom("fieldImages")
        .innerJoin("fields", "fields.id", "fieldId")
        .select(["fieldId", "date", "version", `${params.layer}Grid as grid`])
        .where("farmId", "=", member.farmId)
        .where("fieldId", "=", params.id)
        .where("version", "=", params.version)
        .executeTakeFirst();
      if (!image || image.grid || params.layer === "index")
        return sendGrid(reply, image?.grid);

      const run = await startRun(api.context, member.farmId);
      if (!run) throw feedNotSetUp("imagery");
      return sendGrid(reply, await addColour(run, image).catch(reportFeed));
    },
  );

  api.get(
    "/backdrop/credit",
    {
      config,
      schema: {
        summary: "The credit to show with a backdrop",
        response: { 200: backdropCreditSchema },
      },
    },
    () => ({ credit: imagery?.credit ?? null }),
  );

  api.get(
    "/backdrop",
    {
      config,
      schema: {
        summary: "True colour for any map view, as a grid file",
        querystring: backdropQuerySchema,
      },
    },
    async ({ query: { bounds, date } }, reply) => {
      if (!imagery) throw feedNotSetUp("imagery");
      const grid = await makeBackdrop(imagery, bounds, date).catch(reportFeed);
      return sendGrid(reply, grid && encodeGrid(grid));
    },
  );
};
