import type { ListPage } from "@fencerow/core/api/envelopes";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import {
  combineReducers,
  createAction,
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

const EMPTY = { ids: [], entities: {} };

/** A plain reducer, since an entity adapter takes several times as long over a list of thousands. */
const recordSlice =
  <Kind extends RecordKind>(
    kind: Kind,
  ): Reducer<EntityState<RecordOf[Kind], string>> =>
  (list = EMPTY, action) => {
    if (farmClosed.match(action)) return EMPTY;
    const page = listsArrived.match(action) && action.payload[kind];
    if (!page || page.items.length + page.removed.length === 0) return list;

    const ids = [...list.ids];
    const entities: typeof list.entities = {};
    for (const id of ids) entities[id] = list.entities[id]!;
    for (const item of page.items) {
      if (!entities[item.id]) ids.push(item.id);
      entities[item.id] = item;
    }
    if (page.removed.length === 0) return { ids, entities };
    for (const id of page.removed) delete entities[id];
    return { ids: ids.filter((id) => id in entities), entities };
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
