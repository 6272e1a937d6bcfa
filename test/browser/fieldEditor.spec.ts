import { localPlane } from "@fencerow/core/geometry/localPlane";
import { contains } from "@fencerow/core/geometry/measure";
import {
  polygon,
  pondField,
  ring,
  squareField,
} from "@fencerow/core/test/shapes";
import { geoJson } from "@fencerow/server/test/boundaryFiles";
import { fieldValues, loadValues } from "@fencerow/server/test/values";
import { expect, test as base } from "./support/fixtures";
import { sees } from "./support/steps";

const HERE = { lat: 50.005, lon: -97.995 };

const button = (page, name) =>
  page.getByRole("button", { name, exact: true }).last();
const mapOf = (page) => page.frameLocator('iframe[title="Boundary map"]');
const handle = (page, name) => button(mapOf(page), name);

const test = base.extend({
  /** A new farm's manager, with the editor open where they stand. */
  drawing: async ({ server, openApp }, provide) => {
    const manager = await server.newManager();
    const phone = await openApp(manager, { position: HERE });
    const { page } = phone;
    await button(page, "Add field").click();
    // The scale bar is in metres once the map has come down to the position.
    await expect(mapOf(page).getByText(/^\d+ m$/)).toBeVisible();
    await sees(page, "No satellite picture here");
    await provide({ manager, phone, page });
  },
});

const tapCorners = async (page, corners) => {
  for (const [x, y] of corners)
    await page
      .locator('iframe[title="Boundary map"]')
      .click({ position: { x, y } });
};

const pickCrop = (page, label) =>
  page.getByLabel("Crop", { exact: true }).selectOption({ label });

const saveAs = async (page, name) => {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await pickCrop(page, "Wheat");
  await button(page, "Save").click();
};

const editField = async (page, name) => {
  await page.getByText(name).click();
  await button(page, "Edit field").click();
};

test("a four-point boundary is saved and listed with its area", async ({
  drawing: { manager, page },
}) => {
  await tapCorners(page, [
    [60, 90],
    [280, 90],
    [280, 280],
    [60, 280],
    [130, 140],
  ]);
  await sees(page, /5 points/);
  await button(page, "Undo").click();
  await sees(page, /ha · 4 points/);
  await saveAs(page, "Home Quarter");

  await expect(button(page, "Edit field")).toBeVisible();
  await button(page, "Back").click();
  await expect.poll(() => manager.list("fields")).toHaveLength(1);
  const [{ boundary, areaHa }] = await manager.list("fields");
  expect(areaHa).toBeGreaterThan(0);
  expect(contains(boundary, [HERE.lon, HERE.lat])).toBe(true);
  await sees(page, `Wheat · ${areaHa.toFixed(1)} ha`);
});

test("a two-point or crossed boundary shows an error and is not saved", async ({
  drawing: { manager, page },
}) => {
  await tapCorners(page, [
    [60, 90],
    [280, 90],
  ]);
  await saveAs(page, "Home Quarter");
  await sees(page, "A boundary needs at least 3 points.");

  await tapCorners(page, [
    [60, 280],
    [280, 280],
  ]);
  await sees(page, "The boundary crosses itself.");
  await button(page, "Save").click();
  await sees(page, "Not saved.");
  expect(await manager.list("fields")).toEqual([]);
});

test("typed coordinates make a field with no signal and no location", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager({ units: "imperial" });
  const phone = await openApp(manager, { deny: ["location"] });
  const { page } = phone;
  await sees(page, "Add your first field");
  await phone.goOffline();
  await button(page, "Add field").click();
  await button(page, "Coordinates").click();
  await page.getByLabel("Latitude, longitude").fill("50, -98\n-97.99, 50");
  await button(page, "Add").click();
  await sees(page, /^Line 2/);
  await page
    .getByLabel("Latitude, longitude")
    .fill("50, -98\n50, -97.99\n50.01 N 97.99 W\n50.01, -98");
  await button(page, "Add").click();
  await sees(page, "197.0 ac · 4 points");
  await sees(page, "The satellite picture needs signal");
  await saveAs(page, "Home Quarter");
  await expect(button(page, "Edit field")).toBeVisible();

  await phone.goOnline();
  await expect
    .poll(() => manager.list("fields"))
    .toMatchObject([{ boundary: squareField }]);
});

