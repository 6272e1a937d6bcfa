import { randomFor } from "./noise";
import {
  creekDistanceM,
  railDistanceM,
  SECTION_M,
  TOWNSHIP_M,
} from "./township";

export interface Disc {
  x: number;
  y: number;
  radiusM: number;
}

export interface Parcel {
  number: number;
  x: number;
  y: number;
  halfWidthM: number;
  halfHeightM: number;
  /** Its place in the crop rotation, and how far it moves on each year. */
  rotation: { start: number; step: number };
  /** Days behind its neighbours. */
  lagDays: number;
  yard: Disc | null;
  pond: Disc | null;
  pivot: Disc | null;
  /** Where disease would break out. */
  lowSpot: Disc;
}

const QUARTER_M = SECTION_M / 2;
const QUARTERS_ACROSS = TOWNSHIP_M / QUARTER_M;
const FENCEROW_M = 14;

const layOutQuarter = (quarter: number): Parcel[] => {
  const random = randomFor(quarter);
  const row = Math.floor(quarter / QUARTERS_ACROSS);
  const centreX = ((quarter % QUARTERS_ACROSS) + 0.5) * QUARTER_M;
  const centreY = (row + 0.5) * QUARTER_M;
  const split = random();
  const halfWidthM = QUARTER_M / (split < 0.2 ? 4 : 2);
  const halfHeightM = QUARTER_M / (split > 0.8 ? 4 : 2);
  const whole = halfWidthM === halfHeightM;

  return (whole ? [0] : [-1, 1]).map((side, part) => {
    const x = centreX + side * (QUARTER_M / 2 - halfWidthM);
    const y = centreY + side * (QUARTER_M / 2 - halfHeightM);
    const open = Math.min(creekDistanceM(x, y), railDistanceM(x, y)) > 400;
    const feature = open ? random() : 1;
    const east =
      (0.25 + random() * 0.2) * (random() < 0.5 ? -1 : 1) * halfWidthM;
    const north = (random() - 0.5) * 0.8 * halfHeightM;
    return {
      number: quarter * 2 + part,
      x,
      y,
      halfWidthM,
      halfHeightM,
      rotation: {
        start: Math.floor(random() * 3),
        step: random() < 0.35 ? 0 : 1,
      },
      lagDays: (random() - 0.5) * 16,
      yard:
        feature < 0.25
          ? {
              x: x + east,
              y: y + (row % 2 ? 1 : -1) * (halfHeightM - 70),
              radiusM: 85,
            }
          : null,
      pond:
        feature >= 0.25 && feature < 0.45
          ? { x: x + east, y: y + north, radiusM: 45 + random() * 25 }
          : null,
      pivot:
        whole && feature >= 0.45 && feature < 0.6
          ? { x, y, radiusM: halfWidthM - 18 }
          : null,
      lowSpot: { x: x - east, y: y - north, radiusM: 50 + random() * 35 },
    };
  });
};

const QUARTERS = Array.from({ length: QUARTERS_ACROSS ** 2 }, (_, quarter) =>
  layOutQuarter(quarter),
);

const insideFenceM = (parcel: Parcel, x: number, y: number): number =>
  Math.min(
    parcel.halfWidthM - Math.abs(x - parcel.x),
    parcel.halfHeightM - Math.abs(y - parcel.y),
  );

export const parcelAt = (x: number, y: number): Parcel => {
  const [first, second] =
    QUARTERS[
      Math.floor(y / QUARTER_M) * QUARTERS_ACROSS + Math.floor(x / QUARTER_M)
    ]!;
  return second && insideFenceM(second, x, y) >= 0 ? second : first!;
};

export const outsideDiscM = (
  disc: Disc | null,
  x: number,
  y: number,
): number =>
  disc
    ? Math.sqrt((x - disc.x) ** 2 + (y - disc.y) ** 2) - disc.radiusM
    : Infinity;

export const outsidePondM = ({ pond }: Parcel, x: number, y: number): number =>
  pond
    ? outsideDiscM(pond, x + 14 * Math.sin(y / 31), y + 10 * Math.sin(x / 24))
    : Infinity;

export const outsideYardM = ({ yard }: Parcel, x: number, y: number): number =>
  yard
    ? Math.max(Math.abs(x - yard.x), Math.abs(y - yard.y)) - yard.radiusM
    : Infinity;

/** Metres inside the parcel's cropped ground; negative outside it. */
export const croppedMarginM = (parcel: Parcel, x: number, y: number): number =>
  Math.min(
    insideFenceM(parcel, x, y) - FENCEROW_M,
    creekDistanceM(x, y) - 52,
    railDistanceM(x, y) - 22,
    outsideYardM(parcel, x, y),
    outsidePondM(parcel, x, y),
    parcel.pivot ? -outsideDiscM(parcel.pivot, x, y) : Infinity,
  );
