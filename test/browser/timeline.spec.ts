import { jobValues, moveJob, startJob } from "@fencerow/server/test/machines";
import {
  fieldValues,
  loadValues,
  observationValues,
} from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { tap } from "./support/steps";

const openTimeline = async (page: Page) => {
  await tap(page, /Mill Pond/);
  await tap(page, "Timeline");
};

test("the timeline lists a field's events in date order, gains a completed job, and opens each record", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const { id } = await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  await manager.create(
    "loads",
    loadValues(id, 24_000, { ts: "2025-10-03T15:00:00Z" }),
  );
  await manager.create(
    "observations",
    observationValues(id, {
      createdAt: "2025-07-01T15:00:00Z",
      note: "Waterhemp",
    }),
  );
  const job = await startJob(manager, jobValues(id, { type: "spraying" }));
  const { page } = await openApp(manager);
  await openTimeline(page);

  const events = page.getByRole("button", {
    name: /completed|Load of|observation/,
  });
  await expect(events).toHaveCount(2);
  await moveJob(manager, job, "done");
  await expect(events).toHaveCount(3);
  // The list recycles its rows, so their order on screen is not their order in the page.
  await tap(page, "Back");
  await tap(page, "Timeline");
  await expect(events).toHaveText([
    /Spraying completed/,
    /Load of 24,000\skg/,
    /Weeds observation/,
  ]);

  await tap(page, /^Spraying completed/);
  await expect(
    page.getByText("Done", { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  await tap(page, "Back");
  await tap(page, /^Load of/);
  await expect(page.getByLabel("Gross, kg")).toHaveValue("36000");
  await tap(page, "Back");
  await tap(page, /^Weeds observation/);
  await expect(page.getByText("Waterhemp")).toBeVisible();
});

test("a scout sees that a load was taken, without its weight", async ({
  server,
  openApp,
}) => {
  const { manager, scout } = await server.newTeam();
  const { id } = await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  await manager.create("loads", loadValues(id, 24_000));
  const { page } = await openApp(scout);
  await openTimeline(page);

  await expect(page.getByText("Load taken")).toBeVisible();
  await expect(page.getByText("24,000")).toHaveCount(0);
});
