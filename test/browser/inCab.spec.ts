import { apiClient } from "@fencerow/server/test/client";
import {
  jobValues,
  newMachine,
  sampleValues,
  startJob,
} from "@fencerow/server/test/machines";
import { fieldValues } from "@fencerow/server/test/values";
import { expect, test } from "./support/fixtures";
import { openTab, tap } from "./support/steps";

test("the fleet shows a machine offline once its device has been silent for 70 s", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const field = await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  const machine = await manager.create("machines", {
    name: "Sprayer 1",
    deviceSerial: "TD-1",
  });
  await startJob(
    manager,
    jobValues(field.id, { type: "spraying", machineId: machine.id }),
  );
  await server.startMachines();

  const { page, restart } = await openApp(manager);
  await page.clock.install();
  await restart();
  await openTab(page, "In-Cab");
  const row = page.getByRole("button", { name: /Sprayer 1/ });
  await expect(row).toContainText("Online");
  await expect(row).toContainText("Spraying in Mill Pond");

  server.setSwitches({ machines: false });
  server.clock.advance(70_000);
  await page.clock.fastForward(70_000);
  await expect(row).toContainText("Offline");
  await expect(row).toContainText("1 min ago");

  server.setSwitches({ machines: true });
  await expect(row).toContainText("Online");
});

test("an operator's gauges are live, keep the last values with no signal, and catch up", async ({
  server,
  openApp,
}) => {
  const { manager, operator } = await server.newTeam({ units: "imperial" });
  const field = await manager.create("fields", fieldValues());
  const combine = await newMachine(server.url, manager);
  await startJob(
    manager,
    jobValues(field.id, {
      machineId: combine.id,
      operatorId: operator.member.id,
    }),
  );
  const report = (speedKph) =>
    combine.send([
      sampleValues({
        speedKph,
        activity: "harvesting",
        appliedRate: 12,
        rateUnit: "t/ha",
        fuelPct: 64,
      }),
    ]);

  const { page, goOffline, goOnline } = await openApp(operator, { width: 360 });
  const gauge = (name) => page.getByRole("img", { name, exact: true });
  await openTab(page, "In-Cab");
  await expect(gauge("Speed: no reading")).toBeVisible();
  await report(8);
  await expect(gauge("Speed: 5.0 mph")).toBeVisible();
  await expect(gauge("Yield: 191 bu/ac")).toBeVisible();
  await expect(page.getByText("64%")).toBeVisible();

  await goOffline();
  await report(4);
  await expect(gauge("Speed: 5.0 mph, last known")).toBeVisible();
  await goOnline();
  await expect(gauge("Speed: 2.5 mph")).toBeVisible();
});

test("with no signal an operator starts manually, pauses, resumes and completes, and it all arrives in order", async ({
  server,
  openApp,
}) => {
  const { manager, operator } = await server.newTeam();
  const field = await manager.create("fields", fieldValues());
  const machine = await newMachine(server.url, manager);
  const job = await manager.create(
    "jobs",
    jobValues(field.id, {
      type: "spraying",
      machineId: machine.id,
      operatorId: operator.member.id,
    }),
  );
  const { page, goOffline, goOnline } = await openApp(operator);
  await openTab(page, "In-Cab");
  await expect(
    page.getByRole("heading", { name: "Spray window" }),
  ).toBeVisible();
  await goOffline();

  for (const name of [
    "Start job",
    "Start manually",
    "Stop job",
    "Pause",
    "Resume job",
    "Start manually",
    "Stop job",
    "Complete",
  ]) {
    await tap(page, name);
  }
  await expect(page.getByText("No job to drive")).toBeVisible();

  await goOnline();
  await expect
    .poll(
      async () => (await manager.ok("GET", `/jobs/${job.id}`)).statusChanges,
    )
    .toMatchObject([
      { status: "in_progress", manual: true },
      { status: "paused" },
      { status: "in_progress", manual: true },
      { status: "done" },
    ]);
});

test("a manager adds a machine with a scanned serial, and the key that is shown lets its device post", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const { page, deny, showQrCode } = await openApp(manager, {
    deny: ["camera"],
  });
  await openTab(page, "In-Cab");
  await tap(page, "Add machine");
  await page.getByLabel("Name").fill("Combine 1");
  await tap(page, "Scan QR code");
  await expect(page.getByText("The camera isn't allowed")).toBeVisible();

  await deny();
  await showQrCode("AG-7731");
  await tap(page, "Scan QR code");
  await expect(page.getByLabel("Device serial")).toHaveValue("AG-7731");
  await tap(page, "Save");

  await tap(page, "Make a key");
  await expect(page.getByText(/^http.*\/telemetry$/)).toBeVisible();
  const key = await page.getByText(/^[\w-]{43}$/).innerText();
  await tap(page, "Done");
  await apiClient(server.url, key).ok("POST", "/telemetry", sampleValues());
  await expect(
    page.getByRole("img", { name: "Speed: 7.2 km/h" }),
  ).toBeVisible();
  expect(await manager.list("machines")).toMatchObject([
    { deviceSerial: "AG-7731", hasDeviceKey: true },
  ]);
});
