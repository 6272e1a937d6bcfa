import { z } from "zod";
import { calendarDateSchema } from "../records/common";
import { rateUnitSchema } from "../records/sample";

/**
 * A path on our server that answers with a grid file. It holds a version,
 * so what it names never changes and a phone may keep it for good.
 */
const gridPathSchema = z.string();

const fieldImageSchema = z.object({
  date: calendarDateSchema,
  clearPct: z.number(),
  cloudy: z.boolean(),
  meanIndex: z.number().nullable(),
  /** Index values inside the boundary. Every date of a field has the same placing. */
  indexPath: gridPathSchema,
  /** Packed true colour that reaches past the field. */
  colourPath: gridPathSchema,
});
export type FieldImage = z.infer<typeof fieldImageSchema>;

/** The reply of `GET /fields/:id/imagery`, oldest image first. */
export const fieldImagerySchema = z.object({
  state: z.enum(["not_set_up", "searching", "failed", "ready"]),
  credit: z.string().nullable(),
  images: z.array(fieldImageSchema),
});
export type FieldImagery = z.infer<typeof fieldImagerySchema>;

/** The values of a coverage grid. Ground outside the field has no data. */
export const COVERAGE_CLASS = {
  untouched: 0,
  covered: 1,
  overlapped: 2,
  skipped: 3,
} as const;

/** The reply of `GET /jobs/:id/layers`. Areas come from the 0.5 m grid, not from the coarser one sent. */
export const jobLayersSchema = z.object({
  coveredHa: z.number(),
  overlapHa: z.number(),
  skippedHa: z.number(),
  untouchedHa: z.number(),
  coveragePath: gridPathSchema.nullable(),
  ratePath: gridPathSchema.nullable(),
  rateUnit: rateUnitSchema.nullable(),
});
export type JobLayers = z.infer<typeof jobLayersSchema>;

/** The reply of `GET /seasons/:id/yield-map`. Both grids are in t/ha and share a placing. */
export const yieldMapSchema = z.object({
  rawPath: gridPathSchema.nullable(),
  cleanedPath: gridPathSchema.nullable(),
  readings: z.int(),
  /** How many readings each filter took, in the order they run. */
  removed: z.object({
    zero: z.int(),
    slow: z.int(),
    speedChange: z.int(),
    passEnd: z.int(),
    recut: z.int(),
    outlier: z.int(),
  }),
});
export type YieldMap = z.infer<typeof yieldMapSchema>;
