import { readFileSync } from "node:fs";
import { innerPoint } from "@fencerow/core/geometry/innerPoint";
import { expect, test } from "./support/fixtures";
import * as accountLegs from "./support/tour/accountLegs";
import * as fieldLegs from "./support/tour/fieldLegs";
import { screenFaults } from "./support/tour/screenFaults";
import { goTo } from "./support/tour/stops";
import * as workLegs from "./support/tour/workLegs";

const TOUR = { ...accountLegs, ...fieldLegs, ...workLegs };

// One worker, so that the demo farm is seeded once.
test.describe.configure({ mode: "default", timeout: 300_000 });

test("the tour stops at every route", () => {
  const routes = readFileSync(
    new URL("../../app/types/navigation.ts", import.meta.url),
    "utf8",
  ).match(/(?<=^ {2})[A-Z]\w+(?=:)/gm)!;
  const visited = Object.values(TOUR).flatMap(({ stops }) =>
    stops.map(({ name }) => name.split(":")[0]),
  );

  expect(routes).toContain("FieldDetail");
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

test("each kind of fault is noticed on a bad page", async ({ page }) => {
  await page.setContent(`<div id="root">
    <button></button>
    <p style="color: #ccc">in_progress since 2026-03-12, NaN ha</p>
    <p style="white-space: nowrap">${"A long name ".repeat(9)}</p>
  </div>`);
  const faults = (await screenFaults(page)).join("\n");

  for (const fault of [
    "color-contrast",
    "has no name",
    "is only",
    "runs off the side",
    "is clipped",
    "an enum value",
    "an ISO date",
    "a missing value",
  ])
    expect(faults).toContain(fault);
});

for (const [leg, { role, stops }] of Object.entries(TOUR)) {
  test(`the demo farm's screens are accessible, fit a small phone and show no raw value: ${leg}`, async ({
    demo,
    openDemo,
    openOn,
  }) => {
    const fields = await (await demo.as("manager")).list("fields");
    const [lon, lat] = innerPoint(
      fields.find(({ name }) => name === "Slough Quarter")!.boundary,
    );
    const options = { width: 360, position: { lon, lat } };
    const phone = await (role
      ? openDemo(role, options)
      : openOn(demo, undefined, options));

    for (const stop of stops) {
      await test.step(stop.name, async () => {
        await goTo(stop, phone, demo);
        expect.soft(await screenFaults(phone.page), stop.name).toEqual([]);
      });
    }
  });
}
