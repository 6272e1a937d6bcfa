import { instantAt } from "@fencerow/core/units/dates";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useDevice } from "../../device/DeviceContext";
import { useFormat } from "../../hooks/useFormat";
import { useFarm } from "../../hooks/useMembership";
import { useServices } from "../../hooks/useServices";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { ValueButton } from "./ValueButton";

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
  Values,
  Parsed
> {
  /** "date" holds a calendar date, and "datetime" an instant. */
  mode?: "date" | "datetime";
  placeholder?: string;
  earliest?: Date;
  latest?: Date;
}

export const DateField = <Values extends FieldValues, Parsed>({
  control,
  name,
  mode = "date",
  placeholder = "Choose…",
  earliest,
  latest,
  ...frame
}: Props<Values, Parsed>): ReactElement => {
  const { DatePicker } = useDevice();
  const { timeZone } = useFarm();
  const services = useServices();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const held: string | null | undefined = field.value;
  const instant =
    held && mode === "date" ? instantAt(held, "12:00", timeZone) : held;
  const show = mode === "date" ? format.date : format.dateTime;

  const pick = (picked: Date): void => {
    setOpen(false);
    field.onChange(
      mode === "date" ? format.calendarDate(picked) : picked.toISOString(),
    );
  };

  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <ValueButton
        label={frame.label}
        value={held ? show(held) : placeholder}
        icon="calendar-outline"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          title={frame.label}
          mode={mode}
          value={new Date(instant || services.now())}
          timeZone={timeZone}
          earliest={earliest}
          latest={latest}
          onPick={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
