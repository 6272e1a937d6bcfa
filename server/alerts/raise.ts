import { randomUUID } from "node:crypto";
import { dismissalOf, isSameDrop } from "@fencerow/core/imagery/alertRules";
import type { Drop } from "@fencerow/core/imagery/zones";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { Farm } from "@fencerow/core/records/farm";
import { calendarDateIn } from "@fencerow/core/units/dates";
import { greatest, group, min } from "d3-array";
import type { Db } from "../database/tables";
import { publish } from "../events/events";
import { refreshHealth } from "./health";

export interface Finding {
  fieldId: string;
  seasonId: string;
  image: { date: string; takenAt: string; baselineDate: string };
  drop: Drop;
}

/** Stores the findings that aren't alerts yet, and returns those that opened. `db` holds the farm's lock. */
export const raiseAlerts = async (
  db: Db,
  farm: Pick<Farm, "id" | "timeZone">,
  findings: Finding[],
  now: string,
): Promise<HealthAlert[]> => {
  const since = min(findings, ({ image }) => image.baselineDate);
  if (!since) return [];
  const fieldIds = [...new Set(findings.map(({ fieldId }) => fieldId))];
  const known = await db
    .selectFrom("alerts")
    .select(["fieldId", "baselineDate", "imageDate", "zone"])
    .where("fieldId", "in", fieldIds)
    .where("imageDate", ">", since)
    .execute();
  const jobs = await db
    .selectFrom("jobs")
    .select(["fieldId", "seasonId", "startedAt", "completedAt"])
    .where("fieldId", "in", fieldIds)
    .where("type", "=", "harvest")
    .execute();
  const today = calendarDateIn(now, farm.timeZone);

  const raised = findings
    .map(({ fieldId, seasonId, image, drop }): HealthAlert => {
      const harvests = jobs.filter((job) => job.fieldId === fieldId);
      const dismissedReason = dismissalOf(image, { seasonId, harvests }, today);
      return {
        ...drop,
        id: randomUUID(),
        farmId: farm.id,
        fieldId,
        imageDate: image.date,
        baselineDate: image.baselineDate,
        status: dismissedReason ? "dismissed" : "open",
        dismissedReason,
        createdAt: now,
        editedAt: now,
      };
    })
    .filter(
      (alert) =>
        !known.some(
          (other) =>
            other.fieldId === alert.fieldId && isSameDrop(other, alert),
        ),
    );

  // A statement takes 65,535 values at most.
  for (let start = 0; start < raised.length; start += 1000) {
    const rows = raised
      .slice(start, start + 1000)
      .map((alert) => ({ ...alert, zone: JSON.stringify(alert.zone) }));
    await db.insertInto("alerts").values(rows).execute();
  }
  const opened = raised.filter(({ status }) => status === "open");
  for (const fieldId of new Set(opened.map((alert) => alert.fieldId)))
    await refreshHealth(db, fieldId);
  return opened;
};

/** One live event for each field, about its worst new alert. */
export const announceAlerts = async (
  db: Db,
  opened: HealthAlert[],
): Promise<void> => {
  for (const ofField of group(opened, (alert) => alert.fieldId).values()) {
    const { farmId, id } = greatest(ofField, (alert) => alert.indexDrop)!;
    await publish(db, { type: "alert", farmId, alertId: id });
  }
};
