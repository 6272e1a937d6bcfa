import { expect, test } from "vitest";
import { createFormat } from "../units/format";
import { type ForecastHour, hoursAhead, isDueForRefresh } from "./forecast";
import { sprayObstacles } from "./spray";
import { describeSprayOutlook } from "./wording";

const FINE = { windKph: 9, temperatureC: 18, rainChancePct: 10 };

test.each([
  [{ windKph: 3 }, []],
  [{ windKph: 15 }, []],
  [{ windKph: 0 }, ["calm"]],
  [{ windKph: 2.99 }, ["calm"]],
  [{ windKph: 15.01 }, ["wind"]],
  [{ temperatureC: 5 }, []],
  [{ temperatureC: (82.4 - 32) / 1.8 }, []],
  [{ temperatureC: 4.99 }, ["cold"]],
  [{ temperatureC: 28.01 }, ["heat"]],
  [{ rainChancePct: 29.9 }, []],
  [{ rainChancePct: 30 }, ["rain"]],
  [{ rainChancePct: null }, ["no_data"]],
  [
    { windKph: 30, rainChancePct: 80, temperatureC: null },
    ["wind", "rain", "no_data"],
  ],
])("an hour with %o is red for %j", (change, obstacles) => {
  expect(sprayObstacles({ ...FINE, ...change })).toEqual(obstacles);
});

const NOW = Date.parse("2026-07-23T21:20Z");
const format = createFormat({
  units: "metric",
  timeZone: "UTC",
  locale: "en-GB",
});

/** One letter an hour from 20:00: green, windy or without data. */
const hoursFrom = (letters: string): ForecastHour[] =>
  [...letters].map((letter, index) => ({
    ...FINE,
    at: new Date(Date.UTC(2026, 6, 23, 20 + index)).toISOString(),
    windKph: { g: 9, w: 30 }[letter] ?? null,
    windFromDeg: null,
    rainMm: 0,
    sky: "clear",
  }));

test.each([
  ["wggwg", "Good to spray until 23:00"],
  ["gwgg", "Next spray window from 22:00"],
  [`g${"w".repeat(13)}g`, "Next spray window from Fri 10:00"],
  ["gww?", "No spray window in the next 3 hours"],
  ["g??", "Not enough data to judge spraying"],
  ["g", "Not enough data to judge spraying"],
])("at 21:20, hours %s read as: %s", (letters, outlook) => {
  expect(
    describeSprayOutlook(hoursAhead(hoursFrom(letters), NOW), NOW, format),
  ).toBe(outlook);
});

test("weather is due for a refresh only past 30 minutes", () => {
  expect(isDueForRefresh("2026-07-23T20:50Z", NOW)).toBe(false);
  expect(isDueForRefresh("2026-07-23T20:50Z", NOW + 1)).toBe(true);
});
