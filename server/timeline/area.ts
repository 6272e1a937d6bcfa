import { timelineSchema } from "@fencerow/core/api/timeline";
import type { Area } from "../area";
import { fields } from "../fields/fields";
import { idParams } from "../http/schemas";
import { requireRecord } from "../records/source";
import { readTimeline } from "./timeline";

export const timelineArea: Area = {
  routes: (api) => {
    api.get(
      "/fields/:id/timeline",
      {
        config: { permission: "fields.read" },
        schema: {
          summary:
            "A field's completed jobs, observations, alerts and loads, newest first",
          params: idParams,
          response: { 200: timelineSchema },
        },
      },
      async ({ member, params }) => {
        const reader = { db: api.context.db, member };
        const field = await requireRecord(reader, fields, params.id);
        return { items: await readTimeline(reader, field.id) };
      },
    );
  },
};
