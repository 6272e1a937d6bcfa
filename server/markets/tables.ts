import type { Quote } from "@fencerow/core/markets/quotes";

export interface MarketsTables {
  /** Each symbol's last quote of each UTC day. */
  dailyQuotes: Quote & { date: string; fetchedAt: string };
}
