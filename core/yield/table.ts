import { max, sum } from "d3-array";
import { cropName } from "../units/crops";
import {
  averageTPerHa,
  countsInAverage,
  lastAverage,
  totalT,
} from "./averages";
import { type Basis, basisFor, type Figures, onBasis } from "./basis";
import type { CropTerms, FieldYield } from "./fieldYield";
import type { Ledger } from "./ledger";
import { groupBy } from "./groupBy";

export interface TableLine {
  row: FieldYield;
  figures: Figures;
}

/** One crop's part of the table. Crops are never added together. */
export interface CropTable {
  crop: string;
  terms: CropTerms;
  basis: Basis;
  lines: TableLine[];
  areaHa: number;
  /** Every load so far, from unfinished fields too. */
  totalT: number;
  averageTPerHa: number | null;
  averagedCount: number;
  averagedHa: number;
  /** Fields with loads but no moisture, which standard figures must leave out. */
  leftOutCount: number;
  change: { year: number; pct: number } | null;
  /** The longest bar. */
  topTPerHa: number;
}

export const cropTable = (
  ledger: Ledger,
  rows: readonly FieldYield[],
  asked: Basis,
): CropTable => {
  const { season, terms } = rows[0]!;
  const basis = basisFor(terms, asked);
  const lines = rows.map((row) => ({ row, figures: onBasis(row, basis) }));
  const average = averageTPerHa(rows, basis);
  const averaged = rows.filter((row) => countsInAverage(row, basis));
  const last =
    average === null
      ? null
      : lastAverage(ledger, terms.key, season.year, basis);
  return {
    crop: cropName(season.crop),
    terms,
    basis,
    lines,
    areaHa: sum(rows, (row) => row.season.areaHa),
    totalT: totalT(rows, basis),
    averageTPerHa: average,
    averagedCount: averaged.length,
    averagedHa: sum(averaged, (row) => row.season.areaHa),
    leftOutCount: lines.filter(
      ({ row, figures }) =>
        row.weighing.loadCount > 0 && figures.weighedT === null,
    ).length,
    change:
      average && last
        ? { year: last.year, pct: (average / last.tPerHa - 1) * 100 }
        : null,
    topTPerHa: max(lines, ({ figures }) =>
      Math.max(figures.weighedTPerHa ?? 0, figures.machineTPerHa ?? 0),
    )!,
  };
};

/** A year's crops: those whose harvest has begun first, the widest leading. Null for a year that is only partly here. */
export const yieldTable = (
  ledger: Ledger,
  year: number,
  basis: Basis,
): CropTable[] | null => {
  const rows = ledger.rowsOf(year);
  if (rows === null) return null;
  const begun = ({ lines }: CropTable): number =>
    Number(lines.some(({ row }) => row.stage !== "not_started"));
  return Array.from(groupBy(rows, (row) => row.terms.key).values(), (own) =>
    cropTable(ledger, own, basis),
  ).sort((a, b) => begun(b) - begun(a) || b.areaHa - a.areaHa);
};
