import { max, min } from "d3-array";
import type { FieldImage } from "../api/layers";
import { addCalendarDays, calendarDaysBetween } from "../units/dates";

export const CURVE_DAYS = 365;
const DAYS_BEFORE_PLANTING = 30;

export interface CurvePoint {
  date: string;
  /** Days from the start of its own season, so that two seasons lie over each other. */
  day: number;
  index: number;
}

export interface SeasonCurve {
  start: string;
  current: CurvePoint[];
  previous: CurvePoint[];
}

/**
 * A season's clear images beside those of a year earlier. The season runs for a year from a month before
 * planting, so a crop that stands over New Year is not cut in two. With no planting date it starts on
 * 1 January, or as much later as it takes to hold the latest image.
 */
export const seasonCurve = (
  images: readonly FieldImage[],
  year: number,
  plantingDates: readonly string[],
): SeasonCurve => {
  const planted = min(plantingDates);
  const latest = images.at(-1)?.date;
  const start = planted
    ? addCalendarDays(planted, -DAYS_BEFORE_PLANTING)
    : max([
        `${year}-01-01`,
        latest ? addCalendarDays(latest, -CURVE_DAYS) : "",
      ])!;
  const points = images.flatMap(({ date, cloudy, meanIndex }) =>
    cloudy || meanIndex === null
      ? []
      : { date, day: calendarDaysBetween(start, date), index: meanIndex },
  );
  return {
    start,
    current: points.filter(({ day }) => day >= 0 && day <= CURVE_DAYS),
    previous: points
      .filter(({ day }) => day < 0 && day >= -CURVE_DAYS)
      .map((point) => ({ ...point, day: point.day + CURVE_DAYS })),
  };
};
