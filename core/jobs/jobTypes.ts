import type { Activity, RateUnit } from "../records/sample";

/** What a machine must report for its samples to count towards each type of job. */
export const ACTIVITY_OF_JOB = {
  planting: "planting",
  spraying: "spraying",
  fertilizer: "fertilizing",
  harvest: "harvesting",
  maintenance: "maintenance",
} as const satisfies Record<string, Activity>;

/** Each list starts with the usual metric unit, then the usual imperial one. */
export const RATE_UNITS_OF_JOB: Record<
  keyof typeof ACTIVITY_OF_JOB,
  readonly RateUnit[]
> = {
  planting: ["seeds/ha", "seeds/ac", "kg/ha", "lb/ac"],
  spraying: ["L/ha", "gal/ac"],
  fertilizer: ["kg/ha", "lb/ac", "L/ha", "gal/ac", "t/ha"],
  harvest: ["t/ha", "bu/ac", "kg/ha", "lb/ac"],
  maintenance: [],
};
