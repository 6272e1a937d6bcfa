import { seasonIdOf } from "@fencerow/core/seasons/seasonId";
import { polygon, pondField } from "@fencerow/core/test/shapes";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { fieldValues, loadValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
const manager = await server.newManager();

const seasonsOf = async ({ id }) =>
  (await manager.ok("GET", `/seasons?fieldId=${id}`)).items;

test("a field's area is computed by the server, less its holes", async () => {
  const field = await manager.create(
    "fields",
    fieldValues({ boundary: pondField, areaHa: 1 }),
  );
  expect(field.areaHa).toBeCloseTo(76.549, 3);
  expect(field.healthStatus).toBe("ok");
});

const [p, q, r, s] = [
  [-98, 50],
  [-97.99, 50],
  [-97.99, 50.01],
  [-98, 50.01],
];

test.each([
  ["two points", [p, q, p]],
  ["three points in a line", [p, [-98, 50.005], s, p]],
  ["a bow tie", [p, r, q, s, p]],
])("a boundary of %s is refused with the reason", async (_name, ring) => {
  const { status, body } = await manager.post(
    "/fields",
    fieldValues({ boundary: polygon(ring) }),
  );
  expect(status).toBe(400);
  expect(body.fields).toEqual({ boundary: body.message });
});

test("names are unique without case or spaces, until the field is deleted", async () => {
  const { id } = await manager.create(
    "fields",
    fieldValues({ name: "Côte Nord" }),
  );
  const namesake = fieldValues({ name: "  CÔTE  nord " });
  expect(await manager.post("/fields", namesake)).toMatchObject({
    status: 409,
    body: { code: "name_taken" },
  });
  expect(
    (await (await server.newManager()).post("/fields", namesake)).status,
  ).toBe(201);
  await manager.ok("DELETE", `/fields/${id}`);
  expect((await manager.post("/fields", namesake)).status).toBe(201);
});

test("a new year opens a season and leaves the old one as it was", async () => {
  const field = await manager.create("fields", fieldValues());
  const [first] = await seasonsOf(field);
  await manager.ok("PATCH", `/fields/${field.id}`, {
    seasonYear: 2027,
    crop: "Soybeans",
    boundary: pondField,
  });
  expect(await seasonsOf(field)).toMatchObject([
    first,
    {
      id: seasonIdOf(field.id, 2027),
      crop: "Soybeans",
      areaHa: expect.closeTo(76.549, 3),
    },
  ]);
});

test("changing the crop of a season with loads asks first", async () => {
  const field = await manager.create("fields", fieldValues({ crop: "Wheat" }));
  await manager.create("loads", loadValues(field.id, 9000));
  const path = `/fields/${field.id}`;
  expect((await manager.patch(path, { crop: "Soybeans" })).body.code).toBe(
    "crop_change",
  );
  await manager.ok("PATCH", path, {
    crop: "Soybeans",
    cropChange: "second_crop",
  });
  expect(await seasonsOf(field)).toMatchObject([
    { crop: "Wheat", cropNumber: 1 },
    { crop: "Soybeans", cropNumber: 2 },
  ]);
});

test("a season opened offline takes its loads even when that edit loses to a later one", async () => {
  const field = await manager.create("fields", fieldValues());
  const kept = await manager.ok("PATCH", `/fields/${field.id}`, {
    seasonYear: 2027,
    editedAt: "2020-01-01T00:00:00Z",
  });
  expect(kept).toEqual(field);
  const seasonId = seasonIdOf(field.id, 2027);
  expect(
    await manager.create("loads", loadValues(field.id, 9000, { seasonId })),
  ).toMatchObject({ seasonId });
});
