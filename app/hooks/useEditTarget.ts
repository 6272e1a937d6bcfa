import type { Refusal } from "@fencerow/core/api/envelopes";
import type {
  InputOf,
  RecordOf,
  WritableKind,
} from "@fencerow/core/records/kinds";
import isEqual from "fast-deep-equal";
import { useMemo, useState } from "react";
import { newId } from "../services/ids";
import type { SaveResult } from "../services/outbox/change";
import { withOthersEdits } from "../services/outbox/differences";
import { startingValues } from "../services/outbox/inputs";
import { refusedDraftOf } from "../services/outbox/ordering";
import { selectChanges } from "../store/outboxSlice";
import { useOutbox } from "./useOutbox";
import { usePhoneState } from "./usePhoneState";
import { useRecord } from "./useRecords";

export interface EditTarget<Kind extends WritableKind> {
  id: string;
  /** Undefined until the record has been saved. */
  record: RecordOf[Kind] | undefined;
  /** What the form starts from. Undefined for a new record. */
  values: InputOf[Kind] | undefined;
  /** The values as they were when the form opened, or was last saved. */
  opened: object | undefined;
  /** Why the server refused the draft that `values` come from. */
  refusal: Refusal | null;
  /** Takes the whole form, and keeps what others changed in the rest of it while it was open. */
  save: (typed: Partial<InputOf[Kind]>) => Promise<SaveResult>;
}

/** What an editor works on: a record, its refused draft, or with no id a new record. */
export const useEditTarget = <Kind extends WritableKind>(
  kind: Kind,
  givenId: string | undefined,
  /** For a form that returns after the app was killed: its `opened` then. */
  openedBefore?: object,
): EditTarget<Kind> => {
  const [freshId] = useState(newId);
  const id = givenId ?? freshId;
  const record = useRecord(kind, id);
  const draft = usePhoneState(
    (state) => refusedDraftOf(selectChanges(state), id),
    isEqual,
  );
  const values = useMemo(
    () => startingValues(kind, record, draft),
    [kind, record, draft],
  );
  const outbox = useOutbox();
  const [opened, setOpened] = useState<object | undefined>(
    openedBefore ?? values,
  );
  if (!opened && values) setOpened(values);

  return {
    id,
    record,
    values,
    opened,
    refusal: draft?.refused.refusal ?? null,
    save: async (typed) => {
      // A draft's values change with each try at saving it, and not by anyone else's hand.
      const merged = draft ? typed : withOthersEdits(typed, opened, values);
      const result = await outbox.save(kind, id, merged);
      if (result.ok) setOpened(typed);
      return result;
    },
  };
};
