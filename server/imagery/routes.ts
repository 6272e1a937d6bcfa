import {
  type FieldImagery,
  fieldImagerySchema,
} from "@fencerow/core/api/layers";
import { encodeGrid, GRID_MEDIA_TYPE } from "@fencerow/core/grid/gridFile";
import {
  backdropCreditSchema,
  backdropQuerySchema,
} from "@fencerow/core/imagery/backdrop";
import { z } from "zod";
import type { Context } from "../context";
import { feedFailed, feedNotSetUp } from "../feeds/feedRefusals";
import { fields } from "../fields/fields";
import type { Api } from "../http/api";
import { notFound } from "../http/refusals";
import { idParams } from "../http/schemas";
import { requireRecord } from "../records/source";
import { runWrite } from "../records/write";
import { makeBackdrop } from "./backdrop";
import { requestDetection } from "./detection/tasks";
import { listedImages } from "./listedImages";

const readImagery = async (
  { db, imagery }: Pick<Context, "db" | "imagery">,
  fieldId: string,
): Promise<FieldImagery> => {
  const watch = await db
    .selectFrom("imageryWatches")
    .select(["requests", "answered", "failed"])
    .where("fieldId", "=", fieldId)
    .executeTakeFirst();
  const images = await listedImages(db, fieldId)
    .select(["date", "version", "credit", "clearPct", "cloudy", "meanIndex"])
    .orderBy("date")
    .execute();

  const stateOf = (): FieldImagery["state"] => {
    if (!imagery) return "not_set_up";
    if (watch && watch.answered < watch.requests) return "searching";
    return watch?.failed ? "failed" : "ready";
  };
  return {
    state: stateOf(),
    credit: images.at(-1)?.credit ?? imagery?.credit ?? null,
    images: images.map(({ version, credit, ...image }) => ({
      ...image,
      indexPath: `/fields/${fieldId}/imagery/${version}/index`,
      colourPath: `/fields/${fieldId}/imagery/${version}/colour`,
    })),
  };
};

export const imageryRoutes = (api: Api): void => {
  const { db, imagery } = api.context;
  const config = { permission: "fields.read" } as const;

  api.get(
    "/fields/:id/imagery",
    {
      config,
      schema: {
        summary: "List a field's satellite images",
        params: idParams,
        response: { 200: fieldImagerySchema },
      },
    },
    async ({ member, params }) => {
      await requireRecord({ db, member }, fields, params.id);
      return readImagery(api.context, params.id);
    },
  );

  api.post(
    "/fields/:id/imagery/refresh",
    {
      config: { permission: "fields.edit" },
      schema: {
        summary: "Queue the detection job for a field",
        params: idParams,
        response: { 202: fieldImagerySchema },
      },
    },
    (request, reply) =>
      runWrite(request, reply, async (write) => {
        const field = await requireRecord(write, fields, request.params.id);
        if (field.deletedAt) throw notFound("field");
        await requestDetection(write.db, field);
        reply.code(202);
        return readImagery(write, field.id);
      }),
  );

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
        .select(`${params.layer}Grid as grid`)
        .where("farmId", "=", member.farmId)
        .where("fieldId", "=", params.id)
        .where("version", "=", params.version)
        .executeTakeFirst();
      if (!image?.grid) throw notFound("image");
      return reply.type(GRID_MEDIA_TYPE).send(image.grid);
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
    async ({ query: { bounds, date }, log }, reply) => {
      if (!imagery) throw feedNotSetUp("imagery");
      const grid = await makeBackdrop(imagery, bounds, date).catch((err) => {
        log.warn({ err }, "A backdrop could not be read");
        throw feedFailed("imagery");
      });
      if (!grid) throw notFound("image");
      return reply
        .type(GRID_MEDIA_TYPE)
        .send(Buffer.from(encodeGrid(grid).buffer));
    },
  );
};
