import { DAYS_SHOWN } from "@fencerow/core/weather/forecast";
import { feedReader } from "../feeds/feedReader";
import type { WeatherFeed } from "./feed";
import { readOpenMeteoReply } from "./openMeteoReply";

const CONDITIONS =
  "weather_code,temperature_2m,wind_speed_10m,wind_direction_10m";

/** `serverUrl` is the root of an Open-Meteo server, with or without `/v1/forecast`. Its query is kept. */
export const createOpenMeteoFeed = (
  serverUrl: string,
  timeoutMs?: number,
): WeatherFeed => {
  const read = feedReader(serverUrl, timeoutMs);
  return {
    forecast: async ({ lat, lon, timeZone }) => {
      const url = new URL(serverUrl);
      url.pathname = url.pathname.replace(
        /(\/v1\/forecast)?\/?$/,
        "/v1/forecast",
      );
      const query = {
        latitude: lat,
        longitude: lon,
        timezone: timeZone,
        forecast_days: DAYS_SHOWN,
        current: `${CONDITIONS},wind_gusts_10m,relative_humidity_2m`,
        hourly: `${CONDITIONS},precipitation_probability,precipitation`,
        daily:
          "weather_code,temperature_2m_min,temperature_2m_max,wind_speed_10m_max,precipitation_probability_max,precipitation_sum",
      };
      for (const [name, value] of Object.entries(query))
        url.searchParams.set(name, String(value));
      return readOpenMeteoReply(JSON.parse(String(await read(url))));
    },
  };
};
