import type { ComponentType } from "react";
import type { BluetoothSerial } from "./bluetooth";
import type { DatePickerProps } from "./datePicker";
import type { DocumentPicker, Files } from "./files";
import type { Location } from "./location";
import type { Notifications } from "./notifications";
import type { Camera, Gallery, Images } from "./pictures";
import type { Clipboard, Printer, Sharing } from "./sharing";
import type { KeyValueStorage, Secrets } from "./storage";
import type {
  Background,
  Foreground,
  Network,
  PhoneScreen,
  PhoneSettings,
  Region,
} from "./system";
import type { WebPageProps } from "./webPage";

/** Everything that the app asks of the phone. An entry point hands one in. */
export interface Device {
  storage: KeyValueStorage;
  secrets: Secrets;
  files: Files;
  network: Network;
  foreground: Foreground;
  background: Background;
  region: Region;
  screen: PhoneScreen;
  settings: PhoneSettings;
  location: Location;
  camera: Camera;
  gallery: Gallery;
  images: Images;
  documents: DocumentPicker;
  printer: Printer;
  share: Sharing;
  clipboard: Clipboard;
  notifications: Notifications;
  bluetooth: BluetoothSerial;
  WebPage: ComponentType<WebPageProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
