import type { ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";

export const ChipGroup = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={shared.wrap}>
    {choices.map((choice) => (
      <Chip
        key={choice.label}
        label={choice.label}
        icon={choice.icon}
        selected={choice.value === value}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </View>
);
