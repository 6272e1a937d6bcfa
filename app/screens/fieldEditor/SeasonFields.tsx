import { cropKey, CROPS } from "@fencerow/core/units/crops";
import { range, rollup } from "d3-array";
import { type ReactElement, useState } from "react";
import { type Control, type Path, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { PickerField } from "../../components/form/PickerField";
import { TextField } from "../../components/form/TextField";
import { shared } from "../../constants/sharedStyles";
import { useRecords } from "../../hooks/useRecords";
import { useThisYear } from "../../hooks/useToday";

const YEARS_AHEAD = 2;
const YEARS_BACK = 30;
const OTHER_CROP = { value: "", label: "Other crop…" };

export const SeasonFields = <
  Values extends { crop: string; seasonYear: number },
  Parsed,
>({
  control,
}: {
  control: Control<Values, unknown, Parsed>;
}): ReactElement => {
  const crop = { control, name: "crop" as Path<Values>, label: "Crop" };
  const year = { control, name: "seasonYear" as Path<Values>, label: "Season" };
  const thisYear = useThisYear();
  const seasons = useRecords("seasons");
  const chosenCrop = useWatch(crop) as string | undefined;
  const chosenYear = useWatch(year) as number;
  const [typing, setTyping] = useState(chosenCrop === OTHER_CROP.value);

  const crops = rollup(
    new Set([
      ...CROPS.map(({ name }) => name),
      ...seasons.map((season) => season.crop),
    ]),
    ([first]) => first!,
    cropKey,
  );
  if (chosenCrop) crops.set(cropKey(chosenCrop), chosenCrop);
  const years = new Set([
    ...range(thisYear + YEARS_AHEAD, thisYear - YEARS_BACK, -1),
    chosenYear,
  ]);

  return (
    <View style={shared.pair}>
      {typing ? (
        <TextField
          {...crop}
          autoFocus
          autoCapitalize="words"
          style={styles.wide}
        />
      ) : (
        <PickerField
          {...crop}
          style={styles.wide}
          choices={[
            ...[...crops.values()].map((name) => ({
              value: name,
              label: name,
            })),
            OTHER_CROP,
          ]}
          onChosen={(value) => setTyping(value === OTHER_CROP.value)}
        />
      )}
      <PickerField
        {...year}
        style={styles.narrow}
        choices={[...years].map((value) => ({ value, label: String(value) }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
