import { can } from "@fencerow/core/access/roles";
import { alertNotices } from "@fencerow/core/scouting/alertNotices";
import { alertsToList } from "@fencerow/core/scouting/alerts";
import { createFormat } from "@fencerow/core/units/format";
import type { Device } from "../../device/device";
import type { FarmServices } from "../farmServices";
import type { SyncFollower } from "./follower";

const TOLD = "notifiedAlerts";
const ASKED = "askedToNotify";

/** Asks once, at the first alert that comes while the app is in view. */
const mayNotify = async (
  { kept }: FarmServices,
  { notifications, foreground }: Device,
): Promise<boolean> => {
  if (kept.get(ASKED) || !foreground.isActive())
    return notifications.isAllowed();
  await kept.set(ASKED, true);
  return notifications.askPermission();
};

export const notifyOfAlerts: SyncFollower = {
  kinds: ["alerts", "fields"],
  run: async (services, device) => {
    const { member, farm } = services.membership();
    if (!can(member.role, "alerts.notify")) return;

    const fieldOf = (id: string) => services.record("fields", id);
    const told = new Set(services.kept.get<string[]>(TOLD));
    const untold = alertsToList(
      services.records("alerts"),
      "open",
      fieldOf,
    ).filter((alert) => !told.has(alert.id));
    if (untold.length === 0 || !(await mayNotify(services, device))) return;

    const format = createFormat({ ...farm, locale: device.region.locale });
    // The last one shown lies on top, so the worst goes last.
    for (const notice of alertNotices(untold, fieldOf, format).reverse()) {
      await device.notifications.show(notice);
    }
    // A dismissed alert stays on the list, since it can be reopened.
    const stillNeeded = [...told].filter(
      (id) => services.record("alerts", id)?.status !== "scouted",
    );
    await services.kept.set(TOLD, [
      ...stillNeeded,
      ...untold.map(({ id }) => id),
    ]);
  },
};
