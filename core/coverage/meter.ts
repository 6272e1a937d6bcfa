import { RATE_UNITS_OF_JOB } from "../jobs/jobTypes";
import type { Job } from "../records/job";
import type { RateUnit } from "../records/sample";
import { HA_PER_AC } from "../units/conversions";
import { HOUR_MS } from "../units/dates";
import { convertRate } from "../units/rates";
import { meteredHa, type Swath } from "./swaths";

/** Running totals as a cab display keeps them: neither cleaned nor corrected for overlap. */
export interface Meter {
  workedMs: number;
  /** Ground worked with no reading. */
  unreadHa: number;
  byUnit: Partial<Record<RateUnit, { areaHa: number; rateTimesHa: number }>>;
}

export const EMPTY_METER: Meter = { workedMs: 0, unreadHa: 0, byUnit: {} };

export const addToMeter = (meter: Meter, swaths: readonly Swath[]): Meter => {
  let { workedMs, unreadHa } = meter;
  const byUnit = { ...meter.byUnit };
  let unit: RateUnit | undefined;
  let total = { areaHa: 0, rateTimesHa: 0 };
  for (const swath of swaths) {
    workedMs += swath.toMs - swath.fromMs;
    const areaHa = meteredHa(swath);
    if (swath.rate === null || swath.rateUnit === null) {
      unreadHa += areaHa;
      continue;
    }
    if (swath.rateUnit !== unit) {
      unit = swath.rateUnit;
      total = byUnit[unit] = { areaHa: 0, rateTimesHa: 0, ...byUnit[unit] };
    }
    total.areaHa += areaHa;
    total.rateTimesHa += swath.rate * areaHa;
  }
  return { workedMs, unreadHa, byUnit };
};

/** Adds up the readings that can be put in one unit. Null when there are none. */
const totalIn = ({ byUnit }: Meter, unit: RateUnit, crop?: string) => {
  let total: Meter["byUnit"][RateUnit];
  for (const [from, { areaHa, rateTimesHa }] of Object.entries(byUnit)) {
    const converted = convertRate(rateTimesHa, from as RateUnit, unit, crop);
    if (converted === null) continue;
    total = {
      areaHa: (total?.areaHa ?? 0) + areaHa,
      rateTimesHa: (total?.rateTimesHa ?? 0) + converted,
    };
  }
  return total ?? null;
};

type MeterFigures = Pick<
  Job,
  | "workedHours"
  | "unreadHa"
  | "meanRate"
  | "meanRateUnit"
  | "machineT"
  | "machineBu"
>;

export const readMeter = (
  meter: Meter,
  job: Pick<Job, "type" | "rateUnit">,
  crop: string,
): MeterFigures => {
  const unit =
    job.rateUnit && totalIn(meter, job.rateUnit, crop)
      ? job.rateUnit
      : RATE_UNITS_OF_JOB[job.type].find((reported) => meter.byUnit[reported]);
  const total = unit && totalIn(meter, unit, crop);
  const meanRate = total?.areaHa ? total.rateTimesHa / total.areaHa : null;

  // With no crop given, bushels and mass stay apart: they are at different moistures.
  const mass = job.type === "harvest" ? totalIn(meter, "t/ha") : null;
  const bushels = job.type === "harvest" ? totalIn(meter, "bu/ac") : null;
  return {
    workedHours: meter.workedMs / HOUR_MS,
    unreadHa: meter.unreadHa,
    meanRate,
    meanRateUnit: meanRate === null ? null : unit!,
    machineT: mass && mass.rateTimesHa,
    machineBu: bushels && bushels.rateTimesHa / HA_PER_AC,
  };
};
