import { overlaps } from "../geometry/measure";
import type { AlertSeverity, HealthAlert } from "../records/alert";
import type { HealthStatus } from "../records/field";
import type { Job } from "../records/job";
import { addCalendarDays, calendarDaysBetween } from "../units/dates";

const FRESH_DAYS = 14;

export const isFresh = (imageDate: string, today: string): boolean =>
  calendarDaysBetween(imageDate, today) <= FRESH_DAYS;

/** The first day that detection reads: the start of the season's year, or a year back if that is earlier. */
export const firstDayToRead = (seasonYear: number, today: string): string =>
  [`${seasonYear}-01-01`, addCalendarDays(today, -366)].sort()[0]!;

type Harvest = Pick<Job, "seasonId" | "startedAt" | "completedAt">;

/** Why a drop is no cause to scout, or null when it is. */
export const dismissalOf = (
  image: { date: string; takenAt: string; baselineDate: string },
  field: { seasonId: string; harvests: readonly Harvest[] },
  today: string,
): HealthAlert["dismissedReason"] => {
  const harvested = field.harvests.some(
    ({ seasonId, startedAt, completedAt }) =>
      startedAt !== null &&
      startedAt <= image.takenAt &&
      // A field may be moved to its next season before the satellite has seen the stubble.
      (seasonId === field.seasonId ||
        (completedAt ?? startedAt) >= image.baselineDate),
  );
  if (harvested) return "harvest";
  return isFresh(image.date, today) ? null : "stale";
};

type Sighting = Pick<HealthAlert, "baselineDate" | "imageDate" | "zone">;

/** Whether two alerts of a field tell of one fall: the same ground, over days that overlap. */
export const isSameDrop = (a: Sighting, b: Sighting): boolean =>
  a.baselineDate < b.imageDate &&
  b.baselineDate < a.imageDate &&
  overlaps(a.zone, b.zone);

export const healthOf = (open: readonly AlertSeverity[]): HealthStatus => {
  if (open.length === 0) return "ok";
  return open.every((severity) => severity === "low") ? "watch" : "alert";
};
