import type { Field } from "@fencerow/core/records/field";
import type { ReactElement } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { toast } from "../../components/toast";
import { useServerCall } from "../../hooks/useServerCall";
import { useFieldImagery } from "../../layers/useLayerLists";

/** Runs the field's crop health detection ahead of its daily turn. */
export const CheckImagery = ({
  field,
}: {
  field: Field;
}): ReactElement | null => {
  const state = useFieldImagery(field).data?.state;
  const { busy, problem, run } = useServerCall();
  if (!state || state === "not_set_up") return null;

  const check = (): void =>
    void run(async (api) => {
      await api.call({
        method: "POST",
        path: `/fields/${field.id}/imagery/refresh`,
      });
      toast("Looking for new images");
    });

  return (
    <>
      {problem && <Notice tone="alert">{problem}</Notice>}
      <ActionButton
        look="text"
        icon="satellite-variant"
        label="Check for new images"
        busy={busy}
        onPress={check}
      />
    </>
  );
};
