import type { ObservationFilter } from "@fencerow/core/scouting/filter";
import { addCalendarDays, instantAt } from "@fencerow/core/units/dates";
import { type ReactElement, useState } from "react";
import { ChipMenu } from "../../components/ChipMenu";
import { useDevice } from "../../device/DeviceContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";

type Dates = Pick<ObservationFilter, "from" | "to">;

const CHOOSE = "choose";

interface Props extends Dates {
  onChange: (dates: Dates) => void;
}

export const DatesChip = ({ from, to, onChange }: Props): ReactElement => {
  const { DatePicker } = useDevice();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState<{ first?: string }>();

  const choices = [
    { label: "All dates", value: undefined },
    { label: "Today", value: today },
    { label: "Last 7 days", value: addCalendarDays(today, -6) },
    { label: "Last 30 days", value: addCalendarDays(today, -29) },
    { label: "Choose dates…", value: CHOOSE },
  ];
  const value = to ? CHOOSE : from;
  const preset = !to && choices.find((choice) => choice.value === from);
  const label = preset
    ? preset.label
    : format.dateRange(from ?? today, to ?? today);
  const noonOn = (date: string): Date =>
    new Date(instantAt(date, "12:00", format.timeZone));

  const pick = (picked: Date): void => {
    const date = format.calendarDate(picked);
    if (!picking?.first) return setPicking({ first: date });
    const [earlier, later] = [picking.first, date].sort();
    setPicking(undefined);
    onChange({ from: earlier, to: later });
  };

  return (
    <>
      <ChipMenu
        label="Dates"
        summary={label}
        choices={choices}
        value={value}
        active={value !== undefined}
        onChange={(chosen) =>
          chosen === CHOOSE
            ? setPicking({})
            : onChange({ from: chosen, to: undefined })
        }
      />
      {picking && (
        <DatePicker
          key={picking.first}
          mode="date"
          title={picking.first ? "Last day" : "First day"}
          value={noonOn((picking.first ? to : from) ?? today)}
          timeZone={format.timeZone}
          onPick={pick}
          onDismiss={() => setPicking(undefined)}
        />
      )}
    </>
  );
};
