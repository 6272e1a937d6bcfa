import { HOUR_MS, MINUTE_MS } from "@fencerow/core/units/dates";
import { moveJob } from "@fencerow/server/test/machines";
import { pixelCentre, pixelCorner } from "@fencerow/server/test/scenes";
import { observationValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { readPdf } from "../support/readPdf";
import {
  DATES,
  dateStop,
  expect,
  passAlong,
  PLACES,
  test,
} from "./support/mappedFarm";
import { openFullMap, readingsOf, showLayer } from "./support/mapProbe";

const INDEX = {
  0.2: "#d8b365",
  0.4: "#f7f0a8",
  0.6: "#9ed07a",
  0.8: "#2f9a55",
};
const CHANGE = { fallen: "#67001f", none: "#f2efee", risen: "#053061" };
const COVERAGE = { once: "#4a9fe0", twice: "#ffb300", skipped: "#d81b3c" };
const VIRIDIS = { middle: "#21918c", high: "#fde725" };
const ROWS = [48, 78];

const isWater = ([red, green, blue]) => blue > green && green > red;

const imagesFetched = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .map(({ name }) => name)
      .filter((address) => address.includes("/imagery/")),
  );

test("imagery layers are drawn on the right ground, and a tap reads them", async ({
  mappedFarm,
  openApp,
}) => {
  const { scout, field } = await mappedFarm();
  const { page } = await openApp(scout);
  const map = await openFullMap(page, field);

  await map.expectColour(PLACES.crop, INDEX[0.8]);
  await map.expectColour(pixelCentre(58, 53), INDEX[0.4]);
  await map.expectColour(pixelCentre(61, 53), INDEX[0.8]);
  await expect
    .poll(async () => isWater(await map.rgbAt(PLACES.pond)))
    .toBe(true);
  expect(await map.rgbAt(PLACES.overTheFence)).not.toEqual(
    await map.rgbAt(PLACES.crop),
  );
  await expect(map.frame.locator("path.zone")).toHaveCount(1);
  await expect(map.frame.getByText("100 m")).toBeVisible();

  await showLayer(page, "Change");
  await map.expectColour(PLACES.patch, CHANGE.fallen);
  await map.expectColour(PLACES.crop, CHANGE.none);

  await map.tap(PLACES.patch);
  await expect(readingsOf(page, "Vegetation")).toHaveText(["0.40", "0.79"]);
  await expect(readingsOf(page, "Change")).toHaveText(["−0.40", "−0.01"]);

  await page.getByRole("button", { name: /^Since/ }).click();
  await page.getByRole("dialog").getByRole("radio").last().click();
  await map.expectColour(PLACES.crop, CHANGE.risen);
  await expect(readingsOf(page, "Change")).toHaveText(["+0.20", "+0.59"]);

  await showLayer(page, "Vegetation");
  await dateStop(page, DATES.cloudy).filter({ hasText: "cloudy" }).click();
  await expect(readingsOf(page, "Vegetation")).toHaveText(["Cloud", "0.80"]);
  await expect
    .poll(async () => {
      const grey = await map.rgbAt(PLACES.westernCrop);
      return Math.max(...grey) - Math.min(...grey);
    })
    .toBeLessThan(25);

  await map.tap(PLACES.pond);
  await expect(page.getByText("This spot is outside the field.")).toBeVisible();
});

test("changing layer or date keeps the view and asks for nothing that is kept", async ({
  mappedFarm,
  openApp,
}) => {
  const { scout, field } = await mappedFarm();
  const { page } = await openApp(scout);
  const map = await openFullMap(page, field);
  const opening = await map.outlineBox();
  await map.frame.locator("#map").press("ArrowLeft");
  await expect
    .poll(async () => (await map.outlineBox()).x)
    .toBe(opening.x + 80);
  const moved = await map.outlineBox();

  for (let round = 0; round < 2; round++) {
    for (const [date, colour] of [
      [DATES.bare, INDEX[0.2]],
      [DATES.young, INDEX[0.6]],
    ]) {
      await dateStop(page, date).click();
      for (const layer of ["Satellite", "Change", "Vegetation"])
        await showLayer(page, layer);
      await map.expectColour(PLACES.westernCrop, colour);
    }
  }
  expect(await map.outlineBox()).toEqual(moved);
  const asked = await imagesFetched(page);
  expect(asked.length).toBeGreaterThanOrEqual(4);
  expect(asked).toEqual([...new Set(asked)]);
});

