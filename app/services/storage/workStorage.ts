import type { StoredCopy } from "../copy/storedCopy";
import type { FarmScope } from "../farmScope";
import { takeTurns } from "../pacing";

/** Storage for what exists only on this phone. Writes keep their order, and caches make room for them. */
export interface WorkStorage {
  set(key: string, value: unknown): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** Resolves when no write is under way. */
  idle(): Promise<void>;
}

export const createWorkStorage = (
  { device }: FarmScope,
  storedCopy: StoredCopy,
): WorkStorage => {
  const inTurn = takeTurns();

  return {
    set: (key, value) =>
      inTurn(() => storedCopy.setWithRoom(key, JSON.stringify(value))),
    remove: (keys) => inTurn(() => device.storage.remove(keys)),
    idle: () => inTurn(storedCopy.idle),
  };
};
