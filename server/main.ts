import { mkdir } from "node:fs/promises";
import { buildServer } from "./buildServer";
import { systemClock } from "./clock";
import type { Services } from "./context";
import { createStacFeed } from "./imagery/stac/stacFeed";
import { smtpMailer } from "./mail/mailer";
import { createQuotesFeed } from "./markets/quotesFeed";
import { folderMediaStore } from "./media/store";
import { readSettings, type Settings } from "./settings";
import { createOpenMeteoFeed } from "./weather/openMeteoFeed";
import { createRadarFeed } from "./weather/radarFeed";

/** Whatever is still running then is safe to cut off: phones and tasks try again. */
const DRAIN_MS = 25_000;

const feedAt = <Feed>(
  url: string | undefined,
  create: (url: string) => Feed,
) => (url ? create(url) : null);

const servicesFor = (settings: Settings): Services => ({
  databaseUrl: settings.DATABASE_URL,
  mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  media: folderMediaStore(settings.MEDIA_DIR),
  clock: systemClock,
  imagery: feedAt(settings.IMAGERY_URL, (url) =>
    createStacFeed({
      url,
      collection: settings.IMAGERY_COLLECTION,
      assetOrigins: settings.IMAGERY_ASSET_ORIGINS,
    }),
  ),
  weather: feedAt(settings.WEATHER_URL, createOpenMeteoFeed),
  radar: feedAt(settings.RADAR_TILES_URL, createRadarFeed),
  markets: feedAt(settings.MARKETS_URL, createQuotesFeed),
});

const start = async (settings: Settings): Promise<void> => {
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  const server = await buildServer(servicesFor(settings), {
    logLevel: settings.LOG_LEVEL,
    trustProxy: settings.TRUST_PROXY,
  });
  const stop = async () => {
    server.log.info("Finishing open requests and tasks");
    setTimeout(() => process.exit(), DRAIN_MS).unref();
    await server.close();
    server.log.info("Stopped");
  };
  process.once("SIGTERM", stop).once("SIGINT", stop);
  await server.listen({ host: settings.HOST, port: settings.PORT });
};

try {
  await start(readSettings(process.env));
} catch (error) {
  console.error(`Fencerow can't start.\n${(error as Error).message}`);
  process.exit(1);
}
