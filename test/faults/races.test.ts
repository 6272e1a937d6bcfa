import { randomUUID } from "node:crypto";
import { openLive } from "@fencerow/server/test/live";
import {
  jobValues,
  newMachine,
  sampleValues,
} from "@fencerow/server/test/machines";
import {
  binValues,
  fieldValues,
  loadValues,
  photoBytes,
} from "@fencerow/server/test/values";
import fc from "fast-check";
import { expect, test } from "vitest";
import { eventually } from "./support/eventually";
import { newImageryDeployment } from "./support/imageryDeployment";
import { SEED } from "./support/seed";
import { statusCounts } from "./support/statusCounts";
import { detectionEnds, newWatchedField } from "./support/stockedFarm";

const { deployment } = await newImageryDeployment();

// Started together on an empty database, so they also race to migrate it.
const servers = await Promise.all([deployment.start(), deployment.start()]);
const [first, second] = servers;
const manager = await first.newManager();
const field = await manager.create("fields", fieldValues());

const race = (count, call) =>
  statusCounts(count, (index) => call(servers[index % 2].as(manager), index));
const loadsIn = async (bin) =>
  (await manager.ok("GET", `/loads?binId=${bin.id}`)).items;

test("50 loads at once never overfill a bin", async () => {
  const bin = await manager.create("bins", binValues({ capacityT: 100 }));
  const weights = fc.sample(fc.integer({ min: 3000, max: 9000 }), {
    seed: SEED,
    numRuns: 50,
  });
  const counts = await race(50, (client, index) =>
    client.post(
      "/loads",
      loadValues(field.id, weights[index], { binId: bin.id }),
    ),
  );

  const loads = await loadsIn(bin);
  const totalKg = loads.reduce((sum, { netKg }) => sum + netKg, 0);
  expect(counts).toEqual({ 201: loads.length, 409: 50 - loads.length });
  expect(totalKg).toBeLessThanOrEqual(100_000);
  expect(totalKg).toBeGreaterThan(100_000 - 9000);
  expect((await manager.ok("GET", `/bins/${bin.id}`)).currentT).toBe(
    totalKg / 1000,
  );
});

test("one idempotency key makes one record", async () => {
  const bin = await manager.create("bins", binValues({ capacityT: 100 }));
  const key = { "idempotency-key": randomUUID() };
  const values = loadValues(field.id, 1000, { binId: bin.id });
  expect(
    await race(20, (client) => client.post("/loads", values, key)),
  ).toEqual({ 201: 20 });
  expect(await loadsIn(bin)).toHaveLength(1);
});

test("one name makes one field, and one key one photo", async () => {
  const [values, key, photo] = [
    fieldValues(),
    randomUUID(),
    await photoBytes(),
  ];
  expect(await race(10, (client) => client.post("/fields", values))).toEqual({
    201: 1,
    409: 9,
  });
  expect(
    await race(10, (client) =>
      client.upload("/media", photo, "photo.jpg", { key }),
    ),
  ).toEqual({ 201: 1, 200: 9 });
});

test("starts on one machine leave one running job", async () => {
  const { id: machineId } = await newMachine(first.url, manager);
  const jobs = await Promise.all(
    Array.from({ length: 10 }, () =>
      manager.create("jobs", jobValues(field.id, { machineId })),
    ),
  );
  const start = { status: "in_progress", manual: true };
  expect(
    await race(10, (client, index) =>
      client.post(`/jobs/${jobs[index].id}/status`, start),
    ),
  ).toEqual({ 200: 1, 409: 9 });
  expect(
    (await manager.ok("GET", "/jobs?status=in_progress")).items,
  ).toHaveLength(1);
});

test("two managers who remove each other leave one", async () => {
  const { manager: one, operator: other } = await first.newTeam();
  await one.ok("PATCH", `/members/${other.member.id}`, { role: "manager" });
  const replies = await Promise.all([
    first.as(one).delete(`/members/${other.member.id}`),
    second.as(other).delete(`/members/${one.member.id}`),
  ]);
  expect(replies.filter(({ status }) => status === 204)).toHaveLength(1);
});

test("a phone that pulls while both processes write misses nothing", async () => {
  const pulled = new Set();
  let cursor = "";
  const pull = async () => {
    const page = await manager.ok("GET", `/bins?since=${cursor}`);
    for (const { id } of page.items) pulled.add(id);
    cursor = page.cursor;
  };
  let counts;
  void race(100, (client) => client.post("/bins", binValues())).then(
    (result) => (counts = result),
  );
  while (!counts) await pull();
  await pull();

  expect(counts).toEqual({ 201: 100 });
  expect(pulled).toEqual(
    new Set((await manager.list("bins")).map(({ id }) => id)),
  );
});

test("detection asked of both processes makes one alert and one notification", async () => {
  const owner = await first.newManager();
  const live = await openLive(second.url, owner.token);
  const watched = await newWatchedField(owner);
  for (let round = 0; round < 2; round++) {
    await Promise.all(
      servers.map((server) =>
        server.as(owner).ok("POST", `/fields/${watched.id}/imagery/refresh`),
      ),
    );
    await detectionEnds(owner, watched);
  }
  expect(await owner.list("alerts")).toMatchObject([
    { severity: "medium", status: "open" },
  ]);
  await eventually(() => expect(live.ofType("alert")).toHaveLength(1));
});

test("a sample posted to one process reaches a subscriber on the other", async () => {
  const machine = await newMachine(first.url, manager);
  const live = await openLive(second.url, manager.token);
  await machine.device.ok("POST", "/telemetry", sampleValues({ fuelPct: 61 }));
  await eventually(() =>
    expect(live.ofType("sample")).toMatchObject([
      { sample: { machineId: machine.id, fuelPct: 61 } },
    ]),
  );
});
