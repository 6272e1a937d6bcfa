import { drive, START_MS } from "@fencerow/core/test/tracks";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { catchUpFarm } from "../coverage/catchUp";
import {
  jobValues,
  newMachine,
  sampleValues,
  startJob,
} from "../test/machines";
import { startTestServer } from "../test/server";
import { fieldValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);
const manager = await server.newManager();

const storedCount = async ({ id }) =>
  (
    await server.db
      .selectFrom("samples")
      .select("ts")
      .where("machineId", "=", id)
      .execute()
  ).length;

test("only a machine's current key posts, and it is stored hashed", async () => {
  const machine = await newMachine(server.url, manager);
  const statusAs = async (client) =>
    (await client.post("/telemetry", sampleValues())).status;
  expect(await statusAs(machine.device)).toBe(200);
  expect([await statusAs(manager), await statusAs(server.stranger)]).toEqual([
    401, 401,
  ]);
  expect(
    JSON.stringify(
      await server.db.selectFrom("machines").selectAll().execute(),
    ),
  ).not.toContain(machine.deviceKey);

  await manager.ok("POST", `/machines/${machine.id}/device-key`);
  expect(await statusAs(machine.device)).toBe(401);
  expect(await storedCount(machine)).toBe(1);

  const sold = await newMachine(server.url, manager);
  await statusAs(sold.device);
  await manager.ok("DELETE", `/machines/${sold.id}`);
  expect(await statusAs(sold.device)).toBe(401);
});

test("bad samples are named and don't lose their batch", async () => {
  const machine = await newMachine(server.url, manager);
  const samples = drive();
  samples[2].lat = 91;
  samples[5] = null;
  samples[7].ts = "2150-01-01T00:00:00Z";
  expect(await machine.device.ok("POST", "/telemetry", samples)).toMatchObject({
    accepted: 8,
    rejected: [
      { index: 2, fields: { lat: expect.stringContaining("Latitude") } },
      { index: 5 },
      { index: 7, fields: { ts: expect.stringContaining("future") } },
    ],
  });
  expect(await storedCount(machine)).toBe(8);
  expect((await machine.device.post("/telemetry", samples[2])).status).toBe(
    400,
  );
});

test("a batch holds 5,000 samples and no more", async () => {
  const machine = await newMachine(server.url, manager);
  const samples = drive({ metres: 50_000, activity: "idle" });
  expect((await machine.device.post("/telemetry", samples)).status).toBe(413);
  expect(
    (await machine.device.ok("POST", "/telemetry", samples.slice(1))).accepted,
  ).toBe(5000);
});

test("posts that arrive together, some twice, are each stored once under their own machine", async () => {
  const machines = await Promise.all(
    [1, 2, 3, 4].map(() => newMachine(server.url, manager)),
  );
  await Promise.all(
    machines.flatMap((machine, index) => {
      const samples = drive({ metres: 50 * (index + 1) });
      return [...samples, ...samples].map((sample) =>
        machine.device.ok("POST", "/telemetry", sample),
      );
    }),
  );
  expect(await Promise.all(machines.map(storedCount))).toEqual([6, 11, 16, 21]);
});

test("last seen is the newest sample's time, and never in the future", async () => {
  const machine = await newMachine(server.url, manager);
  const lastSeen = async () =>
    (await manager.ok("GET", `/machines/${machine.id}`)).lastSeenAt;
  expect(await lastSeen()).toBeNull();
  await machine.send([sampleValues({ ts: "2026-09-01T10:00:00-05:00" })]);
  await machine.send([sampleValues({ ts: "2026-08-01T10:00:00Z" })]);
  expect(await lastSeen()).toBe("2026-09-01T15:00:00.000Z");

  await machine.send([
    sampleValues({ ts: new Date(Date.now() + 100_000).toISOString() }),
  ]);
  expect(Date.parse(await lastSeen())).toBeLessThanOrEqual(Date.now());
});

test("any body gets a receipt or a clear refusal", async () => {
  const machine = await newMachine(server.url, manager);
  const good = drive()[1];
  const spoiled = fc
    .tuple(
      fc.constantFrom(...Object.keys(good), "fuelPct"),
      fc.jsonValue({ maxDepth: 1, stringUnit: "binary" }),
    )
    .map(([name, value]) => ({ ...good, [name]: value }));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.jsonValue({ maxDepth: 2 }), spoiled, fc.array(spoiled)),
      async (sent) => {
        const { status, body } = await machine.device.post("/telemetry", sent);
        if (status === 200)
          expect(body.accepted + body.rejected.length).toBe(
            [sent].flat().length,
          );
        else expect([status, typeof body.message]).toEqual([400, "string"]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test("extreme samples leave a job's figures and layers sound", async () => {
  const machine = await newMachine(server.url, manager);
  const field = await manager.create("fields", fieldValues());
  const job = await startJob(
    manager,
    jobValues(field.id, { machineId: machine.id }),
    START_MS + 60_000,
  );
  const between = (min, max) =>
    fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
  const mostly = (usual, rare) =>
    fc.oneof({ arbitrary: usual, weight: 9 }, rare);
  const sample = fc.record({
    ts: mostly(
      fc.integer({ min: START_MS, max: START_MS + 900_000 }),
      fc.constant(0),
    ).map((ms) => new Date(ms).toISOString()),
    lat: mostly(between(49.9999, 50.0002), between(-90, 90)),
    lon: mostly(between(-98.0001, -97.9997), between(-180, 180)),
    speedKph: between(0, 200),
    appliedRate: fc.option(between(0, 1e8)),
    rateUnit: fc.constantFrom("t/ha", "bu/ac", "L/ha", null),
    widthM: fc.option(between(0, 100)),
    activity: fc.constant("harvesting"),
  });
  for (const batch of fc.sample(fc.array(sample, { maxLength: 12 }), {
    seed: 1,
    numRuns: 40,
  })) {
    await machine.send(batch);
  }
  await catchUpFarm(server.context, manager.farm.id);

  expect(await server.db.selectFrom("arrivals").selectAll().execute()).toEqual(
    [],
  );
  const layers = await manager.ok("GET", `/jobs/${job.id}/layers`);
  expect(layers.coveredHa).toBeGreaterThan(0);
  expect(layers.coveredHa).toBe(
    (await manager.ok("GET", `/jobs/${job.id}`)).coveredHa,
  );
  expect(layers.coveredHa + layers.skippedHa + layers.untouchedHa).toBeCloseTo(
    field.areaHa,
    1,
  );
  expect(
    (await manager.ok("GET", `/seasons/${field.seasonId}/yield-map`)).readings,
  ).toBeGreaterThan(0);
});
