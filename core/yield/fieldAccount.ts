import { sort } from "d3-array";
import type { Load } from "../records/load";
import { type Basis, type Figures, onBasis } from "./basis";
import { type Benchmarks, benchmarksOf } from "./benchmarks";
import { type Cause, likelyCauses } from "./causes";
import type { FieldYield } from "./fieldYield";
import type { Ledger } from "./ledger";
import { type CropTable, cropTable } from "./table";

/** All that is said of one field's harvest, on its screen and in its report alike. */
export interface FieldAccount {
  row: FieldYield;
  /** As weighed, whatever was asked, when the field has no figure at standard moisture. */
  basis: Basis;
  figures: Figures;
  /** Oldest first. */
  loads: Load[];
  /** The year's fields of this crop, or this one alone when some are not here. */
  table: CropTable;
  benchmarks: Benchmarks;
  causes: Cause[];
}

export const fieldAccount = (
  ledger: Ledger,
  row: FieldYield,
  loads: readonly Load[],
  asked: Basis,
): FieldAccount => {
  const basis = row.weighing.dryT === null ? "weighed" : asked;
  const peers = ledger.rowsOf(row.season.year, row.terms.key) ?? [row];
  return {
    row,
    basis,
    figures: onBasis(row, basis),
    loads: sort(loads, (load) => load.ts),
    table: cropTable(ledger, peers, basis),
    benchmarks: benchmarksOf(ledger, row, basis),
    causes: likelyCauses(row, loads, peers),
  };
};
