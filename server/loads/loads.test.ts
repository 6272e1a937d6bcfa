import { randomUUID } from "node:crypto";
import { seasonIdOf } from "@fencerow/core/seasons/seasonId";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server";
import { binValues, fieldValues, loadValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
const manager = await server.newManager();
const field = await manager.create("fields", fieldValues());

const newBin = () => manager.create("bins", binValues({ capacityT: 10 }));
const contentOf = async ({ id }) =>
  (await manager.ok("GET", `/bins/${id}`)).currentT;
const tip = (netKg, bin, values = {}, headers = {}) =>
  manager.post(
    "/loads",
    loadValues(field.id, netKg, { binId: bin.id, ...values }),
    headers,
  );

test("the server derives a load's net weight, author and season", async () => {
  const load = await manager.create(
    "loads",
    loadValues(field.id, 18_500, {
      netKg: 1,
      authorId: randomUUID(),
      farmId: randomUUID(),
    }),
  );
  expect(load).toMatchObject({
    netKg: 18_500,
    authorId: manager.member.id,
    farmId: manager.farm.id,
    seasonId: field.seasonId,
    binId: null,
  });
});

test("a net weight of 0 is refused on a create and on an edit", async () => {
  const load = await manager.create("loads", loadValues(field.id, 500));
  for (const { status, body } of [
    await manager.post("/loads", loadValues(field.id, 0)),
    await manager.patch(`/loads/${load.id}`, { tareKg: load.grossKg }),
  ]) {
    expect(status).toBe(400);
    expect(body.fields.tareKg).toMatch(/less than the gross/);
  }
});

test("a 10 t bin holding 9 t refuses 2 t and takes exactly 1 t", async () => {
  const bin = await newBin();
  await tip(9000, bin);
  expect(await tip(2000, bin)).toMatchObject({
    status: 409,
    body: {
      code: "bin_over_capacity",
      fields: { binId: expect.stringContaining(bin.name) },
    },
  });
  expect((await tip(1000, bin)).status).toBe(201);
  expect(await contentOf(bin)).toBe(10);
});

test("a repeat of the load that filled the bin is recognised, by its key or its id", async () => {
  const bin = await newBin();
  const id = randomUUID();
  const key = { "idempotency-key": randomUUID() };
  const first = await tip(10_000, bin, { id }, key);
  expect(await tip(10_000, bin, { id }, key)).toMatchObject({
    status: 201,
    body: first.body,
  });
  expect(await tip(10_000, bin, { id })).toMatchObject({
    status: 200,
    body: first.body,
  });
  expect(await contentOf(bin)).toBe(10);
});

test("editing, moving and deleting a load keep both bins right", async () => {
  const [from, to] = [await newBin(), await newBin()];
  const path = `/loads/${(await tip(9000, from)).body.id}`;
  expect((await manager.patch(path, { grossKg: 22_001 })).status).toBe(409);
  await manager.ok("PATCH", path, { grossKg: 21_500 });
  expect(await contentOf(from)).toBe(9.5);
  await manager.ok("PATCH", path, { binId: to.id });
  expect([await contentOf(from), await contentOf(to)]).toEqual([0, 9.5]);
  await manager.ok("DELETE", path);
  expect(await contentOf(to)).toBe(0);
});

test("an emptied bin is usable again, and its earlier loads stay", async () => {
  const bin = await newBin();
  const early = await tip(9000, bin, { ts: "2025-10-01T12:00:00Z" });
  const emptied = await manager.ok("PATCH", `/bins/${bin.id}`, {
    emptiedAt: "2025-11-01T12:00:00Z",
  });
  expect(emptied.currentT).toBe(0);
  expect((await tip(8000, bin)).status).toBe(201);
  expect((await tip(7000, bin, { ts: "2025-10-02T12:00:00Z" })).status).toBe(
    201,
  );
  expect(await contentOf(bin)).toBe(8);
  expect(await manager.ok("GET", `/loads/${early.body.id}`)).toEqual(
    early.body,
  );
});

test("emptying a bin in the future does not switch its capacity off", async () => {
  const bin = await newBin();
  await manager.ok("PATCH", `/bins/${bin.id}`, {
    emptiedAt: "2150-01-01T00:00:00Z",
  });
  server.clock.advance(1000);
  expect((await tip(11_000, bin)).status).toBe(409);
});

test("a bin with grain can't be deleted or made smaller than its content", async () => {
  const bin = await newBin();
  await tip(6000, bin);
  expect((await manager.delete(`/bins/${bin.id}`)).body.code).toBe(
    "bin_not_empty",
  );
  const smaller = await manager.patch(`/bins/${bin.id}`, { capacityT: 5.999 });
  expect(smaller.body.fields).toHaveProperty("capacityT");
  expect(
    (await manager.patch(`/bins/${bin.id}`, { capacityT: 6 })).status,
  ).toBe(200);
});

test("a load that waited on a phone is accepted after its field and bin were deleted", async () => {
  const [gone, bin] = [
    await manager.create("fields", fieldValues()),
    await newBin(),
  ];
  await manager.ok("DELETE", `/fields/${gone.id}`);
  await manager.ok("DELETE", `/bins/${bin.id}`);
  expect((await tip(5000, bin, { fieldId: gone.id })).status).toBe(201);
});

test("a January load belongs to the season that it names, not to its calendar year", async () => {
  const { id, seasonId } = await manager.create(
    "fields",
    fieldValues({ seasonYear: 2025 }),
  );
  await manager.ok("PATCH", `/fields/${id}`, { seasonYear: 2026 });
  const load = await manager.create(
    "loads",
    loadValues(id, 5000, { seasonId, ts: "2026-01-09T15:00:00Z" }),
  );
  expect(load.seasonId).toBe(seasonId);
  const moved = await manager.ok("PATCH", `/loads/${load.id}`, {
    seasonId: seasonIdOf(id, 2026),
  });
  expect(moved.seasonId).toBe(seasonIdOf(id, 2026));
});

test("a load moved to another field stays in its year", async () => {
  const other = await manager.create("fields", fieldValues());
  await manager.ok("PATCH", `/fields/${other.id}`, { seasonYear: 2027 });
  const load = await manager.create("loads", loadValues(field.id, 5000));
  const moved = await manager.ok("PATCH", `/loads/${load.id}`, {
    fieldId: other.id,
  });
  expect(moved.seasonId).toBe(other.seasonId);
});

test("wheat moved to a field that went on to a second crop is still wheat", async () => {
  const [from, to] = [
    await manager.create("fields", fieldValues({ crop: "Wheat" })),
    await manager.create("fields", fieldValues({ crop: "Wheat" })),
  ];
  await manager.ok("PATCH", `/fields/${to.id}`, {
    crop: "Soybeans",
    cropChange: "second_crop",
  });
  const load = await manager.create("loads", loadValues(from.id, 5000));
  const moved = await manager.ok("PATCH", `/loads/${load.id}`, {
    fieldId: to.id,
  });
  expect(moved.seasonId).toBe(to.seasonId);
});

test("a load can't name another field's season", async () => {
  const { seasonId } = await manager.create("fields", fieldValues());
  const { status, body } = await manager.post(
    "/loads",
    loadValues(field.id, 5000, { seasonId }),
  );
  expect(status).toBe(404);
  expect(body.fields).toHaveProperty("seasonId");
});

test("a load dated in the future counts as weighed now, so emptying its bin takes it out", async () => {
  const bin = await newBin();
  await tip(9000, bin, { ts: "2099-01-01T00:00:00Z" });
  expect(await contentOf(bin)).toBe(9);
  await manager.ok("PATCH", `/bins/${bin.id}`, {
    emptiedAt: new Date(server.clock.now()).toISOString(),
  });
  expect(await contentOf(bin)).toBe(0);
});
