import type { Machine } from "@fencerow/core/records/machine";

export interface MachinesTables {
  machines: Omit<Machine, "hasDeviceKey" | "lastSeenAt" | "lastSample"> & {
    deviceKeyHash: string | null;
  };
}
