import type { Refusal } from "../api/envelopes";
import { fieldRefusal } from "../api/invalid";
import type { Job, JobStatus, StatusRequest } from "../records/job";
import { isMachineOnline } from "../telemetry/online";
import { machineClash, type MachineUse, type TimedJob } from "./runningTimes";

export const NEXT_STATUSES: Record<JobStatus, readonly JobStatus[]> = {
  planned: ["in_progress", "cancelled"],
  in_progress: ["paused", "done"],
  paused: ["in_progress"],
  done: [],
  cancelled: [],
};

const ALLOWED_MOVES: Record<JobStatus, string> = {
  planned: "This job hasn't started. It can be started or cancelled.",
  in_progress: "This job is running. It can be paused or completed.",
  paused: "This job is paused. It can only be resumed.",
  done: "This job is already complete.",
  cancelled: "This job was cancelled.",
};

/** How far ahead of the server a phone's or a device's clock may run. */
export const CLOCK_SLACK_MS = 120_000;

/** A status request with its time settled: the tap's, or an earlier one. */
export type StatusChange = StatusRequest & { at: string };

export type MovableJob = TimedJob &
  Pick<Job, "seasonId" | "startedAt" | "completedAt">;

/** The job after the change. A job that starts takes `fieldSeasonId`, unless it already has a season. */
export const applyStatus = <Moved extends MovableJob>(
  job: Moved,
  { status, at, manual = false, until }: StatusChange,
  fieldSeasonId: string | null,
): Moved => {
  const starts = status === "in_progress";
  const moved: Moved = {
    ...job,
    status,
    statusChanges: [...job.statusChanges, { status, at, manual }],
    seasonId: job.seasonId ?? (starts ? fieldSeasonId : null),
    startedAt: job.startedAt ?? (starts ? at : null),
    completedAt: status === "done" ? at : null,
  };
  return until
    ? applyStatus(moved, { status: "done", at: until }, fieldSeasonId)
    : moved;
};

const timeRefusal = (
  job: MovableJob,
  { at, until }: StatusChange,
  nowMs: number,
): Refusal | null => {
  const refuse = (field: string, message: string): Refusal =>
    fieldRefusal("bad_time", field, message);
  if (until && until <= at) {
    return refuse("until", "The job must end after it starts.");
  }
  if (Date.parse(until ?? at) > nowMs + CLOCK_SLACK_MS) {
    return refuse(until ? "until" : "at", "That time is in the future.");
  }
  const last = job.statusChanges.at(-1);
  return last && at < last.at
    ? refuse("at", "That time is before the job's last status change.")
    : null;
};

export interface StatusFacts extends MachineUse {
  nowMs: number;
  /** When the job's machine last reported. */
  lastSeenAt: string | null;
}

/** The code `machine_offline` means that the same change would pass with `manual`. */
export const statusRefusal = (
  job: MovableJob,
  change: StatusChange,
  facts: StatusFacts,
): Refusal | null => {
  if (!NEXT_STATUSES[job.status].includes(change.status)) {
    return { code: "bad_status_move", message: ALLOWED_MOVES[job.status] };
  }
  const badTime = timeRefusal(job, change, facts.nowMs);
  if (badTime || change.status !== "in_progress") return badTime;

  const clash = machineClash(applyStatus(job, change, null), facts);
  if (clash || change.manual || job.machineId === null) return clash;

  // Judged at the time of the tap, which may reach the server much later.
  return isMachineOnline(facts.lastSeenAt, Date.parse(change.at))
    ? null
    : {
        code: "machine_offline",
        message:
          "This machine is offline. Start the job manually, or wait until its device reports.",
      };
};
