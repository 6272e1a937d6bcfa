import { HOUR_MS, MINUTE_MS } from "@fencerow/core/units/dates";
import { moveJob } from "@fencerow/server/test/machines";
import { pixelCentre, pixelCorner } from "@fencerow/server/test/scenes";
import { expect, passAlong, test } from "./support/mappedFarm";
import { openFullMap, readingsOf, showLayer } from "./support/mapProbe";

const COVERAGE = { once: "#4a9fe0", twice: "#ffb300", skipped: "#d81b3c" };
const VIRIDIS = { middle: "#21918c", high: "#fde725" };
const ROWS = [48, 78];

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
  const legend = page.getByRole("button", { name: "Covered once" });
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
    await map.pixelOf(pixelCorner(68, 78)).then(({ x, y }) => ({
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
