import { sortByName } from "@fencerow/core/labels/nameOrder";
import { useMemo } from "react";
import type { Choice } from "../components/choice";
import { useAllRecords } from "./useRecords";

interface Named {
  id: string;
  name: string;
  deletedAt?: string | null;
}

/** By name. A deleted record is offered only while it is the one chosen. */
export const choicesFrom = (
  records: readonly Named[],
  chosenId?: string | null,
): Choice<string>[] =>
  sortByName(
    records.filter(({ id, deletedAt }) => !deletedAt || id === chosenId),
  ).map(({ id, name }) => ({ value: id, label: name }));

export const useChoices = (
  kind: "fields" | "machines" | "bins",
  chosenId?: string | null,
): Choice<string>[] => {
  const records = useAllRecords(kind);
  return useMemo(() => choicesFrom(records, chosenId), [records, chosenId]);
};
