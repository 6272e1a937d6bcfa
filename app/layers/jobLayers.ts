import type { Job } from "@fencerow/core/records/job";
import { descending } from "d3-array";

export const jobDay = (job: Job): string => job.startedAt ?? job.scheduledFor;

const isRunning = (job: Job): number => Number(job.status === "in_progress");

export const latestJobFirst = (a: Job, b: Job): number =>
  isRunning(b) - isRunning(a) || descending(jobDay(a), jobDay(b));

export const hasRates = (job: Job): boolean =>
  job.type !== "harvest" && job.meanRate !== null;

export const hasYield = (job: Job): boolean =>
  job.type === "harvest" && job.meanRate !== null;
