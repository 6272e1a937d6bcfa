import { ascending } from "d3-array";
import { nameOrder } from "../labels/nameOrder";
import type { TableLine } from "./table";

export type SortColumn = "field" | "weighed" | "machine" | "deviation";

export interface Sorting {
  column: SortColumn;
  descending: boolean;
}

export const HIGHEST_FIRST: Sorting = { column: "weighed", descending: true };

const VALUE_IN: Record<
  SortColumn,
  (line: TableLine) => string | number | null
> = {
  field: ({ row }) => nameOrder(row.fieldName),
  weighed: ({ figures }) => figures.weighedTPerHa,
  machine: ({ figures }) => figures.machineTPerHa,
  deviation: ({ row }) => row.deviationPct,
};

/** Blanks go last either way, and ties go by name. */
export const sortLines = (
  lines: readonly TableLine[],
  { column, descending }: Sorting,
): TableLine[] =>
  lines
    .map((line) => ({
      line,
      value: VALUE_IN[column](line),
      name: nameOrder(line.row.fieldName),
    }))
    .sort(
      (a, b) =>
        Number(a.value === null) - Number(b.value === null) ||
        ascending(a.value ?? 0, b.value ?? 0) * (descending ? -1 : 1) ||
        ascending(a.name, b.name),
    )
    .map(({ line }) => line);

/** A second tap turns the order round. Names start from A, and figures from the highest. */
export const sortingAfterTap = (
  current: Sorting,
  column: SortColumn,
): Sorting => ({
  column,
  descending:
    current.column === column ? !current.descending : column !== "field",
});
