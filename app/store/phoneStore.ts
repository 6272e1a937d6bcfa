import { combineSlices, configureStore, type Store } from "@reduxjs/toolkit";
import { accountSlice } from "./accountSlice";
import { connectionSlice } from "./connectionSlice";
import { keptSlice } from "./keptSlice";
import { liveSlice } from "./liveSlice";
import { outboxSlice } from "./outboxSlice";
import { copyReducer } from "./recordSlices";
import { syncSlice } from "./syncSlice";

const reducer = combineSlices(
  accountSlice,
  connectionSlice,
  keptSlice,
  liveSlice,
  outboxSlice,
  syncSlice,
  { copy: copyReducer },
);

export type PhoneState = ReturnType<typeof reducer>;
export type PhoneStore = Store<PhoneState>;

export const createPhoneStore = (): PhoneStore =>
  configureStore({
    reducer,
    // The two checks walk the whole state on every action, and it can hold 40,000 records.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
