import { jest } from "@jest/globals";

// With these and jest-expo's own mocks, `expoDevice` is a whole phone in memory.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

jest.mock(
  "react-native-safe-area-context",
  () =>
    jest.requireActual<{ default: object }>(
      "react-native-safe-area-context/jest/mock",
    ).default,
);

jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK: "after first unlock",
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(
      async (key: string, value: string) => void keychain.set(key, value),
    ),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US" }],
  getCalendars: () => [{ timeZone: "America/Winnipeg" }],
}));

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(async () => {}),
}));

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual<object>("react-native-ble-plx"),
  BleManager: jest.fn(),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  watchPositionAsync: async (
    _options: object,
    onFix: (fix: object) => void,
  ) => {
    const coords = { latitude: 50.0005, longitude: -97.998, accuracy: 0 };
    onFix({ coords, timestamp: Date.now() });
    return { remove: () => {} };
  },
  watchHeadingAsync: async () => ({ remove: () => {} }),
}));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: "CameraView",
}));
