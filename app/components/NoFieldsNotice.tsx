import type { ReactElement } from "react";
import { useCan } from "../hooks/useMembership";
import { useListsReady, useRecords } from "../hooks/useRecords";
import { useStack } from "../navigation/useStack";
import { Notice } from "./Notice";

/** For a form that can't be saved without a field. */
export const NoFieldsNotice = (): ReactElement | null => {
  const stack = useStack();
  const canAdd = useCan("fields.edit");
  const ready = useListsReady("fields");
  if (useRecords("fields").length > 0 || !ready) return null;
  return canAdd ? (
    <Notice
      action={{
        label: "Add field",
        onPress: () => stack.navigate("FieldEditor", {}),
      }}
    >
      This needs a field, and the farm has none yet.
    </Notice>
  ) : (
    <Notice>A manager must add a field first.</Notice>
  );
};
