import { dismissalOf } from "@fencerow/core/imagery/alertRules";
import type { Job } from "@fencerow/core/records/job";
import { instantAt } from "@fencerow/core/units/dates";
import { readFarm } from "../farms/farm";
import type { Write } from "../records/write";
import { refreshHealth } from "./health";

/** The satellite may see the stubble before the server hears that the harvest began. */
export const dismissHarvested = async (
  write: Write,
  harvest: Job,
): Promise<void> => {
  const { db, now } = write;
  const { timeZone } = await readFarm(write);
  const open = await db
    .selectFrom("alerts")
    .innerJoin("fields", "fields.id", "fieldId")
    .select(["alerts.id", "imageDate as date", "baselineDate", "seasonId"])
    .where("fieldId", "=", harvest.fieldId)
    .where("status", "=", "open")
    .execute();
  for (const { id, seasonId, ...image } of open) {
    const takenAt = instantAt(image.date, "00:00", timeZone);
    const dismissedReason = dismissalOf(
      { ...image, takenAt },
      { seasonId, harvests: [harvest] },
      image.date,
    );
    if (!dismissedReason) continue;
    await db
      .updateTable("alerts")
      .set({ status: "dismissed", dismissedReason, editedAt: now })
      .where("id", "=", id)
      .execute();
  }
  await refreshHealth(db, harvest.fieldId);
};
