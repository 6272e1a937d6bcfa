import { randomUUID } from "node:crypto";
import { LIMITS } from "@fencerow/core/api/limits";
import { idSchema } from "@fencerow/core/records/common";
import { z } from "zod";
import type { Api } from "../http/api";
import { notFound, parseOrRefuse } from "../http/refusals";
import { acceptUploads, readUpload } from "../http/upload";
import { runWrite } from "../records/write";
import { cleanPhoto } from "./cleanPhoto";
import { storePhoto } from "./photos";

const keySchema = z.object({ key: idSchema });
const formSchema = keySchema.partial();

export const mediaRoutes = (api: Api): void => {
  const { db, media } = api.context;

  acceptUploads(api);
  api.post(
    "/media",
    {
      config: { permission: "observations.add" },
      schema: {
        summary: "Upload a photo",
        description:
          "A multipart form with `file` and, optionally, the UUID `key` to store it under.",
        response: { 200: keySchema, 201: keySchema },
      },
    },
    async (request, reply) => {
      const { bytes, fields } = await readUpload(request, LIMITS.photoBytes);
      const form = parseOrRefuse(formSchema, fields);
      // An Idempotency-Key is matched against the body, and a multipart request has none of its own.
      request.body = form;
      const jpeg = await cleanPhoto(bytes);
      return runWrite(request, reply, async (write) => {
        const { key = randomUUID() } = form;
        reply.code((await storePhoto(write, key, jpeg)) ? 201 : 200);
        return { key };
      });
    },
  );

  api.get(
    "/media/:key",
    {
      config: { permission: "observations.read" },
      schema: { summary: "A photo, as a JPEG", params: keySchema },
    },
    async ({ member, params: { key } }, reply) => {
      await db
        .selectFrom("photos")
        .select("key")
        .where("key", "=", key)
        .where("farmId", "=", member.farmId)
        .executeTakeFirstOrThrow(() => notFound("photo"));
      return reply.type("image/jpeg").send(await media.get(key));
    },
  );
};
