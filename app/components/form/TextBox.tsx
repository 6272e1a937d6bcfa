import { type ReactElement, type Ref, useState } from "react";
import {
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  View,
} from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../../constants/theme";

interface Props extends Omit<TextInputProps, "style"> {
  label: string;
  unit?: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const TextBox = ({
  label,
  unit,
  invalid,
  onBlur,
  ...input
}: Props): ReactElement => {
  const [focused, setFocused] = useState(false);
  const ring = invalid ? palette.alert : palette.primary;
  return (
    <View
      style={[
        shared.control,
        styles.box,
        invalid && shared.invalid,
        focused && { borderColor: ring, boxShadow: `0 0 0 1px ${ring}` },
      ]}
    >
      <TextInput
        aria-label={unit ? `${label}, ${unit}` : label}
        placeholderTextColor={palette.textFaint}
        // iOS lifts a paragraph above the keyboard only if it doesn't scroll by itself.
        scrollEnabled={!input.multiline}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          shared.body,
          shared.fill,
          styles.entry,
          input.multiline && styles.paragraph,
        ]}
      />
      {unit ? (
        <Text aria-hidden style={[shared.detail, styles.unit]}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center" },

  entry: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  paragraph: {
    minHeight: 110,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: "top",
  },
  unit: { paddingRight: 12 },
});
