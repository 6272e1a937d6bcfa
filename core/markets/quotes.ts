import { z } from "zod";
import { calendarDateSchema, instantSchema, text } from "../records/common";
import { DAY_MS } from "../units/dates";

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
