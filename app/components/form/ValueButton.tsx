import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";
import { Icon, type IconName } from "../Icon";

interface Props {
  label: string;
  value: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a text box, and opens a dialog to change its value. */
export const ValueButton = ({
  label,
  value,
  icon,
  invalid,
  onPress,
}: Props): ReactElement => (
  <Pressable
    role="button"
    aria-label={`${label}: ${value}`}
    onPress={onPress}
    style={({ pressed }) => [
      shared.control,
      shared.spread,
      styles.inset,
      invalid && shared.invalid,
      pressed && shared.pressed,
    ]}
  >
    <Text style={[shared.body, shared.fill]}>{value}</Text>
    <Icon name={icon} color={palette.textFaint} />
  </Pressable>
);

const styles = StyleSheet.create({ inset: { paddingHorizontal: 12 } });
