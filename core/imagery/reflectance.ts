import { type BandsOf, FULL_LIGHT, UNSEEN } from "./bands";

/** Reflectance = stored value × scale + offset. */
export interface Calibration {
  scale: number;
  offset: number;
}

const SENTINEL_SCALE = 0.0001;
const SENTINEL_OFFSET = -0.1;
const FIRST_BASELINE_WITH_OFFSET = 4;

interface Declared {
  scale?: number;
  offset?: number;
  /** Sentinel-2's processing baseline, such as "04.00". */
  baseline?: string;
  offsetApplied?: boolean;
}

export const calibrationOf = ({
  scale = SENTINEL_SCALE,
  offset,
  baseline,
  offsetApplied,
}: Declared): Calibration => {
  const usual =
    Number(baseline) >= FIRST_BASELINE_WITH_OFFSET ? SENTINEL_OFFSET : 0;
  return { scale, offset: offsetApplied ? 0 : (offset ?? usual) };
};

// Water and deep shadow come out a little under zero even when the offset is right.
const IMPOSSIBLY_DARK = -0.02 * FULL_LIGHT;
const CLOUD_BRIGHT = 0.2 * FULL_LIGHT;
const SAMPLE_EVERY = 7;

/** One pond can fill more of a window than of a whole scene. */
const TELLING_SHARE = { scene: 0.1, window: 0.3 };

/** True when an offset has made much of the ground's red negative, so the files never had it. */
export const offsetAlreadyRemoved = (
  { red, black }: BandsOf<"red">,
  extent: keyof typeof TELLING_SHARE,
): boolean => {
  let ground = 0;
  let negative = 0;
  for (let cell = 0; cell < red.length; cell += SAMPLE_EVERY) {
    const stored = red[cell]!;
    if (stored === UNSEEN) continue;
    if (stored - black < CLOUD_BRIGHT) ground++;
    if (stored - black < IMPOSSIBLY_DARK) negative++;
  }
  return negative > ground * TELLING_SHARE[extent];
};
