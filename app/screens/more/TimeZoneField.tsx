import { nameKey } from "@fencerow/core/records/common";
import { rawTimeZones } from "@vvo/tzdb";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Text } from "react-native";
import { FieldFrame, type FieldProps } from "../../components/form/FieldFrame";
import { TextBox } from "../../components/form/TextBox";
import { ValueButton } from "../../components/form/ValueButton";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { shared } from "../../constants/sharedStyles";

const MAX_MATCHES = 30;

/** "Winnipeg (Central Time)" from America/Winnipeg. */
const zoneLabel = (name: string): string => {
  const place = name.slice(name.lastIndexOf("/") + 1).replace(/_/g, " ");
  const zone = rawTimeZones.find(({ group }) => group.includes(name));
  return zone && name.includes("/")
    ? `${place} (${zone.alternativeName})`
    : place;
};

const ZoneSearch = ({
  onChoose,
}: {
  onChoose: (name: string) => void;
}): ReactElement => {
  const [text, setText] = useState("");
  const sought = nameKey(text);
  const matches = rawTimeZones.filter(
    ({ name, alternativeName, countryName, mainCities }) =>
      sought !== "" &&
      [
        name.replace(/_/g, " "),
        alternativeName,
        countryName,
        ...mainCities,
      ].some((words) => words.toLowerCase().includes(sought)),
  );
  return (
    <>
      <TextBox
        autoFocus
        autoCorrect={false}
        label="Search time zones"
        placeholder="Search"
        value={text}
        onChangeText={setText}
      />
      {matches.length === 0 && (
        <Text style={shared.detail}>
          Type your country, a large city nearby, or a name like Central Time.
        </Text>
      )}
      {matches.slice(0, MAX_MATCHES).map(({ name, countryName }) => (
        <ListRow
          key={name}
          title={zoneLabel(name)}
          detail={countryName}
          onPress={() => onChoose(name)}
        />
      ))}
    </>
  );
};

export const TimeZoneField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...frame
}: FieldProps<Values, Parsed>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <ValueButton
        label={frame.label}
        value={zoneLabel(field.value)}
        icon="menu-down"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={frame.label} closeLabel="Cancel" onClose={close}>
          <ZoneSearch
            onChoose={(zone) => {
              close();
              field.onChange(zone);
            }}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
};
