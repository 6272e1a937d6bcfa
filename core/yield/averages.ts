import { sum } from "d3-array";
import { type Basis, tonnesOnBasis } from "./basis";
import type { FieldYield } from "./fieldYield";
import type { Ledger } from "./ledger";

/** Only a whole field's grain says how the crop did: it has loads, and no harvest job still to finish. */
export const countsInAverage = (row: FieldYield, basis: Basis): boolean =>
  row.stage === "finished" &&
  tonnesOnBasis(row.weighing.netT, row, basis) !== null;

export const totalT = (rows: readonly FieldYield[], basis: Basis): number =>
  sum(rows, (row) => tonnesOnBasis(row.weighing.netT, row, basis));

/** Mass over area, for rows of one crop. Null when no field counts yet. */
export const averageTPerHa = (
  rows: readonly FieldYield[],
  basis: Basis,
): number | null => {
  const counted = rows.filter((row) => countsInAverage(row, basis));
  return counted.length === 0
    ? null
    : totalT(counted, basis) / sum(counted, (row) => row.season.areaHa);
};

export interface EarlierAverage {
  year: number;
  tPerHa: number;
}

/** The last year before `year` in which the crop was harvested. Null too when that year is only partly here. */
export const lastAverage = (
  ledger: Ledger,
  key: string,
  year: number,
  basis: Basis,
): EarlierAverage | null => {
  for (const earlier of ledger.years.filter((other) => other < year)) {
    const rows = ledger.rowsOf(earlier, key);
    if (rows === null) return null;
    const tPerHa = averageTPerHa(rows, basis);
    if (tPerHa !== null) return { year: earlier, tPerHa };
  }
  return null;
};
