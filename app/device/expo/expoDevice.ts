import { Linking } from "react-native";
import type { Device } from "../device";
import { bluetooth } from "./bluetooth";
import { DatePicker } from "./DatePicker";
import { documents, files } from "./files";
import { location } from "./location";
import { notifications } from "./notifications";
import { camera, gallery, images } from "./pictures";
import { clipboard, printer, share } from "./sharing";
import { secrets, storage } from "./storage";
import { background, foreground, network, region, screen } from "./system";
import { WebPage } from "./WebPage";

export const expoDevice: Device = {
  storage,
  secrets,
  files,
  network,
  foreground,
  background,
  region,
  screen,
  settings: { open: () => Linking.openSettings() },
  location,
  camera,
  gallery,
  images,
  documents,
  printer,
  share,
  clipboard,
  notifications,
  bluetooth,
  WebPage,
  DatePicker,
};
