import {
  binValues,
  fieldValues,
  loadValues,
} from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import type { BrowserTestServer } from "./support/servers";
import { button, openTab } from "./support/steps";

const farmWithField = async (server: BrowserTestServer, settings = {}) => {
  const manager = await server.newManager(settings);
  return {
    manager,
    field: await manager.create("fields", fieldValues({ name: "Mill Pond" })),
  };
};

const pick = (page: Page, name: string, label: string) =>
  page.getByRole("combobox", { name }).selectOption({ label });

const openHarvest = async (page: Page, list: "Loads" | "Bins") => {
  await openTab(page, "Harvest");
  await page.getByRole("radio", { name: list }).click();
};

const startLoad = async (page: Page) => {
  await openHarvest(page, "Loads");
  await button(page, "Add load").click();
  await pick(page, "Field", "Mill Pond");
};

const saveWeights = async (page: Page, gross: string, tare: string) => {
  await page.getByRole("textbox", { name: "Gross" }).fill(gross);
  await page.getByRole("textbox", { name: "Tare" }).fill(tare);
  await button(page, "Save").click();
};

test("a load that would overfill its bin is refused, and one that just fills it is taken", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server);
  const bin = await manager.create(
    "bins",
    binValues({ name: "North bin", capacityT: 10 }),
  );
  await manager.create("loads", loadValues(field.id, 9000, { binId: bin.id }));
  const { page } = await openApp(manager);

  await startLoad(page);
  await pick(page, "Bin", "North bin");
  await expect(page.getByText("Room for 1.0 t more")).toBeVisible();
  await saveWeights(page, "12000", "12000");
  await expect(
    page.getByText("The tare must be less than the gross weight."),
  ).toBeVisible();
  await saveWeights(page, "14,000", "12000");
  await expect(
    page.getByText("This load would put North bin over its capacity").first(),
  ).toBeVisible();
  expect(await manager.list("loads")).toHaveLength(1);

  await saveWeights(page, "13000", "12000");
  await page.getByRole("radio", { name: "Bins" }).click();
  await expect(button(page, /North bin/)).toContainText("10.0 of 10.0 t");
  await expect
    .poll(() => manager.list("bins"))
    .toMatchObject([{ currentT: 10 }]);
});

test("a load saved offline waits through a restart and reaches the server on reconnecting", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server);
  const { page, goOffline, goOnline, restart } = await openApp(manager);
  await openHarvest(page, "Loads");
  await expect(
    page.getByRole("heading", { name: "No loads yet" }),
  ).toBeVisible();

  await goOffline();
  await startLoad(page);
  await saveWeights(page, "36420", "13860");
  await expect(button(page, /22,560 kg/)).toContainText("Waiting");
  await restart();
  await openHarvest(page, "Loads");
  await expect(button(page, /22,560 kg/)).toContainText("Waiting");
  expect(await manager.list("loads")).toEqual([]);

  await goOnline();
  await expect(button(page, /22,560 kg/)).not.toContainText("Waiting");
  expect(await manager.list("loads")).toMatchObject([
    { fieldId: field.id, netKg: 22_560, source: "manual" },
  ]);
});

test("the scale gives only stable weights, and a weight that is edited becomes manual", async ({
  server,
  openApp,
}) => {
  const { manager } = await farmWithField(server);
  const { page, setScaleLine } = await openApp(manager);
  await setScaleLine("US,GS,+0021140kg");
  await startLoad(page);
  await button(page, "Connect a scale").click();
  await button(page, "Yard scale").click();
  await expect(page.getByText("Moving")).toBeVisible();
  await expect(button(page, "Use as gross")).toBeDisabled();

  await setScaleLine("<b>36420</b> kg");
  await expect(
    page.getByText("The scale sent “<b>36420</b> kg”"),
  ).toBeVisible();
  await expect(button(page, "Use as gross")).toBeDisabled();

  await setScaleLine("ST,GS,+0036420kg");
  await button(page, "Use as gross").click();
  await setScaleLine("");
  await expect(page.getByText("Waiting for the scale")).toBeVisible();
  await expect(button(page, "Use as tare")).toBeDisabled();
  await setScaleLine(null);
  await expect(page.getByText("The connection dropped")).toBeVisible();

  await setScaleLine("ST,GS,+  13.86, t");
  await button(page, "Retry").click();
  await button(page, "Use as tare").click();
  await button(page, "Save").click();
  await expect
    .poll(() => manager.list("loads"))
    .toMatchObject([{ grossKg: 36_420, tareKg: 13_860, source: "scale" }]);

  await button(page, /22,560 kg/).click();
  await expect(button(page, "Connect Yard scale")).toBeVisible();
  await page.getByRole("textbox", { name: "Tare" }).fill("13900");
  await button(page, "Save").click();
  await expect
    .poll(() => manager.list("loads"))
    .toMatchObject([{ netKg: 22_520, source: "manual" }]);
});

