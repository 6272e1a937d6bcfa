import type { Pixels } from "@fencerow/core/grid/paint";
import { randomLcg } from "d3-random";
import sharp from "sharp";

/**
 * A JPEG of leaves under a band of sky, grainy enough to compress as badly as a real one.
 * `sideways` stores it as a camera held upright does: on its side, with EXIF saying so.
 */
export const cropPhoto = async (
  width: number,
  height: number,
  { seed = 1, sideways = false } = {},
) => {
  const random = randomLcg(seed);
  const leaves = Array.from({ length: 500 }, () => {
    const place = `${random() * width} ${(0.24 + random() * 0.8) * height}`;
    const colour = `hsl(${70 + random() * 50},50%,${18 + random() * 34}%)`;
    return `<ellipse rx="${width / 14}" ry="${width / 90}" fill="${colour}" transform="translate(${place}) rotate(${random() * 180})"/>`;
  });
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" opacity="0.85">
    <rect width="100%" height="100%" fill="#3b3020"/><rect width="100%" height="25%" fill="#70b0ff"/>${leaves.join("")}</svg>`;
  const grain = new Uint8Array(width * height * 3).map(() => random() * 256);
  const upright = await sharp(grain, { raw: { width, height, channels: 3 } })
    .composite([{ input: Buffer.from(drawing) }])
    .jpeg()
    .toBuffer();
  return sideways
    ? sharp(upright)
        .rotate(270)
        .withExif({ IFD0: { Make: "Pocket camera" } })
        .withMetadata({ orientation: 6 })
        .toBuffer()
    : upright;
};

/** Whether a picture read from a PDF has its sky along the whole top, and none at the bottom. */
export const isUpright = ({ data, width, height }: Pixels) => {
  const channels = data.length / (width * height);
  const isSky = (x: number, y: number) =>
    data[
      (Math.floor(y * height) * width + Math.floor(x * width)) * channels + 2
    ]! > 190;
  return isSky(0.05, 0.03) && isSky(0.95, 0.03) && !isSky(0.5, 0.95);
};
