import { isFinished } from "@fencerow/core/jobs/progress";
import type { Field, Season } from "@fencerow/core/records/field";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";

const GROUP_OF: {
  [K in RecordKind]?: (record: RecordOf[K]) => string | null;
} = {
  loads: (load) => load.seasonId,
  observations: (observation) => observation.seasonId,
  strays: (stray) => stray.seasonId,
  jobs: (job) => (isFinished(job) ? job.seasonId : null),
  alerts: (alert) =>
    alert.status === "open" ? null : alert.imageDate.slice(0, 4),
};

export const DROPPABLE_KINDS = Object.keys(GROUP_OF) as RecordKind[];

/** What a record leaves storage with: its season's id, or for a closed alert its year. Null if it stays. */
export const groupOf = <Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf[Kind],
): string | null => GROUP_OF[kind]?.(record) ?? null;

export const isSeasonGroup = (group: string): boolean => !/^\d{4}$/.test(group);

const AFTER_EVERY_PAST_YEAR = 10_000;

/** The oldest year's past seasons. Seasons still growing go only when no past one is left. */
export const nextGroupsToDrop = (
  groups: readonly string[],
  seasons: readonly Season[],
  fields: readonly Field[],
): string[] => {
  const yearOf = new Map(seasons.map(({ id, year }) => [id, year]));
  const currentIds = new Set(
    fields.filter((field) => !field.deletedAt).map((field) => field.seasonId),
  );
  const rankOf = (group: string): number => {
    if (!isSeasonGroup(group)) return Number(group);
    const year = yearOf.get(group) ?? Infinity;
    return currentIds.has(group) ? AFTER_EVERY_PAST_YEAR + year : year;
  };
  const lowest = Math.min(...groups.map(rankOf));
  return groups.filter((group) => rankOf(group) === lowest);
};
