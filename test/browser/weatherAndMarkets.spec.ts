import { HOUR_MS } from "@fencerow/core/units/dates";
import { sprayObstacles } from "@fencerow/core/weather/spray";
import { fieldValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import type { BrowserTestServer } from "./support/servers";
import { openTab } from "./support/steps";

const farmWithField = async (server: BrowserTestServer, settings = {}) => {
  const manager = await server.newManager(settings);
  return {
    manager,
    field: await manager.create("fields", fieldValues({ name: "Mill Pond" })),
  };
};

const openWeather = async (page: Page) => {
  await page.getByRole("button", { name: /Mill Pond/ }).click();
  await page.getByRole("button", { name: "Weather", exact: true }).click();
};

const openMarkets = async (page: Page) => {
  await openTab(page, "More");
  await page.getByRole("button", { name: /Markets/ }).click();
};

const rowsOf = (page: Page, table: string) =>
  page.getByRole("table", { name: table }).getByRole("rowheader");

// Early in an hour, so that none ends while a test counts them.
test.beforeEach(({ server }) =>
  server.clock.advance(HOUR_MS - (Date.now() % HOUR_MS) + 60_000),
);

test("an operator sees 48 hours, 7 days, the spray strip and the radar in the farm's units", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server, { units: "imperial" });
  const { current, hourly } = await manager.ok(
    "GET",
    `/fields/${field.id}/weather`,
  );
  const { page } = await openApp(await server.join(manager, "operator"));
  await openWeather(page);

  await expect(
    page.getByText(`${Math.round(current.temperatureC * 1.8 + 32)} °F`, {
      exact: true,
    }),
  ).toBeVisible();
  await expect(
    page.getByText("wind of 1.9 to 9.3 mph, 41 to 82 °F"),
  ).toBeVisible();
  await expect(rowsOf(page, "Hourly")).toHaveCount(48);
  await expect(rowsOf(page, "Daily")).toHaveCount(7);

  const greenHours = hourly.filter(
    (hour) => sprayObstacles(hour).length === 0,
  ).length;
  await expect(page.getByRole("img", { name: "good to spray" })).toHaveCount(
    greenHours,
  );
  await expect(
    page.getByRole("img", { name: /don't spray, (calm|windy|rain|cold|hot)/ }),
  ).toHaveCount(48 - greenHours);
  const radar = page.frameLocator('iframe[title="Rain radar"]');
  await expect(
    radar.locator('img[src^="data:image/png"]').first(),
  ).toBeAttached();
  const LAND = "223,227,214,255";
  await expect
    .poll(() =>
      radar
        .locator(".base canvas")
        .evaluateAll((tiles: HTMLCanvasElement[]) =>
          tiles.map((tile) =>
            tile.getContext("2d")!.getImageData(99, 99, 1, 1).data.join(),
          ),
        ),
    )
    .toContain(LAND);
  await expect(page.getByText(/Stale/)).toHaveCount(0);
});

test("offline, cached weather shows with a stale banner", async ({
  server,
  openApp,
}) => {
  const { manager } = await farmWithField(server);
  const { page, goOffline, goOnline, restart } = await openApp(manager);
  await openWeather(page);
  await expect(rowsOf(page, "Hourly")).toHaveCount(48);
  const hours = await page.getByRole("table", { name: "Hourly" }).textContent();

  await goOffline();
  await restart();
  await openWeather(page);
  await expect(
    page.getByText(/Stale forecast, from (just now|\d+ min ago)/),
  ).toBeVisible();
  await expect(page.getByRole("table", { name: "Hourly" })).toHaveText(hours!);
  await expect(page.getByText("Radar needs signal.")).toBeVisible();

  await goOnline();
  await expect(page.getByText(/Stale forecast/)).toBeHidden();
});

test("when the feed fails the old forecast stays, with its age and without the hours that have passed", async ({
  server,
  openApp,
}) => {
  const { manager, field } = await farmWithField(server);
  await manager.ok("GET", `/fields/${field.id}/weather`);
  server.setSwitches({ weather: false });
  server.clock.advance(3.1 * HOUR_MS);
  const { page } = await openApp(manager);
  await openWeather(page);

  const banner = page
    .getByRole("status")
    .filter({ hasText: "Stale forecast, from 3 h ago" });
  await expect(banner).toBeVisible();
  await expect(rowsOf(page, "Hourly")).toHaveCount(45);
  await expect(page.getByText("The radar didn't load")).toBeVisible();

  server.setSwitches({ weather: true });
  await banner.getByRole("button", { name: "Retry" }).click();
  await expect(rowsOf(page, "Hourly")).toHaveCount(48);
  await expect(banner).toBeHidden();
});

test("markets show prices and sparklines, label an old quote, and keep a pin first", async ({
  server,
  openApp,
}) => {
  const manager = await server.newManager();
  const { items } = await manager.ok("GET", "/markets");
  const { page, goOffline, restart } = await openApp(manager);
  await openMarkets(page);

  const canola = items.find(({ name }) => name === "Canola");
  await expect(
    page.getByText(`${canola.price.toFixed(2)} CAD/t`),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: /over 30 days: [\d.]+ to/ }),
  ).toHaveCount(items.length);
  await expect(page.getByText("Delayed").locator("../..")).toContainText(
    "Rough rice",
  );

  await page.getByRole("button", { name: "Pin Wheat" }).click();
  await expect(page.getByRole("button", { name: "Unpin Wheat" })).toBeVisible();
  await goOffline();
  await restart();
  await openMarkets(page);
  await expect(page.getByText(/Stale prices/)).toBeVisible();
  await expect(
    page.getByRole("button", { name: /pin /i }).first(),
  ).toHaveAccessibleName("Unpin Wheat");
});

test.describe("on a server with no feeds", () => {
  test.use({ feeds: { weather: null, radar: null, markets: null } });

  test("Weather and Markets say that they are not set up", async ({
    server,
    openApp,
  }) => {
    const { manager } = await farmWithField(server);
    const { page, restart } = await openApp(manager);
    await openWeather(page);
    await expect(
      page.getByText("This server has no weather feed."),
    ).toBeVisible();
    await restart();
    await openMarkets(page);
    await expect(
      page.getByText("This server has no markets feed."),
    ).toBeVisible();
  });
});
