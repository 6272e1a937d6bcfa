import { cropKey, CROPS } from "@fencerow/core/units/crops";
import { createSelector } from "@reduxjs/toolkit";
import { range, rollup } from "d3-array";
import { type ReactElement, useState } from "react";
import { type Control, type Path, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { PickerField } from "../../components/form/PickerField";
import { TextField } from "../../components/form/TextField";
import { shared } from "../../constants/sharedStyles";
import { usePhoneState } from "../../hooks/usePhoneState";
import { useThisYear } from "../../hooks/useToday";
import { selectList } from "../../store/records";

const YEARS_AHEAD = 2;
const YEARS_BACK = 30;
const OTHER_CROP = { value: "", label: "Other crop…" };

const selectCropsGrown = createSelector(
  [selectList.seasons.present],
  (seasons) => [...new Set(seasons.map(({ crop }) => crop))],
);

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
  const grown = usePhoneState(selectCropsGrown, shallowEqual);
  const chosenCrop = useWatch(crop) as string | undefined;
  const chosenYear = useWatch(year) as number;
  const [typing, setTyping] = useState(chosenCrop === OTHER_CROP.value);

  const crops = rollup(
    [...CROPS.map(({ name }) => name), ...grown],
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
