import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { ChipGroup } from "../ChipGroup";
import { type ChoiceFieldProps, FieldFrame } from "./FieldFrame";

export const ChipsField = <Values extends FieldValues, Parsed, Value>({
  control,
  name,
  choices,
  onChosen,
  ...frame
}: ChoiceFieldProps<Values, Parsed, Value>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const choose = (value: Value): void => {
    if (value === field.value) return;
    field.onChange(value);
    onChosen?.(value);
  };
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <ChipGroup
        label={frame.label}
        choices={choices}
        value={field.value}
        onChange={choose}
      />
    </FieldFrame>
  );
};
