import {
  type LonLat,
  type Polygon,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

const channels = (hex: string) =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/**
 * Looks at a map as a person does, through the screen's own pixels. Places are found from where Leaflet drew
 * the field's outline, which owes nothing to the code that places the layers.
 */
export const probeMap = (page: Page, title: string, boundary: Polygon) => {
  const frameElement = page.locator(`iframe[title="${title}"]`);
  const frame = frameElement.contentFrame();
  const [west, south, east, north] = polygonBounds(boundary);

  const outlineBox = async () => {
    const measure = () =>
      frame
        .locator("path.outline")
        .first()
        .evaluate((path) => path.getBoundingClientRect().toJSON());
    await expect.poll(async () => (await measure()).width).toBeGreaterThan(50);
    return measure();
  };

  const pixelOf = async ([lon, lat]: LonLat) => {
    const box = await outlineBox();
    const origin = (await frameElement.boundingBox())!;
    return {
      x: origin.x + box.x + (box.width * (lon - west)) / (east - west),
      y: origin.y + box.y + (box.height * (north - lat)) / (north - south),
    };
  };

  const rgbAt = async (point: LonLat) => {
    const { x, y } = await pixelOf(point);
    const shot = await page.screenshot({
      clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
    });
    return [...(await sharp(shot).raw().toBuffer()).subarray(0, 3)];
  };

  return {
    frame,
    outlineBox,
    pixelOf,
    rgbAt,
    /** Within the step of a ramp. */
    expectColour: (point: LonLat, hex: string) =>
      expect
        .poll(() => rgbAt(point))
        .toEqual(channels(hex).map((channel) => expect.closeTo(channel, -1))),
    tap: async (point: LonLat) => {
      const { x, y } = await pixelOf(point);
      await page.mouse.click(x, y);
    },
  };
};

export const showLayer = (page: Page, name: string) =>
  page
    .getByRole("radiogroup", { name: "Layer", exact: true })
    .getByRole("radio", { name })
    .click();

/** The figures in a layer's row of the spot or region table. */
export const readingsOf = (page: Page, layer: string) =>
  page.getByRole("row", { name: new RegExp(`^${layer}`) }).getByRole("cell");

export const openFullMap = async (
  page: Page,
  field: { name: string; boundary: Polygon },
) => {
  await page.getByRole("button", { name: field.name }).click();
  await page.getByRole("button", { name: "Full-screen map" }).click();
  return probeMap(page, "Full-screen map", field.boundary);
};
