/** Light is counted as Sentinel-2 stores it, in ten-thousandths of reflectance. */
export const FULL_LIGHT = 10_000;
export const UNSEEN = 0;

/** Row by row from the top, and `UNSEEN` where the scene has no data. */
export interface Bands {
  blue: Uint16Array;
  green: Uint16Array;
  red: Uint16Array;
  nir: Uint16Array;
  /** Sentinel-2 scene classes, or null for a scene with no class band. */
  sceneClass: Uint16Array | null;
  /** Surface reflectance = (value − black) ÷ `FULL_LIGHT`. */
  black: number;
}

export type Band = Exclude<keyof Bands, "black">;

export type BandsOf<Wanted extends Band> = Pick<Bands, Wanted | "black">;

/** The nearest value that a band can hold for a pixel with data. */
export const toBandValue = (value: number): number =>
  Math.max(UNSEEN + 1, Math.min(0xffff, Math.round(value)));

export const SCENE_CLASS = {
  cloudShadow: 3,
  vegetation: 4,
  bareSoil: 5,
  water: 6,
  probableCloud: 8,
  cloud: 9,
  cirrus: 10,
} as const;
