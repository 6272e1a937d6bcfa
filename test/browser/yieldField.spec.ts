import { areaHa } from "@fencerow/core/geometry/measure";
import { polygon, ring } from "@fencerow/core/test/shapes";
import {
  jobValues,
  moveJob,
  newMachine,
  startJob,
} from "@fencerow/server/test/machines";
import { fieldValues, loadValues } from "@fencerow/server/test/values";
import { planPasses } from "../../dev/machines/planPasses";
import { readPdf } from "../support/readPdf";
import { readCsv } from "../support/readSheets";
import { expect, test } from "./support/fixtures";
import { button, openTab } from "./support/steps";
import { harvest, openHarvest, rowOf, share } from "./support/yield";

test("a silent combine is named, and typing a monitor's total gives the deviation", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const old = await manager.create("machines", { name: "Old Gleaner" });
  await manager.create("machines", { name: "Spare" });
  await harvest(
    manager,
    "North",
    [800],
    { monitorTotalT: 400 },
    { machineId: old.id },
  );
  await harvest(manager, "South", [900]);
  const { page } = await openHarvest(openApp(manager));
  const typeTotal = async (tonnes: string) => {
    await page.getByRole("textbox", { name: /^Monitor total/ }).fill(tonnes);
    await button(page, "Save").click();
    await expect(page.getByText("Scale less machine")).toBeVisible();
    await button(page, "Back").click();
  };

  await expect(rowOf(page, "North")).toContainText("Machine data missing");
  await rowOf(page, "North").click();
  await button(page, "Type the total from Old Gleaner").click();
  await typeTotal("370");
  await expect(rowOf(page, "North")).toContainText("+3.9%");

  await rowOf(page, "South").click();
  await button(page, "Type the monitor's total").click();
  await page
    .getByRole("combobox", { name: "Combine" })
    .selectOption({ label: "Spare" });
  await typeTotal("1000");
  await expect(rowOf(page, "South")).toContainText("−10.0%");

  await button(page, /^Across the farm/).click();
  await expect(
    page.getByRole("img", { name: /machine yield on 2 fields/ }),
  ).toBeVisible();
  await expect(button(page, /^Spare/)).toContainText("× 0.900");
});

test("a field follows its combine, finds a duplicate load, and shares its map with no signal", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const boundary = polygon(ring(-98, 50, -97.996, 50.003));
  const field = await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond", boundary }),
  );
  const combine = await newMachine(server.url, manager, { widthM: 9 });
  const startMs = Date.now() - 86_400_000;
  const samples = planPasses({
    boundary,
    widthM: 9,
    speedKph: 7,
    activity: "harvesting",
    startMs,
    seed: 1,
    rate: {
      unit: "t/ha",
      at: ([lon]) => (100 / areaHa(boundary)) * (1 + (lon + 97.998) * 100),
    },
  });
  const job = await startJob(
    manager,
    jobValues(field.id, { machineId: combine.id }),
    startMs,
  );
  const phone = await openHarvest(openApp(manager));
  const { page } = phone;

  await combine.send(samples.slice(0, samples.length / 2));
  await expect(rowOf(page, "Mill Pond")).toContainText(
    /Harvesting · [45]\d% cut/,
  );
  await combine.send(samples);
  await moveJob(manager, job, "done");
  for (const ticket of ["1", "2", "3", "4", "4"])
    await manager.create("loads", loadValues(field.id, 25_000, { ticket }));
  await expect(rowOf(page, "Mill Pond")).toContainText("5 loadsOff");

  await rowOf(page, "Mill Pond").click();
  await expect(page.getByText(/Ticket 4 is on two loads/)).toBeVisible();
  await expect(page.getByText(/adds up to the scale's 125.0 t/)).toBeVisible();
  await page.getByRole("radio", { name: "Raw" }).click();
  await expect(page.getByText(/as the monitor sent them/)).toBeVisible();
  await page.getByRole("radio", { name: "Cleaned" }).click();
  await expect(page.getByText("Ends of passes")).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await openTab(page, "Harvest");
  await rowOf(page, "Mill Pond").click();
  await button(page, /Ticket 4/)
    .first()
    .click();
  await button(page, "Delete").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(page.getByText(/adds up to the scale's 100.0 t/)).toBeVisible();
  await expect(page.getByText(/Ticket 4 is on two loads/)).toBeHidden();
  await expect(
    page.getByText(/changes that are waiting to send/),
  ).toBeVisible();

  const pdf = await share(phone, "PDF");
  expect(pdf.name).toBe("yield-mill-pond-2026.pdf");
  const { text, pictures } = await readPdf(pdf.bytes);
  expect(pictures.length).toBeGreaterThan(0);
  expect(text).toMatch(/Good.*adds up to the scale's 100.0 t.*4 loads 100,000/);
  expect(
    readCsv((await share(phone, "CSV of loads")).bytes).map(
      (load) => load.Ticket,
    ),
  ).toEqual(["1", "2", "3", "4"]);
});
