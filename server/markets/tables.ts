export type MarketsTables = Record<never, never>;
