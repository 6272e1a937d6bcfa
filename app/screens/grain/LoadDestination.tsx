import { nameOrder } from "@fencerow/core/labels/nameOrder";
import { cropKey } from "@fencerow/core/units/crops";
import { sort } from "d3-array";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PickerField } from "../../components/form/PickerField";
import { Notice } from "../../components/Notice";
import { useFormat } from "../../hooks/useFormat";
import { useAllRecords, useRecord } from "../../hooks/useRecords";
import type { LoadForm } from "./loadForm";

export const LoadDestination = ({
  form: { control },
}: {
  form: LoadForm;
}): ReactElement => {
  const format = useFormat();
  const [binId, seasonId] = useWatch({ control, name: ["binId", "seasonId"] });
  const bins = sort(
    useAllRecords("bins").filter(
      ({ id, deletedAt }) => !deletedAt || id === binId,
    ),
    ({ name }) => nameOrder(name),
  );
  const bin = useRecord("bins", binId);
  const crop = useRecord("seasons", seasonId)?.crop;

  return (
    <>
      <PickerField
        control={control}
        name="binId"
        label="Bin"
        choices={[
          { value: null, label: "None, off the farm" },
          ...bins.map(({ id, name }) => ({ value: id, label: name })),
        ]}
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
