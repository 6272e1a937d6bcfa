import { drive } from "@fencerow/core/test/tracks";
import { calendarDateIn, DAY_MS, instantAt } from "@fencerow/core/units/dates";
import {
  jobValues,
  newMachine,
  sampleValues,
  startJob,
} from "@fencerow/server/test/machines";
import { fieldValues } from "@fencerow/server/test/values";
import { expect, test } from "./support/fixtures";
import { openTab, tap } from "./support/steps";

const newFarm = async (server, settings = {}) => {
  const team = await server.newTeam(settings);
  const field = await team.manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  const sprayer = await newMachine(server.url, team.manager, {
    name: "Sprayer 1",
    widthM: 40,
  });
  const values = jobValues(field.id, {
    type: "spraying",
    machineId: sprayer.id,
    operatorId: team.operator.member.id,
    product: "Fungicide",
    targetRate: 150,
    rateUnit: "L/ha",
  });
  return { ...team, field, sprayer, values };
};

/** 4 ha at the sprayer's width. */
const sprayPass = (startMs) =>
  drive({
    from: [0, -500],
    metres: 1000,
    startMs,
    activity: "spraying",
    appliedRate: 153,
    rateUnit: "L/ha",
  });

const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test("an operator starts a planned job, and a second job on the same machine is refused", async ({
  server,
  openApp,
}) => {
  const { manager, operator, sprayer, values } = await newFarm(server);
  const first = await manager.create("jobs", values);
  const second = await manager.create("jobs", {
    ...values,
    product: "Herbicide",
  });
  await manager.create("jobs", {
    ...values,
    product: "Desiccant",
    operatorId: null,
  });
  const statusOf = async ({ id }) =>
    (await manager.ok("GET", `/jobs/${id}`)).status;

  const { page } = await openApp(operator);
  await openTab(page, "In-Cab");
  await sprayer.send([sampleValues()]);
  await expect(shown(page, "Online")).toBeVisible();
  await openTab(page, "Jobs");
  await expect(page.getByRole("button", { name: /Planned/ })).toHaveCount(2);
  await expect(page.getByRole("button", { name: "New job" })).toHaveCount(0);

  await tap(page, /Fungicide/);
  await tap(page, "Start");
  await expect(shown(page, "In progress")).toBeVisible();
  await expect.poll(() => statusOf(first)).toBe("in_progress");

  await tap(page, "Back");
  await tap(page, /Herbicide/);
  await tap(page, "Start");
  await expect(page.getByRole("alert")).toContainText(
    "already running the spraying job in Mill Pond",
  );
  expect(await statusOf(second)).toBe("planned");
});

test("a manager plans a job in imperial units, and the list filters it", async ({
  server,
  openApp,
}) => {
  // Midday, so that it is still today once the job is saved.
  server.clock.set("2026-06-15T17:00:00Z");
  const { manager, operator, field, sprayer } = await newFarm(server, {
    units: "imperial",
  });
  const { page } = await openApp(manager, { width: 360 });
  await openTab(page, "Jobs");
  await expect(page.getByText("Plan your first job")).toBeVisible();
  await tap(page, "New job");
  await page.getByLabel("Target rate").fill("0");
  await tap(page, "Save");
  await expect(page.getByText("Choose a field.")).toBeVisible();
  await expect(page.getByText("The rate must be above 0.")).toBeVisible();

  const choose = (name, label) =>
    page.getByRole("combobox", { name }).selectOption({ label });
  await page.getByRole("radio", { name: "Fertilizer" }).click();
  await choose("Field", "Mill Pond");
  await expect(page.getByText(/^Forecast for/)).toBeVisible();
  await choose("Machine", "Sprayer 1");
  await choose("Operator", "Operator");
  await page.getByLabel("Product").fill("Urea");
  await page.getByLabel("Target rate").fill("110");
  await page.getByLabel("Working width").fill("60");
  await tap(page, "Save");

  await expect(
    page.getByRole("button", { name: /Urea · 110 lb\/ac/ }),
  ).toContainText("Today");
  expect(await manager.list("jobs")).toMatchObject([
    {
      type: "fertilizer",
      fieldId: field.id,
      machineId: sprayer.id,
      operatorId: operator.member.id,
      targetRate: 110,
      rateUnit: "lb/ac",
      widthM: 60 * 0.3048,
    },
  ]);

  await tap(page, "Type: All types");
  await page.getByRole("radio", { name: "Planting" }).click();
  await tap(page, "Show all jobs");
  await expect(page.getByRole("button", { name: /Urea/ })).toBeVisible();
  await tap(page, "Status: All statuses");
  await page.getByRole("radio", { name: "Done" }).click();
  await expect(page.getByText("No jobs match")).toBeVisible();
});

test("a running job's progress and records grow as samples arrive", async ({
  server,
  openApp,
}) => {
  const { manager, sprayer, values } = await newFarm(server);
  const startMs = Date.now() - 600_000;
  await startJob(manager, values, startMs);
  const { page } = await openApp(manager);
  await openTab(page, "Jobs");
  await tap(page, /Fungicide/);
  await expect(page.getByText("No ground covered yet")).toBeVisible();

  await sprayer.send(sprayPass(startMs));
  for (const text of [
    "5%",
    "4.0 of 79.7 ha",
    "Covered once 4.0 ha",
    "153 L/ha",
    "+2.0%",
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test("yesterday's work is recorded afterwards from the machine's track", async ({
  server,
  openApp,
}) => {
  const timeZone = "America/Regina";
  const { manager, sprayer, values } = await newFarm(server, { timeZone });
  const yesterday = calendarDateIn(Date.now() - DAY_MS, timeZone);
  await manager.create("jobs", values);
  await sprayer.send(
    sprayPass(Date.parse(instantAt(yesterday, "10:00", timeZone))),
  );

  const { page } = await openApp(manager);
  await openTab(page, "Jobs");
  await tap(page, /Fungicide/);
  await tap(page, "Record an earlier time");
  for (const [name, time] of [
    [/^Work began/, "09:30"],
    [/^Job completed/, "11:00"],
  ]) {
    await tap(page, name);
    await page.getByLabel("Pick a date").fill(yesterday);
    await page.getByLabel("Pick a time").fill(time);
    await tap(page, "Done");
  }
  await tap(page, "Record");

  await expect(shown(page, "4.0 of 79.7 ha")).toBeVisible();
  expect(await manager.list("jobs")).toMatchObject([
    {
      status: "done",
      startedAt: instantAt(yesterday, "09:30", timeZone),
      completedAt: instantAt(yesterday, "11:00", timeZone),
    },
  ]);
});
