import { BLANK, orBlank } from "../labels/text";
import { compassPoint } from "../units/compass";
import type { Format } from "../units/format";
import type { ForecastDay, ForecastHour, Sky } from "./forecast";
import {
  SPRAY_LIMITS,
  type SprayObstacle,
  sprayObstacles,
  sprayWindows,
} from "./spray";

export const SKY_LABELS: Record<Sky, string> = {
  clear: "Clear",
  partly_cloudy: "Partly cloudy",
  cloudy: "Cloudy",
  fog: "Fog",
  drizzle: "Drizzle",
  rain: "Rain",
  freezing_rain: "Freezing rain",
  snow: "Snow",
  thunderstorm: "Thunderstorm",
};

export const OBSTACLE_LABELS: Record<SprayObstacle, string> = {
  calm: "Calm",
  wind: "Windy",
  rain: "Rain",
  cold: "Cold",
  heat: "Hot",
  no_data: "No data",
};

/** "NW 9.0 km/h" */
export const describeWind = (
  { windKph, windFromDeg }: Pick<ForecastHour, "windKph" | "windFromDeg">,
  format: Format,
): string =>
  orBlank(windKph, (kph) =>
    windFromDeg === null
      ? format.speed(kph)
      : `${compassPoint(windFromDeg)} ${format.speed(kph)}`,
  );

/** "12 to 24 °C" */
export const describeTemperatures = (
  { lowC, highC }: ForecastDay,
  format: Format,
): string =>
  lowC === null || highC === null
    ? BLANK
    : `${format.figure(lowC, format.measures.temperature)} to ${format.temperature(highC)}`;

export const describeSprayRule = ({
  figure,
  speed,
  temperature,
  percent,
  measures,
}: Format): string => {
  const { windKph, temperatureC, rainChanceUnderPct } = SPRAY_LIMITS;
  return (
    `Green needs wind of ${figure(windKph.min, measures.speed)} to ${speed(windKph.max)}, ` +
    `${figure(temperatureC.min, measures.temperature)} to ${temperature(temperatureC.max)}, ` +
    `and a chance of rain under ${percent(rainChanceUnderPct)}.`
  );
};

/** When spraying is next possible. `hours` start with the one that is running. */
export const describeSprayOutlook = (
  hours: readonly ForecastHour[],
  nowMs: number,
  format: Format,
): string => {
  const clock = (ms: number): string =>
    format.calendarDate(ms) === format.calendarDate(nowMs)
      ? format.time(ms)
      : `${format.weekday(ms)} ${format.time(ms)}`;
  const [next] = sprayWindows(hours);
  if (next)
    return next.from <= nowMs
      ? `Good to spray until ${clock(next.until)}`
      : `Next spray window from ${clock(next.from)}`;
  return hours.every((hour) => sprayObstacles(hour).includes("no_data"))
    ? "Not enough data to judge spraying"
    : `No spray window in the next ${format.count(hours.length, "hour")}`;
};
