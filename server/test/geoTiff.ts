import { deflateSync } from "node:zlib";
import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";

type Pixels = Uint8Array | Uint16Array;

const TIFF_TYPES: Record<string, number> = {
  Uint16Array: 3,
  Uint32Array: 4,
  Float64Array: 12,
};

const packTiles = (
  values: Pixels,
  { width, height }: SceneWindow,
  size: number,
) => {
  const Tile = values instanceof Uint8Array ? Uint8Array : Uint16Array;
  const tiles = [];
  for (let top = 0; top < height; top += size) {
    for (let left = 0; left < width; left += size) {
      const tile = new Tile(size * size);
      for (let row = 0; row < Math.min(size, height - top); row++) {
        const start = (top + row) * width + left;
        for (let column = 0; column < Math.min(size, width - left); column++) {
          tile[row * size + column] =
            values[start + column]! -
            (column ? values[start + column - 1]! : 0);
        }
      }
      tiles.push(deflateSync(tile));
    }
  }
  return tiles;
};

/** One 8- or 16-bit band as Sentinel-2 mirrors store it: header first, tiled, deflated, with a predictor. */
export const writeGeoTiff = (
  values: Pixels,
  window: SceneWindow,
  tileSize = 64,
): Buffer => {
  const { epsg, west, north, cellM, width, height } = window;
  const tiles = packTiles(values, window, tileSize);
  const tileOffsets = new Uint32Array(tiles.length);
  const geoKeys = [
    [1, 1, 0, 3],
    [1024, 0, 1, 1],
    [1025, 0, 1, 1],
    [3072, 0, 1, epsg],
  ];
  const tags: [number, Uint16Array | Uint32Array | Float64Array][] = [
    [256, Uint32Array.of(width)],
    [257, Uint32Array.of(height)],
    [258, Uint16Array.of(8 * values.BYTES_PER_ELEMENT)],
    [259, Uint16Array.of(8)],
    [262, Uint16Array.of(1)],
    [277, Uint16Array.of(1)],
    [317, Uint16Array.of(2)],
    [322, Uint16Array.of(tileSize)],
    [323, Uint16Array.of(tileSize)],
    [324, tileOffsets],
    [325, Uint32Array.from(tiles, (tile) => tile.length)],
    [33550, Float64Array.of(cellM, cellM, 0)],
    [33922, Float64Array.of(0, 0, 0, west, north, 0)],
    [34735, Uint16Array.from(geoKeys.flat())],
  ];

  let spill = 14 + 12 * tags.length;
  const header = Buffer.alloc(
    tags.reduce((size, [, data]) => size + data.byteLength, spill),
  );
  tiles.reduce((offset, tile, index) => {
    tileOffsets[index] = offset;
    return offset + tile.length;
  }, header.length);

  header.write("II*\0\x08", "latin1");
  header.writeUInt16LE(tags.length, 8);
  tags.forEach(([tag, data], index) => {
    const entry = 10 + 12 * index;
    header.writeUInt16LE(tag, entry);
    header.writeUInt16LE(TIFF_TYPES[data.constructor.name]!, entry + 2);
    header.writeUInt32LE(data.length, entry + 4);
    const bytes = Buffer.from(data.buffer);
    if (bytes.length <= 4) return bytes.copy(header, entry + 8);
    header.writeUInt32LE(spill, entry + 8);
    spill += bytes.copy(header, spill);
  });
  return Buffer.concat([header, ...tiles]);
};
