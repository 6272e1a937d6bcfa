import { NO_DATA } from "../grid/grid";
import { type BandsOf, FULL_LIGHT, UNSEEN } from "./bands";

export const COLOUR_BANDS = ["red", "green", "blue"] as const;
export type ColourBands = BandsOf<(typeof COLOUR_BANDS)[number]>;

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

const pack = (
  tones: Int16Array,
  red: number,
  green: number,
  blue: number,
): number => (tones[red]! << 16) | (tones[green]! << 8) | tones[blue]!;

const paint = (colours: Float32Array, cell: number, packed: number): void => {
  if (packed >= 0) colours[cell] = packed;
  else colours[cell] = NO_DATA;
};

const pairsOf = ({ buffer, byteOffset }: Uint16Array): DataView =>
  new DataView(buffer, byteOffset);

/** Packed 0xRRGGBB for each cell. */
export const trueColour = ({
  red,
  green,
  blue,
  black,
}: ColourBands): Float32Array => {
  const tones = tonesFor(black);
  const colours = new Float32Array(red.length);
  // Two cells to a turn, since reading a value costs more than the sums on it.
  const [reds, greens, blues] = [pairsOf(red), pairsOf(green), pairsOf(blue)];
  const last = colours.length - 1;
  for (let cell = 0; cell < last; cell += 2) {
    const r = reds.getInt32(2 * cell, true);
    const g = greens.getInt32(2 * cell, true);
    const b = blues.getInt32(2 * cell, true);
    paint(colours, cell, pack(tones, r & 0xffff, g & 0xffff, b & 0xffff));
    paint(colours, cell + 1, pack(tones, r >>> 16, g >>> 16, b >>> 16));
  }
  paint(colours, last, pack(tones, red[last]!, green[last]!, blue[last]!));
  return colours;
};
