import { cropAndSeason } from "@fencerow/core/labels/labels";
import type { Load } from "@fencerow/core/records/load";
import { latestSeasonFirst } from "@fencerow/core/seasons/order";
import { seasonAfterMove } from "@fencerow/core/seasons/seasonAfterMove";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PickerField } from "../../components/form/PickerField";
import { NoFieldsNotice } from "../../components/NoFieldsNotice";
import { useChoices } from "../../hooks/useChoices";
import { useRecord, useRecords, useRecordsById } from "../../hooks/useRecords";
import type { LoadForm } from "./loadForm";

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
  const fieldChoices = useChoices("fields", fieldId);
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
    .sort(latestSeasonFirst)
    .map((season) => ({
      value: season.id,
      label: cropAndSeason(season),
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
