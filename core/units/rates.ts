import type { UnitSystem } from "../records/farm";
import type { RateUnit } from "../records/sample";
import { HA_PER_AC, KG_PER_LB, KG_PER_T, L_PER_GAL } from "./conversions";
import { kgPerBushel } from "./crops";

interface RateScale {
  of: "seeds" | "kg" | "L" | "bu";
  perHa: number;
  system: UnitSystem;
  twin: RateUnit;
}

const SCALES: Record<RateUnit, RateScale> = {
  "seeds/ha": { of: "seeds", perHa: 1, system: "metric", twin: "seeds/ac" },
  "seeds/ac": {
    of: "seeds",
    perHa: 1 / HA_PER_AC,
    system: "imperial",
    twin: "seeds/ha",
  },
  "kg/ha": { of: "kg", perHa: 1, system: "metric", twin: "lb/ac" },
  "lb/ac": {
    of: "kg",
    perHa: KG_PER_LB / HA_PER_AC,
    system: "imperial",
    twin: "kg/ha",
  },
  "L/ha": { of: "L", perHa: 1, system: "metric", twin: "gal/ac" },
  "gal/ac": {
    of: "L",
    perHa: L_PER_GAL / HA_PER_AC,
    system: "imperial",
    twin: "L/ha",
  },
  "t/ha": { of: "kg", perHa: KG_PER_T, system: "metric", twin: "bu/ac" },
  "bu/ac": { of: "bu", perHa: 1 / HA_PER_AC, system: "imperial", twin: "t/ha" },
};

const scaleFor = (
  unit: RateUnit,
  crop?: string | null,
): Pick<RateScale, "of" | "perHa"> => {
  const scale = SCALES[unit];
  const bushelKg = scale.of === "bu" && crop ? kgPerBushel(crop) : null;
  return bushelKg ? { of: "kg", perHa: scale.perHa * bushelKg } : scale;
};

/** Null when the units measure different things, or bushels meet a crop with no bushel weight. Moisture is left as it is. */
export const convertRate = (
  value: number,
  from: RateUnit,
  to: RateUnit,
  crop?: string | null,
): number | null => {
  if (from === to) return value;
  const source = scaleFor(from, crop);
  const target = scaleFor(to, crop);
  return source.of === target.of ? (value * source.perHa) / target.perHa : null;
};

/** The unit itself, or its twin when it belongs to the other system. `convertRate` always reaches it. */
export const rateUnitIn = (
  unit: RateUnit,
  system: UnitSystem,
  crop?: string | null,
): RateUnit => {
  const { system: own, twin } = SCALES[unit];
  if (own === system) return unit;
  if (convertRate(1, unit, twin, crop) !== null) return twin;
  return unit === "t/ha" ? "lb/ac" : unit;
};
