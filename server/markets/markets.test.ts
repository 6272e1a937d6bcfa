import { MINUTE_MS } from "@fencerow/core/units/dates";
import fc from "fast-check";
import { afterAll, beforeEach, expect, test } from "vitest";
import {
  BROKEN_ANSWERS,
  json,
  startFeedServer,
} from "../feeds/test/feedServer";
import { startTestServer } from "../test/server";
import { createQuotesFeed } from "./quotesFeed";

const feed = await startFeedServer();
const server = await startTestServer({
  markets: createQuotesFeed(`${feed.url}/quotes.json`),
});
afterAll(() => Promise.all([server.close(), feed.close()]));

const CORN = {
  symbol: "ZC",
  name: "Corn",
  price: 4.52,
  unit: "USD/bu",
  changePct: -0.4,
  asOf: "2025-01-10T15:00:00.000Z",
};
server.clock.set(CORN.asOf);
const manager = await server.newManager();

beforeEach(async () => {
  await server.db.deleteFrom("dailyQuotes").execute();
  server.clock.set(CORN.asOf);
  feed.requests.length = 0;
  feed.answer = json([CORN]);
});

const marketsLater = () => {
  server.clock.advance(6 * MINUTE_MS);
  return manager.ok("GET", "/markets");
};

test("lists the feed's quotes, asking it at most every few minutes", async () => {
  await manager.ok("GET", "/markets");
  expect(await manager.ok("GET", "/markets")).toEqual({
    stale: false,
    items: [{ ...CORN, closes: [{ date: "2025-01-10", price: 4.52 }] }],
  });
  expect(feed.requests).toHaveLength(1);
});

test("keeps the last price of each of 30 days, though nobody looks", async () => {
  for (let day = 1; day <= 35; day++) {
    for (const hour of [15, 19]) {
      const asOf = new Date(Date.UTC(2025, 0, day, hour)).toISOString();
      server.clock.set(asOf);
      feed.answer = json([{ ...CORN, asOf, price: day + hour / 100 }]);
      await server.runScheduled("refreshQuotes");
    }
  }
  const [{ closes }] = (await marketsLater()).items;
  expect(closes).toHaveLength(30);
  expect([closes[0], closes[29]]).toEqual([
    { date: "2025-01-06", price: 6.19 },
    { date: "2025-02-04", price: 35.19 },
  ]);
});

test("takes earlier quotes as history, unless they are in another unit", async () => {
  feed.answer = json([
    { ...CORN, asOf: "2025-01-09T15:00:00Z", price: 4.6 },
    CORN,
    { ...CORN, asOf: "2025-01-10T09:00:00Z", price: 4.4 },
    { ...CORN, asOf: "2025-01-08T15:00:00Z", price: 458, unit: "USc/bu" },
  ]);
  expect((await marketsLater()).items).toMatchObject([
    { price: 4.52, closes: [{ price: 4.6 }, { price: 4.52 }] },
  ]);
});

test.each([
  ...BROKEN_ANSWERS,
  ["an empty list", json([])],
  ["a price in words", json([{ ...CORN, price: "n/a" }])],
  ["a quote from next year", json([{ ...CORN, asOf: "2026-01-10T15:00:00Z" }])],
])(
  "keeps the last quotes, marked stale, when the feed answers with %s",
  async (_name, answer) => {
    feed.answer = answer;
    expect(await manager.get("/markets")).toMatchObject({
      status: 503,
      body: { code: "feed_failed" },
    });

    feed.answer = json([CORN]);
    const before = await marketsLater();
    feed.answer = answer;
    expect(await marketsLater()).toEqual({ ...before, stale: true });
  },
);

test("no value in a quote makes the route fail or loses the others", async () => {
  await marketsLater();
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: "binary" }),
    fc.constantFrom("\0", "\ud800", 1e308, 5e-324),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(CORN)),
      junk,
      async (name, value) => {
        feed.answer = json([{ ...CORN, symbol: "ZS", [name]: value }]);
        expect((await marketsLater()).items).toContainEqual(
          expect.objectContaining(CORN),
        );
      },
    ),
    { seed: 6, numRuns: 80 },
  );
});
