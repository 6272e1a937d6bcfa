import { createStacFeed } from "@fencerow/server/imagery/stac/stacFeed";
import {
  evenScene,
  patchScene,
  pixelCentre,
  TILE_FIELD,
} from "@fencerow/server/test/scenes";
import { startStacServer } from "@fencerow/server/test/stacServer";
import { daysAgo, fieldValues } from "@fencerow/server/test/values";
import type { Page } from "@playwright/test";
import { test as base, expect } from "./fixtures";
import { button, choose, openTab, words } from "./steps";

export const standingAt = (column: number, row: number) => {
  const [lon, lat] = pixelCentre(column, row);
  return { lat, lon };
};
export const IN_THE_ZONE = standingAt(54, 52);

export const test = base.extend({
  catalogue: async ({ server }, provide) => {
    const catalogue = await startStacServer([]);
    server.setImagery(createStacFeed({ url: catalogue.url }));
    await provide(catalogue);
    await catalogue.close();
  },

  /** A team with one field. `raiseAlert` has the satellite see half a hectare of it fall by 0.18. */
  farm: async ({ server, catalogue }, provide) => {
    const team = await server.newTeam({ units: "metric" });
    const { manager } = team;
    const field = await manager.create(
      "fields",
      fieldValues({ name: "Mill Pond", boundary: TILE_FIELD.boundary }),
    );
    const imagery = `/fields/${field.id}/imagery`;
    await expect
      .poll(() => manager.ok("GET", imagery))
      .toMatchObject({ state: "ready" });
    const raiseAlert = async () => {
      catalogue.scenes.push(
        evenScene(daysAgo(7)),
        patchScene(daysAgo(2), 0.62),
      );
      await manager.ok("POST", `${imagery}/refresh`);
      await expect.poll(() => manager.list("alerts")).toHaveLength(1);
    };
    await provide({ ...team, field, raiseAlert });
  },
});

export const describeFinding = async (
  page: Page,
  note = "Lesions on the lower leaves",
) => {
  await choose(page, "Disease");
  await choose(page, "4");
  await page.getByRole("textbox", { name: "Note" }).fill(note);
};

export const takePhotos = async (page: Page, count: number) => {
  await button(page, "Camera").click();
  for (let taken = 1; taken <= count; taken++) {
    await button(page, "Take photo").click();
    await expect(words(page, `${taken} of 10 photos`)).toBeVisible();
  }
};

export const asJpegFile = (buffer: Buffer) => ({
  name: "photo.jpg",
  mimeType: "image/jpeg",
  buffer,
});

export const startObservation = async (page: Page) => {
  await openTab(page, "Scouting");
  await button(page, "New observation").click();
  await describeFinding(page);
};
