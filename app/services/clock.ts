import { DAY_MS, MINUTE_MS } from "@fencerow/core/units/dates";
import type { KeyValueStorage } from "../device/storage";
import { CLOCK_KEY, CONTACT_KEY } from "./storage/keys";

/** A longer step forward is the clock being set, and not time passing. */
const LONGEST_SLEEP_MS = 7 * DAY_MS;

export interface ServerClock {
  /** The server's time as well as the phone can tell, in milliseconds since 1970. */
  now(): number;
  restore(): Promise<void>;
  /** Call as a request leaves, and give the result the time that its reply carries. */
  startReading(): (serverTime: string) => void;
}

/** A number that is stored again only once it has moved by `stepMs`. */
const storedRoughly = (
  storage: KeyValueStorage,
  key: string,
  stepMs: number,
): { read(): Promise<number>; write(ms: number): void } => {
  let storedMs = 0;
  return {
    read: async () => (storedMs = Number(await storage.get(key))),
    write: (ms) => {
      if (Math.abs(ms - storedMs) < stepMs) return;
      storedMs = ms;
      storage.set(key, String(ms)).catch(() => {
        storedMs = Infinity;
      });
    },
  };
};

export const createServerClock = (
  storage: KeyValueStorage,
  phoneTime: () => number,
): ServerClock => {
  const storedOffset = storedRoughly(storage, CLOCK_KEY, 500);
  const storedContact = storedRoughly(storage, CONTACT_KEY, MINUTE_MS);
  let offsetMs = 0;
  let contactMs = 0;
  let latestMs = 0;
  let setBackMs = 0;

  return {
    now: () => {
      const ms = phoneTime() + offsetMs;
      if (ms + setBackMs - latestMs > LONGEST_SLEEP_MS) setBackMs = 0;
      // Before the last contact means that the clock was set back, as by a flat battery. Time runs on from where it was.
      setBackMs = ms < contactMs ? Math.max(setBackMs, latestMs - ms) : 0;
      return (latestMs = ms + setBackMs);
    },

    restore: async () => {
      [offsetMs, contactMs] = await Promise.all([
        storedOffset.read(),
        storedContact.read(),
      ]);
      latestMs = contactMs;
    },

    startReading: () => {
      const askedAt = phoneTime();
      return (serverTime) => {
        contactMs = latestMs = Date.parse(serverTime);
        setBackMs = 0;
        // The server read its clock between question and answer. Moving the offset no further than that
        // demands keeps a slow reply from spoiling a good one.
        offsetMs = Math.max(
          contactMs - phoneTime(),
          Math.min(offsetMs, contactMs - askedAt),
        );
        storedOffset.write(offsetMs);
        storedContact.write(contactMs);
      };
    },
  };
};
