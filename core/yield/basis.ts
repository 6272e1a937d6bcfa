import type { CropTerms, FieldYield } from "./fieldYield";
import { dryShare } from "./weighing";

export type Basis = "weighed" | "standard";

export const BASIS_LABELS: Record<Basis, string> = {
  weighed: "As weighed",
  standard: "At standard moisture",
};

/** A crop with no standard moisture stays as weighed. */
export const basisFor = (terms: CropTerms, asked: Basis): Basis =>
  terms.standardPct === null ? "weighed" : asked;

/** Null where that side has no data, or has no moisture to bring it to standard. */
export interface Figures {
  weighedT: number | null;
  machineT: number | null;
  weighedTPerHa: number | null;
  machineTPerHa: number | null;
  /** Weighed, over the cut area alone. */
  cutTPerHa: number | null;
}

const over = (tonnes: number | null, areaHa: number | null): number | null =>
  tonnes === null || areaHa === null ? null : tonnes / areaHa;

/** Brings any of a field's as-weighed tonnes to a basis. One share serves scale and combine, so their deviation stays. */
export const tonnesOnBasis = (
  tonnes: number | null,
  row: FieldYield,
  basis: Basis,
): number | null => {
  const share =
    basisFor(row.terms, basis) === "weighed" ? 1 : dryShare(row.weighing);
  return tonnes && share ? tonnes * share : null;
};

export const onBasis = (row: FieldYield, basis: Basis): Figures => {
  const weighedT = tonnesOnBasis(row.weighing.netT, row, basis);
  const machineT = tonnesOnBasis(row.cutting.machineT, row, basis);
  return {
    weighedT,
    machineT,
    weighedTPerHa: over(weighedT, row.season.areaHa),
    machineTPerHa: over(machineT, row.season.areaHa),
    cutTPerHa: over(weighedT, row.cutHa),
  };
};
