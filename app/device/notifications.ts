import type { NeedsPermission, Unsubscribe } from "./common";

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing the same id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications extends NeedsPermission {
  /** Without permission nothing shows, and it is not an error. */
  show(notification: LocalNotification): Promise<void>;
  /** Called once for each tapped notification, including the one that launched the app. */
  onOpened(listener: (data: NotificationData) => void): Unsubscribe;
}
