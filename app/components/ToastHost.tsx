import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";
import { shared } from "../constants/sharedStyles";
import { palette, radius, space } from "../constants/theme";
import { Icon, type IconName } from "./Icon";

/** Clears the tab bar and the main button above it. */
const LIFT = 136;

const toastWith =
  (icon: IconName, backgroundColor: string) =>
  ({ text1 }: { text1?: string }): ReactElement => (
    <View role="status" style={[shared.row, styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={palette.onSolid} />
      <Text style={[shared.body, styles.words]}>{text1}</Text>
    </View>
  );

const LOOKS = {
  success: toastWith("check-circle-outline", palette.text),
  info: toastWith("information-outline", palette.text),
  error: toastWith("alert-circle-outline", palette.alert),
};

export const ToastHost = (): ReactElement => (
  <View style={styles.overlay}>
    <ToastManager
      config={LOOKS}
      position="bottom"
      bottomOffset={LIFT + useSafeAreaInsets().bottom}
      duration={4000}
      useModal={false}
      showProgressBar={false}
    />
  </View>
);

const styles = StyleSheet.create({
  // A toast must never swallow a tap meant for the screen under it.
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  toast: {
    marginHorizontal: space.page,
    paddingHorizontal: space.inCard,
    paddingVertical: 12,
    borderRadius: radius.panel,
  },
  words: { flexShrink: 1, color: palette.onSolid },
});
