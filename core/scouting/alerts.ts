import { descending, groups } from "d3-array";
import type { HealthAlert } from "../records/alert";

/** Severity follows the drop, so this orders by severity and within it. */
export const worstAlertFirst = (a: HealthAlert, b: HealthAlert): number =>
  b.indexDrop - a.indexDrop ||
  b.areaHa - a.areaHa ||
  descending(a.imageDate, b.imageDate);

/** The open alerts that the user has not been told of: one group for each field, worst first. */
export const untoldAlerts = (
  alerts: readonly HealthAlert[],
  told: ReadonlySet<string>,
): HealthAlert[][] =>
  groups(
    alerts
      .filter((alert) => alert.status === "open" && !told.has(alert.id))
      .sort(worstAlertFirst),
    (alert) => alert.fieldId,
  ).map(([, ofField]) => ofField);
