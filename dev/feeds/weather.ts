import {
  calendarDateIn,
  DAY_MS,
  HOUR_MS,
  instantAt,
} from "@fencerow/core/units/dates";
import {
  DAYS_SHOWN,
  type ForecastDay,
  type Sky,
} from "@fencerow/core/weather/forecast";
import type { ForecastPlace, WeatherFeed } from "@fencerow/server/weather/feed";
import { greatest, groups, max, min, range, sum } from "d3-array";
import { noise, ramp } from "../landscape/noise";

/** From −1 for a clear sky to 1 for a downpour. The pattern drifts east. */
export const wetnessAt = (lon: number, lat: number, ms: number): number => {
  const drifted = lon - (ms / HOUR_MS) * 0.12;
  return (
    0.8 * noise(drifted / 4, lat / 3) +
    0.15 * noise(drifted * 1.3, lat * 1.7) +
    0.05 * noise(drifted * 5, lat * 6)
  );
};

export const RAINS_FROM = 0.35;

const skyFor = (wetness: number): Sky => {
  if (wetness > 0.5) return "rain";
  if (wetness > RAINS_FROM) return "drizzle";
  if (wetness > 0.1) return "cloudy";
  return wetness > -0.2 ? "partly_cloudy" : "clear";
};

// It is always the growing season, as it is in the demo farm's imagery.
const weatherAt = ({ lon, lat }: ForecastPlace, ms: number) => {
  const days = ms / DAY_MS;
  const wetness = wetnessAt(lon, lat, ms);
  const afternoon = Math.cos(2 * Math.PI * (days + lon / 360 - 15 / 24));
  return {
    wetness,
    at: new Date(ms).toISOString(),
    sky: skyFor(wetness),
    temperatureC: 19 + 6 * afternoon + 4 * noise(days / 4, lat) - 3 * wetness,
    windKph: Math.max(0.5, 10 + 6 * afternoon + 5 * noise(days * 1.5, lon)),
    windFromDeg: 250 + 100 * noise(days / 2, 40),
    rainChancePct: Math.round(95 * ramp(0, 0.6, wetness)),
    rainMm: 3 * ramp(RAINS_FROM, 0.9, wetness),
  };
};

const daySummary = ([date, hours]: [
  string,
  ReturnType<typeof weatherAt>[],
]): ForecastDay => {
  const wettest = greatest(hours, (hour) => hour.wetness)!;
  return {
    date,
    sky: wettest.sky,
    lowC: min(hours, (hour) => hour.temperatureC)!,
    highC: max(hours, (hour) => hour.temperatureC)!,
    windKph: max(hours, (hour) => hour.windKph)!,
    rainChancePct: wettest.rainChancePct,
    rainMm: sum(hours, (hour) => hour.rainMm),
  };
};

export const standInWeather = (now: () => Date): WeatherFeed => ({
  forecast: async (place) => {
    const { timeZone } = place;
    const midnight = Date.parse(
      instantAt(calendarDateIn(now(), timeZone), "00:00", timeZone),
    );
    const hourly = range(DAYS_SHOWN * 24).map((hour) =>
      weatherAt(place, midnight + hour * HOUR_MS),
    );
    const current = weatherAt(place, now().getTime());
    return {
      current: {
        ...current,
        gustKph: current.windKph * 1.6,
        humidityPct: 62 + 35 * current.wetness,
      },
      hourly,
      daily: groups(hourly, (hour) => calendarDateIn(hour.at, timeZone)).map(
        daySummary,
      ),
    };
  },
});
