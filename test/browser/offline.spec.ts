import { SERVER_TIME_HEADER } from "@fencerow/core/api/envelopes";
import { DAY_MS } from "@fencerow/core/units/dates";
import {
  binValues,
  fieldValues,
  loadValues,
} from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { expect, test as base } from "./support/fixtures";
import type { BrowserTestServer } from "./support/servers";
import { openFromMore, pick, signIn, tap } from "./support/steps";

const newFarm = async (server: BrowserTestServer) => {
  const manager = await server.newManager();
  const field = await manager.create(
    "fields",
    fieldValues({ name: "Mill Pond" }),
  );
  const bin = await manager.create("bins", binValues({ name: "North bin" }));
  return { manager, field, bin };
};

const awaitFirstSync = async (page: Page) => {
  await openFromMore(page, "Unsent work");
  await expect(page.getByText("Last full sync")).toBeVisible();
  await tap(page, "Back");
};

const saveTwoTonnes = async (page: Page) => {
  await tap(page, "Menu");
  await tap(page, "Add load");
  await pick(page, { Field: "Mill Pond", Bin: "North bin" });
  await page.getByLabel("Gross, kg").fill("14000");
  await page.getByLabel("Tare, kg").fill("12000");
  await tap(page, "Save");
  await expect(
    page.getByRole("button", { name: "1 waiting" }).first(),
  ).toBeVisible();
};

const test = base.extend({
  /** A phone with no signal, holding two tonnes for a bin that meanwhile has room for one. */
  overfilling: async ({ server, openApp }, provide) => {
    const { manager, field, bin } = await newFarm(server);
    const { page, goOffline, goOnline } = await openApp(manager);
    await awaitFirstSync(page);
    await goOffline();
    await manager.create(
      "loads",
      loadValues(field.id, 9000, { binId: bin.id }),
    );
    await saveTwoTonnes(page);
    await provide({ manager, page, goOnline });
  },
});

test("with no server the app opens signed in, takes work, and sends it when the server is back", async ({
  server,
  openApp,
}) => {
  const { manager } = await newFarm(server);
  const { page, setServerReachable, restart } = await openApp(manager);
  await awaitFirstSync(page);

  // As it starts, the page would restore the link to match its signal switch.
  await page.route("**/signal", (route) => route.fulfill({ json: {} }));
  setServerReachable(false);
  await restart();
  const strip = page.getByRole("status").filter({ hasText: /^Offline/ });
  await expect(page.getByText("Mill Pond")).toBeVisible();
  await expect(strip).toBeVisible();
  await saveTwoTonnes(page);

  setServerReachable(true);
  await expect
    .poll(() => manager.list("loads"), { timeout: 60_000 })
    .toHaveLength(1);
  await expect(strip).toHaveCount(0);
});

test("a load refused after its form closed reopens from Unsent work", async ({
  overfilling: { manager, page, goOnline },
}) => {
  await openFromMore(page, "Unsent work");
  await expect(
    page.getByText("2,000 kg · Mill Pond · North bin"),
  ).toBeVisible();

  await goOnline();
  await expect(page.getByRole("alert")).toContainText("over its capacity");
  await tap(page, "Correct");
  await expect(page.getByLabel("Gross, kg")).toHaveValue("14000");
  await page.getByLabel("Gross, kg").fill("13000");
  await tap(page, "Save");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect(await manager.list("bins")).toMatchObject([{ currentT: 10 }]);
});

test("a refused draft is discarded only after a question", async ({
  overfilling: { manager, page, goOnline },
}) => {
  await goOnline();

  await tap(page, "1 refused by the server");
  await tap(page, "Discard");
  await tap(page.getByRole("dialog"), "Discard");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect(await manager.list("loads")).toHaveLength(1);
});

test("a 401 opens Sign in, and waiting work goes out after signing in again", async ({
  server,
  openApp,
}) => {
  const { manager } = await newFarm(server);
  const { page, goOffline, goOnline } = await openApp(
    await server.signUp(manager.email),
  );
  await awaitFirstSync(page);
  await goOffline();
  await saveTwoTonnes(page);
  server.clock.advance(91 * DAY_MS);

  await goOnline();
  await expect(page.getByText("You were signed out")).toBeVisible();
  await signIn(page, server, manager.email);
  await expect(page.getByText("Mill Pond")).toBeVisible();
  const elsewhere = await server.signUp(manager.email);
  await expect.poll(() => elsewhere.list("loads")).toHaveLength(1);
});

test("a sync that the server fails says so, and the lists stay", async ({
  server,
  openApp,
}) => {
  const { manager } = await newFarm(server);
  const { page } = await openApp(manager);
  await expect(page.getByText("Mill Pond")).toBeVisible();
  await page.route(
    ({ pathname }) => pathname === "/fields",
    (route) =>
      route.fulfill({
        status: 500,
        headers: {
          [SERVER_TIME_HEADER]: server.clock.now().toISOString(),
          "access-control-expose-headers": SERVER_TIME_HEADER,
        },
      }),
  );
  await tap(page, "Sync now");

  await expect(
    page.getByRole("status").filter({ hasText: "The server couldn't answer" }),
  ).toBeVisible();
  await expect(page.getByText("Offline")).toBeHidden();
  await expect(page.getByText("Mill Pond")).toBeVisible();
});

test("Sign out warns of unsent work and keeps it", async ({
  server,
  openApp,
}) => {
  const { manager } = await newFarm(server);
  const { page, goOffline, goOnline } = await openApp(manager);
  await awaitFirstSync(page);
  await goOffline();
  await saveTwoTonnes(page);
  await tap(page, "Sign out");
  await tap(
    page.getByRole("dialog", { name: "Sign out with unsent work?" }),
    "Sign out",
  );
  await expect(page.getByLabel("Email")).toBeVisible();

  await goOnline();
  await signIn(page, server, manager.email);
  await expect.poll(() => manager.list("loads")).toHaveLength(1);
});
