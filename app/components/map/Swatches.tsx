import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";

export const Swatch = ({ colour }: { colour: string }): ReactElement => (
  <View style={[styles.square, { backgroundColor: colour }]} />
);

/** The legend of a layer whose colours are classes. */
export const Swatches = ({
  items,
}: {
  items: readonly { colour: string; label: string }[];
}): ReactElement => (
  <View style={styles.all}>
    {items.map(({ colour, label }) => (
      <View key={label} style={styles.one}>
        <Swatch colour={colour} />
        <Text style={[shared.caption, shared.figures]}>{label}</Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  all: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 2 },
  one: { flexDirection: "row", alignItems: "center", gap: 5 },
  square: {
    width: 12,
    height: 12,
    borderRadius: 3,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.controlBorder,
  },
});
