import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette } from "../constants/theme";
import { ActionButton } from "./ActionButton";
import { Icon, type IconName } from "./Icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export const EmptyState = ({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement => (
  <View style={styles.middle}>
    <View style={styles.halo}>
      <Icon name={icon} size={40} color={palette.primary} />
    </View>
    <Text role="heading" style={[shared.headline, shared.centred]}>
      {title}
    </Text>
    <Text style={[shared.detail, shared.centred]}>{message}</Text>
    {action && <ActionButton look="outline" style={styles.next} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  middle: {
    paddingHorizontal: 24,
    paddingTop: 56,
    paddingBottom: 24,
    gap: 8,
    alignItems: "center",
  },
  halo: {
    padding: 20,
    marginBottom: 6,
    borderRadius: 40,
    backgroundColor: palette.primaryTint,
  },
  next: { minWidth: 140, marginTop: 8 },
});
