import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { hasSignal: true, serverAnswers: true },
  reducers: {
    signalChanged: (state, { payload }: PayloadAction<boolean>) => {
      // Silence while there was no signal says nothing about the server.
      if (payload && !state.hasSignal) state.serverAnswers = true;
      state.hasSignal = payload;
    },
    serverReached: (state, { payload }: PayloadAction<boolean>) => {
      state.serverAnswers = payload;
    },
  },
  selectors: {
    selectOffline: (state) => !state.hasSignal || !state.serverAnswers,
  },
});

export const { signalChanged, serverReached } = connectionSlice.actions;
export const { selectOffline } = connectionSlice.selectors;
