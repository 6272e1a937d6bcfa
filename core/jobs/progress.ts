import type { Job } from "../records/job";

export const progressPct = (coveredHa: number, areaHa: number): number =>
  areaHa > 0 ? Math.min(100, (coveredHa / areaHa) * 100) : 0;

export const isFinished = ({ status }: Pick<Job, "status">): boolean =>
  status === "done" || status === "cancelled";
