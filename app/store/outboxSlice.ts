import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
} from "@reduxjs/toolkit";
import type { Change } from "../services/outbox/change";
import { inSendingOrder } from "../services/outbox/ordering";
import { farmClosed } from "./accountSlice";

const adapter = createEntityAdapter({
  selectId: (change: Change) => change.order,
  sortComparer: (a, b) => a.order - b.order,
});

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: adapter.getInitialState(),
  reducers: {
    changesStored: adapter.setMany,
    changesDropped: adapter.removeMany,
  },
  extraReducers: (builder) =>
    builder.addCase(farmClosed, () => adapter.getInitialState()),
});

export const { changesStored, changesDropped } = outboxSlice.actions;

const { selectAll } = adapter.getSelectors(
  (state: { outbox: EntityState<Change, number> }) => state.outbox,
);

export const selectChanges = createSelector([selectAll], inSendingOrder);