test("without Bluetooth permission the scale is disabled and weights are typed", async ({
  server,
  openApp,
}) => {
  const { manager } = await farmWithField(server);
  const { page } = await openApp(manager, {
    deny: ["bluetooth"],
    locale: "de-DE",
  });
  await startLoad(page);
  await button(page, "Connect a scale").click();
  await expect(page.getByText("Fencerow may not use Bluetooth")).toBeVisible();
  await expect(button(page, "Connect a scale")).toBeDisabled();

  await page.getByRole("textbox", { name: "Moisture" }).fill("14,5");
  await saveWeights(page, "24.500", "12000");
  await expect
    .poll(() => manager.list("loads"))
    .toMatchObject([{ netKg: 12_500, moisturePct: 14.5, source: "manual" }]);
});

test("50,001 lb is still 50,001 lb after being opened and saved five times", async ({
  server,
  openApp,
}) => {
  const { manager } = await farmWithField(server, { units: "imperial" });
  const { page } = await openApp(manager);
  await startLoad(page);
  await saveWeights(page, "50,001", "0");
  for (let time = 0; time < 5; time++) {
    await button(page, /50,001 lb/).click();
    await button(page, "Save").click();
  }
  await expect(button(page, /50,001 lb/)).not.toContainText("Waiting");
  expect(await manager.list("loads")).toMatchObject([
    { grossKg: 50_001 * 0.45359237 },
  ]);
});

test("saving a load keeps what a teammate corrected while its form was open", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server);
  const { id } = await manager.create("loads", loadValues(field.id, 9000));
  const { page } = await openApp(manager);
  await openHarvest(page, "Loads");
  await button(page, /9,000 kg/).click();
  await page.getByRole("textbox", { name: "Ticket" }).fill("A17");
  await manager.ok("PATCH", `/loads/${id}`, { tareKg: 11_500 });
  // The question before a delete shows when the correction has reached the phone.
  await button(page, "Delete").click();
  await expect(page.getByRole("dialog")).toContainText("9,500 kg");
  await button(page, "Cancel").click();
  await button(page, "Save").click();
  await expect
    .poll(() => manager.list("loads"))
    .toMatchObject([{ ticket: "A17", netKg: 9500 }]);
});

test("last season's load stays in its year when moved to another field, and can be deleted", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server);
  const other = await manager.create(
    "fields",
    fieldValues({ name: "Rail Side" }),
  );
  await manager.create("loads", loadValues(field.id, 9000));
  for (const { id } of [field, other])
    await manager.ok("PATCH", `/fields/${id}`, {
      seasonYear: field.seasonYear + 1,
    });
  const { page } = await openApp(manager);

  await openHarvest(page, "Loads");
  await button(page, /9,000 kg/).click();
  await pick(page, "Field", "Rail Side");
  await button(page, "Save").click();
  await expect
    .poll(() => manager.list("loads"))
    .toMatchObject([{ fieldId: other.id, seasonId: other.seasonId }]);

  await button(page, /9,000 kg/).click();
  await button(page, "Delete").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(
    page.getByRole("heading", { name: "No loads yet" }),
  ).toBeVisible();
  await expect.poll(() => manager.list("loads")).toEqual([]);
});

test("a bin is made in bushels, fills, and is emptied without losing its loads", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server, { units: "imperial" });
  const { page } = await openApp(manager);
  await openHarvest(page, "Bins");
  await button(page, "Add bin").click();
  await page.getByRole("textbox", { name: "Name" }).fill("North bin");
  await pick(page, "Crop", "Corn");
  await page.getByRole("textbox", { name: "Capacity, bu" }).fill("1000");
  await button(page, "Save").click();
  await expect
    .poll(() => manager.list("bins"))
    .toMatchObject([{ capacityT: expect.closeTo(25.401, 3) }]);

  const [bin] = await manager.list("bins");
  await manager.create(
    "loads",
    loadValues(field.id, 10_000, { binId: bin.id }),
  );
  await button(page, /394 of 1,000 bu/).click();
  await button(page, "Empty bin").click();
  await button(page, "Empty").click();
  await pick(page, "Crop", "Soybeans");
  await button(page, "Save").click();

  await expect(button(page, /North bin/)).toContainText(
    "Soybeans0 of 1,000 bu",
  );
  await expect
    .poll(() => manager.list("bins"))
    .toMatchObject([{ currentT: 0, capacityT: expect.closeTo(27.216, 3) }]);
  expect(await manager.list("loads")).toHaveLength(1);
});
