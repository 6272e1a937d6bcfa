import { z } from "zod";
import { idSchema, instantSchema } from "../records/common";

const timelineEventSchema = z.object({
  id: z.string(),
  fieldId: idSchema,
  kind: z.enum(["job", "observation", "alert", "load"]),
  /** The record's id. Only managers can open a load's. */
  refId: idSchema,
  /** A job's completion; for an alert, the start of its image's day on the farm. */
  ts: instantSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

/** The reply of `GET /fields/:id/timeline`, newest first. */
export const timelineSchema = z.object({ items: z.array(timelineEventSchema) });
