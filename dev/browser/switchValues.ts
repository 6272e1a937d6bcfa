import type { LocalNotification } from "@fencerow/app/device/notifications";

export const PERMISSIONS = [
  "location",
  "camera",
  "bluetooth",
  "notifications",
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export type TrayItem = LocalNotification & { phone: string };

/** The world around the stand-in phone. The side panel and the browser tests both change it. */
export interface Switches {
  signal: boolean;
  denied: Permission[];
  /** Null while the GPS has no fix. */
  position: { lat: number; lon: number; accuracyM: number } | null;
  /** The line that the scale repeats; null when it is switched off. */
  scaleLine: string | null;
  /** The QR code in front of the camera. */
  qrCode: string | null;
  /** Notifications that were shown and not yet tapped. */
  tray: TrayItem[];
  /** Whether a new notification also drops down over the app. */
  banners: boolean;
  /** The id of a notification that was tapped, until the app has heard of it. */
  tapped: string | null;
}

export const SCALE_LINES = {
  "Loaded truck": "ST,GS,+0036420kg",
  "Empty truck": "ST,GS,+0013860kg",
  "Truck rolling on": "US,GS,+0021140kg",
  Overloaded: "OL,GS,+9999999kg",
};

export const DEFAULT_SWITCHES: Switches = {
  signal: true,
  denied: [],
  position: null,
  scaleLine: SCALE_LINES["Loaded truck"],
  qrCode: "FR-20418",
  tray: [],
  banners: true,
  tapped: null,
};

export const SWITCHES_KEY = "switches";

export const secretKey = (phone: string, key: string): string =>
  `${phone}/secrets/${key}`;
