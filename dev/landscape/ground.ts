import { type CropName, healthAt, soilAt, type Stand } from "./crops";
import { noise, ramp } from "./noise";
import {
  croppedMarginM,
  outsidePondM,
  outsideYardM,
  type Parcel,
  parcelAt,
} from "./parcels";
import {
  creekDistanceM,
  railDistanceM,
  roadDistanceM,
  withinTownship,
} from "./township";

export type Spectrum = [blue: number, green: number, red: number, nir: number];

const LEAF: Record<CropName, Spectrum> = {
  Corn: [0.016, 0.042, 0.014, 0.46],
  Soybeans: [0.02, 0.06, 0.018, 0.52],
  Wheat: [0.02, 0.05, 0.018, 0.44],
};
const SOIL: Spectrum = [0.062, 0.088, 0.118, 0.17];
const STRAW: Spectrum = [0.088, 0.158, 0.2, 0.31];
const GRASS: Spectrum = [0.042, 0.082, 0.07, 0.29];
const TREES: Spectrum = [0.014, 0.03, 0.016, 0.26];
const WATER: Spectrum = [0.04, 0.045, 0.024, 0.016];
const GRAVEL: Spectrum = [0.18, 0.21, 0.235, 0.28];
const BALLAST: Spectrum = [0.11, 0.115, 0.125, 0.16];
const ROOF: Spectrum = [0.36, 0.36, 0.37, 0.38];

export const blend = (
  under: Spectrum,
  over: Spectrum,
  share: number,
): Spectrum =>
  share === 0
    ? under
    : [
        under[0] + (over[0] - under[0]) * share,
        under[1] + (over[1] - under[1]) * share,
        under[2] + (over[2] - under[2]) * share,
        under[3] + (over[3] - under[3]) * share,
      ];

const BLACK: Spectrum = [0, 0, 0, 0];
export const darken = (spectrum: Spectrum, share: number): Spectrum =>
  blend(spectrum, BLACK, share);

/** What never changes about one pixel. */
export interface Ground {
  x: number;
  y: number;
  parcel: Parcel;
  soil: number;
  croppedShare: number;
  uncropped: Spectrum;
}

const uncroppedAt = (parcel: Parcel, x: number, y: number): Spectrum => {
  const clump = noise(x / 38, y / 38);
  const creek = creekDistanceM(x, y);
  const yard = outsideYardM(parcel, x, y);
  const layers: [Spectrum, number][] = [
    [
      darken(TREES, clump * 0.35),
      Math.max(
        ramp(48, 34, creek + clump * 14),
        ramp(0, -10, yard),
        ramp(0.35, 0.6, noise(x / 260 + 70, y / 260)),
      ),
    ],
    [
      WATER,
      Math.max(ramp(11, 2, creek), ramp(-12, -24, outsidePondM(parcel, x, y))),
    ],
    [blend(GRASS, GRAVEL, 0.6), ramp(-26, -40, yard)],
    [ROOF, ramp(-38, -46, yard) * ramp(0.05, 0.35, clump)],
    [BALLAST, ramp(12, 2, railDistanceM(x, y))],
    [GRAVEL, ramp(11, 1, roadDistanceM(x, y))],
  ];
  return layers.reduce(
    (under, [over, share]) => blend(under, over, share),
    darken(GRASS, clump * 0.12),
  );
};

export const groundAt = (east: number, north: number): Ground => {
  const x = withinTownship(east);
  const y = withinTownship(north);
  const parcel = parcelAt(x, y);
  const margin = croppedMarginM(parcel, x, y);
  const croppedShare = ramp(-9, 1, margin);
  const packedHeadland = 0.35 * ramp(30, 5, margin);
  return {
    x,
    y,
    parcel,
    croppedShare,
    soil: soilAt(x, y) - packedHeadland,
    uncropped: croppedShare < 1 ? uncroppedAt(parcel, x, y) : GRASS,
  };
};

export const reflectanceOf = (
  { x, y, parcel, soil, croppedShare, uncropped }: Ground,
  stand: Stand,
): Spectrum => {
  const health = healthAt(parcel, stand, x, y);
  const green =
    Math.min(0.98, stand.green * (1 + soil * (soil < 0 ? 0.24 : 0.13))) *
    health;
  const straw = Math.min(1, stand.straw + (1 - health) * 0.6);
  const floor = (1 - green) * (1 - soil * 0.2);
  const leaf = LEAF[stand.crop];
  const light = uncropped.slice() as Spectrum;
  for (let band = 0; band < light.length; band++) {
    const crop =
      green * leaf[band]! +
      floor * (straw * STRAW[band]! + (1 - straw) * SOIL[band]!);
    light[band]! += (crop - light[band]!) * croppedShare;
  }
  return light;
};
