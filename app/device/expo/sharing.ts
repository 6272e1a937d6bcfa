import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Clipboard, Printer, Sharing } from "../sharing";

export const printer: Printer = {
  toPdf: async (html, paper) => {
    // Without textZoom, Android lays the page out in the phone's own text size.
    const pdf = new File(
      (await printToFileAsync({ html, ...paper, textZoom: 100 })).uri,
    );
    const bytes = await pdf.bytes();
    pdf.delete();
    return bytes;
  },
};

export const share: Sharing = {
  // iOS takes the type from the file's extension.
  file: (path, mimeType) =>
    shareAsync(new File(Paths.document, path).uri, { mimeType }),
  text: async (message) => void (await Share.share({ message })),
};

export const clipboard: Clipboard = {
  copy: async (text) => void (await setStringAsync(text)),
};
