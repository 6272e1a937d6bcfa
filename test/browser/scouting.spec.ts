import { photoBytes } from "@fencerow/server/test/values";
import { expect } from "./support/fixtures";
import {
  asJpegFile,
  describeFinding,
  IN_THE_ZONE,
  standingAt,
  takePhotos,
  test,
} from "./support/scouting";
import { button, openTab, words } from "./support/steps";

test("a drop of 0.18 over 0.5 ha makes a medium alert, and one notification that opens it", async ({
  farm,
  openApp,
}) => {
  const scout = await openApp(farm.scout);
  const operator = await openApp(farm.operator);
  await openTab(scout.page, "Scouting");
  await expect(words(scout.page, "No open alerts")).toBeVisible();

  await farm.raiseAlert();
  const notice = {
    title: "Medium alert in Mill Pond",
    body: "Index down 0.18 on 0.50 ha",
  };
  await expect.poll(scout.notifications).toMatchObject([notice]);
  const manager = await openApp(farm.manager);
  await expect.poll(manager.notifications).toMatchObject([notice]);

  await scout.tapNotification();
  await expect(
    scout.page.getByRole("heading", { name: "Alert in Mill Pond" }),
  ).toBeVisible();

  await scout.restart();
  await openTab(scout.page, "Scouting");
  await button(scout.page, /Mill Pond.*Medium/).click();
  await button(scout.page, "Dismiss").click();
  await expect
    .poll(() => farm.manager.list("alerts"))
    .toMatchObject([{ severity: "medium", status: "dismissed" }]);
  expect(await scout.notifications()).toEqual([]);
  expect(await operator.notifications()).toEqual([]);
});

test("a scout is guided into the zone, and an observation with 2 photos makes the alert scouted and shows on the timeline", async ({
  farm,
  openApp,
}) => {
  await farm.raiseAlert();
  const phone = await openApp(farm.scout, { position: standingAt(54, 78) });
  const { page } = phone;
  await phone.tapNotification();
  await expect(words(page, /^26\d m$/)).toBeVisible();
  await expect(words(page, /^Head N · \d+°$/)).toBeVisible();
  await phone.setPosition(IN_THE_ZONE);
  await expect(words(page, "You are in the zone")).toBeVisible();

  await button(page, "Record here").click();
  await describeFinding(page);
  await takePhotos(page, 2);
  await button(page, "Done").click();
  await button(page, "Save").click();

  await expect(words(page, /· scouted$/)).toBeVisible();
  await expect
    .poll(() => farm.manager.list("alerts"))
    .toMatchObject([{ status: "scouted" }]);
  const [saved] = await farm.manager.list("observations");
  expect(saved).toMatchObject({ ...IN_THE_ZONE, accuracyM: 4, severity: 4 });
  expect(saved.photoKeys).toHaveLength(2);
  for (const key of saved.photoKeys) {
    await expect(() => farm.manager.ok("GET", `/media/${key}`)).toPass();
  }

  await button(page, "Back").click();
  await button(page, /Mill Pond/).click();
  await button(page, "Timeline").click();
  await button(page, /Disease/).click();
  await expect(words(page, "Lesions on the lower leaves")).toBeVisible();
  await button(page, "Guide me here").click();
  await expect(words(page, "You have arrived")).toBeVisible();
});

test("a GPS pin far outside its field is on the editor's map", async ({
  farm,
  openApp,
}) => {
  const { page } = await openApp(farm.scout, { position: standingAt(54, 300) });
  await button(page, /Mill Pond/).click();
  await button(page, "New observation").click();

  await expect(words(page, "The pin is outside Mill Pond.")).toBeVisible();
  const map = page.getByTitle("Location of the observation").contentFrame();
  await expect(map.getByLabel("The observation's pin")).toBeInViewport();
  await expect(map.locator("path.outline")).toBeInViewport();
});

test("without location or camera permission the zone shows alone, a pin is asked for and the gallery works", async ({
  farm,
  openApp,
}) => {
  await farm.raiseAlert();
  const phone = await openApp(farm.scout, {
    position: IN_THE_ZONE,
    deny: ["location", "camera"],
  });
  const { page } = phone;
  await phone.tapNotification();
  await expect(
    words(page, "Location isn't allowed. The map shows the zone only."),
  ).toBeVisible();

  await button(page, "Record here").click();
  await expect(
    words(page, "Location isn't allowed. Press and hold the map"),
  ).toBeVisible();
  await page
    .getByTitle("Location of the observation")
    .click({ button: "right" });
  await describeFinding(page);
  await button(page, "Camera").click();
  await expect(words(page, "The camera isn't allowed")).toBeVisible();

  const pick = (buffers) =>
    phone.pickFiles(buffers.map(asJpegFile), () =>
      button(page, "Gallery").click(),
    );
  await pick([Buffer.from("not a picture"), await photoBytes()]);
  await expect(words(page, "A photo couldn't be added")).toBeVisible();
  await pick(Array(12).fill(await photoBytes()));
  await expect(words(page, "Photos (10 of 10)")).toBeVisible();
  await expect(button(page, "Gallery")).toBeDisabled();
  await button(page, "Photo 3").click();
  await button(page, "Remove photo").click();
  await button(page, "Save").click();

  await expect
    .poll(() => farm.manager.list("observations"))
    .toMatchObject([
      { accuracyM: null, photoKeys: Array(9).fill(expect.any(String)) },
    ]);
});
