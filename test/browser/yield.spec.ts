import { areaHa } from "@fencerow/core/geometry/measure";
import { polygon, ring } from "@fencerow/core/test/shapes";
import type { TestUser } from "@fencerow/server/test/accounts";
import {
  jobValues,
  newMachine,
  startJob,
  moveJob,
} from "@fencerow/server/test/machines";
import { fieldValues, loadValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { planPasses } from "../../dev/machines/planPasses";
import { readPdf } from "../support/readPdf";
import { readCsv, readWorkbook } from "../support/readSheets";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

/** A finished 79.7 ha corn field with a load for each weight, all at 20% moisture. */
const harvest = async (
  manager: TestUser,
  name: string,
  loadsT: number[],
  ...jobs: object[]
) => {
  const field = await manager.create("fields", fieldValues({ name }));
  for (const [index, tonnes] of loadsT.entries()) {
    await manager.create(
      "loads",
      loadValues(field.id, tonnes * 1000, {
        moisturePct: 20,
        ticket: `${name[0]}${index + 1}`,
      }),
    );
  }
  for (const job of jobs)
    await moveJob(
      manager,
      await startJob(manager, jobValues(field.id, job)),
      "done",
    );
  return field;
};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const rowOf = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}, `));

const openHarvest = async (opening: Promise<Phone>) => {
  const phone = await opening;
  await phone.page.getByRole("tab", { name: "Harvest" }).click();
  return phone;
};

const share = async ({ page, catchShare }: Phone, form: string) => {
  await button(page, "Share").click();
  return catchShare(() => button(page, new RegExp(`^${form}`)).click());
};

test("a load corrected offline changes its row, the crop total and every exported file", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager({ name: "Birch Creek" });
  await harvest(manager, "North", [400, 340], { monitorTotalT: 800 });
  await harvest(manager, "South", [900], { monitorTotalT: 890 });
  const phone = await openHarvest(openApp(manager, { width: 360 }));
  const { page } = phone;

  const expectEverywhere = async (
    weighed: string,
    deviation: string,
    grade: string,
    total: string,
  ) => {
    const asNumber = (shown: string) =>
      Number(shown.replace("−", "-").replace(",", ""));
    await expect(rowOf(page, "North")).toContainText(
      `${weighed}10.03${deviation}%`,
    );
    await expect(rowOf(page, "North")).toContainText(grade);
    await expect(
      page.getByRole("group", { name: "Corn summary" }),
    ).toContainText(`${total} t`);

    const pdf = await share(phone, "PDF");
    expect(pdf.name).toBe("yield-birch-creek-2026.pdf");
    const { text, pages } = await readPdf(pdf.bytes);
    expect(pages).toHaveLength(1);
    expect(text).toContain(`${weighed} 10.03 ${deviation}% ${grade}`);
    expect(text).toContain(`${total} t`);

    const figures = {
      "Weighed yield (t/ha)": asNumber(weighed),
      "Machine yield (t/ha)": 10.03,
      "Deviation (%)": asNumber(deviation),
    };
    const { Yield, Loads, Crops } = await readWorkbook(
      (await share(phone, "Excel")).bytes,
    );
    expect(Yield).toMatchObject([
      { Field: "South" },
      { Field: "North", Grade: grade, ...figures },
    ]);
    expect(Crops[0]["Total (t)"]).toBe(asNumber(total));
    expect(Loads.reduce((kg, load) => kg + load["Net (kg)"], 0)).toBe(
      asNumber(total) * 1000,
    );

    const [, north] = readCsv((await share(phone, "CSV of yields")).bytes);
    for (const [heading, figure] of Object.entries(figures))
      expect(north[heading]).toBe(String(figure));
  };

  await expectEverywhere("9.28", "−7.5", "Off", "1,640.0");

  await phone.goOffline();
  await rowOf(page, "North").click();
  await button(page, /Ticket N2/).click();
  await page.getByRole("textbox", { name: /^Gross/ }).fill("402000");
  await button(page, /^Save/).click();
  await expect(
    page.getByText("These figures count changes that are waiting to send."),
  ).toBeVisible();
  await button(page, "Back").click();

  await expectEverywhere("9.91", "−1.3", "Good", "1,690.0");
  await expect(rowOf(page, "North")).toContainText("Waiting to send");
  await expect(rowOf(page, "South")).not.toContainText("Waiting to send");

  await phone.goOnline();
  await expect(rowOf(page, "North")).not.toContainText("Waiting to send");
  const { items } = await manager.ok("GET", "/yield?season=2026");
  expect(items).toContainEqual(
    expect.objectContaining({ fieldName: "North", deviationPct: -1.25 }),
  );
});

test("the table sorts, changes basis without moving a deviation, and keeps past seasons, in bushels", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager({ units: "imperial" });
  const north = await harvest(manager, "North", [740], { monitorTotalT: 800 });
  await harvest(manager, "South", [900]);
  await manager.ok("PATCH", `/fields/${north.id}`, { seasonYear: 2027 });
  await manager.create(
    "loads",
    loadValues(north.id, 902_000, { moisturePct: 20 }),
  );
  const { page } = await openHarvest(openApp(manager, { width: 360 }));
  const summary = page.getByRole("group", { name: "Corn summary" });
  await expect(summary).toContainText("+10.0%against 2026");

  await button(page, "Season: 2027").click();
  await page.getByRole("radio", { name: "2026" }).click();
  await expect(rowOf(page, "North")).toContainText("147.9159.8−7.5%");
  await expect(rowOf(page, "South")).toContainText("No machine data");

  await button(page, "Basis: As weighed").click();
  await page.getByRole("radio", { name: "At standard moisture" }).click();
  await expect(summary).toContainText("At 15.5% moisture");
  await expect(rowOf(page, "North")).toContainText("140.0151.3−7.5%");

  const northIsFirst = async () =>
    (await rowOf(page, "North").boundingBox()).y <
    (await rowOf(page, "South").boundingBox()).y;
  expect(await northIsFirst()).toBe(false);
  await button(page, "Sort Corn by Field").click();
  await expect.poll(northIsFirst).toBe(true);
});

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
  await page.getByRole("tab", { name: "Harvest" }).click();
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
