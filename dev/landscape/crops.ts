import { clamp, noise, ramp } from "./noise";
import { outsideDiscM, type Parcel } from "./parcels";

// Days count from the day that the demo farm was made, which always falls in wheat harvest
// with corn and soybeans standing. That way there is both grain to weigh and a crop to scout.
export const CROP_CALENDAR = {
  Corn: { sown: -72, closed: -8, turning: 22, cut: 105 },
  Soybeans: { sown: -62, closed: 4, turning: 18, cut: 100 },
  Wheat: { sown: -185, closed: -105, turning: -95, cut: -10 },
};
export type CropName = keyof typeof CROP_CALENDAR;

const ROTATION = Object.keys(CROP_CALENDAR) as CropName[];
export const YEAR_DAYS = 365;
const SEASON_OPENS = -215;

/** `season` is 0 for this one and −1 for the last. */
export const cropOf = ({ rotation }: Parcel, season: number): CropName =>
  ROTATION.at((rotation.start + season * rotation.step) % ROTATION.length)!;

/** From −1 on a thin, pale knoll to 1 on deep, dark soil. Growth and yield both follow it. */
export const soilAt = (x: number, y: number): number => {
  const warp = 70 * noise(x / 310 + 40, y / 310);
  return (
    0.62 * noise((x + warp) / 520, (y - warp) / 420) +
    0.3 * noise((x - warp) / 170, y / 190 + 9) +
    0.08 * noise(x / 45, y / 45)
  );
};

export interface Stand {
  /** Green leaf cover on average soil, from 0 to 1. */
  green: number;
  /** How much of the rest is ripe crop or stubble, not soil. */
  straw: number;
  crop: CropName;
  outbreak: { loss: number; spread: number } | null;
}

const outbreakOn = (
  parcel: Parcel,
  crop: CropName,
  day: number,
): Stand["outbreak"] => {
  const daysSick = day - (parcel.number % 8 === 6 ? -9 : -4);
  if (
    crop === "Wheat" ||
    parcel.lagDays > -1 ||
    daysSick < 0 ||
    day > CROP_CALENDAR[crop].cut
  )
    return null;
  const virulence = 0.16 - parcel.lagDays * 0.028;
  return {
    loss: virulence * Math.min(2, 0.4 + daysSick / 5),
    spread: Math.min(1.6, 0.85 + daysSick / 20),
  };
};

export const standOn = (parcel: Parcel, day: number): Stand => {
  const season = Math.floor((day - SEASON_OPENS) / YEAR_DAYS);
  const crop = cropOf(parcel, season);
  const { sown, closed, turning, cut } = CROP_CALENDAR[crop];
  const age = day - season * YEAR_DAYS - parcel.lagDays;
  // The index falls evenly as a crop ripens, too slowly to raise an alert.
  const ripeness = 1 - clamp((cut - age) / (cut - turning)) ** 1.1;
  return {
    crop,
    green:
      (0.86 - parcel.lagDays * 0.004) *
      ramp(sown + 5, closed, age) *
      (1 - ripeness),
    straw:
      0.25 +
      parcel.lagDays * 0.03 +
      0.45 * ripeness * (1 - ramp(cut + 15, 150, age)),
    outbreak: outbreakOn(parcel, crop, day),
  };
};

/** The share of leaf that disease has left at a point. */
export const healthAt = (
  { lowSpot }: Parcel,
  { outbreak }: Stand,
  x: number,
  y: number,
): number => {
  if (!outbreak) return 1;
  const reach =
    (1 + outsideDiscM(lowSpot, x, y) / lowSpot.radiusM) / outbreak.spread;
  return reach > 2
    ? 1
    : 1 -
        outbreak.loss * ramp(1.25, 0.55, reach + 0.25 * noise(x / 90, y / 90));
};
