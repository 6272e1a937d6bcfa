import type { Unsubscribe } from "@fencerow/app/device/common";
import type {
  LocalNotification,
  Notifications,
} from "@fencerow/app/device/notifications";
import { PHONE_NAME } from "../phoneName";
import { onSwitch, readSwitches, setSwitches } from "../switches";
import type { TrayItem } from "../switchValues";
import { isGiven, needs } from "./permission";

const banners = new Set<(notification: LocalNotification) => void>();

export const onShown = (
  listener: (notification: LocalNotification) => void,
): Unsubscribe => {
  banners.add(listener);
  return () => banners.delete(listener);
};

const splitTray = (
  id: string | null,
): { item: TrayItem | undefined; others: TrayItem[] } => {
  const { tray } = readSwitches();
  const item = tray.find(
    (shown) => shown.id === id && shown.phone === PHONE_NAME,
  );
  return { item, others: tray.filter((shown) => shown !== item) };
};

export const notifications: Notifications = {
  ...needs("notifications"),
  show: async (notification) => {
    if (!isGiven("notifications")) return;
    setSwitches({
      tray: [
        ...splitTray(notification.id).others,
        { ...notification, phone: PHONE_NAME },
      ],
    });
    if (readSwitches().banners)
      banners.forEach((listener) => listener(notification));
  },
  onOpened: (listener) => {
    const open = (id: string | null): void => {
      const { item, others } = splitTray(id);
      if (!item) return;
      setSwitches({ tray: others, tapped: null });
      listener(item.data);
    };
    open(readSwitches().tapped);
    return onSwitch("tapped", open);
  },
};
