import { AccessibilityInfo } from "react-native";
import { Toast } from "toastify-react-native";

export const toast = (
  message: string,
  type: "success" | "info" | "error" = "success",
): void => {
  Toast.show({ type, text1: message, position: "bottom", useModal: false });
  AccessibilityInfo.announceForAccessibility(message);
};

export const toastSaved = (what: string, { sent }: { sent: boolean }): void =>
  toast(sent ? `${what} saved` : `${what} saved, waiting to send`);
