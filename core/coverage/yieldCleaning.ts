import { deviation, mean } from "d3-array";
import type { YieldMap } from "../api/layers";
import type { Ground } from "./ground";
import { laySwaths } from "./passGrid";
import type { Reading } from "./rateLayer";
import { newSheet } from "./sheet";
import { follows, type Swath } from "./swaths";

const MIN_SPEED_KPH = 1.8;
const MAX_SPEED_CHANGE = 0.2;
/** Grain takes this long to fill the combine at the start of a pass, and thins out before its end. */
const FILL_MS = 8_000;
const EMPTY_MS = 4_000;
const MAX_RECUT_SHARE = 0.5;
const MAX_DEVIATIONS = 3;

const passesOf = (readings: readonly Reading[]): Reading[][] => {
  const passes: Reading[][] = [];
  readings.forEach((reading, index) => {
    if (follows(reading, readings[index - 1])) passes.at(-1)!.push(reading);
    else passes.push([reading]);
  });
  return passes;
};

const passEnds = (passes: readonly Reading[][]): Set<Reading> =>
  new Set(
    passes.flatMap((pass) =>
      pass.filter(
        ({ fromMs, toMs }) =>
          fromMs - pass[0]!.fromMs < FILL_MS ||
          pass.at(-1)!.toMs - toMs < EMPTY_MS,
      ),
    ),
  );

/** Whole passes go down in the order they began, so that a second combine's re-cut is seen as well. */
const recutReadings = (
  ground: Ground,
  passes: readonly Reading[][],
): Set<Swath> => {
  const ordered = [...passes]
    .sort((a, b) => a[0]!.fromMs - b[0]!.fromMs)
    .flat();
  const recut = new Set<Swath>();
  laySwaths(newSheet(ground), ordered, [], (reading, share) => {
    if (share > MAX_RECUT_SHARE) recut.add(reading);
  });
  return recut;
};

/** Takes one job's readings after another's, each in time order. */
export const cleanReadings = (
  ground: Ground,
  readings: readonly Reading[],
): { kept: Reading[]; removed: YieldMap["removed"] } => {
  const passes = passesOf(readings);
  const ends = passEnds(passes);
  const recut = recutReadings(ground, passes);
  const jolts = new Set(
    passes.flatMap((pass) =>
      pass.filter(({ speedKph }, index) => {
        const before = pass[index - 1]?.speedKph ?? speedKph;
        return Math.abs(speedKph - before) > before * MAX_SPEED_CHANGE;
      }),
    ),
  );

  let kept = [...readings];
  const remove = (isBad: (reading: Reading) => boolean): number => {
    const before = kept.length;
    kept = kept.filter((reading) => !isBad(reading));
    return before - kept.length;
  };
  const removeOutliers = (): number => {
    const middle = mean(kept, ({ rate }) => rate) ?? 0;
    const spread = deviation(kept, ({ rate }) => rate) ?? 0;
    return remove(
      ({ rate }) =>
        spread > 0 && Math.abs(rate - middle) > MAX_DEVIATIONS * spread,
    );
  };

  const removed = {
    zero: remove(({ rate }) => rate === 0),
    slow: remove(({ speedKph }) => speedKph < MIN_SPEED_KPH),
    speedChange: remove((reading) => jolts.has(reading)),
    passEnd: remove((reading) => ends.has(reading)),
    recut: remove((reading) => recut.has(reading)),
    outlier: removeOutliers(),
  };
  return { kept, removed };
};
