import type { Refusal } from "../api/envelopes";
import type { Job } from "../records/job";

/** A stretch of time in progress. `toMs` is Infinity while the job still runs. */
export interface RunningTime {
  fromMs: number;
  toMs: number;
}

export const runningTimes = ({
  statusChanges,
}: Pick<Job, "statusChanges">): RunningTime[] =>
  statusChanges.flatMap((change, index) => {
    if (change.status !== "in_progress") return [];
    const next = statusChanges[index + 1];
    return {
      fromMs: Date.parse(change.at),
      toMs: next ? Date.parse(next.at) : Infinity,
    };
  });

export type TimedJob = Pick<
  Job,
  "id" | "type" | "fieldId" | "machineId" | "status" | "statusChanges"
>;

export interface MachineUse {
  /** Any jobs that include all of this machine's. */
  jobs: readonly TimedJob[];
  fieldName: (fieldId: string) => string | undefined;
}

/** Refuses a job, as it is about to become, that would run on its machine at the same time as another. */
export const machineClash = (
  job: TimedJob,
  { jobs, fieldName }: MachineUse,
): Refusal | null => {
  if (job.machineId === null) return null;
  const others = jobs.filter(
    (other) => other.machineId === job.machineId && other.id !== job.id,
  );
  const named = (other: TimedJob): string =>
    `the ${other.type} job in ${fieldName(other.fieldId) ?? "another field"}`;

  const running = others.find((other) => other.status === "in_progress");
  if (running && job.status === "in_progress") {
    return {
      code: "machine_busy",
      message: `This machine is already running ${named(running)}. Pause or complete that job first.`,
    };
  }

  const times = runningTimes(job);
  const overlapping = others.find((other) =>
    runningTimes(other).some((theirs) =>
      times.some(
        (ours) => ours.fromMs < theirs.toMs && theirs.fromMs < ours.toMs,
      ),
    ),
  );
  return overlapping
    ? {
        code: "times_overlap",
        message: `This machine was running ${named(overlapping)} during that time. One machine's jobs can't overlap.`,
      }
    : null;
};

/** Takes the jobs of the field or machine that is to be deleted. */
export const inUseRefusal = (
  noun: "field" | "machine",
  jobs: readonly Pick<Job, "type" | "status">[],
): Refusal | null => {
  const running = jobs.find(({ status }) => status === "in_progress");
  return running
    ? {
        code: "job_running",
        message: `A ${running.type} job is running on this ${noun}. Pause or complete it first.`,
      }
    : null;
};
