import { expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { DatePicker } from "./DatePicker";

test("asks for the date and then the time, in the farm's zone", () => {
  const open = jest.mocked(DateTimePickerAndroid.open);
  const onPick = jest.fn();
  const [start, day, moment] = [
    "2026-10-01T14:00Z",
    "2026-10-03T14:00Z",
    "2026-10-03T21:30Z",
  ].map((text) => new Date(text));
  render(
    <DatePicker
      title="Weighed"
      mode="datetime"
      value={start!}
      timeZone="America/Regina"
      onPick={onPick}
      onDismiss={() => {}}
    />,
  );

  open.mock.lastCall![0].onValueChange!({} as never, day!);
  expect(
    open.mock.calls.map(([{ mode, value, timeZoneName }]) => [
      mode,
      value,
      timeZoneName,
    ]),
  ).toEqual([
    ["date", start, "America/Regina"],
    ["time", day, "America/Regina"],
  ]);
  open.mock.lastCall![0].onValueChange!({} as never, moment!);
  expect(onPick.mock.calls).toEqual([[moment]]);
});
