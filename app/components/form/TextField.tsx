import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { TextBox } from "./TextBox";

interface Props<Values extends FieldValues, Parsed>
  extends FieldProps<Values, Parsed>, Omit<TextInputProps, "style"> {
  /** Holds null while it is blank. */
  nullable?: boolean;
}

export const TextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  style,
  nullable,
  ...input
}: Props<Values, Parsed>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      style={style}
      problem={fieldState.error?.message}
    >
      <TextBox
        {...input}
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ""}
        onChangeText={(text) =>
          field.onChange(nullable && text === "" ? null : text)
        }
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
};
