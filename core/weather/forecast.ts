import { z } from "zod";
import { calendarDateSchema, instantSchema } from "../records/common";
import { HOUR_MS, MINUTE_MS } from "../units/dates";

const HOURS_SHOWN = 48;
export const DAYS_SHOWN = 7;
export const WEATHER_FRESH_FOR_MS = 30 * MINUTE_MS;

const skySchema = z.enum([
  "clear",
  "partly_cloudy",
  "cloudy",
  "fog",
  "drizzle",
  "rain",
  "freezing_rain",
  "snow",
  "thunderstorm",
]);
export type Sky = z.infer<typeof skySchema>;

/** Null where the forecast gives no value. */
const reading = z.number().nullable();

const conditionsShape = {
  at: instantSchema,
  sky: skySchema.nullable(),
  temperatureC: reading,
  windKph: reading,
  /** Where the wind comes from, in degrees from north. */
  windFromDeg: reading,
};

const currentSchema = z.object({
  ...conditionsShape,
  gustKph: reading,
  humidityPct: reading,
});
export type CurrentWeather = z.infer<typeof currentSchema>;

/** The hour that starts at `at`. */
const hourSchema = z.object({
  ...conditionsShape,
  rainChancePct: reading,
  rainMm: reading,
});
export type ForecastHour = z.infer<typeof hourSchema>;

const daySchema = z.object({
  date: calendarDateSchema,
  sky: skySchema.nullable(),
  lowC: reading,
  highC: reading,
  /** The day's strongest. */
  windKph: reading,
  rainChancePct: reading,
  rainMm: reading,
});
export type ForecastDay = z.infer<typeof daySchema>;

export interface Forecast {
  current: CurrentWeather;
  hourly: ForecastHour[];
  daily: ForecastDay[];
}

/** The reply of `GET /fields/:id/weather`. */
export const weatherSchema = z.object({
  fetchedAt: instantSchema,
  /** True when a refresh failed and this is the last forecast that the server got. */
  stale: z.boolean(),
  current: currentSchema,
  hourly: z.array(hourSchema),
  daily: z.array(daySchema),
  /** A path on our server with `{z}`, `{x}` and `{y}`; null when radar is not set up. */
  radarTiles: z.string().nullable(),
});
export type Weather = z.infer<typeof weatherSchema>;

export const isDueForRefresh = (fetchedAt: string, nowMs: number): boolean =>
  nowMs - Date.parse(fetchedAt) > WEATHER_FRESH_FOR_MS;

/** From the hour that is running now. */
export const hoursAhead = (
  hourly: readonly ForecastHour[],
  nowMs: number,
): ForecastHour[] =>
  hourly
    .filter((hour) => Date.parse(hour.at) + HOUR_MS > nowMs)
    .slice(0, HOURS_SHOWN);

export const daysAhead = (
  daily: readonly ForecastDay[],
  today: string,
): ForecastDay[] =>
  daily.filter((day) => day.date >= today).slice(0, DAYS_SHOWN);
