import { z } from "zod";
import { boundarySchema } from "../geometry/boundary";
import { polygonSchema } from "../geometry/shapes";
import {
  calendarDateSchema,
  hideableShape,
  idSchema,
  nameSchema,
  text,
} from "./common";

const YEAR_MESSAGE = "Enter a year from 1980 to 2100.";

export const fieldInputSchema = z.object({
  name: nameSchema,
  crop: text(40, "Choose a crop.").min(1, "Choose a crop."),
  seasonYear: z
    .int(YEAR_MESSAGE)
    .min(1980, YEAR_MESSAGE)
    .max(2100, YEAR_MESSAGE),
  boundary: boundarySchema,
  /** Needed only when the crop of a season with loads changes. */
  cropChange: z.enum(["correction", "second_crop"]).optional(),
});
export type FieldInput = z.infer<typeof fieldInputSchema>;

export const fieldSchema = fieldInputSchema.omit({ cropChange: true }).extend({
  ...hideableShape,
  boundary: polygonSchema,
  seasonId: idSchema,
  areaHa: z.number(),
  healthStatus: z.enum(["ok", "watch", "alert"]),
  lastClearDate: calendarDateSchema.nullable(),
  /** Changes whenever the field's list of images does, so a phone knows when to ask again. */
  imageryVersion: z.string().nullable(),
});
export type Field = z.infer<typeof fieldSchema>;
export type HealthStatus = Field["healthStatus"];

/** One crop on one field. Later seasons never rewrite it. */
export const seasonSchema = z.object({
  id: idSchema,
  farmId: idSchema,
  fieldId: idSchema,
  year: z.int(),
  /** 1, or 2 and up for further crops in the same year. */
  cropNumber: z.int(),
  crop: z.string(),
  boundary: polygonSchema,
  areaHa: z.number(),
});
export type Season = z.infer<typeof seasonSchema>;