test("after a restart with no signal, the latest layers and any date once opened still work", async ({
  mappedFarm,
  openApp,
}) => {
  const { scout, field } = await mappedFarm();
  const phone = await openApp(scout);
  const { page } = phone;
  const online = await openFullMap(page, field);
  await dateStop(page, DATES.bare).click();
  await online.expectColour(PLACES.crop, INDEX[0.2]);
  // The index and the picture of that date, and of the alert's two.
  await expect.poll(() => imagesFetched(page)).toHaveLength(6);

  await phone.goOffline();
  await phone.restart();
  const map = await openFullMap(page, field);
  await map.expectColour(PLACES.patch, INDEX[0.4]);
  await expect
    .poll(async () => isWater(await map.rgbAt(PLACES.pond)))
    .toBe(true);
  // Its earlier date was never opened: the sync kept it.
  await showLayer(page, "Change");
  await map.expectColour(PLACES.patch, CHANGE.fallen);
  await map.tap(PLACES.patch);
  await expect(readingsOf(page, "Change")).toHaveText(["−0.40", "−0.01"]);

  await showLayer(page, "Vegetation");
  await dateStop(page, DATES.bare).click();
  await map.expectColour(PLACES.crop, INDEX[0.2]);
  await dateStop(page, DATES.young).filter({ hasText: "not saved" }).click();
  await expect(
    page.getByRole("status").filter({ hasText: "Not saved on this phone" }),
  ).toBeVisible();
  await expect(readingsOf(page, "Vegetation")).toHaveText(["Not available"]);

  await phone.goOnline();
  await map.expectColour(PLACES.crop, INDEX[0.6]);
});

test("two dates under the divider share a scale, and the curve picks a date", async ({
  mappedFarm,
  openApp,
}) => {
  const { scout, field } = await mappedFarm();
  const { page } = await openApp(scout);
  const map = await openFullMap(page, field);
  await map.expectColour(PLACES.patch, INDEX[0.4]);

  await page.getByRole("button", { name: "Compare" }).click();
  await page.getByRole("checkbox", { name: "Contrast" }).click();
  for (const place of [PLACES.westernCrop, PLACES.patch, PLACES.crop])
    await map.expectColour(place, "#00512c");

  await map.frame.getByRole("slider").hover();
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 3 });
  await page.mouse.up();
  await map.expectColour(PLACES.patch, "#8c510a");

  await page.getByRole("checkbox", { name: "Contrast" }).click();
  await page.getByRole("button", { name: "Stop comparing" }).click();
  await page
    .getByRole("slider", { name: "Date on the season curve" })
    .click({ position: { x: 35, y: 70 } });
  await expect(dateStop(page, DATES.bare)).toBeChecked();
  await map.expectColour(PLACES.crop, INDEX[0.2]);
});

test("a region and the legend give areas and means, and the PDF repeats them offline", async ({
  mappedFarm,
  openApp,
}) => {
  const { scout, field } = await mappedFarm({}, 'Mill <b>"Pond"</b>');
  const phone = await openApp(scout);
  const { page } = phone;
  const map = await openFullMap(page, field);
  await map.expectColour(PLACES.patch, INDEX[0.4]);
  await expect
    .poll(async () => isWater(await map.rgbAt(PLACES.pond)))
    .toBe(true);
  await phone.goOffline();

  await page.getByRole("button", { name: "area in each class" }).click();
  const classes = page.getByRole("dialog").getByRole("listitem");
  await expect(classes).toHaveText([
    /0.8 and over15.2 ha97%/,
    /0.0 ha/,
    /0.4 to 0.60.50 ha3%/,
    /0.0 ha/,
    /0.0 ha/,
  ]);
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Draw a region" }).click();
  for (const corner of [
    [45, 45],
    [65, 45],
    [65, 65],
    [45, 58],
  ])
    await map.tap(pixelCorner(...corner));
  await map.frame.getByRole("button", { name: "Point 4" }).hover();
  const { x, y } = await map.pixelOf(pixelCorner(45, 65));
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
  await expect(readingsOf(page, "Vegetation")).toHaveText([
    "0.75",
    "0.80",
    "−0.05",
  ]);
  await expect(
    page.getByRole("heading", { name: /Region of (3.9|4.0|4.1) ha/ }),
  ).toBeVisible();

  const file = await phone.catchShare(() =>
    page.getByRole("button", { name: "Share this map" }).click(),
  );
  const pdf = await readPdf(file.bytes);
  expect(file.name).toMatch(
    new RegExp(`^map-mill-.*-vegetation-${DATES.sick}.pdf$`),
  );
  expect(pdf.pages).toHaveLength(1);
  expect(pdf.pictures).toHaveLength(2);
  for (const words of [
    field.name,
    "Vegetation index",
    " N ",
    "100 m",
    "Field mean 0.79",
    "Region mean 0.75",
    "Difference −0.05",
    "0.4 to 0.6 0.50 ha",
  ]) {
    expect(pdf.text.replace(/\s+/g, " ")).toContain(words);
  }
});

