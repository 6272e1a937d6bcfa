import { json } from "node:stream/consumers";
import { areaHa } from "@fencerow/core/geometry/measure";
import { valueAt } from "@fencerow/core/grid/grid";
import { polygon, ring } from "@fencerow/core/test/shapes";
import { createDownload } from "@fencerow/server/feeds/download";
import { searchItems } from "@fencerow/server/imagery/stac/search";
import { startImageryServer } from "@fencerow/server/test/imageryServer";
import { scenesInFolder } from "@fencerow/server/test/stacServer";
import { describe, expect, test } from "vitest";
import { HAS_SAMPLE_DATA, dataPath, readJson } from "../support/sampleData";

const expectWithin = (actual, expected, tolerance) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);

const { catalogue, watch } = HAS_SAMPLE_DATA ? await startImageryServer() : {};

describe.skipIf(!HAS_SAMPLE_DATA)("real imagery", () => {
  test("the Witzwil season gives the reference dates, indexes and zones", async () => {
    const expected = readJson("imagery/witzwil/expected.json");
    const field = await watch(scenesInFolder(dataPath("imagery/witzwil")), {
      boundary: readJson("imagery/witzwil/boundary.geojson"),
      seasonYear: 2022,
    });
    const images = await field.images();
    const alerts = await field.alerts();
    expect(images.map(({ date, cloudy }) => [date, !cloudy])).toEqual(
      expected.dates.map(({ date, used }) => [date, used]),
    );
    expected.dates.forEach(
      ({ date, used, clearPct, meanIndex, zones = [] }, day) => {
        expectWithin(images[day].clearPct, clearPct, 0.1);
        if (used) expectWithin(images[day].meanIndex, meanIndex, 0.001);
        const found = alerts
          .filter((alert) => alert.imageDate === date)
          .sort((a, b) => a.areaHa - b.areaHa);
        expect(found).toMatchObject(
          zones.map(({ severity }) => ({ severity })),
        );
        zones.forEach((zone, at) => {
          expectWithin(found[at].areaHa, zone.areaHa, 0.03);
          expectWithin(areaHa(found[at].zone), zone.areaHa, 0.05);
          expectWithin(found[at].indexDrop, zone.indexDrop, 0.005);
        });
      },
    );
  });

  test("the Inn valley's index is right at every reference point", async () => {
    const field = await watch(scenesInFolder(dataPath("imagery/inn-valley")), {
      boundary: polygon(ring(13.105, 48.278, 13.174, 48.3082)),
      seasonYear: 2021,
    });
    const images = await field.images();
    expect(images.map(({ date }) => date)).toEqual([
      "2021-06-17",
      "2021-09-25",
    ]);
    for (const { date, indexPath } of images) {
      const grid = await field.grid(indexPath);
      for (const point of readJson("imagery/inn-valley/expected.json")
        .indexAtPoint)
        expectWithin(valueAt(grid, [point.lon, point.lat]), point[date], 0.005);
    }
  });

  const searchRecorded = (replyTo) => {
    catalogue.intercept = async (request, response) => {
      const body = request.method === "POST" ? await json(request) : {};
      const name = replyTo(body);
      response.end(
        JSON.stringify(
          name ? readJson(`replies/stac-xcube/${name}.json`) : { features: [] },
        ),
      );
    };
    return searchItems(
      createDownload([catalogue.url], 30_000),
      new URL("/search", catalogue.url),
      "sentinel-2-l2a",
      {
        bounds: [9, 47, 10, 48],
        from: new Date("2020-01-01"),
        to: new Date("2021-01-01"),
      },
    );
  };

  test("a recorded STAC 1.0 search is paged, and scenes listed twice are kept once", async () => {
    const items = await searchRecorded(({ next }) =>
      next
        ? next.includes("32TMT") && "earth-search-page2"
        : "earth-search-page1",
    );
    expect(items).toHaveLength(8);
    for (const { id, files } of items) {
      expect(id).toMatch(/_1_L2A$/);
      expect(files.red).toMatchObject({ scale: 0.0001, offset: 0, noData: 0 });
    }
  });

  test("a recorded STAC 1.1 search gives each band and its offset", async () => {
    const items = await searchRecorded(() => "cdse-search-stac-1.1");
    expect(items).toHaveLength(4);
    for (const { files, classFile } of items) {
      expect(files.nir).toMatchObject({ scale: 0.0001, offset: -0.1 });
      expect(files.nir.href).toMatch(/^https:.*B08_10m/);
      expect(classFile.href).toMatch(/SCL_20m/);
    }
  });
});
