import { contains } from "@fencerow/core/geometry/measure";
import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { CLOUD, MAX_GRID_CELLS, valueAt } from "@fencerow/core/grid/grid";
import { backdropPath } from "@fencerow/core/imagery/backdrop";
import {
  project,
  unproject,
  windowOver,
} from "@fencerow/core/imagery/sceneWindow";
import { polygon, pondField, ring } from "@fencerow/core/test/shapes";
import { expect, test } from "vitest";
import { startImageryServer } from "../test/imageryServer";
import {
  CLOUDED,
  crop,
  evenScene,
  paintScene,
  PATCH,
  pixelBlock,
  pixelCentre,
  pixelCorner,
  TILE,
  TILE_FIELD,
  UNSEEN,
} from "../test/scenes";

const { server, catalogue, watch } = await startImageryServer();

test("the index is clipped to the boundary and its pond, and colour reaches past both", async () => {
  const field = await watch([evenScene("2024-07-01")], { boundary: pondField });
  const { state, credit, images } = await field.imagery();
  expect([state, credit]).toEqual(["ready", expect.stringMatching(/Sentinel/)]);
  const index = await field.grid(images[0].indexPath);
  const colour = await field.grid(images[0].colourPath);
  expect(valueAt(index, [-97.998, 50.002])).toBeCloseTo(0.8, 3);
  for (const offField of [
    [-97.995, 50.005],
    [-98.002, 50.005],
  ]) {
    expect(valueAt(index, offField)).toBeNaN();
    expect(valueAt(colour, offField)).toBeGreaterThan(0);
  }
  expect(await field.record()).toMatchObject({
    lastClearDate: "2024-07-01",
    imageryVersion: expect.any(String),
  });
});

test("a change of processing offset is not a change in the crop", async () => {
  const asset = { "raster:bands": [{ scale: 0.0001, offset: -0.1 }] };
  const plain = { blue: 300, green: 600, red: 500, nir: 4000 };
  const raised = { blue: 1300, green: 1600, red: 1500, nir: 5000 };
  const field = await watch([
    paintScene("2024-07-01", () => plain),
    paintScene("2024-07-06", () => raised, { asset }),
    paintScene("2024-07-11", () => plain, { asset }),
  ]);
  const means = (await field.images()).map((image) =>
    image.meanIndex.toFixed(3),
  );
  expect(means).toEqual(["0.778", "0.778", "0.778"]);
  expect(await field.alerts()).toEqual([]);
});

test("cloud is judged over the field, not over the scene", async () => {
  const gap = pixelBlock(27, 27, 66, 66);
  const scene = (date, cover, isClear) =>
    paintScene(date, (...pixel) => (isClear(...pixel) ? crop(0.8) : CLOUDED), {
      properties: { "eo:cloud_cover": cover },
    });
  const field = await watch([
    scene("2024-07-01", 70, gap.has),
    scene("2024-07-06", 2, (...pixel) => !TILE_FIELD.has(...pixel)),
  ]);
  const images = await field.images();
  expect(images).toMatchObject([
    { cloudy: false, clearPct: 100 },
    { cloudy: true, clearPct: 0, meanIndex: null },
  ]);
  expect(
    valueAt(await field.grid(images[1].indexPath), pixelCentre(60, 60)),
  ).toBe(CLOUD);
  expect((await field.record()).lastClearDate).toBe("2024-07-01");
});

test("half a day's scene is no drop, and its other half joins it", async () => {
  const half = (id, has) =>
    paintScene("2024-07-06", (column) => (has(column) ? crop(0.8) : UNSEEN), {
      id,
    });
  const field = await watch([
    evenScene("2024-07-01"),
    half("west", (column) => column < 60),
    paintScene("2024-07-08", () => UNSEEN),
  ]);
  const [, west] = await field.images();
  expect(west).toMatchObject({ clearPct: 50, cloudy: true });
  expect(
    valueAt(await field.grid(west.indexPath), pixelCentre(70, 60)),
  ).toBeNaN();

  catalogue.scenes.push(half("east", (column) => column >= 60));
  await field.refresh();
  const images = await field.images();
  expect(images.map((image) => image.clearPct)).toEqual([100, 100]);
  expect(images[1].indexPath).not.toBe(west.indexPath);
  expect(await field.alerts()).toEqual([]);
});

test("a scene from the next UTM zone lands on the field's own lattice", async () => {
  const tile = windowOver(
    { epsg: 32615, west: 0, north: 0, cellM: 10 },
    TILE_FIELD.boundary.coordinates[0],
    { marginM: 100 },
  );
  const paint = (column, row) => {
    const [x, y] = project(
      TILE.epsg,
      unproject(tile.epsg, [
        tile.west + column * 10 + 5,
        tile.north - row * 10 - 5,
      ]),
    );
    return crop(
      PATCH.has((x - TILE.west) / 10, (TILE.north - y) / 10) ? 0.3 : 0.8,
    );
  };
  const field = await watch([
    paintScene("2024-07-01", paint, { tile }),
    evenScene("2024-07-06"),
  ]);
  const images = await field.images();
  const [moved, own] = await Promise.all(
    images.map((image) => field.grid(image.indexPath)),
  );
  expect(moved.placing).toEqual(own.placing);
  const along = [48, 51, 58, 61].map((column) =>
    valueAt(moved, pixelCentre(column, 52)).toFixed(1),
  );
  expect(along).toEqual(["0.8", "0.3", "0.3", "0.8"]);
});

