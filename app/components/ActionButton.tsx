import { type ReactElement, use } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  Text,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";
import { shared } from "../constants/sharedStyles";
import { palette, radius, TOUCH_TARGET } from "../constants/theme";
import { InButtonRow } from "./ButtonRow";
import { Icon, type IconName } from "./Icon";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  look?: "solid" | "outline" | "text";
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For the cab, where the seat moves. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

// Paper's Button cuts its label to one line, which loses words at large text sizes.
export const ActionButton = ({
  label,
  onPress,
  icon,
  look = "solid",
  destructive,
  busy,
  disabled,
  large,
  style,
}: Props): ReactElement => {
  const accent = destructive ? palette.alert : palette.primary;
  const ink = look === "solid" ? palette.onSolid : accent;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.face,
        look !== "text" && styles.roomy,
        use(InButtonRow) && styles.wide,
        large && styles.tall,
        look === "solid" && { backgroundColor: accent },
        look === "outline" && {
          borderWidth: 1,
          borderColor: accent,
          backgroundColor: palette.surface,
        },
        disabled && styles.dimmed,
        style,
      ]}
    >
      <>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon name={icon} color={ink} size={large ? 28 : 22} />
        )}
        <Text
          style={[
            large ? shared.headline : shared.strong,
            styles.words,
            { color: ink },
          ]}
        >
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  face: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
    gap: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    overflow: "hidden",
  },
  roomy: { minWidth: 88 },
  wide: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
  tall: { minHeight: 72 },
  dimmed: { opacity: 0.45 },
  words: { flexShrink: 1, textAlign: "center" },
});
