import { ActionButton } from "@fencerow/app/components/ActionButton";
import { Sheet } from "@fencerow/app/components/Sheet";
import { palette, radius } from "@fencerow/app/constants/theme";
import {
  type DatePickerProps,
  keepWithin,
} from "@fencerow/app/device/datePicker";
import {
  calendarDateIn,
  clockTimeIn,
  instantAt,
} from "@fencerow/core/units/dates";
import { type ReactElement, useState } from "react";

const BOX = {
  padding: 12,
  font: "16px system-ui",
  border: `1px solid ${palette.controlBorder}`,
  borderRadius: radius.control,
};

export const DatePicker = ({
  title,
  mode,
  value,
  timeZone,
  earliest,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement => {
  const [date, setDate] = useState(calendarDateIn(value, timeZone));
  const [time, setTime] = useState(clockTimeIn(value, timeZone));

  const pick = (): void =>
    onPick(
      keepWithin(new Date(instantAt(date, time, timeZone)), earliest, latest),
    );

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label="Pick a date"
        max="9999-12-31"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={BOX}
      />
      {mode === "datetime" && (
        <input
          type="time"
          aria-label="Pick a time"
          value={time}
          onChange={(event) => setTime(event.target.value)}
          style={BOX}
        />
      )}
      <ActionButton label="Done" disabled={!date || !time} onPress={pick} />
    </Sheet>
  );
};
