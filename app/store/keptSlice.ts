import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { farmClosed } from "./accountSlice";

type KeptValues = Record<string, unknown>;

const initialState: KeptValues = {};

/** Preferences and drafts in progress, by name. */
export const keptSlice = createSlice({
  name: "kept",
  initialState,
  reducers: {
    valuesKept: (state, { payload }: PayloadAction<KeptValues>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(farmClosed, () => initialState),
});

export const { valuesKept } = keptSlice.actions;
