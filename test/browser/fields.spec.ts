import { fieldValues } from "@fencerow/server/test/values";
import sharp from "sharp";
import { expect, PLACES, test } from "./support/mappedFarm";
import { probeMap, showLayer } from "./support/mapProbe";

test("an operator sees no Edit or Delete controls on Field Detail", async ({
  server,
  openApp,
}) => {
  const { manager, operator } = await server.newTeam();
  await manager.create("fields", fieldValues({ name: "Mill Pond" }));

  for (const [user, count] of [
    [manager, 1],
    [operator, 0],
  ] as const) {
    const { page } = await openApp(user);
    const row = page.getByRole("button", { name: "Mill Pond" });
    await expect(row).toContainText("Corn · 79.7 haNo clear image yetOK");
    await expect(page.getByRole("button", { name: "Add field" })).toHaveCount(
      count,
    );
    await row.click();
    await expect(
      page.getByRole("button", { name: "New observation" }),
    ).toBeVisible();
    await expect(
      page.getByRole("button", { name: /edit|delete/i }),
    ).toHaveCount(count);
    await expect(page.getByRole("button", { name: "New job" })).toHaveCount(
      count,
    );
  }
});

test("a list keeps its rows and its place under another screen, and catches up on return", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  for (let number = 1; number <= 40; number++)
    await manager.create("fields", fieldValues({ name: `Strip ${number}` }));
  const { page } = await openApp(manager);
  await page.getByRole("button", { name: "Strip 8" }).click();
  const { id } = (await manager.list("fields")).find(
    ({ name }) => name === "Strip 8",
  );
  await manager.ok("PATCH", `/fields/${id}`, { name: "Strip 8 east" });
  await expect(
    page.getByRole("heading", { name: "Strip 8 east" }),
  ).toBeVisible();
  await expect(page.getByText("Strip 8", { exact: true })).toHaveCount(1);
  await expect(page.getByText("Strip 40")).toHaveCount(0);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(
    page.getByRole("button", { name: "Strip 8 east" }),
  ).toBeInViewport();
});

test("Fields shows each field's index and alert, as a list and as a map", async ({
  mappedFarm,
  openApp,
}) => {
  const { operator, field } = await mappedFarm({}, "<i>Low</i> & wet");
  const { page } = await openApp(operator);
  const row = page.getByRole("button", { name: field.name });
  await expect(row).toContainText("Index down 0.40 on 0.50 haAlert");
  const thumbnailMiddle = async () => [
    ...(await sharp(await row.locator("svg").screenshot())
      .resize(9, 9)
      .extract({ left: 5, top: 5, width: 1, height: 1 })
      .removeAlpha()
      .raw()
      .toBuffer()),
  ];
  await expect
    .poll(thumbnailMiddle)
    .toEqual([47, 154, 85].map((channel) => expect.closeTo(channel, -1)));

  await page.getByRole("button", { name: "1 open alert" }).click();
  await expect(page.getByRole("heading", { name: "Scouting" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("radio", { name: "Map" }).click();
  const map = probeMap(page, "Farm map", field.boundary);
  await map.expectColour(PLACES.patch, "#f7f0a8");
  await expect(
    map.frame.getByRole("button", { name: `${field.name}, Alert` }),
  ).toContainText(field.name);
  await map.tap(PLACES.crop);
  await expect(page.getByRole("heading", { name: field.name })).toBeVisible();
});

test.describe("with no imagery feed", () => {
  test.use({ feeds: { imagery: null } });

  test("each empty layer says why", async ({ server, openApp }) => {
    const manager = await server.newManager();
    await manager.create("fields", fieldValues({ name: "Mill Pond" }));
    const { page } = await openApp(manager);
    await page.getByRole("button", { name: "Mill Pond" }).click();
    await expect(
      page.getByText("Satellite imagery is not set up"),
    ).toBeVisible();
    await showLayer(page, "Coverage");
    await expect(
      page.getByText("No machine has worked this field"),
    ).toBeVisible();
  });
});
