import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import type { Clock } from "./clock";
import type { Db } from "./database/tables";
import type { EventBus } from "./events/bus";
import type { ImageryFeed } from "./imagery/feed";
import type { Mailer } from "./mail/mailer";
import type { MarketsFeed } from "./markets/feed";
import type { MediaStore } from "./media/store";
import type { RadarFeed, WeatherFeed } from "./weather/feed";

/** The outside world, chosen by an entry point. A null feed is "not set up". */
export interface Services {
  databaseUrl: string;
  mail: Mailer;
  media: MediaStore;
  clock: Clock;
  imagery: ImageryFeed | null;
  weather: WeatherFeed | null;
  radar: RadarFeed | null;
  markets: MarketsFeed | null;
}

/** What routes and tasks work with. */
export interface Context extends Services {
  db: Db;
  /** The connections behind `db`, for prepared statements and libraries that speak to pg. */
  pool: Pool;
  bus: EventBus;
  log: FastifyBaseLogger;
}
