import { nice, quantileSorted } from "d3-array";
import { COVERAGE_CLASS } from "../api/layers";
import type { Grid } from "./grid";
import { rampColour, type RampName } from "./ramps";

export interface RampScale {
  kind: "ramp";
  ramp: RampName;
  /** The values at the ramp's ends, in the grid's own unit. */
  min: number;
  max: number;
}

/** How a grid's numbers become colours. It is plain data, so it can be sent to the map page. */
export type ColourScale =
  | RampScale
  | { kind: "trueColour" }
  /** A value with no colour lets the backdrop show. */
  | { kind: "classes"; colours: Record<number, string> };

export const TRUE_COLOUR: ColourScale = { kind: "trueColour" };

export const INDEX_SCALE: RampScale = {
  kind: "ramp",
  ramp: "index",
  min: 0,
  max: 1,
};

export const CHANGE_SCALE: RampScale = {
  kind: "ramp",
  ramp: "change",
  min: -0.3,
  max: 0.3,
};

/** Covered ground is blue because green would vanish against a growing crop. */
export const COVERAGE_COLOURS = {
  covered: "#4a9fe0",
  overlapped: "#ffb300",
  skipped: "#d81b3c",
} as const;

export const COVERAGE_SCALE: ColourScale = {
  kind: "classes",
  colours: {
    [COVERAGE_CLASS.covered]: COVERAGE_COLOURS.covered,
    [COVERAGE_CLASS.overlapped]: COVERAGE_COLOURS.overlapped,
    [COVERAGE_CLASS.skipped]: COVERAGE_COLOURS.skipped,
  },
};

export const shareOfScale = ({ min, max }: RampScale, value: number): number =>
  (value - min) / (max - min);

export const colourOf = (scale: RampScale, value: number): string =>
  rampColour(scale.ramp, shareOfScale(scale, value));

const SAMPLED_CELLS = 4096;
const ENOUGH_VALUES = 200;
const TAIL = 0.02;

const realValues = ({ values }: Grid, stride: number): number[] => {
  const found: number[] = [];
  for (let at = 0; at < values.length; at += stride) {
    const value = values[Math.floor(at)]!;
    if (Number.isFinite(value)) found.push(value);
  }
  return found;
};

// A sample keeps the cost the same on any size of field. A job just begun has too few values to sample.
const sampleOf = (grid: Grid): number[] => {
  const sample = realValues(
    grid,
    Math.max(1, grid.values.length / SAMPLED_CELLS),
  );
  return sample.length < ENOUGH_VALUES ? realValues(grid, 1) : sample;
};

/** The 2nd to the 98th percentile of each grid, taken together. Null when none holds a value. */
const bulkRange = (grids: readonly Grid[]): [number, number] | null => {
  const ends = grids.flatMap((grid) => {
    const sorted = Array.from(Float32Array.from(sampleOf(grid)).sort());
    return [TAIL, 1 - TAIL].flatMap(
      (share) => quantileSorted(sorted, share) ?? [],
    );
  });
  return ends.length > 0 ? [Math.min(...ends), Math.max(...ends)] : null;
};

const roundScale = (
  ramp: RampName,
  [low, high]: [number, number],
  leastSpan: number,
  factor: number,
): RampScale => {
  const pad = Math.max(0, leastSpan - (high - low)) / 2;
  // Float32 noise would otherwise push an end such as 0.2 out by a whole step.
  const shown = (value: number): number =>
    Number((value * factor).toPrecision(6));
  const [min, max] = nice(shown(low - pad), shown(high + pad), 5);
  return { kind: "ramp", ramp, min: min / factor, max: max / factor };
};

/** The index ramp stretched over what the field holds. Given two dates, it is one scale for both. */
export const contrastScale = (grids: readonly Grid[]): RampScale => {
  const range = bulkRange(grids);
  return range ? roundScale("index", range, 0.05, 1) : INDEX_SCALE;
};

/** For yield and rate. `factor` turns a value into the unit shown, so that the ends are round in that unit. */
export const yieldScale = (grids: readonly Grid[], factor = 1): RampScale => {
  const range = bulkRange(grids);
  return range && range[1] > 0
    ? roundScale("amount", range, range[1] / 10, factor)
    : { kind: "ramp", ramp: "amount", min: 0, max: 1 / factor };
};

const RATE_SPREAD = 0.2;

/** The target sits in the middle of the ramp, with a fifth of it to either side. */
export const targetScale = (target: number): RampScale => ({
  kind: "ramp",
  ramp: "amount",
  min: target * (1 - RATE_SPREAD),
  max: target * (1 + RATE_SPREAD),
});
