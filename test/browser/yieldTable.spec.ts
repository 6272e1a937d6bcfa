import { loadValues } from "@fencerow/server/test/values";
import { readPdf } from "../support/readPdf";
import { readCsv, readWorkbook } from "../support/readSheets";
import { expect, test } from "./support/fixtures";
import { button, openTab } from "./support/steps";
import { harvest, openHarvest, rowOf, share } from "./support/yield";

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

test("a past season that didn't fit on the phone is not totalled until it is downloaded", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const phone = await openApp(manager);
  const { page } = phone;
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(value).includes("netKg")) throw new Error("Storage is full.");
      return put.call(this, value, key);
    };
  });

  await phone.restart();
  await openTab(page, "Harvest");
  await expect(page.getByText("No yields yet")).toBeVisible();

  await phone.goOffline();
  const field = await harvest(manager, "North", [400, 400]);
  await manager.ok("PATCH", `/fields/${field.id}`, { seasonYear: 2027 });
  await phone.goOnline();
  await expect(rowOf(page, "North")).toContainText("2 loads");

  // A restart that beats the write to storage pulls everything again.
  await expect(async () => {
    await phone.restart();
    await openTab(page, "Harvest");
    expect(await button(page, /^Season/).textContent()).toContain("2027");
  }).toPass({ timeout: 40_000 });
  await button(page, "Season: 2027").click();
  await page.getByRole("radio", { name: "2026" }).click();
  await expect(page.getByText("2026 is not all on this phone")).toBeVisible();
  await expect(button(page, "Share")).toBeHidden();
  await button(page, "Download").click();
  await expect(page.getByRole("group", { name: "Corn summary" })).toContainText(
    "800.0 t",
  );
});