test.each([
  ["Western Australia", 32750, 117.9, -31.5],
  ["Fiji, west of 180°", 32760, 179.995, -16.8],
  ["Fiji, east of 180°", 32760, -179.999, -16.8],
])(
  "a drop in %s is found on the right ground",
  async (_place, epsg, lon, lat) => {
    const corners = ring(lon, lat, lon + 0.004, lat + 0.004);
    const tile = windowOver({ epsg, west: 0, north: 0, cellM: 10 }, corners, {
      marginM: 400,
    });
    const paint = (...pixel) => crop(PATCH.has(...pixel) ? 0.5 : 0.8);
    const field = await watch(
      [
        paintScene("2024-07-01", () => crop(0.8), { tile }),
        paintScene("2024-07-06", paint, { tile }),
      ],
      { boundary: polygon(corners) },
    );
    const alerts = await field.alerts();
    expect(alerts).toMatchObject([{ areaHa: 0.5, severity: "high" }]);
    expect(contains(alerts[0].zone, pixelCorner(55, 52, tile))).toBe(true);
    expect(catalogue.requests.join()).not.toMatch(/180\.\d/);
  },
);

test("an image is dated in the farm's time zone", async () => {
  const properties = { datetime: "2024-07-02T02:00:00Z" };
  const field = await watch([]);
  await field.manager.ok("PATCH", "/farm", { timeZone: "America/Vancouver" });
  catalogue.scenes = [
    paintScene("2024-07-02", () => crop(0.8), { properties }),
  ];
  await field.refresh();
  expect(await field.images()).toMatchObject([{ date: "2024-07-01" }]);
});

test.each([
  ["4,800 ha", ring(-98.045, 49.975, -97.945, 50.035)],
  ["3 m square", ring(-97.995, 50.005, -97.99496, 50.00503)],
])("a field of %s gets grids that a phone can hold", async (_size, outline) => {
  const field = await watch([evenScene("2024-07-01")], {
    boundary: polygon(outline),
  });
  const [{ indexPath, colourPath }] = await field.images();
  for (const path of [indexPath, colourPath]) {
    const { values } = await field.grid(path);
    expect(values.length).toBeLessThanOrEqual(MAX_GRID_CELLS);
    expect(values.some(Number.isFinite)).toBe(true);
  }
});

test("a recent picture is stored at once, and an old one when it is first opened", async () => {
  const field = await watch(
    ["2024-05-01", "2024-06-01", "2024-07-01"].map((date) => evenScene(date)),
  );
  const [unopened, opened, recent] = (await field.images()).map(
    (image) => image.colourPath,
  );
  await field.grid(opened);

  catalogue.intercept = (request) => request.destroy();
  expect(await field.grid(opened)).toEqual(await field.grid(recent));
  expect((await field.manager.get(unopened)).body.code).toBe("feed_failed");
});

test("past pictures are stored overnight, beyond a broken one, and then need no catalogue", async () => {
  const field = await watch(
    ["2024-05-01", "2024-06-01"].map((date) => evenScene(date)),
  );
  catalogue.scenes[0].files = {};
  await server.runScheduled("storePastPictures");
  await server.runTasks();

  catalogue.intercept = (request) => request.destroy();
  const replies = await Promise.all(
    (await field.images()).map(({ colourPath }) =>
      field.manager.get(colourPath),
    ),
  );
  expect(replies.map(({ status }) => status)).toEqual([503, 200]);
});

test("another farm can't read a field's grids", async () => {
  const field = await watch([evenScene("2024-07-01")]);
  const [{ indexPath }] = await field.images();
  const neighbour = await server.newManager();
  expect((await neighbour.get(indexPath)).status).toBe(404);
});

test("a backdrop shows the last clear scene, and says when there is none", async () => {
  const field = await watch([
    evenScene("2024-06-20", 0.2),
    evenScene("2024-07-01"),
    paintScene("2024-07-06", () => CLOUDED, {
      properties: { "eo:cloud_cover": 100 },
    }),
  ]);
  const path = backdropPath(polygonBounds(TILE_FIELD.boundary), "2024-07-12");
  const clear = await field.grid((await field.images())[1].colourPath);
  const spot = pixelCentre(60, 60);
  expect(valueAt(await field.grid(path), spot)).toBe(valueAt(clear, spot));

  const statusOf = async (asked) => (await field.manager.get(asked)).status;
  expect(await statusOf(backdropPath([0, 0, 0.01, 0.01], "2024-07-12"))).toBe(
    404,
  );
  expect(await statusOf("/backdrop?bounds=0,0,90,45&date=2024-07-12")).toBe(
    400,
  );
  catalogue.intercept = (_request, response) => response.writeHead(502).end();
  expect(await statusOf(path)).toBe(503);
});
