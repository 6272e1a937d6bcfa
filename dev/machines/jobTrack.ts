import { localPlane } from "@fencerow/core/geometry/localPlane";
import type { LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import {
  ACTIVITY_OF_JOB,
  RATE_UNITS_OF_JOB,
} from "@fencerow/core/jobs/jobTypes";
import type { Job, JobType } from "@fencerow/core/records/job";
import type { SampleInput } from "@fencerow/core/records/sample";
import { cropKey } from "@fencerow/core/units/crops";
import { minIndex } from "d3-array";
import { soilAt } from "../landscape/crops";
import { distance } from "./fieldRoute";
import { planPasses } from "./planPasses";

export interface RunningJob extends Pick<
  Job,
  "id" | "type" | "targetRate" | "rateUnit" | "coveredHa"
> {
  boundary: Polygon;
  areaHa: number;
  crop: string;
  widthM: number;
}

/** Rates are in the job type's first unit. */
const USUAL: Record<JobType, { speedKph: number; rate: number }> = {
  planting: { speedKph: 9, rate: 82_000 },
  spraying: { speedKph: 14, rate: 120 },
  fertilizer: { speedKph: 13, rate: 140 },
  harvest: { speedKph: 6.5, rate: 4 },
  maintenance: { speedKph: 9, rate: 0 },
};
const CORN_T_PER_HA = 11;
const STILL_THERE_M = 30;

/** What is left of a job's track: from where the machine stopped, or else from the share already covered. */
export const trackAhead = (
  job: RunningJob,
  position: LonLat,
): SampleInput[] => {
  const plane = localPlane(job.boundary.coordinates[0]![0]!);
  const isHarvest = job.type === "harvest";
  const usualRate =
    isHarvest && cropKey(job.crop) === cropKey("Corn")
      ? CORN_T_PER_HA
      : USUAL[job.type].rate;
  const unit =
    (job.targetRate && job.rateUnit) || RATE_UNITS_OF_JOB[job.type][0];
  const track = planPasses({
    ...job,
    speedKph: USUAL[job.type].speedKph,
    activity: ACTIVITY_OF_JOB[job.type],
    startMs: 0,
    seed: parseInt(job.id.slice(0, 7), 16),
    rate: unit && {
      unit,
      at: (point) =>
        (job.targetRate ?? usualRate) *
        (isHarvest ? 1 + 0.2 * soilAt(...plane.toMetres(point)) : 1),
    },
  });
  if (job.coveredHa === 0) return track;

  const away = track.map(({ lon, lat }) =>
    distance(plane.toMetres([lon, lat]), plane.toMetres(position)),
  );
  const nearest = minIndex(away);
  const from =
    away[nearest]! < STILL_THERE_M
      ? nearest
      : Math.floor((job.coveredHa / job.areaHa) * track.length);
  return track.slice(from);
};
