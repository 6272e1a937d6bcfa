import { descending } from "d3-array";
import type { AlertStatus, HealthAlert } from "../records/alert";
import type { Field } from "../records/field";

/** Severity follows the drop, so this orders by severity and within it. */
export const worstAlertFirst = (a: HealthAlert, b: HealthAlert): number =>
  b.indexDrop - a.indexDrop ||
  b.areaHa - a.areaHa ||
  descending(a.imageDate, b.imageDate);

const latestAlertFirst = (a: HealthAlert, b: HealthAlert): number =>
  descending(a.imageDate, b.imageDate) || worstAlertFirst(a, b);

/** Open alerts are work to do, worst first; the others are history, latest first. Deleted fields have none. */
export const alertsToList = (
  alerts: readonly HealthAlert[],
  status: AlertStatus,
  fieldOf: (id: string) => Field | undefined,
): HealthAlert[] =>
  alerts
    .filter(
      (alert) =>
        alert.status === status && fieldOf(alert.fieldId)?.deletedAt === null,
    )
    .sort(status === "open" ? worstAlertFirst : latestAlertFirst);
