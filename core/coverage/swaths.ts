import { M2_PER_HA } from "../geometry/measure";
import type { Point } from "../geometry/shapes";
import { lonLatToCell } from "../grid/grid";
import type { RunningTime } from "../jobs/runningTimes";
import type { Activity, RateUnit, SampleInput } from "../records/sample";
import { KPH_PER_MPS } from "../units/conversions";
import { CELL_M, type Ground } from "./ground";

export const DEFAULT_WIDTH_M = 12;
export const MAX_GAP_MS = 15_000;
const MAX_SPEED_KPH = 60;

/** What coverage needs of a sample. */
export type TrackPoint = Omit<SampleInput, "ts" | "fuelPct" | "engineRpm"> & {
  ms: number;
};

/** What decides whether a machine's sample works for a job. */
export interface Work {
  ground: Ground;
  activity: Activity;
  times: readonly RunningTime[];
  /** These two serve samples that give none of their own. */
  widthM: number;
  rateUnit: RateUnit | null;
}

/** The ground that one working sample stands for. Its ends are in the ground's cells. */
export interface Swath {
  from: Point;
  to: Point;
  fromMs: number;
  toMs: number;
  lengthM: number;
  widthM: number;
  speedKph: number;
  rate: number | null;
  rateUnit: RateUnit | null;
}

export const follows = (swath: Swath, previous: Swath | undefined): boolean =>
  previous !== undefined &&
  previous.toMs === swath.fromMs &&
  previous.to[0] === swath.from[0] &&
  previous.to[1] === swath.from[1];

/** Area as a cab display counts it: by reported speed, with no regard to overlap. */
export const meteredHa = ({ speedKph, fromMs, toMs, widthM }: Swath): number =>
  ((speedKph / KPH_PER_MPS) * ((toMs - fromMs) / 1000) * widthM) / M2_PER_HA;

const cellOf = (
  { placing }: Ground,
  { lon, lat }: TrackPoint,
  cell: Point = [NaN, NaN],
): Point => {
  cell[0] = lon;
  cell[1] = lat;
  return lonLatToCell(placing, cell, cell);
};

const isRunning = ({ times }: Work, { ms }: TrackPoint): boolean => {
  for (const { fromMs, toMs } of times)
    if (fromMs < ms && ms <= toMs) return true;
  return false;
};

export const worksFor = (
  point: TrackPoint,
  work: Work,
  cell = cellOf(work.ground, point),
): boolean =>
  point.activity === work.activity &&
  isRunning(work, point) &&
  work.ground.isWithin(cell, point.widthM ?? work.widthM);

const blankSwath = (): Swath => ({
  from: [NaN, NaN],
  to: [NaN, NaN],
  fromMs: NaN,
  toMs: NaN,
  lengthM: NaN,
  widthM: NaN,
  speedKph: NaN,
  rate: null,
  rateUnit: null,
});

export const copySwath = (swath: Swath): Swath =>
  Object.assign(blankSwath(), swath, {
    from: swath.from.slice(),
    to: swath.to.slice(),
  });

/**
 * Takes one machine's samples of every activity, in time order. The first only marks where the second began.
 * Calls that share a `stock` write over one another's swaths, which spares a long job most of its garbage.
 */
export const swathsOf = (
  track: readonly TrackPoint[],
  work: Work,
  stock: Swath[] = [],
): Swath[] => {
  let count = 0;
  for (let index = 1; index < track.length; index++) {
    const previous = track[index - 1]!;
    const point = track[index]!;
    const swath = (stock[count] ??= blankSwath());
    const from = cellOf(work.ground, previous, swath.from);
    const to = cellOf(work.ground, point, swath.to);
    const gapMs = point.ms - previous.ms;
    const widthM = point.widthM ?? work.widthM;
    if (gapMs > MAX_GAP_MS || widthM === 0 || !worksFor(point, work, to))
      continue;

    const east = to[0] - from[0];
    const south = to[1] - from[1];
    const lengthM = Math.sqrt(east * east + south * south) * CELL_M;
    if ((lengthM / (gapMs / 1000)) * KPH_PER_MPS > MAX_SPEED_KPH) continue;

    swath.fromMs = previous.ms;
    swath.toMs = point.ms;
    swath.lengthM = lengthM;
    swath.widthM = widthM;
    swath.speedKph = point.speedKph;
    swath.rate = point.appliedRate;
    swath.rateUnit = point.rateUnit ?? work.rateUnit;
    count++;
  }
  return stock.slice(0, count);
};
