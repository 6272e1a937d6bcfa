import type { Quote } from "@fencerow/core/markets/quotes";

export interface MarketsFeed {
  /** A symbol may come more than once: its earlier quotes fill in the sparkline. */
  quotes(): Promise<Quote[]>;
}
