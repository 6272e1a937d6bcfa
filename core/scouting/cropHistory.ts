import { descending } from "d3-array";
import type { Job } from "../records/job";
import type { RateUnit } from "../records/sample";

export interface Application {
  type: "spraying" | "fertilizer";
  product: string | null;
  /** What the machine measured, or else the job's target. */
  rate: { value: number; unit: RateUnit } | null;
  at: string;
}

export interface CropHistory {
  plantedAt: string | null;
  /** Newest first. */
  applications: Application[];
}

const APPLICATIONS_SHOWN = 3;

const rateOf = (job: Job): Application["rate"] => {
  if (job.meanRate && job.meanRateUnit) {
    return { value: job.meanRate, unit: job.meanRateUnit };
  }
  return job.targetRate && job.rateUnit
    ? { value: job.targetRate, unit: job.rateUnit }
    : null;
};

/** What had been done to a season's crop by the time it was looked at. After replanting, the later date counts. */
export const cropHistory = (
  seasonJobs: readonly Job[],
  seenAt: string,
): CropHistory => {
  const begun = seasonJobs
    .flatMap((job) =>
      job.startedAt && job.startedAt <= seenAt
        ? { job, at: job.startedAt }
        : [],
    )
    .sort((a, b) => descending(a.at, b.at));
  return {
    plantedAt: begun.find(({ job }) => job.type === "planting")?.at ?? null,
    applications: begun
      .flatMap(({ job, at }) =>
        job.type === "spraying" || job.type === "fertilizer"
          ? { type: job.type, product: job.product, rate: rateOf(job), at }
          : [],
      )
      .slice(0, APPLICATIONS_SHOWN),
  };
};
