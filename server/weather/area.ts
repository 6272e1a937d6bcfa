import { weatherSchema } from "@fencerow/core/weather/forecast";
import { RADAR_MAX_ZOOM } from "@fencerow/core/weather/radar";
import { z } from "zod";
import type { Area } from "../area";
import { readFarm } from "../farms/farm";
import { feedFailed, feedNotSetUp } from "../feeds/feedRefusals";
import { fields } from "../fields/fields";
import { idParams } from "../http/schemas";
import { requireRecord } from "../records/source";
import { fieldWeather } from "./fieldWeather";

const tileNumber = z.coerce.number().int().min(0);

const tileParams = z
  .object({
    z: tileNumber.max(RADAR_MAX_ZOOM, `Radar goes to zoom ${RADAR_MAX_ZOOM}.`),
    x: tileNumber,
    y: tileNumber,
  })
  .refine(
    (tile) => Math.max(tile.x, tile.y) < 2 ** tile.z,
    "That tile is off the map.",
  );

export const weatherArea: Area = {
  routes: (api) => {
    const { context } = api;
    const { db, radar, log } = context;

    api.get(
      "/fields/:id/weather",
      {
        config: { permission: "fields.read" },
        schema: {
          summary: "A field's current weather, 48 hours and 7 days",
          params: idParams,
          response: { 200: weatherSchema },
        },
      },
      async ({ member, params }) => {
        const field = await requireRecord({ db, member }, fields, params.id);
        const { timeZone } = await readFarm({ db, member });
        return {
          ...(await fieldWeather(context, field, timeZone)),
          radarTiles: radar && "/radar/{z}/{x}/{y}",
        };
      },
    );

    api.get(
      "/radar/:z/:x/:y",
      {
        config: { permission: "fields.read" },
        schema: {
          summary: "One PNG tile of the rain radar",
          params: tileParams,
        },
      },
      async ({ params }, reply) => {
        if (!radar) throw feedNotSetUp("radar");
        const picture = await radar.tile(params).catch((error: Error) => {
          log.warn(`The radar feed failed: ${error.message}`);
          throw feedFailed("radar");
        });
        return reply.type("image/png").send(picture);
      },
    );
  },
};
