import { knownZoneName } from "@fencerow/core/units/zones";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Sheet } from "../../components/Sheet";
import { type DatePickerProps, keepWithin } from "../datePicker";

/** Android has no dialog for both, so the time is asked after the date. */
const AndroidDialogs = ({
  title,
  mode,
  value,
  timeZone,
  earliest,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): null => {
  const ask = (part: "date" | "time", start: Date): void =>
    DateTimePickerAndroid.open({
      mode: part,
      value: start,
      timeZoneName: knownZoneName(timeZone),
      // The dialog has no title, so its button tells a first day from a last.
      positiveButton: {
        label: `Set ${mode === "date" ? title.toLowerCase() : part}`,
      },
      minimumDate: earliest,
      maximumDate: latest,
      onValueChange: (_event, picked) =>
        part === "date" && mode === "datetime"
          ? ask("time", picked)
          : onPick(keepWithin(picked, earliest, latest)),
      onDismiss,
      onError: onDismiss,
    });
  const open = useEffectEvent(() => ask("date", value));
  useEffect(() => void open(), []);
  return null;
};

const IosWheels = ({
  title,
  mode,
  value,
  timeZone,
  earliest,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement => {
  const [shown, setShown] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      actions={
        <>
          <ActionButton look="text" label="Cancel" onPress={onDismiss} />
          <ActionButton label="Done" onPress={() => onPick(shown)} />
        </>
      }
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        style={styles.wheels}
        value={shown}
        timeZoneName={timeZone}
        minimumDate={earliest}
        maximumDate={latest}
        onValueChange={(_event, picked) => setShown(picked)}
      />
    </Sheet>
  );
};

export const DatePicker =
  Platform.OS === "android" ? AndroidDialogs : IosWheels;

// The wheels have a fixed width, which is more than a small phone's dialog has.
const styles = StyleSheet.create({ wheels: { alignSelf: "center" } });
