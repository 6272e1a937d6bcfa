import { overlaps } from "@fencerow/core/geometry/measure";
import type { Polygon } from "@fencerow/core/geometry/shapes";
import { sameBoundary } from "@fencerow/core/seasons/seasonChange";
import type { Area } from "../area";
import { notFound } from "../http/refusals";
import { serveReads } from "../records/readRoutes";
import { requireRecord } from "../records/source";
import type { Write } from "../records/write";
import { serveEdit } from "../records/writeRoutes";
import { alerts } from "./alerts";
import { setStatus } from "./status";

/** Nobody should be sent to ground that is no longer the field's. */
const dismissOutside = async (
  { db, now }: Write,
  fieldId: string,
  boundary: Polygon | null,
): Promise<void> => {
  const open = await db
    .selectFrom("alerts")
    .select(["id", "zone"])
    .where("fieldId", "=", fieldId)
    .where("status", "=", "open")
    .execute();
  for (const { id, zone } of open) {
    if (!boundary || !overlaps(zone, boundary))
      await setStatus(db, id, "dismissed", now);
  }
};

export const alertsArea: Area = {
  routes: (api) => {
    serveReads(api, alerts);
    serveEdit(api, alerts);
  },
  hooks: {
    fields: {
      saved: async (write, { id, boundary }, before) => {
        if (before && !sameBoundary(before.boundary, boundary))
          await dismissOutside(write, id, boundary);
      },
      deleting: (write, { id }) => dismissOutside(write, id, null),
    },
    observations: {
      saved: async (write, { alertId, fieldId, editedAt }, before) => {
        if (!alertId) return;
        const alert = await requireRecord(write, alerts, alertId, "alertId");
        if (alert.fieldId !== fieldId) throw notFound("alert", "alertId");
        if (alertId !== before?.alertId)
          await setStatus(write.db, alertId, "scouted", editedAt);
      },
    },
  },
};
