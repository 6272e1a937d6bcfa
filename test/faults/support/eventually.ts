import { setTimeout } from "node:timers/promises";

/** Only there to end a test that has failed. */
const GIVE_UP_MS = 120_000;

/** Retries `check` until it stops throwing. Unlike `vi.waitFor`, it also works in a script. */
export const eventually = async <Result>(
  check: () => Result | Promise<Result>,
) => {
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(50);
    }
  }
};
