import { z } from "zod";
import { polygonSchema } from "../geometry/shapes";
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  storedShape,
} from "./common";

const alertStatusSchema = z.enum(["open", "scouted", "dismissed"]);
export type AlertStatus = z.infer<typeof alertStatusSchema>;

export const alertInputSchema = z.object({ status: alertStatusSchema });
export type AlertInput = z.infer<typeof alertInputSchema>;

export const alertSchema = alertInputSchema.extend({
  ...storedShape,
  fieldId: idSchema,
  imageDate: calendarDateSchema,
  baselineDate: calendarDateSchema,
  zone: polygonSchema,
  areaHa: z.number(),
  wholeField: z.boolean(),
  indexDrop: z.number(),
  severity: z.enum(["low", "medium", "high"]),
  /** Why detection stored it already dismissed. Null when it opened. */
  dismissedReason: z.enum(["stale", "harvest"]).nullable(),
  createdAt: instantSchema,
});
export type HealthAlert = z.infer<typeof alertSchema>;
export type AlertSeverity = HealthAlert["severity"];
