import { innerPoint } from "@fencerow/core/geometry/innerPoint";
import { areaHa } from "@fencerow/core/geometry/measure";
import {
  colourOf,
  COVERAGE_COLOURS,
  INDEX_SCALE,
} from "@fencerow/core/grid/scales";
import { polygon } from "@fencerow/core/test/shapes";
import { moveJob } from "@fencerow/server/test/machines";
import { scenesInFolder } from "@fencerow/server/test/stacServer";
import { greatest } from "d3-array";
import {
  HAS_SAMPLE_DATA,
  dataPath,
  readJson,
  readHarvestLog,
} from "../support/sampleData";
import { dateStop, expect, test } from "./support/mappedFarm";
import { openFullMap, readingsOf, showLayer } from "./support/mapProbe";

const BARE_GROUND = "#dfe3d6";

test.skip(!HAS_SAMPLE_DATA, "SAMPLE_DATA_DIR is not set.");

test("a field on the Inn valley scene shows the reference index on the right ground", async ({
  farmUnder,
  openApp,
}) => {
  const reference = readJson("imagery/inn-valley/expected.json")
    .indexAtPoint[3];
  const { lon, lat } = reference;
  const corners = [
    [-20, -9],
    [12, -14],
    [24, 6],
    [2, 15],
    [-17, 10],
    [-20, -9],
  ];
  const { scout, field } = await farmUnder(
    scenesInFolder(dataPath("imagery/inn-valley")),
    {
      name: "Inn valley",
      seasonYear: 2021,
      boundary: polygon(
        corners.map(([east, north]) => [lon + east / 1e4, lat + north / 1e4]),
      ),
    },
  );
  const { page } = await openApp(scout);
  const map = await openFullMap(page, field);

  for (const date of ["2021-06-17", "2021-09-25"]) {
    await dateStop(page, date).click();
    await map.expectColour([lon, lat], colourOf(INDEX_SCALE, reference[date]));
    await map.tap([lon, lat]);
    await expect(readingsOf(page, "Vegetation").first()).toHaveText(
      reference[date].toFixed(2),
    );
  }
});

test("the Witzwil season reads the reference means, and its thin cloud is marked", async ({
  farmUnder,
  openApp,
}) => {
  const { dates } = readJson("imagery/witzwil/expected.json");
  const { scout, field } = await farmUnder(
    scenesInFolder(dataPath("imagery/witzwil")),
    {
      name: "Witzwil",
      crop: "Wheat",
      seasonYear: 2022,
      boundary: readJson("imagery/witzwil/boundary.geojson"),
    },
  );
  const { page } = await openApp(scout);
  const map = await openFullMap(page, field);
  const middle = innerPoint(field.boundary);
  await map.tap(middle);

  for (const shown of [
    "2022-07-28",
    "2022-06-23",
    "2022-06-13",
    "2022-05-14",
  ]) {
    await dateStop(page, shown).click();
    await expect(readingsOf(page, "Vegetation").last()).toHaveText(
      dates.find(({ date }) => date === shown).meanIndex.toFixed(2),
    );
  }
  await expect(page.getByText("Hatched ground was under cloud")).toBeVisible();
  await expect(dateStop(page, "2022-04-04")).toContainText("cloudy");

  // The scenes hold no data outside the field, so a layer that had slipped would leave bare ground inside a corner.
  await dateStop(page, "2022-05-19").click();
  const ring = field.boundary.coordinates[0];
  // East, west and south. The north corner is under the map's buttons.
  for (const [axis, sign] of [
    [0, 1],
    [0, -1],
    [1, -1],
  ]) {
    const corner = greatest(ring, (point) => point[axis] * sign);
    const inside = corner.map(
      (degrees, at) => degrees + (middle[at] - degrees) * 0.12,
    );
    await expect
      .poll(() => map.rgbAt(inside).then(([red, green]) => green - red))
      .toBeGreaterThan(30);
  }
});

test("the Iowa combine log covers its field, and leaves the holes bare", async ({
  farmUnder,
  openApp,
}) => {
  const expected = readJson("harvest/iowa-corn/expected.json");
  const samples = readHarvestLog("iowa-corn");
  const { manager, field, startWork } = await farmUnder([], {
    name: "Iowa corn",
    seasonYear: parseInt(samples[0].ts),
    boundary: readJson("harvest/iowa-corn/boundary.geojson"),
  });
  const { machine, job } = await startWork({ type: "harvest" }, samples[0].ts);
  await machine.send(samples);
  await moveJob(manager, job, "done", samples.at(-1).ts);

  const { page } = await openApp(manager);
  const map = await openFullMap(page, field);
  await showLayer(page, "Coverage");
  const holes = field.boundary.coordinates
    .slice(1)
    .map((ring) => polygon(ring));
  const middle = innerPoint(field.boundary);
  await map.expectColour(middle, COVERAGE_COLOURS.covered);
  await map.expectColour(innerPoint(greatest(holes, areaHa)), BARE_GROUND);

  await map.tap(middle);
  await expect(readingsOf(page, "Coverage")).toHaveText([
    "Covered once",
    `${Math.round((expected.coveredHa / expected.areaHa) * 100)}% covered`,
  ]);
  await expect
    .poll(
      async () =>
        Number(await readingsOf(page, "Yield").last().innerText()) /
        (expected.monitorTotalT / expected.coveredHa),
    )
    .toBeCloseTo(1, 0.7);
});
