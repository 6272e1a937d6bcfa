import type { Network } from "@fencerow/app/device/system";
import { onSwitch, readSwitches } from "../switches";
import { callWorkbench } from "../workbenchClient";

/** Follows the signal switch. The workbench cuts or restores the real link before the app is told. */
export const connectNetwork = async (): Promise<Network> => {
  const listeners = new Set<(connected: boolean) => void>();
  let connected = readSwitches().signal;
  await callWorkbench("/signal", { on: connected });

  onSwitch("signal", async (on) => {
    await callWorkbench("/signal", { on });
    connected = on;
    listeners.forEach((listener) => listener(on));
  });

  return {
    isConnected: async () => connected,
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
