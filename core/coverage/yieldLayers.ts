import { blur2, mean, median } from "d3-array";
import type { YieldMap } from "../api/layers";
import { type Grid, NO_DATA } from "../grid/grid";
import { widen } from "../grid/widen";
import { CELL_M, coarseLattice, type Ground } from "./ground";
import { RATE_CELL_M, rateLayer, type Reading } from "./rateLayer";
import { cleanReadings } from "./yieldCleaning";

/** Neighbourhoods tried in turn, in header widths, until one holds enough kept readings. */
const NEIGHBOURHOODS = [0.6, 1.5, 4, 12];
const ENOUGH_WEIGHT = 0.15;

const presenceIn = ({ values }: Grid): Uint8Array => {
  const present = new Uint8Array(values.length);
  for (let cell = 0; cell < values.length; cell++)
    if (Number.isFinite(values[cell])) present[cell] = 1;
  return present;
};

const invert = (mask: Uint8Array): Uint8Array => {
  for (let cell = 0; cell < mask.length; cell++) mask[cell]! ^= 1;
  return mask;
};

/** Cut ground, with the slivers that GPS drift leaves between passes closed. */
const cutMask = (
  ground: Ground,
  raw: Grid,
  step: number,
  reach: number,
): Uint8Array => {
  const standing = invert(widen(presenceIn(raw), raw, reach));
  const mask = invert(widen(standing, raw, reach));
  const middleOf = (coarse: number): number => coarse * step + (step >> 1);
  for (let cell = 0; cell < mask.length; cell++) {
    const row = Math.floor(cell / raw.width);
    if (!ground.holds(middleOf(cell % raw.width), middleOf(row)))
      mask[cell] = 0;
  }
  return mask;
};

/** A distance-weighted mean of the kept readings round each cell, reaching wider where they are few. */
const fillFromNeighbours = (
  kept: Grid,
  mask: Uint8Array,
  cellsPerWidth: number,
): Float32Array => {
  const { width, height } = kept;
  const size = mask.length;
  const totals = new Float64Array(size);
  const wanted = new Float64Array(size).fill(ENOUGH_WEIGHT);
  const weights = new Float64Array(size);
  const sums = new Float64Array(size);
  const present = presenceIn(kept);
  for (const widths of NEIGHBOURHOODS) {
    weights.set(present);
    for (let cell = 0; cell < size; cell++) sums[cell] = kept.values[cell] || 0;
    blur2({ data: weights, width, height }, widths * cellsPerWidth);
    blur2({ data: sums, width, height }, widths * cellsPerWidth);
    let isFilled = true;
    for (let cell = 0; cell < size; cell++) {
      const weight = weights[cell]!;
      if (weight >= 1e-6) {
        const taken = Math.min(weight, wanted[cell]!);
        totals[cell]! += (sums[cell]! / weight) * taken;
        wanted[cell]! -= taken;
      }
      if (mask[cell] && wanted[cell]) isFilled = false;
    }
    if (isFilled) break;
  }
  const fieldMean = mean(kept.values) ?? NO_DATA;
  const values = new Float32Array(size).fill(NO_DATA);
  for (let cell = 0; cell < size; cell++) {
    if (mask[cell])
      values[cell] =
        (totals[cell]! + wanted[cell]! * fieldMean) / ENOUGH_WEIGHT;
  }
  return values;
};

export interface YieldLayers extends Pick<YieldMap, "readings" | "removed"> {
  raw: Grid | null;
  /** Null when the filters left nothing. */
  cleaned: Grid | null;
}

/** Takes a season's readings in t/ha: one job's after another's, each in time order. */
export const yieldLayers = (
  ground: Ground,
  readings: readonly Reading[],
): YieldLayers => {
  const { kept, removed } = cleanReadings(ground, readings);
  const raw = readings.length > 0 ? rateLayer(ground, readings) : null;
  const layers = { readings: readings.length, removed, raw };
  if (!raw || kept.length === 0) return { ...layers, cleaned: null };

  const { step } = coarseLattice(ground, RATE_CELL_M);
  const cellsPerWidth = median(kept, ({ widthM }) => widthM)! / (step * CELL_M);
  const mask = cutMask(
    ground,
    raw,
    step,
    Math.max(1, Math.floor(cellsPerWidth / 2)),
  );
  return {
    ...layers,
    cleaned: {
      ...raw,
      values: fillFromNeighbours(rateLayer(ground, kept), mask, cellsPerWidth),
    },
  };
};
