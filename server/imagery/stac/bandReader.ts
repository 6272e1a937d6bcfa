import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import type { TypedArray } from "geotiff";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Download } from "../../feeds/download";
import { release } from "../../threads/release";
import { type Block, blocksOf, copyBlock } from "./cutting";
import { inflatingCaughtUp } from "./deflate";
import type { BandFile } from "./items";
import { openRasterFile, type RasterFile } from "./rasterFile";

/** Two rows of tiles across a large farm, in every band. */
const TILE_CACHE_BYTES = 96 * 2 ** 20;
const FILE_CACHE_BYTES = 96 * 2 ** 20;
const REQUESTS_AT_ONCE = 12;
const KEEP = {
  ttl: 10 * MINUTE_MS,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
};

/** One window of several bands, each after the other. A bad tile spoils only the windows that cross it. */
interface Cut {
  window: SceneWindow;
  values: Uint16Array<ArrayBuffer>;
  fault?: unknown;
}

interface Part {
  block: Block;
  cut: Cut;
}

const tileKey = ({ level, across, down }: Block): string =>
  `${level.key} ${across.tile} ${down.tile}`;

export interface BandReader {
  open: (band: BandFile) => Promise<RasterFile>;
  read: (bands: BandFile[], windows: readonly SceneWindow[]) => Promise<Cut[]>;
  forget: () => void;
}

const partsByTile = (file: RasterFile, cuts: Cut[]): Part[][] => {
  const byTile = new Map<string, Part[]>();
  for (const cut of cuts) {
    for (const block of blocksOf(file, cut.window)) {
      const key = tileKey(block);
      if (!byTile.has(key)) byTile.set(key, []);
      byTile.get(key)!.push({ block, cut });
    }
  }
  return [...byTile.values()];
};

/** Reads windows of band files. Neighbouring fields share tiles, so decoded ones are kept for a while. */
export const createBandReader = (download: Download): BandReader => {
  // On a fast link, tiles would otherwise pile up waiting to be inflated.
  const requesting = pLimit(REQUESTS_AT_ONCE);
  const paced: Download = (url, request) =>
    requesting(() => inflatingCaughtUp().then(() => download(url, request)));

  const files = new LRUCache<string, RasterFile>({
    ...KEEP,
    maxSize: FILE_CACHE_BYTES,
    sizeCalculation: (file) => file.heldBytes,
    fetchMethod: (href) => openRasterFile(paced, new URL(href)),
  });
  const tiles = new LRUCache<string, TypedArray, () => Promise<TypedArray>>({
    ...KEEP,
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (tile) => tile.byteLength + 1,
    fetchMethod: (_key, _stale, { context: load }) => load(),
    // Not at once, since a read may be about to copy from it.
    dispose: (tile) => setImmediate(release, tile),
  });

  const open = (band: BandFile) => files.forceFetch(band.href);
  const tileOf = (block: Block) =>
    tiles.forceFetch(tileKey(block), {
      context: () => block.level.readTile(block.across.tile, block.down.tile),
    });

  const readBand = async (band: BandFile, bandAt: number, cuts: Cut[]) => {
    const file = await open(band);
    const noData = band.noData ?? file.noData ?? 0;
    const copyFromTile = async (parts: Part[]) => {
      try {
        const tile = await tileOf(parts[0]!.block);
        for (const { block, cut } of parts) {
          const { width, height } = cut.window;
          const values = cut.values.subarray(bandAt * width * height);
          copyBlock(tile, block, { values, width }, band, noData);
        }
      } catch (fault) {
        for (const { cut } of parts) cut.fault = fault;
      }
    };
    await Promise.all(partsByTile(file, cuts).map(copyFromTile));
  };

  return {
    open,
    read: async (bands, windows) => {
      const cuts = windows.map((window) => ({
        window,
        values: new Uint16Array(window.width * window.height * bands.length),
      }));
      await Promise.all(bands.map((band, at) => readBand(band, at, cuts)));
      return cuts;
    },
    forget: () => {
      files.clear();
      tiles.clear();
    },
  };
};
