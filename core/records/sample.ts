import { z } from "zod";
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from "./common";

const activitySchema = z.enum([
  "idle",
  "planting",
  "spraying",
  "fertilizing",
  "harvesting",
  "maintenance",
]);
export type Activity = z.infer<typeof activitySchema>;

export const rateUnitSchema = z.enum([
  "seeds/ha",
  "seeds/ac",
  "kg/ha",
  "lb/ac",
  "L/ha",
  "gal/ac",
  "t/ha",
  "bu/ac",
]);
export type RateUnit = z.infer<typeof rateUnitSchema>;

export const sampleInputSchema = z.object({
  ts: instantSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedKph: z.number().min(0).max(200),
  activity: activitySchema,
  appliedRate: z.number().min(0).max(1e8).nullable().default(null),
  rateUnit: rateUnitSchema.nullable().default(null),
  fuelPct: z.number().min(0).max(100).nullable().default(null),
  engineRpm: z.number().min(0).max(20_000).nullable().default(null),
  widthM: z.number().min(0).max(100).nullable().default(null),
});
export type SampleInput = z.infer<typeof sampleInputSchema>;

export const sampleSchema = sampleInputSchema.extend({
  id: z.string(),
  machineId: idSchema,
});
export type Sample = z.infer<typeof sampleSchema>;
