import { COVERAGE_CLASS } from "@fencerow/core/api/layers";
import { valueAt } from "@fencerow/core/grid/grid";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { polygon, ring } from "@fencerow/core/test/shapes";
import { drive, place, START_MS } from "@fencerow/core/test/tracks";
import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";
import { jobValues, moveJob, newMachine, startJob } from "../test/machines";
import { startTestServer } from "../test/server";
import { fieldValues } from "../test/values";
import { catchUpFarm } from "./catchUp";

const server = await startTestServer();
afterAll(server.close);

const after = (seconds) => START_MS + seconds * 1000;
const near = (value) => expect.closeTo(value, 3);

const newFarm = async () => {
  const team = await server.newTeam();
  const { manager } = team;
  const field = await manager.create("fields", fieldValues());
  const addCombine = () => newMachine(server.url, manager, { widthM: 10 });
  const combine = await addCombine();
  return {
    ...team,
    field,
    combine,
    addCombine,
    start: (values = {}, at = START_MS) =>
      startJob(
        manager,
        jobValues(field.id, { machineId: combine.id, ...values }),
        at,
      ),
    read: (job) => manager.ok("GET", `/jobs/${job.id}`),
    sendSingly: async (samples, machine = combine) => {
      for (const sample of samples) {
        await machine.send([sample]);
        await catchUpFarm(server.context, manager.farm.id);
      }
    },
  };
};

const figuresOf = ({
  coveredHa,
  overlapHa,
  seasonCutHa,
  workedHours,
  machineT,
}) => ({
  coveredHa,
  overlapHa,
  seasonCutHa,
  workedHours,
  machineT: machineT.toFixed(9),
});

describe("a job's figures", () => {
  test("are the same whole, a sample at a time, and shuffled with repeats", async () => {
    const samples = [
      ...drive({ headingDeg: 30 }),
      ...drive({
        from: [50, 86.6],
        headingDeg: 170,
        startMs: after(50),
        appliedRate: 7,
      }).slice(1),
      ...drive({ from: [-20, 40], headingDeg: 90, startMs: after(300) }),
    ];
    const repeated = [...samples, ...samples.slice(5, 15)];
    const [shuffled] = fc.sample(
      fc.shuffledSubarray(repeated, { minLength: repeated.length }),
      { seed: 7 },
    );

    const results = [];
    for (const send of [
      (farm) => farm.combine.send(samples),
      (farm) => farm.sendSingly(samples),
      (farm) => farm.sendSingly(shuffled),
    ]) {
      const farm = await newFarm();
      const job = await farm.start();
      await send(farm);
      results.push(figuresOf(await farm.read(job)));
    }
    expect(results[0].machineT).toBe("2.700000000");
    expect(results[0].overlapHa).toBeGreaterThan(0.02);
    expect(results.slice(1)).toEqual([results[0], results[0]]);
  });

  test("catch up by themselves with single samples, and reach the list", async () => {
    const { manager, combine, start } = await newFarm();
    await start();
    const { cursor } = await manager.ok("GET", "/jobs");
    for (const sample of drive()) await combine.send([sample]);
    await expect
      .poll(
        async () => (await manager.ok("GET", `/jobs?since=${cursor}`)).items,
        { timeout: 40_000 },
      )
      .toMatchObject([
        { coveredHa: near(0.1), meanRate: near(10), meanRateUnit: "t/ha" },
      ]);
  });

  test("follow a back-dated start, pause and resume", async () => {
    const { manager, combine, start } = await newFarm();
    await combine.send(drive());
    const job = await start({}, after(10));
    expect(job.coveredHa).toEqual(near(0.08));
    expect(
      (await moveJob(manager, job, "paused", after(20))).coveredHa,
    ).toEqual(near(0.02));
    expect(await moveJob(manager, job, "in_progress", after(35))).toMatchObject(
      {
        coveredHa: near(0.05),
        machineT: near(0.5),
      },
    );
  });

  test("take the job's width, else the machine's, else 12 m", async () => {
    const { manager, combine, start, read } = await newFarm();
    const job = await start({ widthM: 6 });
    await combine.send(drive());
    expect((await read(job)).coveredHa).toEqual(near(0.06));
    await manager.ok("PATCH", `/jobs/${job.id}`, { widthM: null });
    expect((await read(job)).coveredHa).toEqual(near(0.1));
    await manager.ok("PATCH", `/machines/${combine.id}`, { widthM: null });
    expect(await read(job)).toMatchObject({
      coveredHa: near(0.12),
      machineT: near(1.2),
    });
  });

  test("follow a corrected boundary, and not next season's", async () => {
    const { manager, field, combine, start, read } = await newFarm();
    const job = await start();
    await combine.send(drive());
    const upTo = (north) => polygon(ring(-98, 50, -97.99, place(0, north)[1]));
    await manager.ok("PATCH", `/fields/${field.id}`, { boundary: upTo(45) });
    const corrected = await read(job);
    expect(corrected).toMatchObject({
      coveredHa: near(0.045),
      seasonCutHa: near(0.045),
      machineT: near(0.5),
    });
    await manager.ok("PATCH", `/fields/${field.id}`, {
      seasonYear: 2027,
      boundary: upTo(20),
    });
    expect(await read(job)).toEqual(corrected);
  });

  test("count ground that two combines cut once for the season", async () => {
    const { manager, combine, addCombine, start, read, sendSingly } =
      await newFarm();
    const second = await addCombine();
    const jobs = [await start(), await start({ machineId: second.id })];
    await combine.send(drive());
    await sendSingly(drive({ from: [6, 0] }), second);
    for (const job of jobs) {
      expect(await read(job)).toMatchObject({
        coveredHa: near(0.1),
        seasonCutHa: near(0.16),
      });
    }
    await manager.ok("DELETE", `/jobs/${jobs[1].id}`);
    expect((await read(jobs[0])).seasonCutHa).toEqual(near(0.1));
  });
});

