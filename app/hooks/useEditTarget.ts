import type { Refusal } from "@fencerow/core/api/envelopes";
import type {
  InputOf,
  RecordOf,
  WritableKind,
} from "@fencerow/core/records/kinds";
import isEqual from "fast-deep-equal";
import { useMemo, useState } from "react";
import { newId } from "../services/ids";
import { startingValues } from "../services/outbox/inputs";
import { refusedDraftOf } from "../services/outbox/ordering";
import { selectChanges } from "../store/outboxSlice";
import { usePhoneState } from "./usePhoneState";
import { useRecord } from "./useRecords";

export interface EditTarget<Kind extends WritableKind> {
  id: string;
  /** Undefined until the record has been saved. */
  record: RecordOf[Kind] | undefined;
  /** What the form starts from. Undefined for a new record. */
  values: InputOf[Kind] | undefined;
  /** Why the server refused the draft that `values` come from. */
  refusal: Refusal | null;
}

/** What an editor works on: a record, its refused draft, or with no id a new record. */
export const useEditTarget = <Kind extends WritableKind>(
  kind: Kind,
  givenId: string | undefined,
): EditTarget<Kind> => {
  const [freshId] = useState(newId);
  const id = givenId ?? freshId;
  const record = useRecord(kind, id);
  const draft = usePhoneState(
    (state) => refusedDraftOf(selectChanges(state), id),
    isEqual,
  );
  return useMemo(
    () => ({
      id,
      record,
      values: startingValues(kind, record, draft),
      refusal: draft?.refused.refusal ?? null,
    }),
    [kind, id, record, draft],
  );
};
