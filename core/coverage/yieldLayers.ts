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

const presenceIn = ({ values }: Grid): Float32Array =>
  values.map((value) => (Number.isFinite(value) ? 1 : 0));

/** Cut ground, with the slivers that GPS drift leaves between passes closed. */
const cutMask = (
  ground: Ground,
  raw: Grid,
  step: number,
  reach: number,
): Uint8Array => {
  const cut = new Uint8Array(presenceIn(raw));
  const standing = widen(cut, raw, reach).map((near) => 1 - near);
  const middleOf = (coarse: number): number => coarse * step + (step >> 1);
  return widen(standing, raw, reach).map((uncut, cell) =>
    !uncut &&
    ground.holds(
      middleOf(cell % raw.width),
      middleOf(Math.floor(cell / raw.width)),
    )
      ? 1
      : 0,
  );
};

/** A distance-weighted mean of the kept readings round each cell, reaching wider where they are few. */
const fillFromNeighbours = (
  kept: Grid,
  mask: Uint8Array,
  cellsPerWidth: number,
): Float32Array => {
  const { width, height } = kept;
  const totals = new Float64Array(mask.length);
  const wanted = new Float64Array(mask).map((cut) => cut * ENOUGH_WEIGHT);
  const present = presenceIn(kept);
  const zeroed = kept.values.map((value) => value || 0);
  for (const widths of NEIGHBOURHOODS) {
    if (!wanted.some(Boolean)) break;
    const weights = new Float64Array(present);
    const sums = new Float64Array(zeroed);
    blur2({ data: weights, width, height }, widths * cellsPerWidth);
    blur2({ data: sums, width, height }, widths * cellsPerWidth);
    weights.forEach((weight, cell) => {
      if (weight < 1e-6) return;
      const taken = Math.min(weight, wanted[cell]!);
      totals[cell]! += (sums[cell]! / weight) * taken;
      wanted[cell]! -= taken;
    });
  }
  const fieldMean = mean(kept.values) ?? NO_DATA;
  return Float32Array.from(totals, (total, cell) =>
    mask[cell] ? (total + wanted[cell]! * fieldMean) / ENOUGH_WEIGHT : NO_DATA,
  );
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
