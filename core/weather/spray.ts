import { roundTo } from "../units/conversions";
import { HOUR_MS } from "../units/dates";
import type { ForecastHour } from "./forecast";

export const SPRAY_LIMITS = {
  windKph: { min: 3, max: 15 },
  temperatureC: { min: 5, max: 28 },
  rainChanceUnderPct: 30,
} as const;

export type SprayObstacle =
  "calm" | "wind" | "rain" | "cold" | "heat" | "no_data";

// 82.4 °F is exactly 28 °C, and must not be turned away by the last bit of a conversion.
const withoutFloatError = (value: number | null): number | null =>
  value && roundTo(value, 9);

/** Why an hour is red. It is green when there is no reason. */
export const sprayObstacles = (
  hour: Pick<ForecastHour, "windKph" | "temperatureC" | "rainChancePct">,
): SprayObstacle[] => {
  const wind = withoutFloatError(hour.windKph);
  const temperature = withoutFloatError(hour.temperatureC);
  const rain = hour.rainChancePct;
  const obstacles: SprayObstacle[] = [];

  if (wind !== null && wind < SPRAY_LIMITS.windKph.min) obstacles.push("calm");
  if (wind !== null && wind > SPRAY_LIMITS.windKph.max) obstacles.push("wind");
  if (rain !== null && rain >= SPRAY_LIMITS.rainChanceUnderPct)
    obstacles.push("rain");
  if (temperature !== null && temperature < SPRAY_LIMITS.temperatureC.min)
    obstacles.push("cold");
  if (temperature !== null && temperature > SPRAY_LIMITS.temperatureC.max)
    obstacles.push("heat");
  if (wind === null || rain === null || temperature === null)
    obstacles.push("no_data");
  return obstacles;
};

/** In milliseconds since 1970. */
export interface SprayWindow {
  from: number;
  until: number;
}

/** Each unbroken run of green hours. */
export const sprayWindows = (hours: readonly ForecastHour[]): SprayWindow[] => {
  const windows: SprayWindow[] = [];
  for (const hour of hours) {
    if (sprayObstacles(hour).length > 0) continue;
    const from = Date.parse(hour.at);
    const last = windows.at(-1);
    if (last?.until === from) last.until += HOUR_MS;
    else windows.push({ from, until: from + HOUR_MS });
  }
  return windows;
};
