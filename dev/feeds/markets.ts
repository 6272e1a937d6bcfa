import { SPARKLINE_DAYS } from "@fencerow/core/markets/quotes";
import { roundTo } from "@fencerow/core/units/conversions";
import { DAY_MS } from "@fencerow/core/units/dates";
import type { MarketsFeed } from "@fencerow/server/markets/feed";
import { range } from "d3-array";
import { noise } from "../landscape/noise";

const COMMODITIES = [
  { symbol: "ZC", name: "Corn", unit: "USD/bu", around: 4.5, daysLate: 0 },
  { symbol: "ZS", name: "Soybeans", unit: "USD/bu", around: 10.6, daysLate: 0 },
  { symbol: "ZW", name: "Wheat", unit: "USD/bu", around: 5.7, daysLate: 0 },
  { symbol: "RS", name: "Canola", unit: "CAD/t", around: 640, daysLate: 0 },
  { symbol: "ZO", name: "Oats", unit: "USD/bu", around: 3.4, daysLate: 0 },
  {
    symbol: "ZR",
    name: "Rough rice",
    unit: "USD/cwt",
    around: 13.8,
    daysLate: 2,
  },
];

export const standInMarkets = (now: () => Date): MarketsFeed => ({
  quotes: async () =>
    COMMODITIES.flatMap(({ around, daysLate, ...commodity }) => {
      const priceOn = (day: number): number =>
        roundTo(
          around *
            (1 +
              0.06 * noise(day / 35, around) +
              0.012 * noise(day / 3, -around)),
          2,
        );
      return range(daysLate, daysLate + SPARKLINE_DAYS).map((daysAgo) => {
        const ms = now().getTime() - daysAgo * DAY_MS;
        const price = priceOn(ms / DAY_MS);
        return {
          ...commodity,
          price,
          changePct: (price / priceOn(ms / DAY_MS - 1) - 1) * 100,
          asOf: new Date(ms).toISOString(),
        };
      });
    }),
});
