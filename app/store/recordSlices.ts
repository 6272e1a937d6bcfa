import type { ListPage } from "@fencerow/core/api/envelopes";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import {
  combineReducers,
  createAction,
  createEntityAdapter,
  createReducer,
  type EntityState,
  type Reducer,
} from "@reduxjs/toolkit";
import { farmClosed } from "./accountSlice";

export type Copy = { [K in RecordKind]: EntityState<RecordOf[K], string> };

export type ListUpdates = {
  [K in RecordKind]?: Omit<ListPage<RecordOf[K]>, "cursor">;
};

/** From the server or from storage. Lists that arrive together are shown together. */
export const listsArrived = createAction<ListUpdates>("copy/listsArrived");

const indexed = <Item extends { id: string }>(
  items: readonly Item[],
): EntityState<Item, string> => {
  const entities: Record<string, Item> = {};
  const ids: string[] = [];
  for (const item of items) {
    if (!entities[item.id]) ids.push(item.id);
    entities[item.id] = item;
  }
  return Object.freeze({ ids, entities });
};

const recordSlice = <Kind extends RecordKind>(
  kind: Kind,
): Reducer<EntityState<RecordOf[Kind], string>> => {
  const adapter = createEntityAdapter<RecordOf[RecordKind]>();
  return createReducer(adapter.getInitialState(), (builder) =>
    builder
      .addCase(farmClosed, () => adapter.getInitialState())
      .addCase(listsArrived, (state, { payload }) => {
        const { items = [], removed = [] } = payload[kind] ?? {};
        // Immer walks whatever isn't frozen, and adding through its draft would triple the time to start.
        for (const item of items) Object.freeze(item);
        if (state.ids.length === 0 && items.length > 0)
          return indexed<RecordOf[RecordKind]>(items);
        adapter.setMany(state, items);
        adapter.removeMany(state, removed);
      }),
  ) as Reducer;
};

export const copyReducer: Reducer<Copy> = combineReducers({
  members: recordSlice("members"),
  fields: recordSlice("fields"),
  seasons: recordSlice("seasons"),
  machines: recordSlice("machines"),
  jobs: recordSlice("jobs"),
  strays: recordSlice("strays"),
  alerts: recordSlice("alerts"),
  observations: recordSlice("observations"),
  bins: recordSlice("bins"),
  loads: recordSlice("loads"),
});
