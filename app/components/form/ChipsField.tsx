import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { ChipGroup } from "../ChipGroup";
import type { Choice } from "../choice";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface Props<Values extends FieldValues, Parsed, Value> extends FieldProps<
  Values,
  Parsed
> {
  choices: readonly Choice<Value>[];
  onChosen?: (value: Value) => void;
}

export const ChipsField = <Values extends FieldValues, Parsed, Value>({
  control,
  name,
  choices,
  onChosen,
  ...frame
}: Props<Values, Parsed, Value>): ReactElement => {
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
