import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import type { TypedArray } from "geotiff";
import { LRUCache } from "lru-cache";
import type { Download } from "../../feeds/download";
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
  read: (band: BandFile, window: SceneWindow) => Promise<Float32Array>;
}

/** A run of a window's columns, or of its rows, that falls in one tile. */
interface Run {
  tile: number;
  start: number;
  /** For each cell of the run, the pixel of the tile under its centre. */
  pixels: number[];
}

const runsAlong = (
  cells: number,
  firstEdge: number,
  pixelsPerCell: number,
  pixels: number,
  tileSize: number,
): Run[] => {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (let cell = 0; cell < cells; cell++) {
    const pixel = Math.floor(firstEdge + (cell + 0.5) * pixelsPerCell);
    if (!(pixel >= 0 && pixel < pixels)) continue;
    const tile = Math.floor(pixel / tileSize);
    if (run?.tile !== tile)
      runs.push((run = { tile, start: cell, pixels: [] }));
    run.pixels.push((pixel - tile * tileSize) | 0);
  }
  return runs;
};

const locate = ({ lattice, levels }: RasterFile, window: SceneWindow) => {
  const widthM = levels[0].width * lattice.cellM;
  const heightM = levels[0].height * lattice.cellM;
  const level =
    levels.findLast(({ width }) => widthM / width <= window.cellM * 1.1) ??
    levels[0];
  const perEastM = level.width / widthM;
  const perSouthM = level.height / heightM;
  return {
    level,
    across: runsAlong(
      window.width,
      (window.west - lattice.west) * perEastM,
      window.cellM * perEastM,
      level.width,
      level.tileWidth,
    ),
    down: runsAlong(
      window.height,
      (lattice.north - window.north) * perSouthM,
      window.cellM * perSouthM,
      level.height,
      level.tileHeight,
    ),
  };
};

const copyBlock = (
  tile: TypedArray,
  tileWidth: number,
  { start: left, pixels: columns }: Run,
  { start: top, pixels: rows }: Run,
  { scale, offset }: BandFile,
  noData: number,
  values: Float32Array,
  width: number,
): void => {
  for (let row = 0; row < rows.length; row++) {
    const from = (rows[row]! * tileWidth) | 0;
    const to = ((top + row) * width + left) | 0;
    // A coarser band, as the scene classes are, repeats its rows.
    if (row > 0 && rows[row] === rows[row - 1]) {
      values.copyWithin(to, to - width, to - width + columns.length);
      continue;
    }
    for (let column = 0; column < columns.length; column++) {
      const stored = tile[from + columns[column]!]!;
      if (stored !== noData) values[to + column] = stored * scale + offset;
    }
  }
};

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

  const open = (band: BandFile) => files.forceFetch(band.url.href);
  const tileAt = (level: Level, column: number, row: number) =>
    tiles.forceFetch(`${level.key} ${column} ${row}`, {
      context: () => level.readTile(column, row),
    });

  return {
    open,
    read: async (band, window) => {
      const file = await open(band);
      const noData = band.noData ?? file.noData ?? 0;
      const { level, across, down } = locate(file, window);
      const blocks = await Promise.all(
        down.flatMap((rows) =>
          across.map(async (columns) => ({
            rows,
            columns,
            tile: await tileAt(level, columns.tile, rows.tile),
          })),
        ),
      );
      const { width, height } = window;
      const values = new Float32Array(width * height).fill(NaN);
      for (const { tile, columns, rows } of blocks)
        copyBlock(
          tile,
          level.tileWidth,
          columns,
          rows,
          band,
          noData,
          values,
          width,
        );
      return values;
    },
  };
};
