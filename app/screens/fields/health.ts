import type { Field, HealthStatus } from "@fencerow/core/records/field";
import { calendarDaysBetween } from "@fencerow/core/units/dates";
import type { Format } from "@fencerow/core/units/format";
import type { Tone } from "../../constants/theme";

export const HEALTH_TONES: Record<HealthStatus, Tone> = {
  ok: "good",
  watch: "watch",
  alert: "alert",
};

export const HEALTH_ORDER: Record<HealthStatus, number> = {
  alert: 0,
  watch: 1,
  ok: 2,
};

const TRUSTED_FOR_DAYS = 14;

/** A badge says little about a field that no satellite has seen lately. Null while the last image is recent. */
export const imageGapNote = (
  { lastClearDate }: Field,
  today: string,
  format: Format,
): string | null => {
  if (!lastClearDate) return "No clear image yet";
  return calendarDaysBetween(lastClearDate, today) > TRUSTED_FOR_DAYS
    ? `No clear image since ${format.relativeDay(lastClearDate, today)}`
    : null;
};
