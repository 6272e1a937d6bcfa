import sharp from "sharp";
import { expect, test } from "vitest";
import { BASE_EXTENT, BASE_MAX_ZOOM } from "./baseTile";
import { cutTiles } from "./cutTiles";

const tiles = cutTiles();

const isLand = async (lon, lat, z) => {
  const x = ((lon + 180) / 360) * 2 ** z;
  const y =
    ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
  const { land = "" } = tiles[`${z}/${Math.floor(x)}/${Math.floor(y)}`] ?? {};
  const spot = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1" viewBox="${(x % 1) * BASE_EXTENT} ${(y % 1) * BASE_EXTENT} 1 1"><path fill-rule="evenodd" d="${land}"/></svg>`;
  return (await sharp(Buffer.from(spot)).raw().toBuffer())[3] > 0;
};

test.each([
  ["Manitoba", -98, 50, true],
  ["Ukraine", 32, 49, true],
  ["New South Wales", 148, -32, true],
  ["Chukotka, east of the antimeridian", -177, 67, true],
  ["Antarctica", 20, -80, true],
  ["the Atlantic, level with Chukotka", -5, 67, false],
  ["the Atlantic, level with Fiji", -20, -16.5, false],
  ["the Caspian Sea", 51, 39, false],
])(
  "%s is rightly land or sea at the first and last zoom",
  async (_, lon, lat, land) => {
    for (const z of [0, BASE_MAX_ZOOM])
      expect(await isLand(lon, lat, z)).toBe(land);
  },
);
