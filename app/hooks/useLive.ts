import type { Sample } from "@fencerow/core/records/sample";
import { usePhoneState } from "./usePhoneState";

/** A machine's newest sample, live or as last synced. A sample redraws only those who asked for its machine. */
export const useLiveSample = (
  machineId: string | null | undefined,
): Sample | null =>
  usePhoneState(({ live, copy }) => {
    if (!machineId) return null;
    const heard = live.samplesByMachine[machineId];
    const synced = copy.machines.entities[machineId]?.lastSample ?? null;
    return heard && heard.ts >= (synced?.ts ?? "") ? heard : synced;
  });

/** False while the live link is down, when the last values are shown greyed. */
export const useLiveLink = (): boolean =>
  usePhoneState((state) => state.live.connected);
