import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { FULL_LIGHT, UNSEEN } from "@fencerow/core/imagery/bands";
import fc from "fast-check";
import { writeArrayBuffer } from "geotiff";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";
import { writeGeoTiff } from "../../test/geoTiff";
import { crop, paintScene, TILE, TILE_FIELD } from "../../test/scenes";
import { startStacServer } from "../../test/stacServer";
import { FeedUnreachable } from "../../feeds/feedFaults";
import { createStacFeed } from "./stacFeed";

const QUERY = {
  bounds: polygonBounds(TILE_FIELD.boundary),
  from: new Date("2024-01-01"),
  to: new Date("2025-01-01"),
};
const green = (options?) => paintScene("2024-07-01", () => crop(0.8), options);

let catalogue;
beforeEach(async () => {
  catalogue = await startStacServer([green()], { pageSize: 2 });
});
afterEach(() => catalogue.close());

const search = (settings?) =>
  createStacFeed({ url: catalogue.url, ...settings }).search(QUERY);
const readFirst = async (settings?, window = TILE) =>
  (await search(settings))[0].read(window, ["red", "nir", "sceneClass"]);

const reflectance = (bands, band = "red", cell = 0) =>
  (bands[band][cell] - bands.black) / FULL_LIGHT;

const declared = { "raster:bands": [{ scale: 0.0001, offset: -0.1 }] };
const stac11 = { "raster:scale": 0.0001, "raster:offset": -0.1 };

test.each([
  ["nothing declared", 500, {}, {}],
  ["an old baseline", 500, {}, { "s2:processing_baseline": "03.01" }],
  ["a new baseline", 1500, {}, { "s2:processing_baseline": "04.00" }],
  ["a STAC 1.0 offset", 1500, declared, {}],
  ["a STAC 1.1 offset", 1500, stac11, {}],
  ["a STAC 1.1 offset on the band", 1500, { bands: [stac11] }, {}],
  ["an offset that was silently removed", 500, declared, {}],
])("reflectance is right with %s", async (_name, red, asset, properties) => {
  const pixel = { ...crop(0), red, nir: red + 3500 };
  catalogue.scenes = [
    paintScene("2024-07-01", () => pixel, { asset, properties }),
  ];
  const bands = await readFirst();
  expect(reflectance(bands)).toBeCloseTo(0.05, 6);
  expect(reflectance(bands, "nir")).toBeCloseTo(0.4, 6);
});

test("a band on another scale, with another mark for no data, is converted", async () => {
  const asset = {
    "raster:bands": [{ scale: 0.00005, offset: -0.2, nodata: 7 }],
  };
  const paint = (column) => ({ ...crop(0), red: column === 1 ? 7 : 5000 });
  catalogue.scenes = [paintScene("2024-07-01", paint, { asset })];
  const bands = await readFirst();
  expect(reflectance(bands)).toBeCloseTo(0.05, 6);
  expect(bands.red[1]).toBe(UNSEEN);
});

test("bright soil keeps its reflectance when the item says the offset is removed", async () => {
  const properties = { "earthsearch:boa_offset_applied": true };
  catalogue.scenes = [
    paintScene("2024-07-01", () => crop(0.1), { asset: declared, properties }),
  ];
  expect(reflectance(await readFirst())).toBeCloseTo(0.18, 6);
});

test("the rest of the scene shows that a bare field's offset is removed", async () => {
  const paint = (column) => crop(column < 60 ? 0.1 : 0.8);
  catalogue.scenes = [paintScene("2024-07-01", paint, { asset: declared })];
  const bands = await readFirst({}, { ...TILE, width: 10, height: 10 });
  expect(reflectance(bands)).toBeCloseTo(0.18, 6);
});

