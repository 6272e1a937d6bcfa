import {
  type FieldYield,
  fieldYield,
  type SeasonRecords,
  type YieldSeason,
} from "./fieldYield";

const kept = new WeakMap<
  YieldSeason,
  { records: SeasonRecords; row: FieldYield }
>();

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a === b ||
  (a.length === b.length && a.every((item, index) => item === b[index]));

const sameRecords = (a: SeasonRecords, b: SeasonRecords): boolean =>
  a.fieldName === b.fieldName &&
  a.terms.standardPct === b.terms.standardPct &&
  sameItems(a.loads, b.loads) &&
  sameItems(a.jobs, b.jobs) &&
  sameItems(a.strays, b.strays);

/** A working combine changes one field every few seconds, and the others keep their rows. Records are never edited in place. */
export const keptFieldYield = (records: SeasonRecords): FieldYield => {
  const last = kept.get(records.season);
  const row =
    last && sameRecords(last.records, records) ? last.row : fieldYield(records);
  kept.set(records.season, { records, row });
  return row;
};
