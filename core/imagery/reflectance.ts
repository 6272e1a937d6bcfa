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
const IMPOSSIBLY_DARK = -0.02;
const CLOUD_BRIGHT = 0.2;
const TELLING_SHARE = 0.1;

/** True when the offset would make much of the ground in a stored red band negative, so it has been taken off already. */
export const offsetAlreadyRemoved = (
  storedRed: Float32Array,
  { scale, offset }: Calibration,
): boolean => {
  let ground = 0;
  let negative = 0;
  for (let cell = 0; cell < storedRed.length; cell++) {
    const reflectance = storedRed[cell]! * scale + offset;
    if (reflectance < CLOUD_BRIGHT) ground++;
    if (reflectance < IMPOSSIBLY_DARK) negative++;
  }
  return negative > ground * TELLING_SHARE;
};

/** Turns stored values into reflectance, in place. */
export const calibrate = (
  values: Float32Array,
  { scale, offset }: Calibration,
): Float32Array => {
  for (let cell = 0; cell < values.length; cell++)
    values[cell] = values[cell]! * scale + offset;
  return values;
};
