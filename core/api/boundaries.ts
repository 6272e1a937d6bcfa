import { z } from "zod";
import { polygonSchema } from "../geometry/shapes";

export const IMPORT_LIMITS = {
  fileMb: 10,
  unpackedMb: 40,
  filesInZip: 10_000,
  shapes: 2000,
  points: 200_000,
} as const;

/** It has either a boundary and its area, or a problem. */
const importedShapeSchema = z.object({
  name: z.string(),
  boundary: polygonSchema.nullable(),
  areaHa: z.number().nullable(),
  problem: z.string().nullable(),
});
export type ImportedShape = z.infer<typeof importedShapeSchema>;

/** The reply of `POST /boundaries`. */
export const importedShapesSchema = z.object({
  items: z.array(importedShapeSchema),
});