test("a window is joined across tiles, lines up with a 20 m class band, and has no data past the edge", async () => {
  const scene = paintScene("2024-07-01", (column, row) => ({
    ...crop(0.8),
    red: 1 + row * 120 + column,
  }));
  scene.files[scene.item.assets.scl.href] = writeGeoTiff(
    Uint8Array.from({ length: 3600 }, (_, cell) => 1 + (cell % 60)),
    { ...TILE, cellM: 20, width: 60, height: 60 },
  );
  catalogue.scenes = [scene];
  const { red, sceneClass } = await readFirst(
    {},
    { ...TILE, west: TILE.west + 630, north: TILE.north - 630, width: 58 },
  );
  const stored = [0, 1, 56, 57, 58, 59].map((at) => red[at]);
  expect(stored).toEqual([7624, 7625, 7680, UNSEEN, 7744, 7745]);
  expect([0, 1, 2, 3, 57].map((at) => sceneClass[at])).toEqual([
    32, 33, 33, 34, 0,
  ]);
});

const WIDE = { ...TILE, width: 320, height: 320 };
const noise = (column, row) =>
  1 + (Math.imul(column ** 3 + 1, row ** 3 + 0x9e3779b1) >>> 17);
const noisy = paintScene(
  "2024-07-01",
  (...pixel) => ({
    ...crop(0.8),
    red: noise(...pixel) * 2 - 1,
    scl: noise(...pixel) & 255,
  }),
  { tile: WIDE },
);
const windowAt = ([column, row]) => ({
  ...WIDE,
  west: WIDE.west + 10 * column,
  north: WIDE.north - 10 * row,
  width: 75,
  height: 31,
});

test("windows that are read together each get their own pixels, and a row of tiles is one request", async () => {
  catalogue.scenes = [noisy];
  const [scene] = await search();
  const corners = [
    [201, 260],
    [3, 270],
    [70, 281],
    [130, 265],
  ];
  const windows = await Promise.all(
    corners.map((corner) =>
      scene.read(windowAt(corner), ["red", "sceneClass"]),
    ),
  );
  for (const [at, [left, top]] of corners.entries()) {
    const values = Array.from({ length: 75 * 31 }, (_, cell) =>
      noise(left + (cell % 75), top + Math.floor(cell / 75)),
    );
    expect([...windows[at].red]).toEqual(values.map((value) => value * 2 - 1));
    expect([...windows[at].sceneClass]).toEqual(
      values.map((value) => value & 255),
    );
  }
  // The other is for the file's header.
  expect(
    catalogue.requests.filter((path) => path.endsWith("red.tif")),
  ).toHaveLength(2);
});

test("a damaged tile fails only the windows that cross it", async () => {
  const { href } = noisy.item.assets.red;
  const cutShort = noisy.files[href].subarray(0, -100);
  catalogue.scenes = [
    { ...noisy, files: { ...noisy.files, [href]: cutShort } },
  ];
  const [scene] = await search();
  const outcomes = await Promise.allSettled(
    [
      [170, 260],
      [200, 260],
    ].map((corner) => scene.read(windowAt(corner), ["red"])),
  );
  expect(outcomes.map(({ status }) => status)).toEqual([
    "fulfilled",
    "rejected",
  ]);
});

test("a big-endian file in strips is read from a server that ignores ranges", async () => {
  const file = writeArrayBuffer(new Uint16Array(14_400).fill(1234), {
    width: 120,
    height: 120,
    ProjectedCSTypeGeoKey: TILE.epsg,
    ModelPixelScale: [10, 10, 0],
    ModelTiepoint: [0, 0, 0, TILE.west, TILE.north, 0],
  });
  catalogue.intercept = (request, response) =>
    request.url.endsWith("red.tif") && response.end(Buffer.from(file));
  expect(reflectance(await readFirst(), "red", 14_399)).toBeCloseTo(0.1234, 6);
});

