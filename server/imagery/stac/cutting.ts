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
export const locate = ({ lattice, levels }: RasterFile, window: SceneWindow): { level: Level; across: Run[]; down: Run[] } => {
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

export interface Scaling {
  valueOf: (stored: number) => number;
  /** The value of every 16-bit number. */
  table: Float32Array;
}

export const scalingOf = ({ scale, offset }: Calibration, noData: number): Scaling => {
  const valueOf = (stored: number) => stored === noData ? NaN : stored * scale + offset;
  return { valueOf, table: new Float32Array(2 ** 16).map((_, stored) => valueOf(stored)) };
};

/** Four pixels a turn is three times as fast as one. Returns how many it took. */
const scaleFours = (
  tile: Uint16Array,
  from: number,
  table: Float32Array,
  values: Float32Array,
  to: number,
  count: number,
): number => {
  const taken = count & ~3;
  for (const end = to + taken; to < end; from += 4, to += 4) {
    const first = table[tile[from]!]!;
    const second = table[tile[from + 1]!]!;
    const third = table[tile[from + 2]!]!;
    const fourth = table[tile[from + 3]!]!;
    values[to] = first;
    values[to + 1] = second;
    values[to + 2] = third;
    values[to + 3] = fourth;
  }
  return taken;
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
  { valueOf, table }: Scaling,
  values: Float32Array,
  width: number,
): void => {
  const { pixels: columns } = across;
  const { pixels: rows } = down;
  const left = columns[0]!;
  const isUsual = tile instanceof Uint16Array && columns.every((pixel, at) => pixel === left + at);
  for (let row = 0; row < rows.length; row++) {
    const from = (rows[row]! * tileWidth) | 0;
    const to = ((down.start + row) * width + across.start) | 0;
    // A coarser band, as the scene classes are, repeats its rows.
    if (row > 0 && rows[row] === rows[row - 1]) {
      values.copyWithin(to, to - width, to - width + columns.length);
      continue;
    }
    let column = isUsual ? scaleFours(tile, from + left, table, values, to, columns.length) : 0;
    for (; column < columns.length; column++)
      values[to + column] = valueOf(tile[from + columns[column]!]!);
  }
};
