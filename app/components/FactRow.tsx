import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";

/** A name on the left and its figure on the right. */
export const FactRow = ({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement => (
  <View accessible style={shared.spread}>
    <Text style={[shared.detail, shared.fill]}>{label}</Text>
    <Text style={[shared.strong, shared.figures, styles.figure]}>{value}</Text>
  </View>
);

const styles = StyleSheet.create({
  figure: { maxWidth: "62%", textAlign: "right" },
});