describe("cuts under no job", () => {
  test("are listed until a job is back-dated over them", async () => {
    const { manager, field, combine, start, sendSingly } = await newFarm();
    await sendSingly(drive());
    expect(await manager.list("strays")).toMatchObject([
      {
        fieldId: field.id,
        seasonId: field.seasonId,
        machineId: combine.id,
        areaHa: near(0.1),
      },
    ]);
    const job = await start();
    expect(await manager.list("strays")).toEqual([]);
    await moveJob(manager, job, "done", after(15));
    expect(await manager.list("strays")).toMatchObject([
      { areaHa: near(0.07) },
    ]);
  });

  test("are found in the next field while a job still runs, and not off the farm", async () => {
    const { manager, combine, start } = await newFarm();
    const next = await manager.create(
      "fields",
      fieldValues({ boundary: polygon(ring(-97.99, 50, -97.98, 50.01)) }),
    );
    await start();
    await combine.send([
      ...drive(),
      ...drive({ from: [700, 0], startMs: after(600) }),
      ...drive({ from: [5000, 0], startMs: after(1800) }),
    ]);
    expect(await manager.list("strays")).toMatchObject([
      { fieldId: next.id, areaHa: near(0.1) },
    ]);
  });
});

describe("layers", () => {
  const valueIn = async (client, path, point) =>
    valueAt(decodeGrid(await client.ok("GET", path)), point);

  test("show a job's coverage and rate, and a path keeps its content as the job grows", async () => {
    const { manager, combine, start } = await newFarm();
    const job = await start();
    const layers = () => manager.ok("GET", `/jobs/${job.id}/layers`);
    expect(await layers()).toMatchObject({
      coveragePath: null,
      untouchedHa: near(79.738),
    });

    await combine.send(drive());
    const first = await layers();
    await combine.send(
      drive({ from: [10, 0], startMs: after(100), appliedRate: 8 }),
    );
    const second = await layers();

    expect([first.coveredHa, second.coveredHa]).toEqual([near(0.1), near(0.2)]);
    expect(await valueIn(manager, first.coveragePath, place(10, 50))).toBe(
      COVERAGE_CLASS.untouched,
    );
    expect(await valueIn(manager, second.coveragePath, place(10, 50))).toBe(
      COVERAGE_CLASS.covered,
    );
    expect(await valueIn(manager, second.ratePath, place(10, 50))).toBe(8);
  });

  test("give a yield map in t/ha from bushel readings", async () => {
    const { manager, field, combine, start } = await newFarm();
    const yieldMap = () =>
      manager.ok("GET", `/seasons/${field.seasonId}/yield-map`);
    expect(await yieldMap()).toMatchObject({
      rawPath: null,
      cleanedPath: null,
      readings: 0,
    });
    await start();
    await combine.send(drive({ appliedRate: 150.83, rateUnit: "bu/ac" }));
    const { rawPath, cleanedPath, readings } = await yieldMap();
    expect(readings).toBe(10);
    for (const path of [rawPath, cleanedPath]) {
      expect(await valueIn(manager, path, place(0, 50))).toEqual(near(9.467));
    }
  });

  test("keep a harvest's rates and tonnes from all but the farm's managers", async () => {
    const { manager, operator, scout, field, combine, start } = await newFarm();
    const job = await start({
      operatorId: operator.member.id,
      monitorTotalT: 1.1,
      targetRate: 9,
      rateUnit: "t/ha",
    });
    await combine.send(drive());
    const { coveragePath, ratePath } = await manager.ok(
      "GET",
      `/jobs/${job.id}/layers`,
    );
    const { rawPath } = await manager.ok(
      "GET",
      `/seasons/${field.seasonId}/yield-map`,
    );
    const statuses = (client) =>
      Promise.all(
        [coveragePath, ratePath, rawPath].map(
          async (path) => (await client.get(path)).status,
        ),
      );

    for (const client of [operator, scout]) {
      expect(await client.list("jobs")).toMatchObject([
        {
          coveredHa: near(0.1),
          machineT: null,
          meanRate: null,
          monitorTotalT: null,
          targetRate: null,
        },
      ]);
      expect(await client.ok("GET", `/jobs/${job.id}/layers`)).toMatchObject({
        coveragePath,
        ratePath: null,
      });
      expect(await statuses(client)).toEqual([200, 403, 403]);
    }
    expect(await statuses(await server.newManager())).toEqual([404, 404, 404]);
  });
});
