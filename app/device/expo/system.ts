import NetInfo from "@react-native-community/netinfo";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, getLocales } from "expo-localization";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { v4 as randomId } from "uuid";
import type {
  Background,
  Foreground,
  Network,
  PhoneScreen,
  Region,
} from "../system";

// Left on, netinfo probes a Google host from iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

// An unknown link counts as connected, so that the request itself decides.
export const network: Network = {
  isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};

// iOS is "inactive" under a permission prompt or the share sheet, with the app still in view.
export const foreground: Foreground = {
  isActive: () => AppState.currentState !== "background",
  onChange: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};

const TASK_NAME = "fencerow.catch-up";

export const background: Background = {
  schedule: (work) => {
    defineTask(TASK_NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: 15 });
  },
};

void preventAutoHideAsync();

export const screen: PhoneScreen = {
  hideSplash: hide,
  keepAwake: () => {
    const tag = randomId();
    // Android refuses both calls once the app's window has gone, and then there is no screen to keep on.
    const started = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () =>
      void started.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  },
};

export const region: Region = {
  locale: getLocales()[0].languageTag,
  timeZone: getCalendars()[0].timeZone ?? "UTC",
};
