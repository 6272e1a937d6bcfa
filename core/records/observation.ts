import { z } from "zod";
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  reference,
  storedShape,
  text,
} from "./common";

export const MAX_PHOTOS = 10;
export const TOO_MANY_PHOTOS = `An observation holds ${MAX_PHOTOS} photos at most, counting any from another phone.`;

export const categorySchema = z.enum(
  ["weeds", "insects", "disease", "nutrient", "water", "other"],
  "Choose a category.",
);
export type Category = z.infer<typeof categorySchema>;

export const SEVERITIES = [1, 2, 3, 4, 5] as const;

const SEVERITY_MESSAGE = "Choose a severity from 1 to 5.";

export const observationInputSchema = z.object({
  fieldId: reference("Choose a field."),
  /** The field's current season when left out. */
  seasonId: idSchema.optional(),
  alertId: idSchema.nullable().default(null),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Null when the pin was placed by hand. */
  accuracyM: z.number().min(0).max(1e6).nullable().default(null),
  category: categorySchema,
  severity: z
    .int(SEVERITY_MESSAGE)
    .min(1, SEVERITY_MESSAGE)
    .max(5, SEVERITY_MESSAGE),
  note: text(10_000).default(""),
  /** The phone proposes each key, so a photo is listed before it is uploaded. */
  photoKeys: z.array(idSchema).max(MAX_PHOTOS, TOO_MANY_PHOTOS).default([]),
  createdAt: instantSchema.optional(),
});
export type ObservationInput = z.infer<typeof observationInputSchema>;

export const observationSchema = observationInputSchema.extend({
  ...storedShape,
  seasonId: idSchema,
  authorId: idSchema,
  createdAt: instantSchema,
});
export type Observation = z.infer<typeof observationSchema>;
