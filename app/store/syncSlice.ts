import type { RecordKind } from "@fencerow/core/records/kinds";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { farmClosed } from "./accountSlice";
import { listsArrived } from "./recordSlices";

interface SyncProgress {
  /** Lists that are in memory and have been pulled to their end at least once. */
  ready: { [K in RecordKind]?: true };
  partialSeasonIds: string[];
  error: string | null;
}

const initialState: SyncProgress = {
  ready: {},
  partialSeasonIds: [],
  error: null,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncMoved: (state, { payload }: PayloadAction<Partial<SyncProgress>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(farmClosed, () => initialState)
      .addCase(listsArrived, (state, { payload }) => {
        for (const [kind, { more }] of Object.entries(payload)) {
          if (!more) state.ready[kind as RecordKind] = true;
        }
      }),
});

export const { syncMoved } = syncSlice.actions;

/** The kept value that holds when every list was last pulled. */
export const LAST_SYNC_NAME = "lastSyncAt";
