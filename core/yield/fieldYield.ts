import { progressPct } from "../jobs/progress";
import type { Season } from "../records/field";
import type { StrayCut } from "../records/job";
import { roundTo } from "../units/conversions";
import {
  type Cutting,
  type Grain,
  type HarvestJob,
  jobTonnes,
  readingsDroppedOut,
  sumCutting,
} from "./cutting";
import { dryShare, weigh, type WeighedLoad, type Weighing } from "./weighing";

export type YieldSeason = Omit<Season, "farmId" | "boundary">;
export type Stray = Pick<StrayCut, "seasonId" | "machineId">;

export interface CropTerms {
  key: string;
  bushelKg: number | null;
  standardPct: number | null;
}

export const STAGES = ["not_started", "harvesting", "finished"] as const;
export const GRADES = ["good", "check", "off"] as const;
export const WITHHELD_REASONS = [
  "no_loads",
  "no_machine_data",
  "job_without_figure",
  "cut_without_job",
  "readings_dropped_out",
  "tracks_incomplete",
  "bushels_without_moisture",
] as const;

export type Grade = (typeof GRADES)[number];

/** Why a deviation would mislead, and the jobs and combines concerned. */
export interface Withheld {
  reason: (typeof WITHHELD_REASONS)[number];
  jobs: readonly HarvestJob[];
  machineIds: (string | null)[];
}

export interface SeasonRecords {
  season: YieldSeason;
  fieldName: string;
  terms: CropTerms;
  loads: readonly WeighedLoad[];
  /** Harvest jobs that were not cancelled. */
  jobs: readonly HarvestJob[];
  strays: readonly Stray[];
}

/** One row of the yield table. Tonnes are as weighed; `onBasis` gives them either way. */
export interface FieldYield extends Pick<
  SeasonRecords,
  "season" | "fieldName" | "terms"
> {
  stage: (typeof STAGES)[number];
  weighing: Weighing;
  cutting: Cutting;
  /** The ground that the weighed grain came from. Null when tracks show only some of it. */
  cutHa: number | null;
  cutPct: number | null;
  deviationPct: number | null;
  withheld: Withheld | null;
  /** Null until every harvest job is over. */
  grade: Grade | null;
}

export const GOOD_UP_TO_PCT = 3;
export const CHECK_UP_TO_PCT = 5;
const TRACKED_ENOUGH_PCT = 80;

/** Judged on the figure that is shown, so 3.04% reads 3.0% and is good. */
const gradeOf = (deviationPct: number): Grade => {
  const size = Math.abs(roundTo(deviationPct, 1));
  if (size <= GOOD_UP_TO_PCT) return "good";
  return size <= CHECK_UP_TO_PCT ? "check" : "off";
};

const stageOf = ({
  loads,
  jobs,
  strays,
}: SeasonRecords): FieldYield["stage"] => {
  const begun =
    loads.length > 0 ||
    strays.length > 0 ||
    jobs.some((job) => job.status !== "planned" || job.monitorTotalT !== null);
  if (!begun) return "not_started";
  return jobs.every((job) => job.status === "done") ? "finished" : "harvesting";
};

const because = (
  reason: Withheld["reason"],
  jobs: readonly HarvestJob[] = [],
  strays: readonly Stray[] = [],
): Withheld => ({
  reason,
  jobs,
  machineIds: [
    ...new Set([...jobs, ...strays].map(({ machineId }) => machineId)),
  ],
});

export const fieldYield = (records: SeasonRecords): FieldYield => {
  const { season, fieldName, terms, loads, jobs, strays } = records;
  const stage = stageOf(records);
  const weighing = weigh(loads, terms.standardPct);
  const grain: Grain = {
    bushelKg: terms.bushelKg,
    dryShare: dryShare(weighing),
  };
  const cutting = sumCutting(jobs, grain);
  const { machineT, trackedHa } = cutting;

  const gapPct =
    machineT === null ? 0 : ((weighing.netT - machineT) / machineT) * 100;
  const trackedPct = progressPct(trackedHa ?? 0, season.areaHa);
  const typedJobs = jobs.filter((job) => job.monitorTotalT !== null);
  const silentJobs = jobs.filter(
    (job) => job.status === "done" && jobTonnes(job, grain) === null,
  );
  const partlyReadJobs = jobs.filter(
    (job) => job.unreadHa > 0 && job.monitorTotalT === null,
  );

  const missingGrain = (): Withheld | null => {
    if (strays.length > 0) return because("cut_without_job", [], strays);
    if (machineT === null) return null;
    if (silentJobs.length > 0) return because("job_without_figure", silentJobs);
    if (readingsDroppedOut(partlyReadJobs, trackedHa))
      return because("readings_dropped_out", partlyReadJobs);
    const tracksFallShort =
      stage === "finished" &&
      typedJobs.length === 0 &&
      roundTo(trackedPct, 3) < TRACKED_ENOUGH_PCT &&
      roundTo(gapPct, 1) > CHECK_UP_TO_PCT;
    return tracksFallShort ? because("tracks_incomplete", jobs) : null;
  };
  const missing = missingGrain();

  const withhold = (): Withheld | null => {
    if (loads.length === 0) return because("no_loads");
    if (missing) return missing;
    if (machineT === null) return because("no_machine_data", jobs);
    return cutting.readInBushels && grain.dryShare === null
      ? because("bushels_without_moisture")
      : null;
  };
  const withheld = withhold();

  const tracksTellAll =
    trackedHa !== null &&
    (!missing ||
      (missing.reason === "readings_dropped_out" && stage !== "finished")) &&
    jobs.every(
      (job) =>
        job.coveredHa > 0 ||
        (job.status !== "done" && job.monitorTotalT === null),
    ) &&
    (stage !== "finished" ||
      trackedPct >= TRACKED_ENOUGH_PCT ||
      (typedJobs.length === 0 && machineT !== null));

  return {
    season,
    fieldName,
    terms,
    stage,
    weighing,
    cutting,
    // Whole grid cells along the boundary can add up to a hair more than the field.
    cutHa: tracksTellAll ? Math.min(trackedHa, season.areaHa) : null,
    cutPct: tracksTellAll ? trackedPct : null,
    deviationPct: withheld ? null : gapPct,
    withheld,
    grade: withheld || stage !== "finished" ? null : gradeOf(gapPct),
  };
};
