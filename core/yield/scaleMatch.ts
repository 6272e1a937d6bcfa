import { M2_PER_HA } from "../geometry/measure";
import { cellAreaM2, type Grid } from "../grid/grid";
import { readingsDroppedOut, sentReadings } from "./cutting";
import type { FieldYield } from "./fieldYield";

/** The grain on a t/ha grid. */
export const mapTonnes = (grid: Grid): number => {
  let sum = 0;
  for (let cell = 0; cell < grid.values.length; cell++) {
    const value = grid.values[cell]!;
    if (value > 0) sum += value;
  }
  return (sum * cellAreaM2(grid)) / M2_PER_HA;
};

/** Spreading all the grain over part of the ground, or part of it over all, would paint false yields. */
export const canMatchToScale = (row: FieldYield): boolean => {
  const jobs = row.cutting.combines.flatMap((combine) => combine.jobs);
  return (
    row.stage === "finished" &&
    row.weighing.loadCount > 0 &&
    row.cutHa !== null &&
    jobs.every(sentReadings) &&
    !readingsDroppedOut(jobs, row.cutHa)
  );
};

export interface MatchedMap {
  grid: Grid;
  factor: number;
}

/** A copy of the map, scaled to hold the weighed tonnes. Null when it holds no grain. */
export const matchToScale = (
  grid: Grid,
  weighedT: number,
): MatchedMap | null => {
  const mapped = mapTonnes(grid);
  if (mapped === 0) return null;
  const factor = weighedT / mapped;
  const values = new Float32Array(grid.values.length);
  for (let cell = 0; cell < values.length; cell++)
    values[cell] = grid.values[cell]! * factor;
  return { grid: { ...grid, values }, factor };
};
