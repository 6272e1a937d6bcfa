import { ascending, descending } from "d3-array";
import type { Job, JobStatus } from "../records/job";
import { isFinished } from "./progress";

const RANK: Record<JobStatus, number> = {
  in_progress: 0,
  paused: 1,
  planned: 2,
  done: 3,
  cancelled: 3,
};

/** Running, then paused, then planned with the soonest first, then finished with the latest first. */
export const byUrgency = (a: Job, b: Job): number =>
  RANK[a.status] - RANK[b.status] ||
  (isFinished(a)
    ? descending(
        a.completedAt ?? a.scheduledFor,
        b.completedAt ?? b.scheduledFor,
      )
    : ascending(a.scheduledFor, b.scheduledFor)) ||
  ascending(a.id, b.id);
