import { descending } from "d3-array";
import type { Field } from "../records/field";
import type { RecordKind } from "../records/kinds";
import { latestSeasonFirst } from "../seasons/order";
import { cropKey, kgPerBushel, standardMoisturePct } from "../units/crops";
import type { HarvestJob } from "./cutting";
import {
  type CropTerms,
  type FieldYield,
  type Stray,
  type YieldSeason,
} from "./fieldYield";
import type { WeighedLoad } from "./weighing";
import { groupBy } from "./groupBy";
import { keptFieldYield } from "./keptRows";

/** The lists that yields are worked out from. */
export const YIELD_KINDS: RecordKind[] = [
  "fields",
  "seasons",
  "machines",
  "jobs",
  "strays",
  "loads",
];

export interface FarmRecords {
  standardMoisture: Record<string, number>;
  fields: readonly Pick<Field, "id" | "name" | "seasonId" | "deletedAt">[];
  seasons: readonly YieldSeason[];
  jobs: readonly HarvestJob[];
  strays: readonly Stray[];
  loadsBySeason: ReadonlyMap<string, readonly WeighedLoad[]>;
  /** Seasons with records missing from this copy. */
  partialSeasonIds?: ReadonlySet<string>;
}

/** A farm's harvests. A row is worked out when first asked for, so old seasons cost nothing. */
export interface Ledger {
  /** Newest first. */
  years: number[];
  /** The newest year in which a harvest has begun, else the newest. */
  latestYear: number | undefined;
  /** Null for a year that is only partly here, which is never totalled. */
  rowsOf: (year: number, key?: string) => FieldYield[] | null;
  /** Null for a season that is unknown, or only partly here. */
  row: (seasonId: string) => FieldYield | null;
  /** Newest first. */
  rowsOfField: (fieldId: string) => FieldYield[];
}

const remember = <Key, Value>(
  make: (key: Key) => Value,
): ((key: Key) => Value) => {
  const made = new Map<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key)!;
  };
};

export const createLedger = (records: FarmRecords): Ledger => {
  const { loadsBySeason, partialSeasonIds = new Set() } = records;
  const fieldsById = new Map(records.fields.map((field) => [field.id, field]));
  const straysBySeason = groupBy(records.strays, (stray) => stray.seasonId);
  // A job that hasn't started will take its field's current season.
  const jobsBySeason = groupBy(
    records.jobs.filter(
      (job) => job.type === "harvest" && job.status !== "cancelled",
    ),
    (job) => job.seasonId ?? fieldsById.get(job.fieldId)?.seasonId,
  );

  const isPartial = ({ id }: YieldSeason): boolean => partialSeasonIds.has(id);
  const hasBegun = ({ id }: YieldSeason): boolean =>
    loadsBySeason.has(id) ||
    Boolean(jobsBySeason.get(id)?.some((job) => job.status !== "planned"));
  const seasons = records.seasons.filter((season) => {
    const field = fieldsById.get(season.fieldId);
    return (
      field &&
      (field.deletedAt === null || hasBegun(season) || isPartial(season))
    );
  });
  const seasonsByYear = groupBy(seasons, (season) => season.year);
  const years = [...seasonsByYear.keys()].sort(descending);

  const termsOf = remember((crop: string): CropTerms => ({
    key: cropKey(crop),
    bushelKg: kgPerBushel(crop),
    standardPct: standardMoisturePct(crop, records.standardMoisture),
  }));
  const rowOf = remember((season: YieldSeason) =>
    keptFieldYield({
      season,
      fieldName: fieldsById.get(season.fieldId)!.name,
      terms: termsOf(season.crop),
      loads: loadsBySeason.get(season.id) ?? [],
      jobs: jobsBySeason.get(season.id) ?? [],
      strays: straysBySeason.get(season.id) ?? [],
    }),
  );

  return {
    years,
    latestYear:
      years.find((year) => seasonsByYear.get(year)!.some(hasBegun)) ?? years[0],
    rowsOf: (year, key) => {
      const chosen = (seasonsByYear.get(year) ?? []).filter(
        (season) => key === undefined || termsOf(season.crop).key === key,
      );
      return chosen.some(isPartial) ? null : chosen.map(rowOf);
    },
    row: (seasonId) => {
      const season = seasons.find(({ id }) => id === seasonId);
      return season && !isPartial(season) ? rowOf(season) : null;
    },
    rowsOfField: (fieldId) =>
      seasons
        .filter((season) => season.fieldId === fieldId && !isPartial(season))
        .sort(latestSeasonFirst)
        .map(rowOf),
  };
};
