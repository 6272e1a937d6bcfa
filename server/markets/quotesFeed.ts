import { quoteSchema } from "@fencerow/core/markets/quotes";
import { z } from "zod";
import { feedReader } from "../feeds/feedReader";
import type { MarketsFeed } from "./feed";

const replySchema = z.array(quoteSchema).min(1).max(5000);

/** `url` answers with a JSON list of quotes. */
export const createQuotesFeed = (
  url: string,
  timeoutMs?: number,
): MarketsFeed => {
  const read = feedReader(url, timeoutMs);
  return {
    quotes: async () =>
      replySchema.parse(JSON.parse(String(await read(new URL(url))))),
  };
};
