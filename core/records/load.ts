import { z } from "zod";
import {
  idSchema,
  instantSchema,
  reference,
  storedShape,
  text,
} from "./common";

const MAX_WEIGHT_KG = 1_000_000;
const MOISTURE_MESSAGE = "Moisture runs from 0 to 60%.";

/** Weights compare in whole grams, so a threshold never hangs on floating point. */
export const toGrams = (kg: number): number => Math.round(kg * 1000);

const weight = (missing: string): z.ZodNumber =>
  z
    .number(missing)
    .min(0, "A weight can't be negative.")
    .max(MAX_WEIGHT_KG, "One load can weigh 1,000 t (2.2 million lb) at most.");

const loadShape = {
  fieldId: reference("Choose a field."),
  /** The field's current season when left out. */
  seasonId: idSchema.optional(),
  /** Null when the grain went off the farm. */
  binId: idSchema.nullable().default(null),
  source: z.enum(["scale", "manual"]).default("manual"),
  grossKg: weight("Enter the gross weight."),
  tareKg: weight("Enter the tare weight."),
  moisturePct: z
    .number(MOISTURE_MESSAGE)
    .min(0, MOISTURE_MESSAGE)
    .max(60, MOISTURE_MESSAGE)
    .nullable()
    .default(null),
  ticket: text(40).nullable().default(null),
  /** Now when left out. */
  ts: instantSchema.optional(),
};

export const loadInputSchema = z
  .object(loadShape)
  .refine((load) => toGrams(load.grossKg) > toGrams(load.tareKg), {
    path: ["tareKg"],
    error: "The tare must be less than the gross weight.",
  });
export type LoadInput = z.infer<typeof loadInputSchema>;

export const loadSchema = z.object({
  ...loadShape,
  ...storedShape,
  seasonId: idSchema,
  authorId: idSchema,
  netKg: z.number(),
  ts: instantSchema,
});
export type Load = z.infer<typeof loadSchema>;
