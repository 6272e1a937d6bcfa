import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, type Tone, tones, TOUCH_TARGET } from "../constants/theme";
import { Icon } from "./Icon";

export interface Stat {
  value: string;
  caption: string;
  tone?: Tone;
  onPress?: () => void;
}

const Figure = ({ value, caption, tone }: Stat): ReactElement => (
  <View style={styles.figure}>
    <Text
      style={[
        shared.headline,
        styles.number,
        tone && { color: tones[tone].solid },
      ]}
    >
      {value}
    </Text>
    <Text style={shared.caption}>{caption}</Text>
  </View>
);

/** A row of headline figures, each over its caption. */
export const Stats = ({ items }: { items: Stat[] }): ReactElement => (
  <View style={styles.cells}>
    {items.map((stat) =>
      stat.onPress ? (
        <Pressable
          key={stat.caption}
          role="button"
          onPress={stat.onPress}
          style={({ pressed }) => [
            styles.cell,
            styles.link,
            pressed && shared.pressed,
          ]}
        >
          <Figure {...stat} />
          <Icon name="chevron-right" color={palette.textFaint} size={20} />
        </Pressable>
      ) : (
        <View key={stat.caption} accessible style={styles.cell}>
          <Figure {...stat} />
        </View>
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  cells: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 8 },
  cell: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
  },
  link: { minHeight: TOUCH_TARGET, justifyContent: "space-between" },
  figure: { flexShrink: 1 },
  number: { fontWeight: "700", fontVariant: ["tabular-nums"] },
});
