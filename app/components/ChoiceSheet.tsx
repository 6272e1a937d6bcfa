import type { ReactElement } from "react";
import { View } from "react-native";
import type { ChoiceProps } from "./choice";
import { Sheet } from "./Sheet";
import { TickRow } from "./TickRow";

export const ChoiceSheet = <Value,>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement => (
  <Sheet title={label} closeLabel="Cancel" onClose={onClose}>
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice, index) => (
        <TickRow
          key={index}
          role="radio"
          title={choice.label}
          ticked={choice.value === value}
          onPress={() => {
            onClose();
            onChange(choice.value);
          }}
        />
      ))}
    </View>
  </Sheet>
);
