import type { KeyValueStorage } from "../device/storage";
import { CLOCK_KEY } from "./storage/keys";

const WORTH_STORING_MS = 500;

export interface ServerClock {
  /** The server's time as well as the phone can tell, in milliseconds since 1970. */
  now(): number;
  restore(): Promise<void>;
  /** Call as a request leaves, and give the result the time that its reply carries. */
  startReading(): (serverTime: string) => void;
}

export const createServerClock = (
  storage: KeyValueStorage,
  phoneTime: () => number,
): ServerClock => {
  let offsetMs = 0;
  let storedMs = 0;

  return {
    now: () => phoneTime() + offsetMs,

    restore: async () => {
      offsetMs = storedMs = Number(await storage.get(CLOCK_KEY));
    },

    startReading: () => {
      const askedAt = phoneTime();
      return (serverTime) => {
        // The server read its clock between question and answer. Moving the offset no further than that
        // demands keeps a slow reply from spoiling a good one.
        const serverMs = Date.parse(serverTime);
        offsetMs = Math.max(
          serverMs - phoneTime(),
          Math.min(offsetMs, serverMs - askedAt),
        );
        if (Math.abs(offsetMs - storedMs) < WORTH_STORING_MS) return;
        storedMs = offsetMs;
        storage.set(CLOCK_KEY, String(offsetMs)).catch(() => {
          storedMs = Infinity;
        });
      };
    },
  };
};
