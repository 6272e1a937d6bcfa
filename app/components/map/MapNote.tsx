import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette, radius } from "../../constants/theme";
import { ActionButton } from "../ActionButton";

interface Props {
  text: string;
  busy?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Says, over a map, why a layer is not there. */
export const MapNote = ({ text, busy, action }: Props): ReactElement => (
  <View role="status" style={styles.plate}>
    {busy && (
      <ActivityIndicator aria-hidden size={16} color={palette.primary} />
    )}
    <Text style={[shared.detail, styles.words]}>{text}</Text>
    {action && <ActionButton look="text" style={styles.remedy} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  plate: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    gap: 8,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.panel,
    backgroundColor: palette.surface,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.35)",
  },
  words: { flexShrink: 1, paddingVertical: 8, color: palette.text },
  remedy: { paddingHorizontal: 4 },
});
