import {
  type FieldImagery,
  fieldImagerySchema,
} from "@fencerow/core/api/layers";
import type { Context } from "../context";
import { fields } from "../fields/fields";
import type { Api } from "../http/api";
import { notFound } from "../http/refusals";
import { idParams } from "../http/schemas";
import { requireRecord } from "../records/source";
import { runWrite } from "../records/write";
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
  const { db } = api.context;

  api.get(
    "/fields/:id/imagery",
    {
      config: { permission: "fields.read" },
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
};
