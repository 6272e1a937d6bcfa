import { NO_DATA } from "../grid/grid";
import { type BandsOf, FULL_LIGHT, UNSEEN } from "./bands";

export const COLOUR_BANDS = ["red", "green", "blue"] as const;

// One curve for every date and place, so that a colour always means the same ground.
// It spends most of its range on crops and soil, and rolls off into cloud without clipping.
const BLACK = 0.008;
const EXPOSURE = 7.5;
const GAMMA = 0.85;

const toneOf = (reflectance: number): number => {
  const light = Math.max(0, Math.min(1, reflectance) - BLACK);
  return Math.round(255 * (1 - Math.exp(-EXPOSURE * light)) ** GAMMA);
};

const MAX_TABLES = 8;
const tables = new Map<number, Int16Array>();

/** The tone of every band value. No data is −1, which makes any colour packed with it negative. */
const tonesFor = (black: number): Int16Array => {
  if (tables.size > MAX_TABLES) tables.clear();
  const tones =
    tables.get(black) ??
    new Int16Array(2 ** 16).map((_, value) =>
      value === UNSEEN ? -1 : toneOf((value - black) / FULL_LIGHT),
    );
  tables.set(black, tones);
  return tones;
};

/** Packed 0xRRGGBB for each cell. */
export const trueColour = ({
  red,
  green,
  blue,
  black,
}: BandsOf<(typeof COLOUR_BANDS)[number]>): Float32Array => {
  const tones = tonesFor(black);
  const colours = new Float32Array(red.length).fill(NO_DATA);
  for (let cell = 0; cell < colours.length; cell++) {
    const packed =
      (tones[red[cell]!]! << 16) |
      (tones[green[cell]!]! << 8) |
      tones[blue[cell]!]!;
    if (packed >= 0) colours[cell] = packed;
  }
  return colours;
};
