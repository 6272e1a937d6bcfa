import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, TOUCH_TARGET, typeScale } from "../constants/theme";
import { Icon, type IconName } from "./Icon";

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** A "button" chip opens a menu, and shows a caret. */
  role?: "radio" | "checkbox" | "button";
  "aria-label"?: string;
}

export const Chip = ({
  label,
  selected,
  onPress,
  icon,
  role = "radio",
  ...rest
}: Props): ReactElement => {
  const ink = selected ? palette.onSolid : palette.text;
  const opensMenu = role === "button";
  return (
    <Pressable
      {...rest}
      role={role}
      aria-checked={opensMenu ? undefined : selected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        opensMenu && styles.withCaret,
        selected && styles.chosen,
        pressed && shared.pressed,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text numberOfLines={1} style={[styles.word, { color: ink }]}>
        {label}
      </Text>
      {opensMenu && <Icon name="menu-down" size={18} color={ink} />}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 300,
    paddingHorizontal: 14,
    gap: 4,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.surface,
  },
  withCaret: { paddingRight: 8, gap: 2 },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
  word: { flexShrink: 1, fontSize: typeScale.detail, fontWeight: "500" },
});
