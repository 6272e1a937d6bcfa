import { catchUpFarm } from "@fencerow/server/coverage/catchUp";
import { jobValues, moveJob, startJob } from "@fencerow/server/test/machines";
import { startTestServer } from "@fencerow/server/test/server";
import { fieldValues } from "@fencerow/server/test/values";
import { afterAll, expect, test } from "vitest";
import { startMachines } from "./startMachines";

const server = await startTestServer();
afterAll(server.close);

/** Starts the stand-ins afresh and steps them by hand. */
const run = async (manager, samples) => {
  const machines = startMachines({ ...server, isOn: () => false });
  for (let sent = 0; sent < samples; sent++) {
    server.clock.advance(5000);
    await machines.report();
  }
  await machines.stop();
  await catchUpFarm(server.context, manager.farm.id);
};

test("a stand-in idles, drives the job that is started, and goes on after a restart", async () => {
  const manager = await server.newManager();
  const field = await manager.create("fields", fieldValues());
  const machine = await manager.create("machines", {
    name: "Sprayer",
    deviceSerial: "TD-1",
    widthM: 20,
  });
  const bare = await manager.create("machines", { name: "Roller" });
  const lastSample = async ({ id }) =>
    (await manager.ok("GET", `/machines/${id}`)).lastSample;

  await run(manager, 1);
  expect(await lastSample(machine)).toMatchObject({
    activity: "idle",
    speedKph: 0,
  });
  expect(await lastSample(bare)).toBeNull();

  const job = await startJob(
    manager,
    jobValues(field.id, {
      type: "spraying",
      machineId: machine.id,
      targetRate: 15,
      rateUnit: "gal/ac",
    }),
  );
  await run(manager, 11);
  const first = await manager.ok("GET", `/jobs/${job.id}`);
  expect(first).toMatchObject({
    coveredHa: expect.closeTo(0.38, 1),
    meanRate: expect.closeTo(15, 0),
  });

  await run(manager, 11);
  const second = await manager.ok("GET", `/jobs/${job.id}`);
  expect(second.coveredHa - first.coveredHa).toBeCloseTo(0.38, 1);
  expect(second.overlapHa).toBeLessThan(0.01);

  await moveJob(manager, job, "paused");
  await run(manager, 1);
  expect((await lastSample(machine)).activity).toBe("idle");
});
