import type { Sample } from "@fencerow/core/records/sample";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { farmClosed } from "./accountSlice";

interface LiveState {
  connected: boolean;
  samplesByMachine: Record<string, Sample>;
}

const initialState: LiveState = { connected: false, samplesByMachine: {} };

export const liveSlice = createSlice({
  name: "live",
  initialState,
  reducers: {
    linkChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.connected = payload;
    },
    samplesHeard: (state, { payload }: PayloadAction<Sample[]>) => {
      for (const sample of payload) {
        const known = state.samplesByMachine[sample.machineId];
        if (!known || known.ts < sample.ts) {
          state.samplesByMachine[sample.machineId] = sample;
        }
      }
    },
  },
  extraReducers: (builder) => builder.addCase(farmClosed, () => initialState),
});

export const { linkChanged, samplesHeard } = liveSlice.actions;
