import { RECORD_KINDS } from "@fencerow/core/access/roles";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";
import { isWaiting } from "../services/outbox/change";
import { selectChanges } from "./outboxSlice";
import { layChanges } from "./overlay/layChanges";
import { listWithPatch, withPatch } from "./overlay/overlay";
import type { PhoneState } from "./phoneStore";

const derived = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: "never" },
}).withTypes<PhoneState>();

/** A result equal to the last one keeps its reference, so nothing downstream runs again. */
const UNLESS_EQUAL = { memoizeOptions: { resultEqualityCheck: isEqual } };

/** The one place where waiting changes are laid over the copy. Its cost grows with the changes, not the farm. */
export const selectOverlay = derived(
  [
    (state) => state.copy,
    selectChanges,
    (state) => state.account.profile?.member,
  ],
  layChanges,
);

interface ListSelectors<Item> {
  byId(state: PhoneState): Readonly<Record<string, Item>>;
  all(state: PhoneState): readonly Item[];
  /** Without those that were deleted but keep their place in history. */
  present(state: PhoneState): readonly Item[];
}

const listSelectors = <Kind extends RecordKind>(
  kind: Kind,
): ListSelectors<RecordOf[Kind]> => {
  const patch = derived(
    [selectOverlay],
    (overlay) => overlay.patches[kind],
    UNLESS_EQUAL,
  );
  const byId = derived(
    [(state) => state.copy[kind].entities, patch],
    withPatch<Kind>,
  );
  const all = derived(
    [(state) => state.copy[kind], patch],
    listWithPatch<Kind>,
  );
  const present = derived([all], (records) =>
    records.filter((record) => !("deletedAt" in record && record.deletedAt)),
  );
  return { byId, all, present };
};

export const selectList = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, listSelectors(kind)]),
) as { [K in RecordKind]: ListSelectors<RecordOf[K]> };

export const selectRecord = <Kind extends RecordKind>(
  state: PhoneState,
  kind: Kind,
  id: string | null | undefined,
): RecordOf[Kind] | undefined => selectOverlay(state).get(kind, id);

const selectWaitingIdList = derived(
  [selectChanges],
  (changes) => changes.filter(isWaiting).map(({ id }) => id),
  UNLESS_EQUAL,
);

export const selectWaitingIds = derived(
  [selectWaitingIdList],
  (ids): ReadonlySet<string> => new Set(ids),
);
