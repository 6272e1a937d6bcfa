import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import type { TypedArray } from "geotiff";
import { LRUCache } from "lru-cache";
import type { Download } from "../../feeds/download";
import { copyBlock, locate } from "./cutting";
import type { BandFile } from "./items";
import { type Level, openRasterFile, type RasterFile } from "./rasterFile";

const TILE_CACHE_BYTES = 192 * 2 ** 20;
const FILE_CACHE_BYTES = 96 * 2 ** 20;
const KEEP = {
  ttl: 10 * MINUTE_MS,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
};

export interface BandReader {
  open: (band: BandFile) => Promise<RasterFile>;
  read: (
    band: BandFile,
    window: SceneWindow,
  ) => Promise<Uint16Array<ArrayBuffer>>;
  forget: () => void;
}

/** Reads windows of band files. Neighbouring fields share tiles, so decoded ones are kept for a while. */
export const createBandReader = (download: Download): BandReader => {
  const files = new LRUCache<string, RasterFile>({
    ...KEEP,
    maxSize: FILE_CACHE_BYTES,
    sizeCalculation: (file) => file.heldBytes,
    fetchMethod: (href) => openRasterFile(download, new URL(href)),
  });
  const tiles = new LRUCache<string, TypedArray, () => Promise<TypedArray>>({
    ...KEEP,
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (tile) => tile.byteLength + 1,
    fetchMethod: (_key, _stale, { context: load }) => load(),
  });

  const open = (band: BandFile) => files.forceFetch(band.href);
  const tileAt = (level: Level, column: number, row: number) =>
    tiles.forceFetch(`${level.key} ${column} ${row}`, {
      context: () => level.readTile(column, row),
    });

  return {
    open,
    read: async (band, window) => {
      const file = await open(band);
      const noData = band.noData ?? file.noData ?? 0;
      const { level, ...runs } = locate(file, window);
      const blocks = await Promise.all(
        runs.down.flatMap((down) =>
          runs.across.map(async (across) => ({
            across,
            down,
            tileWidth: level.tileWidth,
            tile: await tileAt(level, across.tile, down.tile),
          })),
        ),
      );
      const { width, height } = window;
      const values = new Uint16Array(width * height);
      for (const block of blocks) copyBlock(block, band, noData, values, width);
      return values;
    },
    forget: () => {
      files.clear();
      tiles.clear();
    },
  };
};
