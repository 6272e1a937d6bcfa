import {
  can,
  PERMISSION_TO_LIST,
  RECORD_KINDS,
} from "@fencerow/core/access/roles";
import type { Profile } from "@fencerow/core/api/account";
import type { Farm } from "@fencerow/core/records/farm";
import type { RecordKind } from "@fencerow/core/records/kinds";
import type { Member } from "@fencerow/core/records/member";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";
import { selectChanges } from "./outboxSlice";
import type { PhoneState } from "./phoneStore";

export interface Membership {
  user: Profile["user"];
  member: Member;
  farm: Farm;
}

/** With waiting settings laid over the farm. It throws unless a farm is open. */
export const selectMembership = createSelector(
  [(state: PhoneState) => state.account.profile, selectChanges],
  (profile, changes): Membership => {
    if (!profile?.member || !profile.farm) throw new Error("No farm is open.");
    const farm = changes.reduce(
      (laid, change) =>
        change.action === "settings" &&
        !change.refusal &&
        change.editedAt > laid.editedAt
          ? { ...laid, ...change.settings, editedAt: change.editedAt }
          : laid,
      profile.farm,
    );
    return { user: profile.user, member: profile.member, farm };
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** The lists that this member's role may pull. */
export const selectListedKinds = createSelector(
  [(state: PhoneState) => state.account.profile?.member?.role],
  (role) =>
    RECORD_KINDS.filter((kind) => role && can(role, PERMISSION_TO_LIST[kind])),
);

export const selectListsReady = (
  state: PhoneState,
  kinds: readonly RecordKind[],
): boolean =>
  selectListedKinds(state).every(
    (kind) => state.sync.ready[kind] || !kinds.includes(kind),
  );
