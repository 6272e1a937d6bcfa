import { createStacFeed } from "@fencerow/server/imagery/stac/stacFeed";
import {
  jobValues,
  newMachine,
  startJob,
} from "@fencerow/server/test/machines";
import {
  CLOUDED,
  crop,
  paintScene,
  PATCH,
  pixelBlock,
  pixelCentre,
  pixelCorner,
  TILE_FIELD,
} from "@fencerow/server/test/scenes";
import { startStacServer } from "@fencerow/server/test/stacServer";
import { daysAgo, fieldValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { test as base, expect } from "./fixtures";

/** The index is 0.2, 0.6, 0.8, half under cloud, and then 0.8 with half a hectare fallen to 0.4. */
export const DATES = {
  bare: daysAgo(25),
  young: daysAgo(17),
  healthy: daysAgo(10),
  cloudy: daysAgo(6),
  sick: daysAgo(2),
};

const POND = pixelBlock(46, 68, 6, 6);
const WATER = { blue: 900, green: 500, red: 200, nir: 100, scl: 6 };

export const PLACES = {
  crop: pixelCentre(70, 68),
  westernCrop: pixelCentre(45, 60),
  patch: pixelCentre(54, 52),
  pond: pixelCentre(49, 71),
  overTheFence: pixelCentre(60, 37),
};

const scene = (date: string, paint) =>
  paintScene(date, (...pixel) =>
    POND.has(...pixel) ? WATER : paint(...pixel),
  );

/** A sample every 10 m, southward along a column of the scene's pixels. */
export const passAlong = (
  column: number,
  [fromRow, toRow]: number[],
  startMs: number,
  values: object,
) =>
  Array.from({ length: toRow - fromRow + 1 }, (_, step) => {
    const [lon, lat] = pixelCorner(column, fromRow + step);
    return {
      ts: new Date(startMs + step * 5000).toISOString(),
      lon,
      lat,
      speedKph: 7.2,
      ...values,
    };
  });

export const dateStop = (page: Page, date: string) =>
  page.getByRole("radiogroup", { name: "Image date" }).getByRole("radio", {
    name: new Date(date).toLocaleDateString("en-US", {
      dateStyle: "medium",
      timeZone: "UTC",
    }),
  });

export const test = base.extend({
  /** Makes a farm with one field, and waits until these scenes have become its layers. */
  farmUnder: async ({ server }, provide) => {
    const catalogue = await startStacServer([]);
    server.setImagery(createStacFeed({ url: catalogue.url }));
    await provide(async (scenes, values, farm = {}) => {
      catalogue.scenes.push(...scenes);
      const team = await server.newTeam(farm);
      const field = await team.manager.create("fields", fieldValues(values));
      await expect
        .poll(
          async () =>
            (await team.manager.ok("GET", `/fields/${field.id}/imagery`)).state,
          { timeout: 60_000 },
        )
        .toBe("ready");
      const startWork = async (job: object, at: number | string) => {
        const machine = await newMachine(server.url, team.manager);
        return {
          machine,
          job: await startJob(
            team.manager,
            jobValues(field.id, { machineId: machine.id, ...job }),
            at,
          ),
        };
      };
      return { ...team, field, startWork };
    });
    await catalogue.close();
  },

  /** 15.64 ha round a pond, on the five `DATES`. */
  mappedFarm: ({ farmUnder }, provide) =>
    provide((farm = {}, name = "Mill Pond") =>
      farmUnder(
        [
          scene(DATES.bare, () => crop(0.2)),
          scene(DATES.young, () => crop(0.6)),
          scene(DATES.healthy, () => crop(0.8)),
          scene(DATES.cloudy, (column) => (column < 58 ? CLOUDED : crop(0.8))),
          scene(DATES.sick, (...pixel) =>
            crop(PATCH.has(...pixel) ? 0.4 : 0.8),
          ),
        ],
        {
          name,
          seasonYear: Number(DATES.bare.slice(0, 4)),
          boundary: {
            type: "Polygon",
            coordinates: [
              ...TILE_FIELD.boundary.coordinates,
              ...POND.boundary.coordinates,
            ],
          },
        },
        farm,
      ),
    ),
});

export { expect };
