import { randomLcg } from "d3-random";
import { createNoise2D } from "simplex-noise";

/** The demo farm names its fields after what this seed puts in them. */
const SEED = 7;

/** Smooth noise from −1 to 1 that varies over about one unit. */
export const noise = createNoise2D(randomLcg(SEED));

/** The same run of numbers from 0 to 1 for the same whole-number keys. */
export const randomFor = (...keys: number[]): (() => number) =>
  randomLcg(
    keys.reduce((hash, key) => {
      const mixed = Math.imul(hash ^ (key + 0x9e3779b9), 0x85ebca6b);
      return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0;
    }, SEED),
  );

export const clamp = (share: number): number => Math.max(0, Math.min(1, share));

/** Eases from 0 at `from` to 1 at `to`. */
export const ramp = (from: number, to: number, value: number): number => {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
};
