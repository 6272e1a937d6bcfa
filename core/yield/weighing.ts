import { type Load, toGrams } from "../records/load";

export type WeighedLoad = Pick<Load, "netKg" | "moisturePct">;

/** What the scale says of one field's season. */
export interface Weighing {
  loadCount: number;
  netT: number;
  /** Mass-weighted over the loads that have one. Null when none has. */
  moisturePct: number | null;
  /** Loads with no moisture of their own, which take that mean. */
  borrowedMoistureCount: number;
  /** At standard moisture. Null with no moisture, or no standard for the crop. */
  dryT: number | null;
}

const GRAMS_PER_T = 1e6;

/** Grain drier than the standard gains nothing: no buyer pays for water that isn't there. */
const atStandardMoisture = (
  mass: number,
  moisturePct: number,
  standardPct: number,
): number =>
  moisturePct > standardPct
    ? (mass * (100 - moisturePct)) / (100 - standardPct)
    : mass;

/** Sums whole grams, so the order of the loads can't change a figure. */
export const weigh = (
  loads: readonly WeighedLoad[],
  standardPct: number | null,
): Weighing => {
  let netGrams = 0;
  let testedCount = 0;
  let testedGrams = 0;
  let gramPercents = 0;
  for (const load of loads) {
    const grams = toGrams(load.netKg);
    netGrams += grams;
    if (load.moisturePct === null) continue;
    testedCount += 1;
    testedGrams += grams;
    gramPercents += Math.round(grams * load.moisturePct);
  }

  const moisturePct = testedGrams > 0 ? gramPercents / testedGrams : null;
  let dryT = null;
  if (moisturePct !== null && standardPct !== null) {
    let dryGrams = 0;
    for (const load of loads) {
      dryGrams += toGrams(
        atStandardMoisture(
          load.netKg,
          load.moisturePct ?? moisturePct,
          standardPct,
        ),
      );
    }
    dryT = dryGrams / GRAMS_PER_T;
  }

  return {
    loadCount: loads.length,
    netT: netGrams / GRAMS_PER_T,
    moisturePct,
    borrowedMoistureCount:
      moisturePct === null ? 0 : loads.length - testedCount,
    dryT,
  };
};

/** What is left of each tonne at standard moisture, or null when that can't be known. */
export const dryShare = ({ netT, dryT }: Weighing): number | null =>
  dryT === null ? null : dryT / netT;
