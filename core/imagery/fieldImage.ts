import { CLOUD, NO_DATA } from "../grid/grid";
import { widen } from "../grid/widen";
import { calendarDaysBetween } from "../units/dates";
import { type BandsOf, FULL_LIGHT, SCENE_CLASS, UNSEEN } from "./bands";
import { CLOUD_RIM_M, type FieldFrame } from "./fieldFrame";
import { ALERT_DROP, atLeast } from "./thresholds";

export const INDEX_BANDS = ["blue", "red", "nir", "sceneClass"] as const;
export type IndexBands = BandsOf<(typeof INDEX_BANDS)[number]>;

const MIN_CLEAR_PCT = 80;

const HAZE = {
  maxBaselineDays: 30,
  fromIndex: atLeast(0.5),
  blueRise: 0.025 * FULL_LIGHT,
  redPerBlueRise: 1.5,
};

/** The last clear image. Its bands are null once the catalogue no longer holds them. */
export interface Baseline {
  date: string;
  index: Float32Array;
  bands: IndexBands | null;
}

export interface JudgedImage {
  /** The vegetation index where the field is clear, `CLOUD` under cloud, and `NO_DATA` elsewhere. */
  index: Float32Array;
  /** False when the satellite's swath missed the field. */
  seen: boolean;
  clearPct: number;
  cloudy: boolean;
  meanIndex: number | null;
}

/** NDVI, or NaN with no data. Reflectance a little under zero is noise, and would push it past 1. */
const vegetationIndex = (red: number, nir: number, black: number): number => {
  // By 0 ÷ 0, since returning NaN by name makes V8 box every result.
  const isSeen = red !== UNSEEN && nir !== UNSEEN;
  const absorbed = isSeen ? Math.max(red - black, 0) : 0;
  const reflected = isSeen ? Math.max(nir - black, 0) : 0;
  return (reflected - absorbed) / (reflected + absorbed);
};

const { cloudShadow, vegetation, water, probableCloud, cirrus } = SCENE_CLASS;

const isClearClass = (sceneClass: number): boolean =>
  sceneClass >= vegetation && sceneClass <= water;

const isCloudClass = (sceneClass: number): boolean =>
  sceneClass === cloudShadow ||
  (sceneClass >= probableCloud && sceneClass <= cirrus);

/** Thin cloud brightens every band, blue most. A sick crop's near-infrared falls. */
const markHaze = (
  cloud: Uint8Array,
  spans: Int32Array,
  { blue, red, nir, black }: IndexBands,
  { index, bands: before }: Baseline,
): void => {
  if (!before) return;
  const lift = black - before.black;
  for (let at = 0; at < spans.length; at += 2) {
    for (let cell = spans[at]!, end = spans[at + 1]!; cell < end; cell++) {
      const blueRise = blue[cell]! - before.blue[cell]! - lift;
      if (
        blueRise >= HAZE.blueRise &&
        blue[cell] !== UNSEEN &&
        before.blue[cell] !== UNSEEN &&
        index[cell]! >= HAZE.fromIndex &&
        index[cell]! - vegetationIndex(red[cell]!, nir[cell]!, black) >=
          ALERT_DROP &&
        nir[cell]! - lift > before.nir[cell]! &&
        red[cell]! - before.red[cell]! - lift < HAZE.redPerBlueRise * blueRise
      ) {
        cloud[cell] = 1;
      }
    }
  }
};

const findCloud = (
  frame: FieldFrame,
  date: string,
  bands: IndexBands,
  baseline: Baseline | null,
): Uint8Array => {
  const { sceneClass } = bands;
  const cloud = new Uint8Array(bands.red.length);
  for (let cell = 0; sceneClass && cell < cloud.length; cell++)
    if (isCloudClass(sceneClass[cell]!)) cloud[cell] = 1;
  if (
    baseline &&
    calendarDaysBetween(baseline.date, date) <= HAZE.maxBaselineDays
  ) {
    markHaze(cloud, frame.spans, bands, baseline);
  }
  return widen(
    cloud,
    frame.window,
    Math.ceil(CLOUD_RIM_M / frame.window.cellM),
  );
};

export const judgeImage = (
  frame: FieldFrame,
  date: string,
  bands: IndexBands,
  baseline: Baseline | null,
): JudgedImage => {
  const { spans, cellCount } = frame;
  const { red, nir, sceneClass, black } = bands;
  const cloud = findCloud(frame, date, bands, baseline);
  const index = new Float32Array(red.length).fill(NO_DATA);
  let seen = false;
  let clear = 0;
  let total = 0;
  for (let at = 0; at < spans.length; at += 2) {
    for (let cell = spans[at]!, end = spans[at + 1]!; cell < end; cell++) {
      const value = vegetationIndex(red[cell]!, nir[cell]!, black);
      if (Number.isNaN(value)) continue;
      seen = true;
      if (cloud[cell]) {
        index[cell] = CLOUD;
      } else if (!sceneClass || isClearClass(sceneClass[cell]!)) {
        index[cell] = value;
        total += value;
        clear++;
      }
    }
  }
  const cloudy = clear * 100 < cellCount * MIN_CLEAR_PCT;
  return {
    index,
    seen,
    cloudy,
    clearPct: (clear * 100) / cellCount,
    meanIndex: cloudy ? null : total / clear,
  };
};
