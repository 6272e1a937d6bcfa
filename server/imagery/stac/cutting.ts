import { toBandValue, UNSEEN } from "@fencerow/core/imagery/bands";
import type { Calibration } from "@fencerow/core/imagery/reflectance";
import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import type { TypedArray } from "geotiff";
import type { Level, RasterFile } from "./rasterFile";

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

/** The level to read a window from, and the tiles that it crosses. */
export const locate = (
  { lattice, levels }: RasterFile,
  window: SceneWindow,
): { level: Level; across: Run[]; down: Run[] } => {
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

/** The part of a window that lies in one tile. */
interface Block {
  tile: TypedArray;
  tileWidth: number;
  across: Run;
  down: Run;
}

export const copyBlock = (
  { tile, tileWidth, across, down }: Block,
  { scale, offset }: Calibration,
  noData: number,
  values: Uint16Array,
  width: number,
): void => {
  const { pixels: columns } = across;
  const { pixels: rows } = down;
  const left = columns[0]!;
  const isPlainCopy =
    tile instanceof Uint16Array &&
    scale === 1 &&
    offset === 0 &&
    noData === UNSEEN &&
    columns.every((pixel, at) => pixel === left + at);
  for (let row = 0; row < rows.length; row++) {
    const from = (rows[row]! * tileWidth) | 0;
    const to = ((down.start + row) * width + across.start) | 0;
    if (isPlainCopy) {
      values.set(tile.subarray(from + left, from + left + columns.length), to);
    } else if (row > 0 && rows[row] === rows[row - 1]) {
      // A coarser band, as the scene classes are, repeats its rows.
      values.copyWithin(to, to - width, to - width + columns.length);
    } else {
      for (let column = 0; column < columns.length; column++) {
        const stored = tile[from + columns[column]!]!;
        if (stored !== noData)
          values[to + column] = toBandValue(stored * scale + offset);
      }
    }
  }
};
