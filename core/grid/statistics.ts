import { M2_PER_HA } from "../geometry/measure";
import { type Polygon, polygonBounds } from "../geometry/shapes";
import { latticeOver, sharedBounds } from "./derive";
import { cellAreaM2, CLOUD, type Grid, polygonMask } from "./grid";
import { legendTicks } from "./legend";
import { colourOf, type RampScale } from "./scales";

// In these loops `value > CLOUD` is the test for a real value: it needs no call, which matters without a JIT.

/** The mean of the real values, or null when there are none. */
export const gridMean = ({ values }: Grid): number | null => {
  let sum = 0;
  let count = 0;
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell]!;
    if (value > CLOUD) {
      sum += value;
      count++;
    }
  }
  return count > 0 ? sum / count : null;
};

export interface RegionStatistics {
  mean: number | null;
  /** The mean of the rest of the field. */
  restMean: number | null;
  difference: number | null;
}

export const regionStatistics = (
  grid: Grid,
  region: Polygon,
): RegionStatistics => {
  const inRegion = polygonMask(grid, region);
  const sums: [number, number] = [0, 0];
  const counts: [number, number] = [0, 0];
  for (let cell = 0; cell < inRegion.length; cell++) {
    const value = grid.values[cell]!;
    if (value > CLOUD) {
      const part = inRegion[cell] as 0 | 1;
      sums[part] += value;
      counts[part]++;
    }
  }
  const mean = counts[1] > 0 ? sums[1] / counts[1] : null;
  const restMean = counts[0] > 0 ? sums[0] / counts[0] : null;
  return {
    mean,
    restMean,
    difference: mean === null || restMean === null ? null : mean - restMean,
  };
};

const AREA_LATTICE_EDGE = 200;

/** The part of a region that is in the field, so a region drawn over the fence or a pond isn't overstated. */
export const regionAreaHa = (region: Polygon, boundary: Polygon): number => {
  const shared = sharedBounds(polygonBounds(region), polygonBounds(boundary));
  if (!shared) return 0;
  const lattice = latticeOver(shared, AREA_LATTICE_EDGE, AREA_LATTICE_EDGE);
  const inRegion = polygonMask(lattice, region);
  const inField = polygonMask(lattice, boundary);
  let cells = 0;
  for (let cell = 0; cell < inRegion.length; cell++) {
    cells += inRegion[cell]! & inField[cell]!;
  }
  return (cells * cellAreaM2(lattice)) / M2_PER_HA;
};

/** The ground whose values run from `from` to under `to`. The first and last also hold all beyond them. */
export interface ValueClass {
  from: number;
  to: number;
  areaHa: number;
  colour: string;
}

const classesBetween = (
  grid: Grid,
  scale: RampScale,
  edges: number[],
): ValueClass[] => {
  // Rounded as the values are, so that a value on an edge falls in the class that it opens.
  const thresholds = edges.slice(1, -1).map(Math.fround);
  const counts = new Uint32Array(thresholds.length + 1);
  for (let cell = 0; cell < grid.values.length; cell++) {
    const value = grid.values[cell]!;
    if (value > CLOUD) {
      let index = 0;
      while (index < thresholds.length && value >= thresholds[index]!) index++;
      counts[index]!++;
    }
  }
  const cellHa = cellAreaM2(grid) / M2_PER_HA;
  return Array.from(counts, (count, index) => {
    const from = edges[index]!;
    const to = edges[index + 1]!;
    return {
      from,
      to,
      areaHa: count * cellHa,
      colour: colourOf(scale, (from + to) / 2),
    };
  });
};

/** The area between each pair of the legend's numbers. `factor` is as for `legendTicks`. */
export const classAreas = (
  grid: Grid,
  scale: RampScale,
  factor = 1,
): ValueClass[] => {
  const inner = legendTicks(scale, factor)
    .filter(({ share }) => share > 0.01 && share < 0.99)
    .map(({ value }) => value / factor);
  return classesBetween(grid, scale, [scale.min, ...inner, scale.max]);
};

/** The area in each of `bins` equal steps along the scale. */
export const histogram = (
  grid: Grid,
  scale: RampScale,
  bins = 20,
): ValueClass[] =>
  classesBetween(
    grid,
    scale,
    Array.from(
      { length: bins + 1 },
      (_, edge) => scale.min + ((scale.max - scale.min) * edge) / bins,
    ),
  );

export const cloudAreaHa = (grid: Grid): number => {
  let cells = 0;
  for (let cell = 0; cell < grid.values.length; cell++) {
    if (grid.values[cell] === CLOUD) cells++;
  }
  return (cells * cellAreaM2(grid)) / M2_PER_HA;
};
