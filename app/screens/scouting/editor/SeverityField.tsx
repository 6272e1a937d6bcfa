import { SEVERITY_LABELS } from "@fencerow/core/labels/labels";
import { SEVERITIES } from "@fencerow/core/records/observation";
import { severityText } from "@fencerow/core/scouting/wording";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { FieldFrame } from "../../../components/form/FieldFrame";
import { Segments } from "../../../components/Segments";
import type { ObservationForm } from "./useObservationForm";

const CHOICES = SEVERITIES.map((value) => ({ value, label: String(value) }));
const RANGE = `From 1 (${SEVERITY_LABELS[1]!.toLowerCase()}) to 5 (${SEVERITY_LABELS[5]!.toLowerCase()})`;

export const SeverityField = ({
  control,
}: Pick<ObservationForm, "control">): ReactElement => {
  const { field, fieldState } = useController({ control, name: "severity" });
  return (
    <FieldFrame
      label="Severity"
      hint={field.value ? severityText(field.value) : RANGE}
      problem={fieldState.error?.message}
    >
      <Segments
        label="Severity"
        choices={CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};
