import { z } from "zod";
import { knownZoneName } from "../units/zones";
import { idSchema, instantSchema, nameSchema } from "./common";

const unitSystemSchema = z.enum(
  ["metric", "imperial"],
  "Choose metric or imperial.",
);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const farmSettingsSchema = z.object({
  name: nameSchema,
  units: unitSystemSchema,
  timeZone: z
    .string()
    .max(64)
    .refine(knownZoneName, "Choose a time zone, like America/Chicago."),
  /** The farm's own standards in percent, by crop key. Crops left out use the trade's. */
  standardMoisture: z.record(
    nameSchema,
    z
      .number()
      .min(0, "Moisture runs from 0 to 40%.")
      .max(40, "Moisture runs from 0 to 40%."),
  ),
});
export type FarmSettings = z.infer<typeof farmSettingsSchema>;

export const newFarmSchema = farmSettingsSchema
  .omit({ standardMoisture: true })
  .extend({ displayName: nameSchema });

export const farmSchema = farmSettingsSchema.extend({
  id: idSchema,
  /** Null for anyone but a manager. */
  joinCode: z.string().nullable(),
  createdAt: instantSchema,
  editedAt: instantSchema,
});
export type Farm = z.infer<typeof farmSchema>;
