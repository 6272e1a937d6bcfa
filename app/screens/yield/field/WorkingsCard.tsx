import type { Sum } from "@fencerow/core/yield/workings";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Card } from "../../../components/Card";
import { shared } from "../../../constants/sharedStyles";
import { palette } from "../../../constants/theme";

export const WorkingsCard = ({ sums }: { sums: Sum[] }): ReactElement | null =>
  sums.length === 0 ? null : (
    <Card title="How it adds up">
      {sums.map(({ heading, lines }) => (
        <View
          key={heading}
          role="group"
          aria-label={heading}
          style={styles.sum}
        >
          <Text style={[shared.caption, styles.sumName]}>{heading}</Text>
          {lines.map(({ label, note, value, result }, index) => (
            <View key={index} accessible style={result && styles.ruled}>
              <View style={shared.spread}>
                <Text
                  style={[shared.detail, shared.fill, result && styles.result]}
                >
                  {label}
                </Text>
                <Text
                  style={[result ? shared.strong : shared.body, shared.figures]}
                >
                  {value}
                </Text>
              </View>
              {note ? <Text style={shared.caption}>{note}</Text> : null}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );

const styles = StyleSheet.create({
  sum: { gap: 6, marginTop: 6 },
  sumName: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    marginHorizontal: -8,
    borderRadius: 4,
    fontWeight: "600",
    backgroundColor: palette.ground,
  },
  ruled: { paddingTop: 6, borderTopWidth: 1, borderColor: palette.track },
  result: { fontWeight: "600", color: palette.text },
});
