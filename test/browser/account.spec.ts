import { newEmail } from "@fencerow/server/test/accounts";
import { fieldValues } from "@fencerow/server/test/values";
import { expect, test } from "./support/fixtures";
import { openFromMore, openTab, signIn, tap } from "./support/steps";

test("a new account creates a farm: Fields is empty and Team shows a join code", async ({
  server,
  openApp,
}) => {
  const email = newEmail();
  const { page } = await openApp(null, { timezoneId: "America/Regina" });
  await signIn(page, server, email);
  await tap(page, "Create farm");
  await page.getByLabel("Farm name").fill("Birch Creek");
  await page.getByRole("radio", { name: "Imperial" }).click();
  await page.getByLabel("Your name").fill("Farm manager");
  await tap(page, "Create farm");

  await expect(page.getByText("Add your first field")).toBeVisible();
  const farm = await (await server.signUp(email)).ok("GET", "/farm");
  expect(farm).toMatchObject({ units: "imperial", timeZone: "America/Regina" });
  await openFromMore(page, "Team");
  await expect(page.getByText(farm.joinCode)).toBeVisible();
});

test("a wrong sign-in code is refused, and a new one works", async ({
  server,
  openApp,
}) => {
  const email = newEmail();
  const { page } = await openApp(null);
  await page.getByLabel("Email").fill(email);
  await tap(page, "Send code");
  const code = page.getByRole("textbox", { name: "Code" });
  await code.waitFor();
  await code.fill(server.codeFor(email) === "000000" ? "111111" : "000000");
  await tap(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("wrong or has expired");

  await tap(page, "Send a new code");
  await expect(code).toBeEmpty();
  await code.fill(server.codeFor(email)!);
  await code.press("Enter");
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test("a scout joins by code, in any case, and gets a scout's tabs and menu", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const { page } = await openApp(await server.signUp());
  await tap(page, "Join farm");
  await page.getByLabel("Join code").fill("000000");
  await page.getByRole("radio", { name: "Scout" }).click();
  await page.getByLabel("Your name").fill("Scout");
  await tap(page, "Join farm");
  await expect(page.getByRole("alert")).toContainText(
    "No farm has that join code",
  );

  await page.getByLabel("Join code").fill(manager.farm.joinCode!.toLowerCase());
  await tap(page, "Join farm");
  await expect(page.getByRole("tab")).toHaveText([
    /Fields/,
    /Scouting/,
    /More/,
  ]);
  await openTab(page, "More");
  await expect(page.getByRole("button", { name: "Unsent work" })).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Team|Markets|Farm settings/ }),
  ).toHaveCount(0);
});

test("a new role and a removal reach the member's phone at once", async ({
  server,
  openApp,
}) => {
  const { manager, scout } = await server.newTeam();
  await manager.create("fields", fieldValues({ name: "Mill Pond" }));
  const { page: theirs } = await openApp(scout);
  await expect(theirs.getByText("Mill Pond")).toBeVisible();
  const { page } = await openApp(manager);
  await openFromMore(page, "Team");

  await tap(page, /^Scout/);
  await page.getByRole("radio", { name: "Operator" }).click();
  await tap(page, "Save");
  await expect(theirs.getByRole("tab", { name: "In-Cab" })).toBeVisible();

  await tap(page, /^Scout/);
  await tap(page, "Remove from farm");
  await tap(page, "Remove");
  await expect(theirs.getByText("A manager removed you")).toBeVisible();
  await expect(page.getByText("2 members")).toBeVisible();
  await expect(page.getByText(manager.farm.joinCode!)).toHaveCount(0);

  await tap(page, /^Farm manager/);
  await expect(page.getByText("A farm needs a manager")).toBeVisible();
});

test("a renewed join code is the one that is shared", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const { page, catchShare } = await openApp(manager);
  await openFromMore(page, "Team");
  await tap(page, "Renew");
  await tap(page.getByRole("dialog"), "Renew");
  await expect(page.getByText(manager.farm.joinCode!)).toHaveCount(0);

  const { text } = await catchShare(() => tap(page, "Share"));
  expect(text).toContain((await manager.ok("GET", "/farm")).joinCode);
});

test("farm settings change the units, the time zone and a crop's standard moisture", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  await manager.create("fields", fieldValues({ crop: "No. 2 peas" }));
  const { page } = await openApp(manager);
  await openFromMore(page, "Farm settings");
  await page.getByRole("radio", { name: "Imperial" }).click();
  await tap(page, /^Time zone/);
  await page.getByLabel("Search time zones").fill("saskatoon");
  await tap(page, /^Regina/);
  await page.getByLabel("No. 2 peas, %").fill("160");
  await tap(page, "Save");
  await expect(page.getByText("Moisture runs from 0 to 40%.")).toBeVisible();

  await page.getByLabel("No. 2 peas, %").fill("16");
  await tap(page, "Save");
  await expect(page.getByText("Imperial units")).toBeVisible();
  await expect
    .poll(() => manager.ok("GET", "/farm"))
    .toMatchObject({
      units: "imperial",
      timeZone: "America/Regina",
      standardMoisture: { "no. 2 peas": 16 },
    });
});
