import { NO_DATA } from "../grid/grid";
import type { Bands } from "./bands";

export const COLOUR_BANDS = ["red", "green", "blue"] as const;

// One curve for every date and place, so that a colour always means the same ground.
// It spends most of its range on crops and soil, and rolls off into cloud without clipping.
const BLACK = 0.008;
const EXPOSURE = 7.5;
const GAMMA = 0.85;
const STEPS = 4096;

const TONES = Uint8Array.from({ length: STEPS + 1 }, (_, step) => {
  const light = Math.max(0, step / STEPS - BLACK);
  return Math.round(255 * (1 - Math.exp(-EXPOSURE * light)) ** GAMMA);
});

const tone = (reflectance: number): number =>
  TONES[Math.max(0, Math.min(STEPS, (reflectance * STEPS) | 0))]!;

/** Packed 0xRRGGBB for each cell. */
export const trueColour = ({
  red,
  green,
  blue,
}: Pick<Bands, (typeof COLOUR_BANDS)[number]>): Float32Array => {
  const colours = new Float32Array(red.length);
  for (let cell = 0; cell < colours.length; cell++) {
    const r = red[cell]!;
    const g = green[cell]!;
    const b = blue[cell]!;
    colours[cell] = Number.isNaN(r + g + b)
      ? NO_DATA
      : (tone(r) << 16) | (tone(g) << 8) | tone(b);
  }
  return colours;
};
