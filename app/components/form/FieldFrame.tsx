import type { ReactElement, ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import {
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette, space } from "../../constants/theme";
import type { Choice } from "../choice";

interface Captions {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export interface FieldProps<
  Values extends FieldValues,
  Parsed,
> extends Captions {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

export interface ChoiceFieldProps<
  Values extends FieldValues,
  Parsed,
  Value,
> extends FieldProps<Values, Parsed> {
  choices: readonly Choice<Value>[];
  onChosen?: (value: Value) => void;
}

export const FieldFrame = ({
  label,
  hint,
  problem,
  style,
  children,
}: Captions & {
  problem?: string | null;
  children: ReactNode;
}): ReactElement => (
  <View style={[styles.frame, style]}>
    <Text style={[shared.detail, styles.caption]}>{label}</Text>
    {children}
    {problem ? (
      <Text role="alert" style={[shared.detail, styles.problem]}>
        {problem}
      </Text>
    ) : hint ? (
      <Text style={shared.caption}>{hint}</Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: space.tight, paddingBottom: space.tight },
  caption: { fontWeight: "600" },
  problem: { color: palette.alert },
});
