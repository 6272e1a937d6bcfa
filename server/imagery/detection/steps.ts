import { isFresh } from "@fencerow/core/imagery/alertRules";
import { groups, sort, union } from "d3-array";
import type { History } from "./history";

/** About 2 MB of bands. */
const STEP_CELLS = 250_000;
/** Enough for fetching, inflating, judging and storing to go on together. It bounds the pixels held. */
const STEPS_AT_ONCE = 16;
/** Even one small field takes whole tiles for each date, and a preview or a backdrop waits behind them. */
const DATES_AT_ONCE = 4;

/** Neighbouring fields on one date, which are read together. */
interface Step {
  date: string;
  fields: History[];
}

/** Day by day and from north to south, as tiles lie in their files, so that each is fetched and decoded once. */
export const planSteps = (histories: History[], today: string): Step[] => {
  const southward = sort(histories, ({ site }) => -site.frame.window.north);
  const dates = sort(union(...histories.map(({ pending }) => pending)));
  return dates.flatMap((date) => {
    const largest = isFresh(date, today) ? "colourWindow" : "window";
    let cells = 0;
    return groups(
      southward.filter(({ pending }) => pending.has(date)),
      ({ site: { frame } }) => {
        cells += frame[largest].width * frame[largest].height;
        return Math.floor(cells / STEP_CELLS);
      },
    ).map(([, fields]) => ({ date, fields }));
  });
};

interface Walk {
  take: (step: Step) => Promise<unknown>;
  mayOverlap: () => boolean;
  shouldStop: () => boolean;
}

/** Starts the steps in order, several at once, and waits for those it started. False if it stopped short. */
export const takeSteps = async (
  steps: Step[],
  { take, mayOverlap, shouldStop }: Walk,
): Promise<boolean> => {
  const running = new Map<Step, Promise<unknown>>();
  const hasRoomFor = (next: Step) =>
    running.size < (mayOverlap() ? STEPS_AT_ONCE : 1) &&
    new Set([next, ...running.keys()].map(({ date }) => date)).size <=
      DATES_AT_ONCE;

  let started = 0;
  for (const step of steps) {
    while (!hasRoomFor(step)) await Promise.race(running.values());
    if (shouldStop()) break;
    running.set(
      step,
      take(step).then(() => running.delete(step)),
    );
    started++;
  }
  await Promise.all(running.values());
  return started === steps.length;
};
