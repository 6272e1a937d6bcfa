import type { ReactElement } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, radius, TOUCH_TARGET, typeScale } from "../constants/theme";
import type { ChoiceProps } from "./choice";

export const Segments = <Value,>({
  label,
  choices,
  value,
  onChange,
  style,
}: ChoiceProps<Value> & { style?: StyleProp<ViewStyle> }): ReactElement => (
  <View role="radiogroup" aria-label={label} style={[styles.frame, style]}>
    {choices.map((choice, index) => {
      const chosen = choice.value === value;
      return (
        <Pressable
          key={choice.label}
          role="radio"
          aria-checked={chosen}
          onPress={() => onChange(choice.value)}
          style={({ pressed }) => [
            styles.segment,
            index > 0 && styles.divided,
            chosen && styles.chosen,
            pressed && shared.pressed,
          ]}
        >
          <Text
            style={[styles.word, shared.centred, chosen && styles.chosenWord]}
          >
            {choice.label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    overflow: "hidden",
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
  },
  divided: { borderLeftWidth: 1, borderColor: palette.border },
  chosen: { backgroundColor: palette.primary },
  word: { fontSize: typeScale.detail, fontWeight: "600", color: palette.text },
  chosenWord: { color: palette.onSolid },
});
