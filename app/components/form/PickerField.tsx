import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useMemo, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { shared } from "../../constants/sharedStyles";
import { palette, TOUCH_TARGET } from "../../constants/theme";
import { ActionButton } from "../ActionButton";
import { Sheet } from "../Sheet";
import { type ChoiceFieldProps, FieldFrame } from "./FieldFrame";
import { ValueButton } from "./ValueButton";

const NOT_CHOSEN = "Choose…";

export const PickerField = <Values extends FieldValues, Parsed, Value>({
  control,
  name,
  label,
  hint,
  style,
  choices,
  onChosen,
}: ChoiceFieldProps<Values, Parsed, Value>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = choices.findIndex((choice) => choice.value === field.value);
  // Taking the first row away would move the others under a native picker's selection.
  const [beganUnchosen] = useState(chosen < 0);
  const close = (): void => setOpen(false);

  // Items go by position, because a picker's own values can't be null.
  const choose = (position: number | string): void => {
    const choice = choices[Number(position)];
    if (!choice || choice.value === field.value) return;
    field.onChange(choice.value);
    onChosen?.(choice.value);
  };

  const items = useMemo(
    () =>
      choices.map((choice, position) => (
        <Picker.Item key={position} value={position} label={choice.label} />
      )),
    [choices],
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen}
      onValueChange={choose}
      style={[shared.body, styles.menu]}
      itemStyle={shared.headline}
    >
      {(beganUnchosen || chosen < 0) && (
        <Picker.Item value={-1} label={NOT_CHOSEN} enabled={chosen < 0} />
      )}
      {items}
    </Picker>
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      style={style}
      problem={fieldState.error?.message}
    >
      {/* On iOS a picker is a tall wheel, so it opens in a dialog. */}
      {Platform.OS === "ios" ? (
        <ValueButton
          label={label}
          value={choices[chosen]?.label ?? NOT_CHOSEN}
          icon="menu-down"
          invalid={fieldState.invalid}
          onPress={() => setOpen(true)}
        />
      ) : (
        <View
          style={[
            shared.control,
            styles.box,
            fieldState.invalid && shared.invalid,
          ]}
        >
          {picker}
        </View>
      )}
      {open && (
        <Sheet
          title={label}
          onClose={close}
          actions={<ActionButton label="Done" onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { paddingHorizontal: 8 },
  menu: {
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    backgroundColor: palette.surface,
  },
});
