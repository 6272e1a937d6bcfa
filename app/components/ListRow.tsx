import type { ReactElement, ReactNode } from "react";
import { Pressable, type Role, StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, type Tone, tones, TOUCH_TARGET } from "../constants/theme";
import { Icon, type IconName } from "./Icon";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A chevron by default, when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: Role;
  "aria-checked"?: boolean;
}

export const ListRow = ({
  title,
  detail,
  icon,
  tone = "primary",
  leading,
  trailing,
  onPress,
  ...access
}: Props): ReactElement => {
  const content = (
    <>
      {icon ? <Icon name={icon} color={tones[tone].solid} /> : leading}
      <View style={shared.fill}>
        <Text style={shared.strong}>{title}</Text>
        {detail ? <Text style={shared.detail}>{detail}</Text> : null}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-right" color={palette.textFaint} />)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      {...access}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.entry, pressed && shared.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.entry}>{content}</View>
  );
};

const styles = StyleSheet.create({
  entry: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
  },
});
