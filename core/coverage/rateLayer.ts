import { type Grid, NO_DATA } from "../grid/grid";
import type { RateUnit } from "../records/sample";
import { convertRate } from "../units/rates";
import { newFootprint, traceJoin, traceStrip } from "./footprint";
import { coarseLattice, type Ground } from "./ground";
import { follows, type Swath } from "./swaths";

export const RATE_CELL_M = 2;

export type Reading = Swath & { rate: number };

export const readingsIn = (
  swaths: readonly Swath[],
  rateUnit: RateUnit,
  crop: string,
): Reading[] =>
  swaths.flatMap((swath) => {
    const rate =
      swath.rate === null || swath.rateUnit === null
        ? null
        : convertRate(swath.rate, swath.rateUnit, rateUnit, crop);
    return rate === null ? [] : { ...swath, rate, rateUnit };
  });

/** Each cell in the field takes the mean of the readings that passed over its centre. */
export const rateLayer = (
  ground: Ground,
  readings: readonly Reading[],
): Grid => {
  const { lattice, step } = coarseLattice(ground, RATE_CELL_M);
  const sums = new Float64Array(lattice.width * lattice.height);
  const counts = new Uint32Array(sums.length);
  const middle = step >> 1;
  const firstFrom = (fine: number): number =>
    Math.max(0, Math.ceil((fine - middle) / step));

  const footprint = newFootprint();
  const add = (rate: number): void => {
    const { top, bottom, spans } = footprint;
    for (let row = firstFrom(top); row * step + middle < bottom; row++) {
      const at = 2 * (row * step + middle - top);
      for (
        let column = firstFrom(spans[at]!);
        column * step + middle < spans[at + 1]!;
        column++
      ) {
        if (!ground.holds(column * step + middle, row * step + middle))
          continue;
        sums[row * lattice.width + column]! += rate;
        counts[row * lattice.width + column]!++;
      }
    }
  };

  let previous: Reading | undefined;
  readings.forEach((reading, index) => {
    if (!follows(reading, readings[index - 1])) previous = undefined;
    if (reading.lengthM === 0) return;
    if (previous) {
      traceJoin(footprint, previous, reading);
      add(reading.rate);
    }
    traceStrip(footprint, reading);
    add(reading.rate);
    previous = reading;
  });
  const values = new Float32Array(sums.length).fill(NO_DATA);
  for (let cell = 0; cell < values.length; cell++)
    if (counts[cell]) values[cell] = sums[cell]! / counts[cell]!;
  return { ...lattice, values };
};
