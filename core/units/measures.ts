import type { UnitSystem } from "../records/farm";
import type { RateUnit } from "../records/sample";
import {
  HA_PER_AC,
  KG_PER_LB,
  KG_PER_T,
  KM_PER_MI,
  M_PER_FT,
  MM_PER_IN,
} from "./conversions";
import { kgPerBushel } from "./crops";
import { convertRate, rateUnitIn } from "./rates";

/** How one quantity passes between its stored, metric value and what a person reads or types. */
export interface Measure {
  unit: string;
  /** Decimals shown. */
  digits: number;
  toDisplay: (stored: number) => number;
  toStored: (displayed: number) => number;
}

/** Each is named with the unit in which it is stored. */
export interface Measures {
  /** ha */
  area: Measure;
  /** kg, for one load */
  weight: Measure;
  /** km/h */
  speed: Measure;
  /** m */
  width: Measure;
  /** m */
  shortDistance: Measure;
  /** m */
  longDistance: Measure;
  /** °C */
  temperature: Measure;
  /** mm */
  rain: Measure;
  percent: Measure;
  /** t, for totals and bins. Imperial is bushels where the crop has them, else pounds. */
  mass: (crop?: string | null) => Measure;
  /** t/ha */
  yield: (crop: string) => Measure;
  /** Stored in `unit`, shown in its twin where the farm uses the other system. */
  rate: (unit: RateUnit, crop?: string | null) => Measure;
}

const scaled = (unit: string, digits: number, storedPerUnit = 1): Measure => ({
  unit,
  digits,
  toDisplay: (stored) => stored / storedPerUnit,
  toStored: (displayed) => displayed * storedPerUnit,
});

const RATE_DIGITS: Record<RateUnit, number> = {
  "seeds/ha": 0,
  "seeds/ac": 0,
  "kg/ha": 1,
  "lb/ac": 0,
  "L/ha": 1,
  "gal/ac": 1,
  "t/ha": 2,
  "bu/ac": 1,
};

const ratesIn = (system: UnitSystem): Pick<Measures, "rate" | "yield"> => {
  const rate: Measures["rate"] = (unit, crop) => {
    const shown = rateUnitIn(unit, system, crop);
    return scaled(
      shown,
      RATE_DIGITS[shown],
      convertRate(1, shown, unit, crop)!,
    );
  };
  return { rate, yield: (crop) => rate("t/ha", crop) };
};

export const MEASURES: Record<UnitSystem, Measures> = {
  metric: {
    area: scaled("ha", 1),
    weight: scaled("kg", 0),
    speed: scaled("km/h", 1),
    width: scaled("m", 1),
    shortDistance: scaled("m", 0),
    longDistance: scaled("km", 1, 1000),
    temperature: scaled("°C", 0),
    rain: scaled("mm", 1),
    percent: scaled("%", 1),
    mass: () => scaled("t", 1),
    ...ratesIn("metric"),
  },
  imperial: {
    area: scaled("ac", 1, HA_PER_AC),
    weight: scaled("lb", 0, KG_PER_LB),
    speed: scaled("mph", 1, KM_PER_MI),
    width: scaled("ft", 1, M_PER_FT),
    shortDistance: scaled("ft", 0, M_PER_FT),
    longDistance: scaled("mi", 1, KM_PER_MI * 1000),
    temperature: {
      unit: "°F",
      digits: 0,
      toDisplay: (celsius) => celsius * 1.8 + 32,
      toStored: (fahrenheit) => (fahrenheit - 32) / 1.8,
    },
    rain: scaled("in", 2, MM_PER_IN),
    percent: scaled("%", 1),
    mass: (crop) => {
      const bushelKg = crop ? kgPerBushel(crop) : null;
      return scaled(
        bushelKg ? "bu" : "lb",
        0,
        (bushelKg ?? KG_PER_LB) / KG_PER_T,
      );
    },
    ...ratesIn("imperial"),
  },
};
