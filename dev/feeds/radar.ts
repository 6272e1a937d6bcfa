import type { RadarFeed } from "@fencerow/server/weather/feed";
import sharp from "sharp";
import { RAINS_FROM, wetnessAt } from "./weather";

const SIZE = 256;
const WETNESS_PER_COLOUR = 0.09;
const COLOURS = [
  0x9be59bff, 0x4cbf5aff, 0x1e8f3aff, 0xf5e13cff, 0xf59a23ff, 0xd92b2bff,
];

/** Draws the same rain that the stand-in forecast tells of. */
export const standInRadar = (now: () => Date): RadarFeed => ({
  tile: ({ z, x, y }) => {
    const ms = now().getTime();
    const pixels = Buffer.alloc(SIZE * SIZE * 4);
    for (let row = 0; row < SIZE; row++) {
      const lat =
        (Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + row / SIZE)) / 2 ** z))) *
          180) /
        Math.PI;
      for (let column = 0; column < SIZE; column++) {
        const lon = ((x + column / SIZE) / 2 ** z) * 360 - 180;
        const level = Math.floor(
          (wetnessAt(lon, lat, ms) - RAINS_FROM) / WETNESS_PER_COLOUR,
        );
        pixels.writeUInt32BE(
          COLOURS[Math.min(level, COLOURS.length - 1)] ?? 0,
          (row * SIZE + column) * 4,
        );
      }
    }
    return sharp(pixels, { raw: { width: SIZE, height: SIZE, channels: 4 } })
      .png()
      .toBuffer();
  },
});
