import type { ReactElement } from "react";
import type { Control, Path } from "react-hook-form";
import { NumberField } from "../../../components/form/NumberField";
import { useFormat } from "../../../hooks/useFormat";

/** Imperial farms type pounds: a monitor's bushels are dry ones, and would be shrunk twice. */
export const TotalField = <
  Values extends { monitorTotalT?: number | null },
  Parsed,
>({
  control,
}: {
  control: Control<Values, unknown, Parsed>;
}): ReactElement => (
  <NumberField
    control={control}
    name={"monitorTotalT" as Path<Values>}
    label="Monitor total"
    hint="The wet weight on the cab display, before any shrink."
    measure={useFormat().measures.mass()}
  />
);
