import { randomUUID } from "node:crypto";
import { polygon, ring } from "@fencerow/core/test/shapes";
import {
  fieldValues,
  observationValues,
  photoBytes,
} from "@fencerow/server/test/values";
import sharp from "sharp";
import { cropPhoto, isUpright } from "../support/photos";
import { readPdf } from "../support/readPdf";
import { expect } from "./support/fixtures";
import {
  asJpegFile,
  IN_THE_ZONE,
  standingAt,
  startObservation,
  takePhotos,
  test,
} from "./support/scouting";
import { button, choose, openFromMore, openTab, words } from "./support/steps";

test("saving with no GPS fix asks for a pin, and a real fix on the prime meridian is accepted", async ({
  farm,
  openApp,
}) => {
  const boundary = polygon(ring(-0.002, 51.498, 0.002, 51.502));
  const field = await farm.manager.create("fields", fieldValues({ boundary }));
  const phone = await openApp(farm.scout);
  const { page } = phone;
  await startObservation(page);
  await button(page, "Save").click();
  await expect(
    words(page, "Place a pin: press and hold the map."),
  ).toBeVisible();
  expect(await farm.manager.list("observations")).toEqual([]);

  await phone.setPosition({ lat: 51.5, lon: 0 });
  await expect(words(page, "51.50000, 0.00000")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(() => farm.manager.list("observations"))
    .toMatchObject([{ lat: 51.5, lon: 0, fieldId: field.id }]);
});

test("the draft returns after the app is killed with the camera open, and not after it is saved or discarded", async ({
  farm,
  openApp,
}) => {
  const phone = await openApp(farm.scout, { position: IN_THE_ZONE });
  const { page } = phone;
  await startObservation(page);
  await takePhotos(page, 1);
  await phone.setPosition(standingAt(70, 70));
  await phone.restart();

  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue(
    "Lesions on the lower leaves",
  );
  await expect(button(page, "Photo 1").locator("img")).toBeAttached();
  await button(page, "Save").click();
  await expect
    .poll(() => farm.manager.list("observations"))
    .toMatchObject([
      { ...IN_THE_ZONE, category: "disease", photoKeys: [expect.any(String)] },
    ]);

  await startObservation(page);
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await button(page, "New observation").click();
  await expect(words(page, "GPS, within 4 m")).toBeVisible();
  await button(page, "Camera").click();
  await button(page, "Done").click();
  await button(page, "Back").click();
  await expect(button(page, "New observation")).toBeVisible();
  await phone.restart();
  await openTab(page, "Scouting");
  await expect(button(page, "New observation")).toBeVisible();
});

test("a 4000 × 3000 photo stored on its side is upright at 1536 × 2048, on screen and in the report, with no EXIF", async ({
  farm,
  openApp,
}) => {
  const sideways = await cropPhoto(3000, 4000, { sideways: true });
  expect(await sharp(sideways).metadata()).toMatchObject({
    width: 4000,
    height: 3000,
    orientation: 6,
  });
  expect(sideways.includes("Pocket camera")).toBe(true);
  const phone = await openApp(farm.scout, { position: IN_THE_ZONE });
  const { page } = phone;
  await startObservation(page);
  await phone.pickFiles([asJpegFile(sideways)], () =>
    button(page, "Gallery").click(),
  );
  const thumbnail = button(page, "Photo 1").locator("img");
  await expect(thumbnail).toHaveJSProperty("naturalWidth", 1536);
  await expect(thumbnail).toHaveJSProperty("naturalHeight", 2048);

  await button(page, "Share").click();
  const file = await phone.catchShare(() => button(page, /^PDF/).click());
  const { pictures } = await readPdf(file.bytes);
  expect(pictures.map(isUpright)).toEqual([true]);
  expect(pictures[0].width / pictures[0].height).toBeCloseTo(0.75, 2);
  expect(file.bytes.includes("Pocket camera")).toBe(false);
});

test("a scout edits and deletes their own observation, and can only read a teammate's", async ({
  farm,
  openApp,
}) => {
  const { manager, scout, field } = farm;
  await manager.create(
    "observations",
    observationValues(field.id, { category: "water" }),
  );
  const own = await scout.create(
    "observations",
    observationValues(field.id, IN_THE_ZONE),
  );
  const { page } = await openApp(scout, { position: standingAt(70, 70) });
  await openTab(page, "Scouting");
  await choose(page, "Observations");
  await button(page, /^Water in Mill Pond/).click();
  await expect(button(page, "Guide me here")).toBeVisible();
  await expect(button(page, "Edit observation")).toBeHidden();
  await button(page, "Back").click();

  await button(page, /^Weeds in Mill Pond/).click();
  await button(page, "Edit observation").click();
  await choose(page, "5");
  await button(page, "Save").click();
  await expect
    .poll(() => manager.ok("GET", `/observations/${own.id}`))
    .toEqual({ ...own, severity: 5, editedAt: expect.any(String) });

  await button(page, "Edit observation").click();
  await button(page, "Delete").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(button(page, / in Mill Pond/)).toHaveText([/Water/]);
});

test("photos that a teammate adds stay, beside a draft that outlived the app and a form that is open", async ({
  farm: { manager, scout, field },
  openApp,
}) => {
  const { id } = await scout.create(
    "observations",
    observationValues(field.id, IN_THE_ZONE),
  );
  const { page, restart } = await openApp(scout);
  const theirs = [];
  const teammateAddsPhoto = async () => {
    const key = randomUUID();
    await manager.upload("/media", await photoBytes(), "photo.jpg", { key });
    theirs.push(key);
    const fetched = page.waitForResponse(`**/media/${key}`);
    await manager.ok("PATCH", `/observations/${id}`, { photoKeys: theirs });
    await fetched;
  };
  await openTab(page, "Scouting");
  await choose(page, "Observations");
  await button(page, /^Weeds in Mill Pond/).click();
  await button(page, "Edit observation").click();
  await takePhotos(page, 1);
  await teammateAddsPhoto();

  await restart();
  await expect(
    words(page, "The app closed before this was saved"),
  ).toBeVisible();
  await teammateAddsPhoto();
  await button(page, "Save").click();
  await expect
    .poll(
      async () => (await manager.ok("GET", `/observations/${id}`)).photoKeys,
    )
    .toEqual([...theirs, expect.any(String)]);
});

test("a photo that the server fails to send says so and can be retried, and one that isn't uploaded yet is awaited", async ({
  server,
  farm: { manager, scout, field },
  openApp,
}) => {
  const { key } = (
    await manager.upload("/media", await photoBytes(), "photo.jpg")
  ).body;
  await manager.create(
    "observations",
    observationValues(field.id, { photoKeys: [key, randomUUID()] }),
  );
  const jpeg = await server.context.media.get(key);
  await server.context.media.remove(key);
  const { page } = await openApp(scout);
  await openTab(page, "Scouting");
  await choose(page, "Observations");
  await button(page, /^Weeds in Mill Pond/).click();
  await expect(button(page, "Photo 2: Not on this phone yet")).toBeVisible();
  await button(page, "Photo 1: Couldn't be loaded").click();
  await expect(words(page, "The server had a problem")).toBeVisible();

  await server.context.media.put(key, jpeg);
  await button(page, "Retry").click();
  await expect(words(page, "The server had a problem")).toBeHidden();
  await button(page, "Close photo").click();
  await expect(button(page, "Photo 1").locator("img")).toBeAttached();
});

test("an operator is told that an observation lists only their own jobs' products", async ({
  farm: { manager, operator, field },
  openApp,
}) => {
  await manager.create("observations", observationValues(field.id));
  const { page } = await openApp(operator);
  await openFromMore(page, "Scouting");
  await choose(page, "Observations");
  await button(page, /^Weeds in Mill Pond/).click();
  await expect(words(page, "only from your own jobs")).toBeVisible();
});
