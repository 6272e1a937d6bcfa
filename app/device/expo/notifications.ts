import * as Native from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationData, Notifications } from "../notifications";
import { permissionFrom } from "./permission";

const CHANNEL_ID = "crop-health";

// Without a handler, nothing shows while the app is open.
Native.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const openChannel = async (): Promise<void> => {
  if (Platform.OS !== "android") return;
  await Native.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Crop health alerts",
    importance: Native.AndroidImportance.HIGH,
  });
};

const permission = permissionFrom(Native.getPermissionsAsync, async () => {
  // Android prompts only once a channel exists.
  await openChannel();
  return Native.requestPermissionsAsync();
});

export const notifications: Notifications = {
  ...permission,
  show: async ({ id, ...content }) => {
    if (!(await permission.isAllowed())) return;
    await openChannel();
    await Native.scheduleNotificationAsync({
      identifier: id,
      content,
      trigger: { channelId: CHANNEL_ID },
    });
  },
  onOpened: (listener) => {
    const open = (response: Native.NotificationResponse | null): void => {
      if (!response) return;
      Native.clearLastNotificationResponse();
      listener(response.notification.request.content.data as NotificationData);
    };
    open(Native.getLastNotificationResponse());
    const subscription = Native.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
