import { seasonLabel } from "@fencerow/core/labels/labels";
import type { Season } from "@fencerow/core/records/field";
import type { Load } from "@fencerow/core/records/load";
import { seasonAfterMove } from "@fencerow/core/seasons/seasonAfterMove";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PickerField } from "../../components/form/PickerField";
import { NoFieldsNotice } from "../../components/NoFieldsNotice";
import { useFieldChoices } from "../../hooks/useFieldChoices";
import { useRecord, useRecords, useRecordsById } from "../../hooks/useRecords";
import type { LoadForm } from "./loadForm";

const newestFirst = (a: Season, b: Season): number =>
  b.year - a.year || b.cropNumber - a.cropNumber;

/** The field and season that a load counts for. */
export const LoadOrigin = ({
  form,
  saved,
}: {
  form: LoadForm;
  saved: Load | undefined;
}): ReactElement => {
  const { control } = form;
  const fieldId = useWatch({ control, name: "fieldId" });
  const fields = useRecordsById("fields");
  const fieldChoices = useFieldChoices(fieldId);
  const seasons = useRecords("seasons");
  const savedSeason = useRecord("seasons", saved?.seasonId);

  const followField = (id: string): void => {
    const field = fields[id];
    form.setValue(
      "seasonId",
      field && seasonAfterMove(savedSeason, field, seasons),
    );
  };

  const seasonChoices = seasons
    .filter((season) => season.fieldId === fieldId)
    .sort(newestFirst)
    .map((season) => ({
      value: season.id,
      label: `${season.crop} ${seasonLabel(season)}`,
    }));

  return (
    <>
      <NoFieldsNotice />
      <PickerField
        control={control}
        name="fieldId"
        label="Field"
        choices={fieldChoices}
        onChosen={followField}
      />
      {seasonChoices.length > 1 && (
        <PickerField
          control={control}
          name="seasonId"
          label="Season"
          choices={seasonChoices}
        />
      )}
    </>
  );
};
