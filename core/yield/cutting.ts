import { max, sum } from "d3-array";
import type { Job } from "../records/job";
import { KG_PER_T } from "../units/conversions";
import { groupBy } from "./groupBy";

export type HarvestJob = Pick<
  Job,
  | "id"
  | "type"
  | "fieldId"
  | "seasonId"
  | "machineId"
  | "status"
  | "startedAt"
  | "completedAt"
  | "coveredHa"
  | "seasonCutHa"
  | "workedHours"
  | "unreadHa"
  | "machineT"
  | "machineBu"
  | "monitorTotalT"
>;

/** One combine's share of a field. Jobs with no machine count as one, with no id. */
export interface CombineWork {
  machineId: string | null;
  jobs: HarvestJob[];
  /** At the loads' moisture. Null with neither readings nor a typed total. */
  tonnes: number | null;
  areaHa: number;
  hours: number;
}

/** What the combines say of one field's season. */
export interface Cutting {
  combines: CombineWork[];
  machineT: number | null;
  /** Some of `machineT` was read in bushels, which are at standard moisture. */
  readInBushels: boolean;
  /** Ground under the tracks, overlap counted once. Null with no tracks. */
  trackedHa: number | null;
}

export interface Grain {
  bushelKg: number | null;
  /** See `dryShare`. Without it, bushels stay at standard moisture. */
  dryShare: number | null;
}

export const sentReadings = (job: HarvestJob): boolean =>
  Boolean(job.machineT || job.machineBu);

const UNREAD_UP_TO_SHARE = 0.02;

export const unreadHaOf = (jobs: readonly HarvestJob[]): number =>
  sum(jobs, (job) => job.unreadHa);

/** The odd lost reading is noise. Past that, the monitor was off while grain came in. */
export const readingsDroppedOut = (
  jobs: readonly HarvestJob[],
  trackedHa: number | null,
): boolean => unreadHaOf(jobs) > UNREAD_UP_TO_SHARE * (trackedHa ?? 0);

export const jobTonnes = (
  job: HarvestJob,
  { bushelKg, dryShare }: Grain,
): number | null => {
  if (job.monitorTotalT !== null) return job.monitorTotalT;
  if (!job.machineBu) return job.machineT || null;
  if (bushelKg === null) return null;
  return (
    (job.machineT ?? 0) +
    (job.machineBu * bushelKg) / KG_PER_T / (dryShare ?? 1)
  );
};

export const sumCutting = (
  jobs: readonly HarvestJob[],
  grain: Grain,
): Cutting => {
  const combines = Array.from(
    groupBy(jobs, (job) => job.machineId),
    ([machineId, own]): CombineWork => ({
      machineId,
      jobs: own,
      tonnes: sum(own, (job) => jobTonnes(job, grain)) || null,
      areaHa: sum(own, (job) => job.coveredHa),
      hours: sum(own, (job) => job.workedHours),
    }),
  );
  return {
    combines,
    machineT: sum(combines, (combine) => combine.tonnes) || null,
    readInBushels: jobs.some(
      (job) => job.monitorTotalT === null && job.machineBu,
    ),
    trackedHa: max(jobs, (job) => job.seasonCutHa ?? job.coveredHa) || null,
  };
};
