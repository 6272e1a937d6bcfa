import { pixelCentre, pixelCorner } from "@fencerow/server/test/scenes";
import { observationValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { readPdf } from "../support/readPdf";
import {
  DATES,
  dateStop,
  expect,
  PLACES,
  test as base,
} from "./support/mappedFarm";
import { openFullMap, readingsOf, showLayer } from "./support/mapProbe";

const test = base.extend({
  /** A scout's phone, on the full map of `mappedFarm`. */
  onMap: async ({ mappedFarm, openApp }, provide) => {
    const { scout, field } = await mappedFarm();
    const phone = await openApp(scout);
    const { page } = phone;
    await provide({ field, phone, page, map: await openFullMap(page, field) });
  },
});

const INDEX = {
  0.2: "#d8b365",
  0.4: "#f7f0a8",
  0.6: "#9ed07a",
  0.8: "#2f9a55",
};
const CHANGE = { fallen: "#67001f", none: "#f2efee", risen: "#053061" };

const isWater = ([red, green, blue]) => blue > green && green > red;

const expectPond = (map) =>
  expect.poll(async () => isWater(await map.rgbAt(PLACES.pond))).toBe(true);

const imagesFetched = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .map(({ name }) => name)
      .filter((address) => address.includes("/imagery/")),
  );

test("imagery layers are drawn on the right ground, and a tap reads them", async ({
  onMap: { page, map },
}) => {
  await map.expectColour(PLACES.crop, INDEX[0.8]);
  await map.expectColour(pixelCentre(58, 53), INDEX[0.4]);
  await map.expectColour(pixelCentre(61, 53), INDEX[0.8]);
  await expectPond(map);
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
  onMap: { page, map },
}) => {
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
  onMap: { field, phone, page, map: online },
}) => {
  await dateStop(page, DATES.bare).click();
  await online.expectColour(PLACES.crop, INDEX[0.2]);
  // The index and the picture of that date, and of the alert's two.
  await expect.poll(() => imagesFetched(page)).toHaveLength(6);

  await phone.goOffline();
  await phone.restart();
  const map = await openFullMap(page, field);
  await map.expectColour(PLACES.patch, INDEX[0.4]);
  await expectPond(map);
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
  onMap: { page, map },
}) => {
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
  await expectPond(map);
  await phone.goOffline();

  await page.getByRole("button", { name: /^Vegetation index/ }).click();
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
