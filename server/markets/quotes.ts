import {
  commoditiesFrom,
  lastOfEachDay,
  type Markets,
  SPARKLINE_DAYS,
} from "@fencerow/core/markets/quotes";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import { subDays, isAfter, addHours } from "date-fns";
import type { Context } from "../context";
import { feedFailed, feedNotSetUp } from "../feeds/feedRefusals";
import type { MarketsFeed } from "./feed";

const FRESH_FOR_MS = 5 * MINUTE_MS;

const fetchQuotes = async (feed: MarketsFeed, now: Date) => {
  const quotes = await feed.quotes();
  // Stored, it would stay the latest price until that day came.
  const early = quotes.find(({ asOf }) => isAfter(asOf, addHours(now, 24)));
  if (early) throw new Error(`${early.symbol} is dated ${early.asOf}.`);
  return lastOfEachDay(quotes).map((quote) => ({
    ...quote,
    fetchedAt: now.toISOString(),
  }));
};

/** Says whether the feed answered. When it doesn't, what is stored stays as it is. */
export const refreshQuotes = async ({
  db,
  clock,
  markets: feed,
  log,
}: Context): Promise<boolean> => {
  const now = clock.now();
  const rows =
    feed &&
    (await fetchQuotes(feed, now).catch((error: Error) =>
      log.warn(`The markets feed failed: ${error.message}`),
    ));
  if (!rows) return false;

  await db
    .insertInto("dailyQuotes")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["symbol", "date"])
        .doUpdateSet(({ ref }) => ({
          name: ref("excluded.name"),
          price: ref("excluded.price"),
          unit: ref("excluded.unit"),
          changePct: ref("excluded.changePct"),
          asOf: ref("excluded.asOf"),
          fetchedAt: ref("excluded.fetchedAt"),
        }))
        .whereRef("excluded.asOf", ">=", "dailyQuotes.asOf"),
    )
    .execute();
  await db
    .deleteFrom("dailyQuotes")
    .where("fetchedAt", "<", subDays(now, SPARKLINE_DAYS).toISOString())
    .execute();
  return true;
};

export const readMarkets = async (context: Context): Promise<Markets> => {
  const stored = () =>
    context.db.selectFrom("dailyQuotes").selectAll().execute();
  const cached = await stored();
  const freshSince = context.clock.now().getTime() - FRESH_FOR_MS;
  const fresh = cached.some(
    ({ fetchedAt }) => Date.parse(fetchedAt) > freshSince,
  );

  if (!fresh && (await refreshQuotes(context)))
    return { items: commoditiesFrom(await stored()), stale: false };
  if (cached.length === 0)
    throw context.markets ? feedFailed("markets") : feedNotSetUp("markets");
  return { items: commoditiesFrom(cached), stale: !fresh };
};
