import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { shared } from "../constants/sharedStyles";
import {
  palette,
  radius,
  type Tone,
  tones,
  TOUCH_TARGET,
  typeScale,
} from "../constants/theme";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** On a white plate, for use over a map. */
  floating?: boolean;
  active?: boolean;
  disabled?: boolean;
  badge?: { count: number; tone: Tone };
}

export const IconAction = memo(
  ({
    icon,
    label,
    onPress,
    floating,
    active,
    disabled,
    badge,
  }: Props): ReactElement => (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        floating && styles.plate,
        active && styles.on,
        pressed && shared.pressed,
      ]}
    >
      <Icon
        name={icon}
        color={
          active
            ? palette.onSolid
            : disabled
              ? palette.controlBorder
              : palette.text
        }
      />
      {badge && badge.count > 0 && (
        <Text
          allowFontScaling={false}
          style={[styles.count, { backgroundColor: tones[badge.tone].solid }]}
        >
          {badge.count > 99 ? "99+" : badge.count}
        </Text>
      )}
    </Pressable>
  ),
);

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.panel,
  },
  plate: {
    backgroundColor: palette.surface,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.35)",
  },
  on: { backgroundColor: palette.primary },
  count: {
    position: "absolute",
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    overflow: "hidden",
    lineHeight: 18,
    textAlign: "center",
    fontSize: typeScale.caption,
    fontWeight: "700",
    color: palette.onSolid,
  },
});
