import { flatRollup, greatest, groups, sort } from "d3-array";
import { z } from "zod";
import { calendarDateSchema, instantSchema, text } from "../records/common";
import { roundTo } from "../units/conversions";
import { calendarDaysBetween, DAY_MS } from "../units/dates";

export const SPARKLINE_DAYS = 30;

export const quoteSchema = z.object({
  symbol: text(20).min(1),
  name: text(80).min(1),
  price: z.number().min(-1e9).max(1e9),
  unit: text(20),
  changePct: z.number().min(-1e4).max(1e4),
  asOf: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

const commoditySchema = quoteSchema.extend({
  /** The last price of each UTC day, oldest first. */
  closes: z.array(z.object({ date: calendarDateSchema, price: z.number() })),
});
export type Commodity = z.infer<typeof commoditySchema>;

/** The reply of `GET /markets`. */
export const marketsSchema = z.object({
  items: z.array(commoditySchema),
  /** True when a refresh failed and these are the last quotes that the server got. */
  stale: z.boolean(),
});
export type Markets = z.infer<typeof marketsSchema>;

export const isDelayed = (quote: Pick<Quote, "asOf">, nowMs: number): boolean =>
  nowMs - Date.parse(quote.asOf) > DAY_MS;

export const lastOfEachDay = (
  quotes: readonly Quote[],
): (Quote & { date: string })[] =>
  flatRollup(
    quotes,
    (ofDay) => greatest(ofDay, ({ asOf }) => asOf)!,
    ({ symbol }) => symbol,
    ({ asOf }) => asOf.slice(0, 10),
  ).map(([, date, quote]) => ({ ...quote, date }));

/** Each symbol's latest quote with the closes that lead up to it, in order of name. */
export const commoditiesFrom = (quotes: readonly Quote[]): Commodity[] => {
  const oldestFirst = sort(lastOfEachDay(quotes), ({ asOf }) => asOf);
  const commodities = groups(oldestFirst, ({ symbol }) => symbol).map(
    ([, days]) => {
      const { date: lastDate, ...latest } = days.at(-1)!;
      const closes = days
        // A price in another unit would draw a cliff.
        .filter(
          ({ date, unit }) =>
            unit === latest.unit &&
            calendarDaysBetween(date, lastDate) < SPARKLINE_DAYS,
        )
        .map(({ date, price }) => ({ date, price }));
      return { ...latest, closes };
    },
  );
  return sort(
    commodities,
    ({ name }) => name,
    ({ symbol }) => symbol,
  );
};

/** Grain futures move in quarters of a cent. */
export const priceDigits = (price: number): number =>
  roundTo(price, 2) === roundTo(price, 4) ? 2 : 4;
