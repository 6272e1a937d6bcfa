import { ascending, extent, group, groups, rollup, sum } from "d3-array";
import { nameOrder } from "../labels/nameOrder";
import type { HealthAlert } from "../records/alert";
import type { Field, Season } from "../records/field";
import type { Job } from "../records/job";
import type { Member } from "../records/member";
import type { Category, Observation } from "../records/observation";
import { latestSeasonFirst } from "../seasons/order";
import { DAY_MS, toMillis } from "../units/dates";
import { cropHistory, type CropHistory } from "./cropHistory";
import { newestFirst } from "./filter";

type ById<Item> = Readonly<Record<string, Item>>;

export interface SummarySource {
  farmName: string;
  fields: ById<Field>;
  seasons: ById<Season>;
  members: ById<Member>;
  alerts: ById<HealthAlert>;
  jobs: readonly Job[];
  /** An operator's phone holds no one else's jobs, so a spraying may be missing. */
  ownJobsOnly: boolean;
}

/** A field as it was in one season. */
export interface Ground extends Omit<Season, "id" | "farmId"> {
  name: string;
}

export interface Entry extends Observation, CropHistory {
  /** The same on its pin, in its table and in every format. */
  number: number;
  ground: Ground;
  author: string;
  alert: HealthAlert | null;
}

export interface Section {
  ground: Ground;
  entries: Entry[];
  /** The alerts that its entries answer, and the field's other open ones from those days. */
  alerts: HealthAlert[];
  lastSeenAt: string;
}

/** What every shared form is written from. */
export interface Summary {
  farmName: string;
  ownJobsOnly: boolean;
  from: string;
  to: string;
  sections: Section[];
  entries: Entry[];
  photoCount: number;
  byCategory: Map<Category, number>;
  bySeverity: Map<number, number>;
}

const NEARBY_ALERT_MS = 30 * DAY_MS;

type Places = Pick<SummarySource, "fields" | "seasons">;

interface SeenInSeason {
  field: Field;
  season: Omit<Ground, "fieldId" | "name">;
  observations: Observation[];
}

/** Fields by name, and in each the worst first. This order numbers the pins, on screen and on paper. */
export const inReportOrder = (
  observations: readonly Observation[],
  { fields, seasons }: Places,
): SeenInSeason[] =>
  groups(observations, (observation) => observation.seasonId)
    .flatMap(([seasonId, seen]) => {
      const field = fields[seen[0]!.fieldId];
      if (!field) return [];
      return {
        order: nameOrder(field.name),
        field,
        season: seasons[seasonId] ?? {
          ...field,
          year: field.seasonYear,
          cropNumber: 1,
        },
        observations: seen.sort(
          (a, b) => b.severity - a.severity || newestFirst(a, b),
        ),
      };
    })
    .sort(
      (a, b) =>
        ascending(a.order, b.order) ||
        latestSeasonFirst(a.season, b.season) ||
        ascending(a.field.id, b.field.id),
    );

export const countPhotos = (observations: readonly Observation[]): number =>
  sum(observations, (observation) => observation.photoKeys.length);

const period = (entries: readonly Entry[]): [string, string] =>
  extent(entries, (entry) => entry.createdAt) as [string, string];

/** Null when there is nothing to share. */
export const summarise = (
  chosen: readonly Observation[],
  source: SummarySource,
): Summary | null => {
  const jobsBySeason = group(source.jobs, (job) => job.seasonId);
  const alertsByField = group(
    Object.values(source.alerts),
    (alert) => alert.fieldId,
  );
  let number = 0;

  const sections = inReportOrder(chosen, source).map(
    ({ field: { id: fieldId, name }, season, observations }): Section => {
      const { year, cropNumber, crop, boundary, areaHa } = season;
      const ground = {
        fieldId,
        name,
        year,
        cropNumber,
        crop,
        boundary,
        areaHa,
      };
      const entries = observations.map((seen): Entry => ({
        ...seen,
        ...cropHistory(jobsBySeason.get(seen.seasonId) ?? [], seen.createdAt),
        number: ++number,
        ground,
        author: source.members[seen.authorId]?.displayName ?? "A team member",
        alert: source.alerts[seen.alertId ?? ""] ?? null,
      }));
      const [first, last] = period(entries);
      const alerts = (alertsByField.get(ground.fieldId) ?? []).filter(
        (alert) =>
          entries.some((entry) => entry.alertId === alert.id) ||
          (alert.status === "open" &&
            toMillis(alert.imageDate) > toMillis(first) - NEARBY_ALERT_MS &&
            toMillis(alert.imageDate) < toMillis(last) + NEARBY_ALERT_MS),
      );
      return { ground, entries, alerts, lastSeenAt: last };
    },
  );

  const entries = sections.flatMap((section) => section.entries);
  if (entries.length === 0) return null;
  const [from, to] = period(entries);
  const countBy = <Key>(keyOf: (entry: Entry) => Key): Map<Key, number> =>
    rollup(entries, (alike) => alike.length, keyOf);
  return {
    farmName: source.farmName,
    ownJobsOnly: source.ownJobsOnly,
    from,
    to,
    sections,
    entries,
    photoCount: countPhotos(entries),
    byCategory: countBy((entry) => entry.category),
    bySeverity: countBy((entry) => entry.severity),
  };
};
