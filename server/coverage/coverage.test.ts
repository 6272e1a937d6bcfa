import { countCells } from "@fencerow/core/coverage/chunks";
import { CELL_HA } from "@fencerow/core/coverage/ground";
import { laySwaths } from "@fencerow/core/coverage/passGrid";
import { newSheet } from "@fencerow/core/coverage/sheet";
import { swathsOf } from "@fencerow/core/coverage/swaths";
import { polygon, ring } from "@fencerow/core/test/shapes";
import { drive, place, START_MS } from "@fencerow/core/test/tracks";
import fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";
import { harvestFarm } from "../test/harvestFarm";
import { moveJob } from "../test/machines";
import { startTestServer } from "../test/server";
import { fieldValues } from "../test/values";
import { readChunks } from "./chunkStore";
import { FIRST_PAGE_SAMPLES, readTrack } from "./track";
import { periodsOf, workingJobs } from "./workingJobs";

const server = await startTestServer();
afterAll(server.close);

const after = (seconds) => START_MS + seconds * 1000;
const near = (value) => expect.closeTo(value, 3);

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
      const farm = await harvestFarm(server);
      const job = await farm.start();
      await send(farm);
      results.push(figuresOf(await farm.read(job)));
    }
    expect(results[0].machineT).toBe("2.700000000");
    expect(results[0].overlapHa).toBeGreaterThan(0.02);
    expect(results.slice(1)).toEqual([results[0], results[0]]);
  });

  test.each([FIRST_PAGE_SAMPLES, 3 * FIRST_PAGE_SAMPLES + 100])(
    "lose nothing where %i samples are read in pages",
    async (count) => {
      const samples = drive({ metres: 10 * (count - 1) }).map(
        (sample, step) => {
          const radiusM = 20 + step / 10;
          const [lon, lat] = place(
            radiusM * Math.cos(step / 5),
            radiusM * Math.sin(step / 5),
          );
          return {
            ...sample,
            lon,
            lat,
            ...(step % 97 === 0 && { activity: "idle" }),
            ...(step % 11 < 5 && {
              appliedRate: null,
              rateUnit: null,
              widthM: 2,
            }),
          };
        },
      );
      const { combine, start, read } = await harvestFarm(server);
      const job = await start();
      await combine.send(samples);

      const [work] = await workingJobs(server.db, { id: job.id });
      const track = samples.map(({ ts, ...point }) => ({
        ...point,
        ms: Date.parse(ts),
      }));
      expect(await readTrack(server.db, combine.id, periodsOf(work))).toEqual(
        track,
      );
      const sheet = newSheet(work.ground);
      laySwaths(sheet, swathsOf(track, work));
      const { covered, overlapped } = countCells(sheet.chunks);
      expect(await readChunks(server.db, job.id)).toEqual(sheet.chunks);
      expect(await read(job)).toMatchObject({
        coveredHa: covered * CELL_HA,
        overlapHa: overlapped * CELL_HA,
      });
    },
  );

  test("catch up by themselves with single samples, and reach the list", async () => {
    const { manager, combine, start } = await harvestFarm(server);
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
    const { manager, combine, start } = await harvestFarm(server);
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

  test("lose no step where a job spans hours of silence", async () => {
    const { combine, start } = await harvestFarm(server);
    await combine.send([
      ...drive({ startMs: after(3 * 3600 - 40) }),
      ...drive({ from: [50, 0], startMs: after(20 * 3600) }),
    ]);
    expect(await start()).toMatchObject({
      coveredHa: near(0.2),
      overlapHa: 0,
      machineT: near(2),
    });
  });

  test("count each sample once around a pause of a few seconds", async () => {
    const { manager, combine, start, read } = await harvestFarm(server);
    const job = await start();
    await moveJob(manager, job, "paused", after(20));
    await moveJob(manager, job, "in_progress", after(25));
    await combine.send(drive());
    expect(await read(job)).toMatchObject({
      coveredHa: near(0.09),
      overlapHa: 0,
      machineT: near(0.9),
    });
  });

  test("keep no ground that a replay no longer reaches", async () => {
    const { manager, combine, start } = await harvestFarm(server);
    const job = await start();
    await combine.send(drive({ metres: 500 }));
    await moveJob(manager, job, "done", after(50));
    const { covered } = countCells(await readChunks(server.db, job.id));
    expect(covered * CELL_HA).toEqual(near(0.1));
  });

  test("take the job's width, else the machine's, else 12 m", async () => {
    const { manager, combine, start, read } = await harvestFarm(server);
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

  test("stay as they were when a past job's machine gets a new header, and can still be corrected", async () => {
    const { manager, field, combine, start, read } = await harvestFarm(server);
    await combine.send([...drive(), ...drive({ startMs: after(100) })]);
    const done = await moveJob(manager, await start(), "done", after(60));
    const leftOpen = await start({}, after(100));
    const refit = (widthM) =>
      manager.ok("PATCH", `/machines/${combine.id}`, { widthM });
    const correct = (widthM) =>
      manager.ok("PATCH", `/jobs/${done.id}`, { widthM });
    const tonnes = async () => [
      (await read(done)).machineT,
      (await read(leftOpen)).machineT,
    ];

    await refit(11);
    expect(await tonnes()).toEqual([near(1), near(1.1)]);
    await manager.ok("PATCH", `/fields/${field.id}`, { seasonYear: 2027 });
    await refit(15);
    expect(await tonnes()).toEqual([near(1), near(1.1)]);
    expect((await correct(9)).machineT).toEqual(near(0.9));
    expect((await correct(null)).machineT).toEqual(near(1));
  });

  test("follow a corrected boundary, and not next season's", async () => {
    const { manager, field, combine, start, read } = await harvestFarm(server);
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
      await harvestFarm(server);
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
    const { manager, field, combine, start, sendSingly } =
      await harvestFarm(server);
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

  test("are found in a field that is drawn or redrawn over them later, and outlast its deletion", async () => {
    const { manager, combine } = await harvestFarm(server);
    await combine.send(drive({ from: [700, 0] }));
    const from = (west) => ({
      boundary: polygon(ring(west, 50, -97.97, 50.01)),
    });
    const { id } = await manager.create("fields", fieldValues(from(-97.99)));
    const cuts = await manager.list("strays");
    expect(cuts).toMatchObject([{ fieldId: id, areaHa: near(0.1) }]);

    await manager.ok("PATCH", `/fields/${id}`, from(-97.98));
    expect(await manager.list("strays")).toEqual([]);
    await manager.ok("PATCH", `/fields/${id}`, from(-97.99));
    await manager.ok("DELETE", `/fields/${id}`);
    await combine.send(drive({ from: [5000, 0], startMs: after(1800) }));
    expect(await manager.list("strays")).toEqual(cuts);
  });

  test("go with the other combine's job when that is moved to another season", async () => {
    const { manager, field, addCombine, start } = await harvestFarm(server);
    const job = await start();
    await (await addCombine()).send(drive());
    const { seasonId } = await manager.ok("PATCH", `/fields/${field.id}`, {
      seasonYear: 2027,
    });
    expect(await manager.list("strays")).toMatchObject([
      { seasonId: field.seasonId },
    ]);
    await manager.ok("PATCH", `/jobs/${job.id}`, { seasonId });
    expect(await manager.list("strays")).toMatchObject([{ seasonId }]);
  });

  test("are found in the next field while a job still runs, and not off the farm", async () => {
    const { manager, combine, start } = await harvestFarm(server);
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
