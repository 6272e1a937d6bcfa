import { CATEGORY_LABELS, choicesOf } from "@fencerow/core/labels/labels";
import type { ObservationFilter } from "@fencerow/core/scouting/filter";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { Choice } from "../../components/choice";
import { ChipMenu } from "../../components/ChipMenu";
import { space } from "../../constants/theme";
import { useChoices } from "../../hooks/useChoices";
import { useAllRecords } from "../../hooks/useRecords";
import { DatesChip } from "./DatesChip";

const SEVERITY_CHOICES = [
  { value: 2, label: "Severity 2 and up" },
  { value: 3, label: "Severity 3 and up" },
  { value: 4, label: "Severity 4 and up" },
  { value: 5, label: "Severity 5" },
];

interface Props {
  filter: ObservationFilter;
  onChange: (filter: ObservationFilter) => void;
}

export const FilterChips = ({ filter, onChange }: Props): ReactElement => {
  const fields = useChoices("fields", filter.fieldId);
  const authors = useAllRecords("members").map((member) => ({
    value: member.id,
    label: member.displayName,
  }));

  const menu = <Part extends keyof ObservationFilter>(
    part: Part,
    label: string,
    all: string,
    choices: readonly Choice<ObservationFilter[Part]>[],
  ): ReactElement => (
    <ChipMenu<ObservationFilter[Part] | undefined>
      label={label}
      choices={[{ value: undefined, label: all }, ...choices]}
      value={filter[part]}
      active={filter[part] !== undefined}
      onChange={(value) => onChange({ ...filter, [part]: value })}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.toEdges}
      contentContainerStyle={styles.chips}
    >
      {filter.alertId
        ? menu("alertId", "Source", "All observations", [
            { value: filter.alertId, label: "This alert" },
          ])
        : menu("fieldId", "Field", "All fields", fields)}
      <DatesChip
        from={filter.from}
        to={filter.to}
        onChange={(dates) => onChange({ ...filter, ...dates })}
      />

      {menu("authorId", "Author", "Anyone", authors)}
      {menu(
        "category",
        "Category",
        "All categories",
        choicesOf(CATEGORY_LABELS),
      )}
      {menu("minSeverity", "Severity", "Any severity", SEVERITY_CHOICES)}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.page },
  chips: { paddingHorizontal: space.page, gap: 8 },
});
