import type { Measure } from "@fencerow/core/units/measures";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useFormat } from "../../hooks/useFormat";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { TextBox } from "./TextBox";

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
  Values,
  Parsed
> {
  measure?: Measure;
  placeholder?: string;
  onTyped?: () => void;
}

interface Typed {
  text: string;
  unit: string | undefined;
  value: number | null;
  problem: string | null;
}

/** Holds the stored, metric value, which changes only when someone types. Unreadable text holds NaN, which no schema accepts. */
export const NumberField = <Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  style,
  measure,
  placeholder,
  onTyped,
}: Props<Values, Parsed>): ReactElement => {
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [lastTyped, setLastTyped] = useState<Typed | null>(null);
  const typed =
    lastTyped &&
    Object.is(lastTyped.value, field.value) &&
    lastTyped.unit === measure?.unit
      ? lastTyped
      : null;

  const read = (text: string): void => {
    const parsed = format.parse(text, measure);
    const value = parsed.problem ? NaN : parsed.value;
    setLastTyped({ text, unit: measure?.unit, value, problem: parsed.problem });
    field.onChange(value);
    onTyped?.();
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      style={style}
      problem={fieldState.error && (typed?.problem ?? fieldState.error.message)}
    >
      <TextBox
        ref={field.ref}
        label={label}
        unit={measure?.unit}
        placeholder={placeholder}
        inputMode="decimal"
        invalid={fieldState.invalid}
        value={
          typed?.text ??
          format.toInput(
            Number.isFinite(field.value) ? field.value : null,
            measure,
          )
        }
        onChangeText={read}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
};
