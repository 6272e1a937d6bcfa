import { z } from "zod";
import { RATE_UNITS_OF_JOB } from "../jobs/jobTypes";
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  reference,
  storedShape,
  text,
  widthSchema,
} from "./common";
import { rateUnitSchema } from "./sample";

export const jobTypeSchema = z.enum(
  ["planting", "spraying", "fertilizer", "harvest", "maintenance"],
  "Choose a job type.",
);
export type JobType = z.infer<typeof jobTypeSchema>;

export const jobStatusSchema = z.enum([
  "planned",
  "in_progress",
  "paused",
  "done",
  "cancelled",
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

const jobShape = {
  type: jobTypeSchema,
  fieldId: reference("Choose a field."),
  /** Null until the job starts or has a typed total, unless a manager has moved it to a season. */
  seasonId: idSchema.nullable().default(null),
  machineId: idSchema.nullable().default(null),
  operatorId: idSchema.nullable().default(null),
  scheduledFor: calendarDateSchema,
  product: text(120).nullable().default(null),
  targetRate: z
    .number()
    .positive("The rate must be above 0.")
    .max(1e8, "That rate is too high.")
    .nullable()
    .default(null),
  rateUnit: rateUnitSchema.nullable().default(null),
  widthM: widthSchema.nullable().default(null),
  /** The cab display's total, as harvested. It replaces the sum of the job's samples. */
  monitorTotalT: z
    .number()
    .positive("The total must be above 0.")
    .max(1e6, "That total is too high.")
    .nullable()
    .default(null),
};

export const jobInputSchema = z
  .object(jobShape)
  .superRefine(({ type, targetRate, rateUnit, monitorTotalT }, context) => {
    const fault = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    const units = RATE_UNITS_OF_JOB[type];
    if (rateUnit === null ? targetRate !== null : !units.includes(rateUnit)) {
      fault(
        "rateUnit",
        units.length > 0
          ? `Choose a unit for a ${type} job: ${units.join(", ")}.`
          : `A ${type} job has no rate.`,
      );
    }
    if (monitorTotalT !== null && type !== "harvest") {
      fault("monitorTotalT", "Only a harvest job has a monitor total.");
    }
  });
export type JobInput = z.infer<typeof jobInputSchema>;

export const statusRequestSchema = z
  .object({
    status: jobStatusSchema,
    manual: z.boolean().optional(),
    at: instantSchema.optional(),
    /** Completes the job as it starts, to record work done before the machine's later jobs. */
    until: instantSchema.optional(),
    /** The field's season as the phone knew it, for a start that reaches the server late. */
    seasonId: idSchema.optional(),
  })
  .refine(({ status, until }) => !until || status === "in_progress", {
    path: ["until"],
    error: "Only a start can carry an end time.",
  });
export type StatusRequest = z.infer<typeof statusRequestSchema>;

export const jobSchema = z.object({
  ...jobShape,
  ...storedShape,
  status: jobStatusSchema,
  statusChanges: z.array(
    z.object({
      status: jobStatusSchema,
      at: instantSchema,
      manual: z.boolean(),
    }),
  ),
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  /** The width that the machine had for this job, once the job is over and the machine has been given another. */
  keptWidthM: z.number().nullable(),
  coveredHa: z.number(),
  overlapHa: z.number(),
  workedHours: z.number(),
  /** Ground worked while the device sent positions but no rate or yield. */
  unreadHa: z.number(),
  /** Area-weighted, in `meanRateUnit`. On a harvest job only managers get it. */
  meanRate: z.number().nullable(),
  meanRateUnit: rateUnitSchema.nullable(),
  /** Grain from mass readings, as harvested. Null with none, and for anyone but a manager. */
  machineT: z.number().nullable(),
  /** Grain from bushel readings, at standard moisture. Null likewise. */
  machineBu: z.number().nullable(),
  /** On a harvest job: the ground cut by all the season's harvest jobs, overlap counted once. */
  seasonCutHa: z.number().nullable(),
  /** Changes whenever the job's layers do. Null until a sample has worked for it. */
  layersVersion: z.string().nullable(),
});
export type Job = z.infer<typeof jobSchema>;

/** A combine that cut in a field under no job, so the season's machine tonnes are short. */
export const strayCutSchema = z.object({
  id: idSchema,
  farmId: idSchema,
  fieldId: idSchema,
  seasonId: idSchema,
  machineId: idSchema,
  from: instantSchema,
  to: instantSchema,
  areaHa: z.number(),
});
export type StrayCut = z.infer<typeof strayCutSchema>;
