import { tileAddress } from "@fencerow/core/weather/radar";
import sharp from "sharp";
import { feedReader } from "../feeds/feedReader";
import type { RadarFeed } from "./feed";

const LARGEST_TILE_PIXELS = 1024 * 1024;

/** `template` is an address with `{z}`, `{x}` and `{y}` in its path or query. */
export const createRadarFeed = (
  template: string,
  timeoutMs?: number,
): RadarFeed => {
  const read = feedReader(template, timeoutMs);
  return {
    // Redrawing it means that only a picture ever reaches a phone.
    tile: async (tile) =>
      sharp(await read(new URL(tileAddress(template, tile))), {
        limitInputPixels: LARGEST_TILE_PIXELS,
      })
        .png()
        .toBuffer(),
  };
};
