import { descending } from "d3-array";
import type { Category, Observation } from "../records/observation";
import { addCalendarDays, instantAt } from "../units/dates";

/** A part left out lets everything through. */
export interface ObservationFilter {
  fieldId?: string;
  alertId?: string;
  authorId?: string;
  category?: Category;
  minSeverity?: number;
  /** Calendar dates in the farm's zone, both included. */
  from?: string;
  to?: string;
}

export const filterObservations = (
  observations: readonly Observation[],
  filter: ObservationFilter,
  timeZone: string,
): Observation[] => {
  const { fieldId, alertId, authorId, category, minSeverity = 1 } = filter;
  const start = filter.from && instantAt(filter.from, "00:00", timeZone);
  const end =
    filter.to && instantAt(addCalendarDays(filter.to, 1), "00:00", timeZone);
  return observations.filter(
    (observation) =>
      observation.severity >= minSeverity &&
      (!fieldId || observation.fieldId === fieldId) &&
      (!alertId || observation.alertId === alertId) &&
      (!authorId || observation.authorId === authorId) &&
      (!category || observation.category === category) &&
      (!start || observation.createdAt >= start) &&
      (!end || observation.createdAt < end),
  );
};

export const newestFirst = (a: Observation, b: Observation): number =>
  descending(a.createdAt, b.createdAt) || descending(a.id, b.id);
