import { max, min } from "d3-array";
import type { FieldImage } from "../api/layers";
import { addCalendarDays, calendarDaysBetween } from "../units/dates";

const YEAR_DAYS = 365;
const DAYS_BEFORE_PLANTING = 30;
const DAYS_AHEAD = 30;
const GROWING_FROM_INDEX = 0.35;

export interface CurvePoint {
  date: string;
  /** Days from the start of its own season, so that two seasons lie over each other by the calendar. */
  day: number;
  index: number;
}

export interface SeasonCurve {
  start: string;
  current: CurvePoint[];
  previous: CurvePoint[];
}

interface SeasonDates {
  year: number;
  planted?: string;
  plantedYearBefore?: string;
}

// A season is not a calendar year: winter wheat and southern summer crops stand over New Year.
const seasonStart = (
  { year, planted, plantedYearBefore }: SeasonDates,
  latest: string | undefined,
): string => {
  const own = planted
    ? addCalendarDays(planted, -DAYS_BEFORE_PLANTING)
    : max([
        `${year}-01-01`,
        latest ? addCalendarDays(latest, -YEAR_DAYS) : "",
      ])!;
  // Early enough to hold the whole of last season's crop too.
  return plantedYearBefore
    ? min([
        own,
        addCalendarDays(plantedYearBefore, YEAR_DAYS - DAYS_BEFORE_PLANTING),
      ])!
    : own;
};

/** A season's clear images beside those of the year before. */
export const seasonCurve = (
  images: readonly FieldImage[],
  dates: SeasonDates,
): SeasonCurve => {
  const start = seasonStart(dates, images.at(-1)?.date);
  const points = images.flatMap(({ date, cloudy, meanIndex }) =>
    cloudy || meanIndex === null
      ? []
      : { date, day: calendarDaysBetween(start, date), index: meanIndex },
  );
  const current = points.filter(({ day }) => day >= 0);
  const previous = points
    .filter(({ day }) => day < 0 && day >= -YEAR_DAYS)
    .map((point) => ({ ...point, day: point.day + YEAR_DAYS }));
  // Months of last year's stubble would squeeze the part that matters.
  const lastOfInterest =
    max(
      [
        ...current,
        ...previous.filter(({ index }) => index >= GROWING_FROM_INDEX),
      ],
      ({ day }) => day,
    ) ?? YEAR_DAYS;
  return {
    start,
    current,
    previous: previous.filter(({ day }) => day <= lastOfInterest + DAYS_AHEAD),
  };
};
