import { groups } from "d3-array";
import { ALERT_SEVERITY_LABELS } from "../labels/labels";
import type { HealthAlert } from "../records/alert";
import type { Field } from "../records/field";
import type { Format } from "../units/format";
import { dropText } from "./wording";

interface AlertNotice {
  id: string;
  title: string;
  body: string;
  /** Holds `alertId` when a tap should open one alert, and nothing when it should open the list. */
  data: Record<string, string>;
}

/** More would bury a phone after a hailstorm, or at the first sign-in. */
const MOST_NOTICES = 5;

/** One notice for each field, leading to its worst alert. Give the alerts worst first. */
export const alertNotices = (
  alerts: readonly HealthAlert[],
  fieldOf: (id: string) => Field | undefined,
  format: Format,
): AlertNotice[] => {
  const notices = groups(alerts, (alert) => alert.fieldId).map(
    ([fieldId, ofField]): AlertNotice => {
      const worst = ofField[0]!;
      const others = ofField.length - 1;
      return {
        id: worst.id,
        title: `${ALERT_SEVERITY_LABELS[worst.severity]} alert in ${fieldOf(fieldId)?.name}`,
        body:
          dropText(worst, format) +
          (others > 0 ? `, and ${format.count(others, "more zone")}` : ""),
        data: { alertId: worst.id },
      };
    },
  );
  if (notices.length <= MOST_NOTICES) return notices;
  const rest = notices.splice(MOST_NOTICES - 1);
  return notices.concat({
    id: rest[0]!.id,
    title: `Alerts in ${rest.length} more fields`,
    body: "Open Scouting to see them, worst first.",
    data: {},
  });
};
