import { cropKey } from "@fencerow/core/units/crops";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PickerField } from "../../components/form/PickerField";
import { Notice } from "../../components/Notice";
import { useChoices } from "../../hooks/useChoices";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecords";
import type { LoadForm } from "./loadForm";

export const LoadDestination = ({
  form: { control },
}: {
  form: LoadForm;
}): ReactElement => {
  const format = useFormat();
  const [binId, seasonId] = useWatch({ control, name: ["binId", "seasonId"] });
  const bins = useChoices("bins", binId);
  const bin = useRecord("bins", binId);
  const crop = useRecord("seasons", seasonId)?.crop;

  return (
    <>
      <PickerField
        control={control}
        name="binId"
        label="Bin"
        choices={[{ value: null, label: "None, off the farm" }, ...bins]}
        hint={
          bin &&
          `Room for ${format.mass(bin.capacityT - bin.currentT, bin.crop)} more`
        }
      />
      {bin?.crop && crop && cropKey(bin.crop) !== cropKey(crop) ? (
        <Notice tone="watch">
          {bin.name} is for {bin.crop}, and this load is {crop}.
        </Notice>
      ) : null}
    </>
  );
};
