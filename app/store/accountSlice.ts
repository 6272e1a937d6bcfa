import type { Profile } from "@fencerow/core/api/account";
import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

export type AccountStage =
  | "opening"
  | "unreadable_store"
  | "store_too_new"
  | "signed_out"
  | "access_ended"
  /** There is a token, but the server has yet to say whose it is. */
  | "no_profile"
  | "no_farm"
  | "removed"
  | "in_farm";

export interface AccountState {
  stage: AccountStage;
  profile: Profile | null;
}

const initialState: AccountState = { stage: "opening", profile: null };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    accountChanged: (_, { payload }: PayloadAction<AccountState>) => payload,
  },
});

export const { accountChanged } = accountSlice.actions;

/** Empties every slice that holds something of a farm. */
export const farmClosed = createAction("account/farmClosed");
