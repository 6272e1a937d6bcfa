import { groups, sum } from "d3-array";
import { DAY_MS } from "../units/dates";
import type { Ground } from "./ground";
import {
  meteredHa,
  swathsOf,
  type TrackPoint,
  type Work,
  worksFor,
} from "./swaths";

/** The track with every sample that works for one of the jobs made idle. */
export const unclaimed = (
  track: readonly TrackPoint[],
  jobs: readonly Work[],
): TrackPoint[] =>
  track.map((point) =>
    jobs.some((work) => worksFor(point, work))
      ? { ...point, activity: "idle" }
      : point,
  );

export interface DayCut {
  /** Days since 1970, in UTC. */
  day: number;
  fromMs: number;
  toMs: number;
  areaHa: number;
}

/** What a track cut inside one field, day by day. */
export const cutsIn = (
  ground: Ground,
  track: readonly TrackPoint[],
  widthM: number,
): DayCut[] => {
  const swaths = swathsOf(track, {
    ground,
    activity: "harvesting",
    times: [{ fromMs: -Infinity, toMs: Infinity }],
    widthM,
    rateUnit: null,
  }).filter(({ to }) => ground.isWithin(to, 0));
  return groups(swaths, ({ toMs }) => Math.floor(toMs / DAY_MS)).map(
    ([day, cut]) => ({
      day,
      fromMs: cut[0]!.toMs,
      toMs: cut.at(-1)!.toMs,
      areaHa: sum(cut, meteredHa),
    }),
  );
};
