import type { UnitSystem } from "../records/farm";
import type { RateUnit } from "../records/sample";
import { roundTo } from "./conversions";
import { createDateFormat, type DateFormat } from "./dateFormat";
import { type Measure, MEASURES, type Measures } from "./measures";
import {
  digitsToShow,
  formatNumber,
  numberToInput,
  parseNumber,
  type TypedNumber,
} from "./numbers";

export interface FormatSettings {
  units: UnitSystem;
  timeZone: string;
  locale: string;
}

type Figure = (stored: number, digits?: number) => string;

/** Turns stored, metric values into text with its unit. `digits` overrides the usual decimals. */
export interface Format extends FormatSettings, DateFormat {
  measures: Measures;
  number: Figure;
  /** +0.12, −0.12 or 0.00 */
  signed: Figure;
  /** 52%, from 52 */
  percent: Figure;
  /** +4.1% */
  signedPercent: Figure;
  /** 1 load, 3 loads */
  count: (count: number, one: string, many?: string) => string;
  /** Converted, without its unit, for a column whose heading has it. */
  figure: (stored: number, measure: Measure, digits?: number) => string;
  /** Converted, with its unit. */
  quantity: (stored: number, measure: Measure, digits?: number) => string;
  area: Figure;
  /** One load, from kg. */
  weight: Figure;
  speed: Figure;
  width: Figure;
  temperature: Figure;
  rain: Figure;
  distance: (metres: number) => string;
  /** Tonnes; imperial is the crop's bushels, else pounds. */
  mass: (tonnes: number, crop?: string | null, digits?: number) => string;
  yield: (tPerHa: number, crop: string, digits?: number) => string;
  rate: (value: number, unit: RateUnit, crop?: string | null) => string;
  /** 50.00500, -97.99500 in every locale, which map apps accept when pasted. */
  coordinates: (position: { lat: number; lon: number }) => string;
  /** Typed text to a stored value. */
  parse: (text: string, measure?: Measure) => TypedNumber;
  /** A stored value to the text with which a form opens. */
  toInput: (stored: number | null | undefined, measure?: Measure) => string;
}

export const createFormat = ({
  units,
  timeZone,
  locale,
}: FormatSettings): Format => {
  const measures = MEASURES[units];
  const number: Figure = (value, digits) => formatNumber(value, locale, digits);
  const signed: Figure = (value, digits = 0) =>
    (roundTo(value, digits) > 0 ? "+" : "") + number(value, digits);
  const figure: Format["figure"] = (stored, measure, digits = measure.digits) =>
    number(measure.toDisplay(stored), digits);
  const quantity: Format["quantity"] = (stored, measure, digits) =>
    `${figure(stored, measure, digits)}${measure.unit === "%" ? "" : " "}${measure.unit}`;
  const figureIn =
    (measure: Measure): Figure =>
    (stored, digits) =>
      quantity(stored, measure, digits);

  return {
    units,
    timeZone,
    locale,
    measures,
    ...createDateFormat(timeZone, locale),
    number,
    signed,
    figure,
    quantity,
    percent: (value, digits) => `${number(value, digits)}%`,
    signedPercent: (value, digits = 1) => `${signed(value, digits)}%`,
    count: (count, one, many = `${one}s`) =>
      `${number(count)} ${count === 1 ? one : many}`,
    area: (ha, digits = ha > 0 && measures.area.toDisplay(ha) < 1 ? 2 : 1) =>
      quantity(ha, measures.area, digits),
    weight: figureIn(measures.weight),
    speed: figureIn(measures.speed),
    width: figureIn(measures.width),
    temperature: figureIn(measures.temperature),
    rain: figureIn(measures.rain),
    distance: (metres) =>
      quantity(
        metres,
        measures.shortDistance.toDisplay(metres) < 999.5
          ? measures.shortDistance
          : measures.longDistance,
      ),
    mass: (tonnes, crop, digits) =>
      quantity(tonnes, measures.mass(crop), digits),
    yield: (tPerHa, crop, digits) =>
      quantity(tPerHa, measures.yield(crop), digits),
    rate: (value, unit, crop) => {
      const measure = measures.rate(unit, crop);
      const shown = measure.toDisplay(value);
      return `${formatNumber(shown, locale, digitsToShow(shown, measure.digits), 0)} ${measure.unit}`;
    },
    coordinates: ({ lat, lon }) =>
      `${roundTo(lat, 5).toFixed(5)}, ${roundTo(lon, 5).toFixed(5)}`,
    parse: (text, measure) => {
      const typed = parseNumber(text, locale);
      return measure && typed.value !== null
        ? { value: measure.toStored(typed.value), problem: null }
        : typed;
    },
    toInput: (stored, measure) =>
      stored == null
        ? ""
        : numberToInput(
            measure ? measure.toDisplay(stored) : stored,
            locale,
            measure?.digits,
          ),
  };
};
