import type { Polygon } from "@fencerow/core/geometry/shapes";
import type { Grid } from "@fencerow/core/grid/grid";
import { paintGrid, type Pixels } from "@fencerow/core/grid/paint";
import type { ColourScale } from "@fencerow/core/grid/scales";
import crc32 from "crc-32";
import { strToU8, zlibSync } from "fflate";
import { toBase64 } from "../services/base64";

const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];

const bigEndian = (value: number): number[] =>
  [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

const joined = (parts: ArrayLike<number>[]): Uint8Array => {
  const bytes = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
};

const chunk = (type: string, data: ArrayLike<number>): Uint8Array => {
  const body = joined([strToU8(type, true), data]);
  return joined([bigEndian(data.length), body, bigEndian(crc32.buf(body))]);
};

// The PNG libraries need Node's streams or a Latin-1 decoder, and a phone has neither.
const encodePng = (
  { width, height, data }: Pixels,
  level: 0 | 1,
): Uint8Array => {
  const stride = width * 4;
  // Each row opens with its filter type, and 0 is none.
  const rows = new Uint8Array((stride + 1) * height);
  for (let row = 0; row < height; row++) {
    rows.set(
      data.subarray(row * stride, (row + 1) * stride),
      row * (stride + 1) + 1,
    );
  }
  return joined([
    PNG_SIGNATURE,
    chunk("IHDR", [
      ...bigEndian(width),
      ...bigEndian(height),
      ...EIGHT_BIT_RGBA,
    ]),
    chunk("IDAT", zlibSync(rows, { level })),
    chunk("IEND", []),
  ]);
};

/** A painted grid as a PNG data address, for thumbnails and reports. Stretch it over the grid's columns and rows. */
export const gridPicture = (
  grid: Grid,
  scale: ColourScale,
  boundary?: Polygon,
): string => {
  const pixels = paintGrid(grid, scale, boundary);
  // Deflating takes ten times as long as the rest. Only hatching, with many pixels a cell, is worth it.
  const png = encodePng(pixels, pixels.width > grid.width ? 1 : 0);
  return `data:image/png;base64,${toBase64(png)}`;
};
