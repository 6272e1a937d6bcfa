import { nameOrder } from "@fencerow/core/labels/nameOrder";
import { sort } from "d3-array";
import { useMemo } from "react";
import type { Choice } from "../components/choice";
import { useAllRecords } from "./useRecords";

/** The farm's fields by name. A deleted one is offered only while it is the one chosen. */
export const useFieldChoices = (chosenId?: string): Choice<string>[] => {
  const fields = useAllRecords("fields");
  return useMemo(
    () =>
      sort(
        fields.filter(({ id, deletedAt }) => !deletedAt || id === chosenId),
        (field) => nameOrder(field.name),
      ).map(({ id, name }) => ({ value: id, label: name })),
    [fields, chosenId],
  );
};
