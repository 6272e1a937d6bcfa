import { toBandValue, UNSEEN } from "@fencerow/core/imagery/bands";
import type { Calibration } from "@fencerow/core/imagery/reflectance";
import type { SceneWindow } from "@fencerow/core/imagery/sceneWindow";
import { cross } from "d3-array";
import type { TypedArray } from "geotiff";
import type { Level, RasterFile } from "./rasterFile";

/** A run of a window's columns, or of its rows, that falls in one tile. */
interface Run {
  tile: number;
  start: number;
  end: number;
  /** Where the window and the tile begin, in the level's pixels. */
  firstEdge: number;
  tileEdge: number;
  pixelsPerCell: number;
}

/** The pixel of the tile under a cell's centre. */
const pixelOf = (run: Run, cell: number): number =>
  (Math.floor(run.firstEdge + (cell + 0.5) * run.pixelsPerCell) -
    run.tileEdge) |
  0;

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
    if (run?.tile !== tile) {
      const tileEdge = tile * tileSize;
      run = {
        tile,
        start: cell,
        end: cell,
        firstEdge,
        tileEdge,
        pixelsPerCell,
      };
      runs.push(run);
    }
    run.end++;
  }
  return runs;
};

/** The part of a window that lies in one tile. */
export interface Block {
  level: Level;
  across: Run;
  down: Run;
}

/** From the coarsest level that is fine enough for the window. */
export const blocksOf = (
  { lattice, levels }: RasterFile,
  window: SceneWindow,
): Block[] => {
  const widthM = levels[0].width * lattice.cellM;
  const heightM = levels[0].height * lattice.cellM;
  const level =
    levels.findLast(({ width }) => widthM / width <= window.cellM * 1.1) ??
    levels[0];
  const perEastM = level.width / widthM;
  const perSouthM = level.height / heightM;
  const columns = runsAlong(
    window.width,
    (window.west - lattice.west) * perEastM,
    window.cellM * perEastM,
    level.width,
    level.tileWidth,
  );
  const rows = runsAlong(
    window.height,
    (lattice.north - window.north) * perSouthM,
    window.cellM * perSouthM,
    level.height,
    level.tileHeight,
  );
  return cross(rows, columns, (down, across) => ({ level, across, down }));
};

/** One band of a window, row by row. */
interface Target {
  values: Uint16Array;
  width: number;
}

const copyRows = (
  { buffer, byteOffset }: Uint16Array,
  { level, across, down }: Block,
  { values, width }: Target,
): void => {
  const left = pixelOf(across, across.start);
  const length = across.end - across.start;
  for (let row = down.start; row < down.end; row++) {
    const from = (pixelOf(down, row) * level.tileWidth + left) | 0;
    values.set(
      new Uint16Array(buffer, byteOffset + 2 * from, length),
      (row * width + across.start) | 0,
    );
  }
};

const convertCells = (
  tile: TypedArray,
  { level, across, down }: Block,
  { values, width }: Target,
  toValue: (stored: number) => number,
): void => {
  const columns: number[] = [];
  for (let cell = across.start; cell < across.end; cell++)
    columns.push(pixelOf(across, cell));
  const { length } = columns;
  // A coarser band, as the scene classes are, repeats its rows and its values.
  for (let row = down.start; row < down.end; row++) {
    const to = (row * width + across.start) | 0;
    if (row > down.start && pixelOf(down, row) === pixelOf(down, row - 1)) {
      values.copyWithin(to, to - width, to - width + length);
      continue;
    }
    const from = (pixelOf(down, row) * level.tileWidth) | 0;
    const first = tile[from + columns[0]!]!;
    values.fill(toValue(first), to, to + length);
    for (let column = 1; column < length; column++) {
      const stored = tile[from + columns[column]!]!;
      if (stored !== first) values[to + column] = toValue(stored);
    }
  }
};

export const copyBlock = (
  tile: TypedArray,
  block: Block,
  target: Target,
  { scale, offset }: Calibration,
  noData: number,
): void => {
  const isAsStored = scale === 1 && offset === 0 && noData === UNSEEN;
  if (
    isAsStored &&
    tile instanceof Uint16Array &&
    block.across.pixelsPerCell === 1
  )
    return copyRows(tile, block, target);
  convertCells(tile, block, target, (stored) =>
    stored === noData ? UNSEEN : toBandValue(stored * scale + offset),
  );
};
