/** Surface reflectance from 0 to 1, row by row from the top, and NaN where the scene has no data. */
export interface Bands {
  blue: Float32Array;
  green: Float32Array;
  red: Float32Array;
  nir: Float32Array;
  /** Sentinel-2 scene classes, or null for a scene with no class band. */
  sceneClass: Uint8Array | null;
}

export type Band = keyof Bands;

export const SCENE_CLASS = {
  noData: 0,
  cloudShadow: 3,
  vegetation: 4,
  bareSoil: 5,
  water: 6,
  probableCloud: 8,
  cloud: 9,
  cirrus: 10,
} as const;
