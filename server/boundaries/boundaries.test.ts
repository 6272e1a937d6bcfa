import { project } from "@fencerow/core/imagery/sceneWindow";
import { fieldInputSchema } from "@fencerow/core/records/field";
import {
  polygon,
  pondField,
  ring,
  squareField,
} from "@fencerow/core/test/shapes";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { Refused } from "../http/refusals";
import { dbf, geoJson, kml, shp, zip } from "../test/boundaryFiles";
import { startTestServer } from "../test/server";
import { readBoundaries } from "./readBoundaries";

const server = await startTestServer();
afterAll(server.close);
const manager = await server.newManager();
const upload = (content, name = "fields") =>
  manager.upload("/boundaries", Buffer.from(content), name);

const [square] = squareField.coordinates;
const NAME = "Côte Nord";
const squareKml = kml(NAME, [square]);
const mercator = shp(square.map((point) => project(3857, point)));
const MERCATOR_PRJ =
  'PROJCS["WGS_1984_Web_Mercator_Auxiliary_Sphere",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Mercator_Auxiliary_Sphere"],PARAMETER["False_Easting",0],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",0],PARAMETER["Standard_Parallel_1",0],UNIT["Meter",1]]';

test.each([
  [
    "GeoJSON with a byte-order mark",
    `\ufeff${geoJson({ [NAME]: squareField })}`,
  ],
  [
    "GeoJSON in UTM that says so",
    geoJson(
      { [NAME]: polygon(square.map((point) => project(32614, point))) },
      { crs: { properties: { name: "urn:ogc:def:crs:EPSG::32614" } } },
    ),
  ],
  [
    "a closed path",
    geoJson({ [NAME]: { type: "LineString", coordinates: square } }),
  ],
  [
    "KML with one indented point a line and CRLF",
    kml(NAME, [square], ([lon, lat]) => `\r\n\t\t${lon},${lat},0`),
  ],
  [
    "KML with spaces after its commas",
    kml(NAME, [square], ([lon, lat]) => `${lon}, ${lat}, 0 `),
  ],
  [
    "KML in Latin-1",
    Buffer.from(squareKml.replace("UTF-8", "ISO-8859-1"), "latin1"),
  ],
  [
    "KML from ArcGIS",
    squareKml.replace("<Document", '<Document xsi:schemaLocation="kml22.xsd"'),
  ],
  [
    "KMZ zipped on a Mac",
    zip({ "doc.kml": squareKml, "__MACOSX/._doc.kml": "\0" }),
  ],
  [
    "a projected shapefile with upper-case names",
    zip({
      "export/A.SHP": mercator,
      "export/a.prj": MERCATOR_PRJ,
      "export/A.DBF": dbf("FIELD_NAME", Buffer.from(NAME)),
      "export/notes.json": "{}",
    }),
  ],
  [
    "a shapefile in a Windows code page",
    zip({
      "a.shp": shp(square),
      "a.dbf": dbf("Name", Buffer.from(NAME, "latin1"), 87),
    }),
  ],
])("%s gives the field", async (_kind, content) => {
  expect((await upload(content)).body.items).toMatchObject([
    { name: NAME, areaHa: expect.closeTo(79.738, 3), problem: null },
  ]);
});

test("holes are kept, parts are numbered, a bad shape is named, and nothing is saved", async () => {
  const [a, b, c, d] = square;
  const { body } = await upload(
    geoJson({
      Pond: pondField,
      Twist: polygon([a, c, b, d]),
      Split: { type: "MultiPolygon", coordinates: [[square], [square]] },
      " pond": squareField,
      Words: polygon([["a", "b"]]),
      Gate: { type: "Point", coordinates: a },
    }),
  );
  expect(body.items).toMatchObject([
    { name: "Pond", boundary: pondField, areaHa: expect.closeTo(76.549, 3) },
    { name: "Twist", boundary: null, problem: "The boundary crosses itself." },
    { name: "Split 1", problem: null },
    { name: "Split 2", problem: null },
    { name: "pond (2)", problem: null },
    { name: "Words", problem: expect.stringMatching(/numbers/) },
    { name: "Gate", problem: expect.stringMatching(/point/) },
  ]);
  expect(await manager.list("fields")).toEqual([]);
});

const copies = (count, shape) => ({
  type: "MultiPolygon",
  coordinates: Array(count).fill([shape]),
});
const bomb = zip({ "doc.kml": Buffer.alloc(41 * 2 ** 20) });
const understated = Buffer.from(bomb);
understated.writeUInt32LE(1000, understated.lastIndexOf("PK\x01\x02") + 24);

test.each([
  [
    "GeoJSON in metres",
    400,
    /coordinate system/,
    geoJson({ A: polygon(ring(652000, 6862000, 652100, 6862100)) }),
  ],
  [
    "a projected shapefile with no .prj",
    400,
    /no \.prj/,
    zip({ "a.shp": mercator }),
  ],
  [
    "an unknown projection",
    400,
    /Farm grid/,
    zip({ "a.shp": mercator, "a.prj": 'LOCAL_CS["Farm grid"]' }),
  ],
  [
    "a shapefile cut short",
    400,
    /a\.shp can't be read/,
    zip({ "a.shp": mercator.subarray(0, 180) }),
  ],
  ["KML cut short", 400, /as KML/, squareKml.slice(0, -60)],
  ["a zip of other things", 400, /no polygons/, zip({ "a.txt": "a" })],
  ["an empty file", 400, /Choose a zipped/, ""],
  ["a large file", 413, /10 MB/, Buffer.alloc(11 * 2 ** 20)],
  ["a zip that unpacks too large", 413, /40 MB/, bomb],
  ["a zip that understates its size", 400, /zip file/, understated],
  [
    "too many shapes",
    413,
    /2,000 shapes/,
    geoJson({ A: copies(2001, square) }),
  ],
  [
    "too many points",
    413,
    /200,000 points/,
    geoJson({ A: copies(21, Array(10_000).fill([0, 0])) }),
  ],
  [
    "too many points in KML",
    413,
    /200,000 points/,
    kml(NAME, [Array(200_001).fill([0, 0])]),
  ],
  [
    "endless nesting",
    400,
    /no polygons/,
    `{"type":"LineString","coordinates":[${"[".repeat(1e5)}${"]".repeat(1e5)},1,2,3]}`,
  ],
])("%s is refused", async (_kind, status, reason, content) => {
  expect(await upload(content)).toMatchObject({
    status,
    body: { message: expect.stringMatching(reason) },
  });
});

test("a damaged file is refused, or gives only fields that can be saved", async () => {
  const table = dbf("Name", Buffer.from(NAME));
  const parts = { "a.shp": mercator, "a.prj": MERCATOR_PRJ, "a.dbf": table };
  const samples = [
    ...[geoJson({ [NAME]: pondField }), squareKml, zip(parts)].map(
      (content) => [content, (bytes) => bytes],
    ),
    ...Object.entries(parts).map(([path, content]) => [
      content,
      (bytes) => zip({ ...parts, [path]: bytes }),
    ]),
  ];
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.noBias(changes),
      async ([content, pack], damage) => {
        const bytes = Buffer.from(content);
        for (const [at, byte] of damage) bytes[at % bytes.length] = byte;
        const shapes = await readBoundaries("fields", pack(bytes)).catch(
          (error) => {
            expect(error).toBeInstanceOf(Refused);
            return [];
          },
        );
        for (const shape of shapes.filter(({ problem }) => !problem))
          fieldInputSchema.parse({ ...shape, crop: "Corn", seasonYear: 2026 });
      },
    ),
    { seed: 1, numRuns: 800 },
  );
});