test("every page is read, and a scene processed twice is kept once", async () => {
  const version = (id, baseline) =>
    green({
      id,
      properties: { "grid:code": "14UNA", "s2:processing_baseline": baseline },
    });
  catalogue.scenes = [
    version("old", "02.14"),
    version("north-half", "05.00"),
    version("north-half", "05.00"),
    green({ id: "other-tile" }),
    version("south-half", "05.00"),
  ];
  const ids = (await search()).map((scene) => scene.id);
  expect(ids).toEqual(["north-half", "other-tile", "south-half"]);
});

test("no link or redirect leads to an origin that isn't configured", async () => {
  const elsewhere = await startStacServer([green()]);
  onTestFinished(elsewhere.close);
  const redirect = (request, response) =>
    response.writeHead(302, { location: elsewhere.url + request.url }).end();

  catalogue.intercept = redirect;
  await expect(search()).rejects.toThrow(/configured origins/);

  catalogue.intercept = (request, response) =>
    request.url.endsWith(".tif") && redirect(request, response);
  await expect(readFirst()).rejects.toThrow(/configured origins/);

  const links = [{ rel: "self", href: `${elsewhere.url}/item.json` }];
  const page = {
    features: [{ ...green().item, links }],
    links: [{ rel: "next", href: `${elsewhere.url}/search?page=2` }],
  };
  catalogue.intercept = (_request, response) =>
    response.end(JSON.stringify(page));
  await expect(readFirst()).rejects.toThrow(/configured origins/);
  expect(elsewhere.requests).toEqual([]);

  const bands = await readFirst({ assetOrigins: [elsewhere.url] });
  expect(reflectance(bands)).toBeCloseTo(0.04, 6);
});

test.each([
  ["never answers", () => true],
  ["stalls in its reply", (_request, response) => response.write("{")],
])("a catalogue that %s times out", async (_name, intercept) => {
  catalogue.intercept = intercept;
  await expect(search({ timeoutMs: 100 })).rejects.toThrow(FeedUnreachable);
});

const pathsIn = (value, path = []) =>
  value && typeof value === "object"
    ? Object.keys(value).flatMap((key) => [
        [...path, key],
        ...pathsIn(value[key], [...path, key]),
      ])
    : [];

const damaged = (original) =>
  fc
    .tuple(fc.constantFrom(...pathsIn(original)), fc.jsonValue({ maxDepth: 2 }))
    .map(([path, value]) => {
      const copy = structuredClone(original);
      path.slice(0, -1).reduce((node, key) => node[key], copy)[path.at(-1)] =
        value;
      return copy;
    });

const answerSearchWith = (text) => {
  catalogue.intercept = (request, response) =>
    request.url.startsWith("/search") && response.end(text);
};

test("a malformed item never loses its sound neighbour or gives a malformed scene", async () => {
  const sound = green({ id: "sound" }).item;
  await fc.assert(
    fc.asyncProperty(damaged(green().item), async (item) => {
      answerSearchWith(JSON.stringify({ features: [item, sound] }));
      const scenes = await search();
      expect(scenes.at(-1).id).toBe("sound");
      for (const { bounds, takenAt } of scenes)
        expect([...bounds, Number(takenAt)].every(Number.isFinite)).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a reply that isn't a search result is an error, not an empty sky", async () => {
  const unreadable = fc
    .array(fc.jsonValue(), { minLength: 1 })
    .map((features) => JSON.stringify({ features }));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.json(), unreadable),
      async (text) => {
        answerSearchWith(text);
        await expect(search()).rejects.toThrow();
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test("a damaged GeoTIFF gives an error or a whole window", async () => {
  const [{ item, files }] = catalogue.scenes;
  const { href } = item.assets.red;
  const sound = files[href];
  const change = fc.tuple(fc.nat(sound.length - 1), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 4 }), async (changes) => {
      files[href] = Buffer.from(sound);
      for (const [at, byte] of changes) files[href][at] = byte;
      const outcome = await readFirst().catch((error) => error);
      return outcome instanceof Error || outcome.red.length === 14_400;
    }),
    { seed: 1, numRuns: 150 },
  );
});
