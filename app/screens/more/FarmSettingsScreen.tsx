import { choicesOf, UNIT_SYSTEM_LABELS } from "@fencerow/core/labels/labels";
import { farmSettingsSchema, type Farm } from "@fencerow/core/records/farm";
import type { Season } from "@fencerow/core/records/field";
import {
  cropKey,
  CROPS,
  standardMoisturePct,
} from "@fencerow/core/units/crops";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, Text, View } from "react-native";
import { z } from "zod";
import { Card } from "../../components/Card";
import { ChipsField } from "../../components/form/ChipsField";
import { FormScreen } from "../../components/form/FormScreen";
import { NumberField } from "../../components/form/NumberField";
import { TextField } from "../../components/form/TextField";
import { toastSaved } from "../../components/toast";
import { shared } from "../../constants/sharedStyles";
import { useFormat } from "../../hooks/useFormat";
import { useFarm } from "../../hooks/useMembership";
import { useOutbox } from "../../hooks/useOutbox";
import { useRecords } from "../../hooks/useRecords";
import { TimeZoneField } from "./TimeZoneField";

// A list, because a crop's name may hold a dot, which a form would read as a path.
const formSchema = farmSettingsSchema.omit({ standardMoisture: true }).extend({
  standards: z.array(
    z.object({
      crop: z.string(),
      pct: farmSettingsSchema.shape.standardMoisture.valueType.nullable(),
    }),
  ),
});

/** The crops that the farm has grown come first. */
const standardsOf = (
  { standardMoisture }: Farm,
  seasons: readonly Season[],
) => {
  const own = new Map(
    Object.entries(standardMoisture).map(([crop, pct]) => [cropKey(crop), pct]),
  );
  const crops = new Map<string, string>();
  for (const crop of [
    ...seasons.map((season) => season.crop).sort(),
    ...CROPS.map(({ name }) => name),
    ...own.keys(),
  ]) {
    if (!crops.has(cropKey(crop))) crops.set(cropKey(crop), crop);
  }
  return [...crops].map(([key, crop]) => ({ crop, pct: own.get(key) ?? null }));
};

export const FarmSettingsScreen = (): ReactElement => {
  const farm = useFarm();
  const seasons = useRecords("seasons");
  const format = useFormat();
  const { saveSettings } = useOutbox();
  const [standards] = useState(() => standardsOf(farm, seasons));
  const { name, units, timeZone } = farm;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, units, timeZone, standards },
  });
  const { control } = form;
  const { percent } = format.measures;

  const submit = async ({
    standards: typed,
    ...settings
  }: z.infer<typeof formSchema>) => {
    const standardMoisture = Object.fromEntries(
      typed.flatMap(({ crop, pct }) =>
        pct === null ? [] : [[cropKey(crop), pct]],
      ),
    );
    const result = await saveSettings({ ...settings, standardMoisture });
    return result.ok ? toastSaved("Settings", result) : result.refusal;
  };

  return (
    <FormScreen title="Farm settings" form={form} onSubmit={submit}>
      <TextField control={control} name="name" label="Farm name" />
      <ChipsField
        control={control}
        name="units"
        label="Units"
        hint="For everyone on the farm. No record is changed."
        choices={choicesOf(UNIT_SYSTEM_LABELS)}
      />
      <TimeZoneField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Every phone shows dates and times in this zone."
      />
      <Card title="Standard moisture">
        <Text style={shared.detail}>
          Wetter grain is shrunk to these figures in the yield table. Leave one
          blank for the trade's standard, shown in grey.
        </Text>
        <View style={[shared.wrap, styles.pairs]}>
          {standards.map(({ crop }, index) => (
            <NumberField
              key={crop}
              control={control}
              name={`standards.${index}.pct`}
              label={crop}
              measure={percent}
              placeholder={
                format.toInput(standardMoisturePct(crop), percent) || "None"
              }
              style={styles.half}
            />
          ))}
        </View>
      </Card>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  pairs: { alignItems: "flex-start", justifyContent: "space-between" },
  half: { width: "48%" },
});