test("a walk drops poor fixes and survives the app being killed", async ({
  drawing: { phone, page },
}) => {
  const walkTo = async (east, north, expected, accuracyM = 4) => {
    const [lon, lat] = localPlane([HERE.lon, HERE.lat]).toLonLat([east, north]);
    await phone.setPosition({ lon, lat, accuracyM });
    await sees(page, expected);
  };
  await button(page, "Walk it").click();
  await walkTo(0, 0, "1 point");
  await walkTo(200, 0, "2 points");
  await walkTo(300, -90, "Wait here for a better fix", 60);
  await walkTo(400, 0, "3 points");
  await walkTo(400, 300, "4 points");

  await phone.restart();
  await button(page, "Add field").click();
  await sees(page, "4 points");
  await button(page, "Resume").click();
  await walkTo(0, 300, "5 points");
  await button(page, "Finish walk").click();
  await sees(page, "12.0 ha · 4 points");
  await saveAs(page, "Walked");
  await expect(button(page, "Edit field")).toBeVisible();

  await button(page, "Back").click();
  await button(page, "Add field").click();
  await sees(page, "0 points");
});

test("points are dragged, added and removed, and the hole is kept", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond", boundary: pondField }),
  );
  const { page } = await openApp(manager);
  await editField(page, "Mill Pond");
  await sees(page, "76.5 ha · 4 points");
  await handle(page, "Split side 2").click();
  await sees(page, "5 points");
  await handle(page, "Point 3").click();
  await button(page, "Remove").click();
  await expect(handle(page, "Point 5")).toBeHidden();

  await handle(page, "Point 1").hover();
  const { x, y } = await handle(page, "Point 1").boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 70, y - 40, { steps: 5 });
  await page.mouse.up();
  await sees(page, /^[56]\d\.\d ha · 4 points/);
  await button(page, "Save").click();

  await expect
    .poll(async () => (await manager.list("fields"))[0].areaHa)
    .toBeLessThan(70);
  const [outline, hole] = (await manager.list("fields"))[0].boundary
    .coordinates;
  expect(outline.slice(1, 4)).toEqual(pondField.coordinates[0].slice(1, 4));
  expect(hole).toEqual(pondField.coordinates[1]);
});

test("a new crop on a harvested field asks whether it is a second crop", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const { id } = await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  await manager.create("loads", loadValues(id, 9000));
  const { page } = await openApp(manager);
  await editField(page, "Mill Pond");
  await pickCrop(page, "Other crop…");
  await page.getByRole("textbox", { name: "Crop" }).fill("Buckwheat");
  await button(page, "Save").click();
  await button(page, /Second crop/).click();
  await expect
    .poll(async () => (await manager.list("seasons")).map(({ crop }) => crop))
    .toEqual(["Corn", "Buckwheat"]);
});

test("a field is deleted only after confirmation", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  await manager.create("fields", fieldValues({ name: "Mill Pond" }));
  const { page } = await openApp(manager);
  const deletedAt = async () => (await manager.list("fields"))[0].deletedAt;
  await editField(page, "Mill Pond");
  await button(page, "Delete").click();
  await button(page, "Cancel").click();
  expect(await deletedAt()).toBeNull();

  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await sees(page, "Add your first field");
  await expect.poll(deletedAt).not.toBeNull();
});

test("an import previews the shapes, names the bad one and saves those ticked", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  await manager.create("fields", fieldValues({ name: "Home" }));
  const phone = await openApp(manager);
  const { page } = phone;
  const choose = (text) =>
    phone.pickFiles(
      [
        {
          name: "farm.geojson",
          mimeType: "application/json",
          buffer: Buffer.from(text),
        },
      ],
      () => button(page, "Choose a file").click(),
    );
  await button(page, /^Import/).click();
  await choose(geoJson({ A: polygon(ring(652000, 6862000, 652100, 6862100)) }));
  await sees(page, /another coordinate system/);

  const [a, b, c, d] = squareField.coordinates[0];
  await choose(
    geoJson({
      "Mill <b>Pond</b>": pondField,
      Twist: polygon([a, c, b, d]),
      Rented: squareField,
      Home: squareField,
    }),
  );
  await sees(page, "76.5 ha · 1 hole");
  await sees(page, "The boundary crosses itself.");
  await expect(
    page.getByRole("checkbox", { name: "Home (2)" }),
  ).not.toBeChecked();
  await page.getByRole("checkbox", { name: "Rented" }).click();
  await pickCrop(page, "Oats");
  await button(page, "Import 1 field").click();

  await sees(page, "Oats · 76.5 ha");
  await expect
    .poll(async () =>
      (await manager.list("fields")).map(({ name }) => name).sort(),
    )
    .toEqual(["Home", "Mill <b>Pond</b>"]);
});
