import { centreOf, polygonBounds } from "@fencerow/core/geometry/shapes";
import type { Field } from "@fencerow/core/records/field";
import { roundTo } from "@fencerow/core/units/conversions";
import { calendarDateIn } from "@fencerow/core/units/dates";
import {
  daysAhead,
  type Forecast,
  hoursAhead,
  isDueForRefresh,
  type Weather,
} from "@fencerow/core/weather/forecast";
import type { Context } from "../context";
import { feedFailed, feedNotSetUp } from "../feeds/feedRefusals";
import type { ForecastPlace, WeatherFeed } from "./feed";

// About 1 km, which is finer than any forecast.
const PLACE_DECIMALS = 2;

const fetchAhead = async (
  feed: WeatherFeed,
  place: ForecastPlace,
): Promise<Forecast> => {
  const { current, hourly, daily } = await feed.forecast(place);
  return {
    current,
    hourly: hoursAhead(hourly, Date.parse(current.at)),
    daily: daysAhead(daily, calendarDateIn(current.at, place.timeZone)),
  };
};

/** From the cache while it is fresh, else from the feed, else from the cache marked stale. */
export const fieldWeather = async (
  { db, clock, weather: feed, log }: Context,
  field: Pick<Field, "id" | "boundary">,
  timeZone: string,
): Promise<Omit<Weather, "radarTiles">> => {
  const [lon, lat] = centreOf(polygonBounds(field.boundary));
  const place = {
    lat: roundTo(lat, PLACE_DECIMALS),
    lon: roundTo(lon, PLACE_DECIMALS),
    timeZone,
  };
  const key = { fieldId: field.id, place: JSON.stringify(place) };

  const row = await db
    .selectFrom("weatherCache")
    .select(["fetchedAt", "payload"])
    .where((where) => where.and(key))
    .executeTakeFirst();
  const cached = row && { ...row.payload, fetchedAt: row.fetchedAt };
  if (cached && !isDueForRefresh(cached.fetchedAt, clock.now().getTime()))
    return { ...cached, stale: false };

  const forecast =
    feed &&
    (await fetchAhead(feed, place).catch((error: Error) =>
      log.warn(`The weather feed failed: ${error.message}`),
    ));
  if (!forecast) {
    if (cached) return { ...cached, stale: true };
    throw feed ? feedFailed("weather") : feedNotSetUp("weather");
  }

  const fresh = {
    ...key,
    fetchedAt: clock.now().toISOString(),
    payload: JSON.stringify(forecast),
  };
  await db
    .insertInto("weatherCache")
    .values(fresh)
    .onConflict((conflict) => conflict.column("fieldId").doUpdateSet(fresh))
    .execute();
  return { ...forecast, fetchedAt: fresh.fetchedAt, stale: false };
};
