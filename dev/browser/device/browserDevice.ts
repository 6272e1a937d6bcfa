import type { Device } from "@fencerow/app/device/device";
import type { Foreground } from "@fencerow/app/device/system";
import { onSwitch, setSwitches } from "../switches";
import { CameraView } from "./CameraView";
import { DatePicker } from "./DatePicker";
import { files } from "./files";
import { images } from "./images";
import { location } from "./location";
import { notifications } from "./notifications";
import { needs } from "./permission";
import { documents, gallery } from "./pickers";
import { bluetoothScale } from "./scale";
import { printer, share } from "./sharing";
import { connectNetwork } from "./signal";
import { secrets, storage } from "./storage";
import { WebPage } from "./WebPage";

const BACKGROUND_EVERY_MS = 15 * 60_000;

const foreground: Foreground = {
  isActive: () => !document.hidden,
  onChange: (listener) => {
    const report = (): void => listener(!document.hidden);
    document.addEventListener("visibilitychange", report);
    // On a phone a permission is changed in the settings, and then the app comes back to the front.
    const stopListening = onSwitch("denied", report);
    return () => {
      document.removeEventListener("visibilitychange", report);
      stopListening();
    };
  },
};

export const createBrowserDevice = async (): Promise<Device> => ({
  storage,
  secrets,
  files,
  network: await connectNetwork(),
  foreground,
  background: {
    schedule: async (work) =>
      void setInterval(() => document.hidden && work(), BACKGROUND_EVERY_MS),
  },
  region: {
    locale: navigator.language,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  screen: {
    // A browser shows none.
    hideSplash: () => {},
    keepAwake: () => {
      const lock = navigator.wakeLock.request().catch(() => null);
      return () => void lock.then((held) => held?.release());
    },
  },
  settings: { open: async () => setSwitches({ denied: [] }) },
  location,
  camera: { ...needs("camera"), View: CameraView },
  gallery,
  images,
  documents,
  printer,
  share,
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  notifications,
  bluetooth: bluetoothScale,
  WebPage,
  DatePicker,
});
