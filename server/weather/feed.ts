import type { Forecast } from "@fencerow/core/weather/forecast";
import type { Tile } from "@fencerow/core/weather/radar";

export interface ForecastPlace {
  lat: number;
  lon: number;
  /** The zone whose midnights divide the days. */
  timeZone: string;
}

export interface WeatherFeed {
  /** May give more hours and days than are shown. Rejects when the feed is slow or broken. */
  forecast(place: ForecastPlace): Promise<Forecast>;
}

export interface RadarFeed {
  /** A PNG, clear where nothing falls. */
  tile(tile: Tile): Promise<Buffer>;
}
