/** Runs on from wherever it is set. */
export const settableClock = () => {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (instant: string | Date) => {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance: (ms: number) => {
      offsetMs += ms;
    },
    reset: () => {
      offsetMs = 0;
    },
  };
};
