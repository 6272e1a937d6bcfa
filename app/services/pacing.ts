const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure in a row, with jitter so that phones don't all return at once. */
export const backOffMs = (failures: number): number =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) *
  (0.5 + Math.random() / 2);

export const pause = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

export type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs what it is given one at a time, in order. */
export const takeTurns = (): Turns => {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work, work);
    last = turn;
    return turn;
  };
};

/** Never runs `work` twice at once. All calls made during a run share one further run. */
export const coalesce = (work: () => Promise<void>): (() => Promise<void>) => {
  const inTurn = takeTurns();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return work();
    }));
};

/** Calls with the same key share one run for as long as it lasts. */
export const shareRuns = <Result>(): ((
  key: string,
  work: () => Promise<Result>,
) => Promise<Result>) => {
  const running = new Map<string, Promise<Result>>();
  return (key, work) => {
    const run = running.get(key) ?? work().finally(() => running.delete(key));
    running.set(key, run);
    return run;
  };
};
