import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { palette, type Tone, tones } from "../constants/theme";

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
  tone?: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export const FillBar = ({
  share,
  label,
  tone = "primary",
  height = 9,
  style,
}: Props): ReactElement => {
  const percent = Math.max(0, Math.min(100, share * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }, style]}
    >
      <View
        style={[
          styles.level,
          { width: `${percent}%`, backgroundColor: tones[tone].solid },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: 99,
    overflow: "hidden",
    backgroundColor: palette.track,
  },
  level: { height: "100%", borderRadius: 99 },
});
