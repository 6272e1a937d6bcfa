import { yieldReplySchema } from "@fencerow/core/api/yield";
import { pondField } from "@fencerow/core/test/shapes";
import { drive, START_MS } from "@fencerow/core/test/tracks";
import { likelyCuttingTime } from "@fencerow/core/yield/monitorForms";
import { afterAll, expect, test } from "vitest";
import { jobValues, moveJob, newMachine, startJob } from "../test/machines";
import { startTestServer } from "../test/server";
import { fieldValues, loadValues } from "../test/values";

const server = await startTestServer();
afterAll(server.close);

const farmWithField = async (values?: object) => {
  const manager = await server.newManager();
  const field = await manager.create("fields", fieldValues(values));
  const row = async (season = 2026) => {
    const reply = await manager.ok("GET", `/yield?season=${season}`);
    expect(yieldReplySchema.parse(reply)).toEqual(reply);
    return reply.items[0];
  };
  return { manager, field, row };
};

test("gives weighed, dry and machine yield, and grades them once the job is done", async () => {
  const { manager, field, row } = await farmWithField({ boundary: pondField });
  expect(await row()).toMatchObject({
    fieldId: field.id,
    stage: "not_started",
    weighedTPerHa: null,
    deviationPct: null,
  });

  await manager.create(
    "loads",
    loadValues(field.id, 300_000, { moisturePct: 20 }),
  );
  await manager.create("loads", loadValues(field.id, 100_000));
  const job = await startJob(
    manager,
    jobValues(field.id, { monitorTotalT: 385 }),
  );
  expect(await row()).toMatchObject({
    weighedTPerHa: expect.closeTo(5.225, 3),
    dryTPerHa: expect.closeTo(4.947, 3),
    machineTPerHa: expect.closeTo(5.029, 3),
    deviationPct: expect.closeTo(3.896, 3),
    borrowedMoistureCount: 1,
    grade: null,
  });

  await moveJob(manager, job, "done");
  expect(await row()).toMatchObject({ stage: "finished", grade: "check" });
});

test("follows a corrected load, a deleted one and a new standard at once", async () => {
  const { manager, field, row } = await farmWithField();
  const kept = await manager.create(
    "loads",
    loadValues(field.id, 20_000, { moisturePct: 20 }),
  );
  const extra = await manager.create("loads", loadValues(field.id, 5000));
  expect((await row()).weighedT).toBe(25);

  await manager.ok("PATCH", `/loads/${kept.id}`, { grossKg: 29_000 });
  expect((await row()).weighedT).toBe(22);
  await manager.ok("DELETE", `/loads/${extra.id}`);
  expect((await row()).weighedT).toBe(17);
  await manager.ok("PATCH", "/farm", { standardMoisture: { corn: 15 } });
  expect((await row()).dryT).toBe(16);
});

test("a season keeps its figures, January's loads included, when the field moves on and is deleted", async () => {
  const { manager, field, row } = await farmWithField({ seasonYear: 2024 });
  await manager.create(
    "loads",
    loadValues(field.id, 200_000, { ts: "2024-11-20T18:00:00Z" }),
  );
  await manager.create(
    "loads",
    loadValues(field.id, 200_000, { ts: "2025-01-09T18:00:00Z" }),
  );
  const before = await row(2024);
  expect(before.weighedTPerHa).toBeCloseTo(5.016, 3);

  await manager.ok("PATCH", `/fields/${field.id}`, {
    seasonYear: 2025,
    crop: "Wheat",
    boundary: pondField,
  });
  expect(await row(2025)).toMatchObject({ crop: "Wheat", loadCount: 0 });
  expect(await manager.ok("GET", "/yield")).toEqual({
    season: 2024,
    items: [before],
  });

  await manager.ok("DELETE", `/fields/${field.id}`);
  expect([await row(2024), await row(2025)]).toEqual([before, undefined]);
});

test("names a combine that cut under no job, and compares once the job is recorded for that time", async () => {
  const { manager, field, row } = await farmWithField();
  const combine = await newMachine(server.url, manager, {
    name: "Combine 2",
    widthM: 10,
  });
  await combine.send(drive({ metres: 300 }));
  await manager.create("loads", loadValues(field.id, 3000));
  expect((await row()).withheld).toEqual({
    reason: "cut_without_job",
    machineIds: [combine.id],
    message: expect.stringContaining("Combine 2"),
  });

  const [stray] = await manager.list("strays");
  const job = await manager.create(
    "jobs",
    jobValues(field.id, { machineId: combine.id }),
  );
  await manager.ok("POST", `/jobs/${job.id}/status`, {
    status: "in_progress",
    manual: true,
    ...likelyCuttingTime(stray, [], START_MS),
  });
  expect(await row()).toMatchObject({
    withheld: null,
    deviationPct: expect.closeTo(0, 3),
  });
});

test("is for the farm's own managers, and refuses a season that is not a year", async () => {
  await (await farmWithField()).row();
  const { manager, operator, scout } = await server.newTeam();
  expect(await manager.ok("GET", "/yield?season=2026")).toEqual({
    season: 2026,
    items: [],
  });
  expect(await manager.ok("GET", "/yield")).toEqual({
    season: null,
    items: [],
  });
  expect((await operator.get("/yield")).status).toBe(403);
  expect((await scout.get("/yield")).status).toBe(403);
  expect((await manager.get("/yield?season=last")).status).toBe(400);
});

test("withholds the deviation when a combine's positions go on but its yield readings stop", async () => {
  const { manager, field, row } = await farmWithField();
  const combine = await newMachine(server.url, manager, {
    name: "Combine 1",
    widthM: 10,
  });
  await startJob(
    manager,
    jobValues(field.id, { machineId: combine.id }),
    START_MS,
  );
  await combine.send(
    drive({ from: [0, -500], metres: 1000 }).map((sample, step) =>
      step > 70 ? { ...sample, appliedRate: null } : sample,
    ),
  );
  await manager.create("loads", loadValues(field.id, 10_000));

  const item = await row();
  expect(item.deviationPct).toBeNull();
  expect(JSON.stringify(item)).toContain(
    "Combine 1 cut 0.30 ha here with no yield reading",
  );
});