test("a pin opens its observation, and a spot leads to guidance and to recording", async ({
  mappedFarm,
  openApp,
}) => {
  const { scout, field } = await mappedFarm();
  const [lon, lat] = PLACES.crop;
  await scout.create(
    "observations",
    observationValues(field.id, { lon, lat, note: "Thistles by the rut" }),
  );
  const { page } = await openApp(scout, {
    position: { lon: PLACES.westernCrop[0], lat: PLACES.westernCrop[1] },
  });
  const map = await openFullMap(page, field);
  await expect(
    map.frame.getByRole("img", { name: "Your position" }),
  ).toBeVisible();
  const back = () => page.getByRole("button", { name: "Back" }).click();

  await map.frame.getByRole("button", { name: /^Weeds, 3 of 5/ }).click();
  await expect(page.getByText("Thistles by the rut")).toBeVisible();
  await back();

  await map.tap(pixelCentre(65, 60));
  await page.getByRole("button", { name: "Guide me here" }).click();
  await expect(page.getByText(/^(19[6-9]|20[0-4]) m/).first()).toBeVisible();
  await back();

  await page.getByRole("button", { name: "Record here" }).click();
  await expect(page.getByText(/placed by hand/i).first()).toBeVisible();
});

test("coverage grows with the machine, and rate is drawn against the target", async ({
  mappedFarm,
  openApp,
}) => {
  const { manager, field, startWork } = await mappedFarm();
  const began = Date.now() - HOUR_MS;
  const { machine } = await startWork(
    { type: "spraying", widthM: 20, targetRate: 100, rateUnit: "L/ha" },
    began,
  );
  const spray = (column, startMs, appliedRate) =>
    machine.send(
      passAlong(column, ROWS, startMs, {
        activity: "spraying",
        appliedRate,
        rateUnit: "L/ha",
      }),
    );
  await spray(64, began + MINUTE_MS, 100);
  await spray(65, began + 10 * MINUTE_MS, 100);

  const { page } = await openApp(manager);
  const map = await openFullMap(page, field);
  await showLayer(page, "Coverage");
  await map.expectColour(pixelCentre(63, 62), COVERAGE.once);
  await map.expectColour(pixelCentre(64, 62), COVERAGE.twice);
  const legend = page.getByRole("button", { name: "area in each class" });
  await expect(legend).toContainText(
    "Covered once 0.60 haOverlapped 0.30 haSkipped 0.0 ha",
  );

  await spray(68, Date.now() - 150_000, 120);
  await map.expectColour(pixelCentre(68, 62), COVERAGE.once);
  await map.expectColour(pixelCentre(66, 62), COVERAGE.skipped);
  // The ends of the 0.30 ha gap lie open to ground that has not been reached.
  await expect(legend).toContainText(
    /Covered once 1.2 haOverlapped 0.30 haSkipped 0.[12]\d ha/,
  );
  const mark = (await map.frame
    .getByRole("img", { name: /The machine's/ })
    .boundingBox())!;
  expect({ x: mark.x + mark.width / 2, y: mark.y + mark.height / 2 }).toEqual(
    await map
      .pixelOf(pixelCorner(68, 78))
      .then(({ x, y }) => ({
        x: expect.closeTo(x, -1),
        y: expect.closeTo(y, -1),
      })),
  );

  await showLayer(page, "Rate");
  await map.expectColour(pixelCentre(63, 62), VIRIDIS.middle);
  await map.expectColour(pixelCentre(68, 62), VIRIDIS.high);
  await map.tap(pixelCentre(68, 62));
  await expect(readingsOf(page, "Rate").first()).toHaveText("120.0");
  await expect(readingsOf(page, "Coverage")).toHaveText([
    "Covered once",
    "10% covered",
  ]);
});

test("yield is read in the farm's units by a manager, and not offered to a scout", async ({
  mappedFarm,
  openApp,
}) => {
  const { manager, scout, field, startWork } = await mappedFarm({
    units: "imperial",
  });
  const began = Date.now() - HOUR_MS;
  const { machine, job } = await startWork(
    { type: "harvest", widthM: 20 },
    began,
  );
  for (const [pass, [column, appliedRate]] of [
    [62, 8],
    [70, 12],
  ].entries()) {
    await machine.send(
      passAlong(column, ROWS, began + (pass * 10 + 1) * MINUTE_MS, {
        activity: "harvesting",
        appliedRate,
        rateUnit: "t/ha",
      }),
    );
  }
  await moveJob(manager, job, "done");

  const { page } = await openApp(manager);
  const map = await openFullMap(page, field);
  await showLayer(page, "Yield");
  await expect(
    page.getByRole("img", { name: "Colours from 120 to 200 bu/ac" }),
  ).toBeVisible();
  // 8 t/ha of corn is 127.5 bu/ac, 9% of the way along.
  await map.expectColour(pixelCorner(62, 63), "#482173");
  await map.tap(pixelCorner(70, 63));
  await expect(readingsOf(page, "Yield")).toHaveText([
    "191.2",
    /^1(59|60)\.\d$/,
  ]);
  await expect(map.frame.getByText(/^\d+ ft$/)).toBeVisible();

  const other = await openApp(scout);
  const scoutsMap = await openFullMap(other.page, field);
  await showLayer(other.page, "Coverage");
  await scoutsMap.expectColour(pixelCorner(62, 63), COVERAGE.once);
  await expect(
    other.page
      .getByRole("radiogroup", { name: "Layer", exact: true })
      .getByRole("radio"),
  ).toHaveCount(4);
});
