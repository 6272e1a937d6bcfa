import type { Polygon } from "../geometry/shapes";
import { reachBoundary } from "./edge";
import { CLOUD, type Grid } from "./grid";
import { rampColours, type RampName } from "./ramps";
import type { ColourScale } from "./scales";

/** RGBA, row by row from the top. It covers the same ground as its grid, at one or more pixels a cell. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

export const HATCH_COLOURS = { ground: "#c9cfd4", line: "#6b7780" } as const;

const RAMP_STEPS = 256;
const CLEAR = 0;
// Hatching needs several pixels a cell to read as lines.
const HATCHED_EDGE_PX = 320;
const HATCH_PERIOD_PX = 7;
const HATCH_LINE_PX = 2;

/** 0xRRGGBB as one opaque, little-endian RGBA word. */
const toWord = (packed: number): number =>
  0xff000000 | ((packed & 0xff) << 16) | (packed & 0xff00) | (packed >> 16);

const hexToWord = (hex: string): number => toWord(parseInt(hex.slice(1), 16));

const rampWords: Partial<Record<RampName, number[]>> = {};

const painterFor = (scale: ColourScale): ((value: number) => number) => {
  if (scale.kind === "trueColour") return toWord;
  if (scale.kind === "classes") {
    const words = new Map(
      Object.entries(scale.colours).map(([value, hex]) => [
        Number(value),
        hexToWord(hex),
      ]),
    );
    return (value) => words.get(value) ?? CLEAR;
  }
  const { ramp, min, max } = scale;
  const words = (rampWords[ramp] ??= rampColours(ramp, RAMP_STEPS).map(
    hexToWord,
  ));
  const last = RAMP_STEPS - 1;
  const perUnit = last / (max - min);
  return (value) => {
    const step = (value - min) * perUnit + 0.5;
    return words[step <= 0 ? 0 : step >= last ? last : step | 0]!;
  };
};

const asPixels = (
  width: number,
  height: number,
  words: Int32Array<ArrayBuffer>,
): Pixels => ({
  width,
  height,
  data: new Uint8ClampedArray(words.buffer),
});

const hatchCloud = (grid: Grid, cells: Int32Array): Pixels => {
  const size = Math.max(
    1,
    Math.round(HATCHED_EDGE_PX / Math.max(grid.width, grid.height)),
  );
  const width = grid.width * size;
  const height = grid.height * size;
  const line = hexToWord(HATCH_COLOURS.line);
  const ground = hexToWord(HATCH_COLOURS.ground);
  const words = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    const rowStart = ((y / size) | 0) * grid.width;
    for (let x = 0; x < width; x++) {
      const cell = rowStart + ((x / size) | 0);
      const hatch = (x + y) % HATCH_PERIOD_PX < HATCH_LINE_PX ? line : ground;
      words[y * width + x] = grid.values[cell] === CLOUD ? hatch : cells[cell]!;
    }
  }
  return asPixels(width, height, words);
};

/**
 * Colours a grid. No data is transparent, and cloud is hatched, never coloured.
 * Given the boundary that the picture will be clipped to, the colour reaches right up to it.
 */
export const paintGrid = (
  source: Grid,
  scale: ColourScale,
  boundary?: Polygon,
): Pixels => {
  const grid = boundary ? reachBoundary(source, boundary) : source;
  const { values } = grid;
  const paint = painterFor(scale);
  const cells = new Int32Array(values.length);
  let cloudy = false;
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell]!;
    // No data and cloud both fail this test, which is cheaper than a call without a JIT.
    if (value > CLOUD) cells[cell] = paint(value);
    else if (value === CLOUD) cloudy = true;
  }
  return cloudy
    ? hatchCloud(grid, cells)
    : asPixels(grid.width, grid.height, cells);
};
