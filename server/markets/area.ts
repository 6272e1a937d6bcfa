import { marketsSchema } from "@fencerow/core/markets/quotes";
import type { Area } from "../area";
import { readMarkets, refreshQuotes } from "./quotes";

export const marketsArea: Area = {
  routes: (api) => {
    api.get(
      "/markets",
      {
        config: { permission: "markets.read" },
        schema: {
          summary: "Each commodity's latest quote and 30 days of closes",
          response: { 200: marketsSchema },
        },
      },
      () => readMarkets(api.context),
    );
  },
  tasks: [
    // A day gets its close even if nobody looks that day.
    {
      name: "refreshQuotes",
      cron: "55 * * * *",
      run: async (context) => void (await refreshQuotes(context)),
    },
  ],
};
