import type { AlertSeverity, AlertStatus } from "../records/alert";
import type { UnitSystem } from "../records/farm";
import type { HealthStatus, Season } from "../records/field";
import type { JobStatus, JobType } from "../records/job";
import type { Load } from "../records/load";
import type { Role } from "../records/member";
import type { Category } from "../records/observation";
import type { Activity } from "../records/sample";

export const JOB_TYPE_LABELS: Record<JobType, string> = {
  planting: "Planting",
  spraying: "Spraying",
  fertilizer: "Fertilizer",
  harvest: "Harvest",
  maintenance: "Maintenance",
};

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  planned: "Planned",
  in_progress: "In progress",
  paused: "Paused",
  done: "Done",
  cancelled: "Cancelled",
};

export const ACTIVITY_LABELS: Record<Activity, string> = {
  idle: "Idle",
  planting: "Planting",
  spraying: "Spraying",
  fertilizing: "Fertilizing",
  harvesting: "Harvesting",
  maintenance: "Maintenance",
};

export const ROLE_LABELS: Record<Role, string> = {
  manager: "Manager",
  operator: "Operator",
  scout: "Scout",
};

export const CATEGORY_LABELS: Record<Category, string> = {
  weeds: "Weeds",
  insects: "Insects",
  disease: "Disease",
  nutrient: "Nutrient",
  water: "Water",
  other: "Other",
};

/** An observation's severity. */
export const SEVERITY_LABELS: Record<number, string> = {
  1: "Trace",
  2: "Light",
  3: "Moderate",
  4: "Heavy",
  5: "Severe",
};

export const ALERT_SEVERITY_LABELS: Record<AlertSeverity, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
};

export const ALERT_STATUS_LABELS: Record<AlertStatus, string> = {
  open: "Open",
  scouted: "Scouted",
  dismissed: "Dismissed",
};

export const HEALTH_LABELS: Record<HealthStatus, string> = {
  ok: "OK",
  watch: "Watch",
  alert: "Alert",
};

export const UNIT_SYSTEM_LABELS: Record<UnitSystem, string> = {
  metric: "Metric",
  imperial: "Imperial",
};

export const LOAD_SOURCE_LABELS: Record<Load["source"], string> = {
  scale: "From the scale",
  manual: "Typed in",
};

/** "2026", or "2026, crop 2" for a second crop in one year. */
export const seasonLabel = ({
  year,
  cropNumber,
}: Pick<Season, "year" | "cropNumber">): string =>
  cropNumber > 1 ? `${year}, crop ${cropNumber}` : String(year);

/** "Corn 2026" */
export const cropAndSeason = (
  season: Pick<Season, "crop" | "year" | "cropNumber">,
): string => `${season.crop} ${seasonLabel(season)}`;

/** A table of labels as the choices of a picker, in the table's order. */
export const choicesOf = <Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] =>
  (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }));
