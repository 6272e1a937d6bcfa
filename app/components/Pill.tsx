import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { palette, type Tone, tones, typeScale } from "../constants/theme";

export const Pill = ({
  label,
  tone,
}: {
  label: string;
  tone: Tone;
}): ReactElement => (
  <View style={[styles.pill, { backgroundColor: tones[tone].solid }]}>
    <Text style={styles.word}>{label}</Text>
  </View>
);

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 5, borderRadius: 5 },
  word: {
    fontSize: typeScale.caption,
    fontWeight: "700",
    color: palette.onSolid,
  },
});
