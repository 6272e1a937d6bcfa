import type { Format } from "@fencerow/core/units/format";
import type { Basis } from "@fencerow/core/yield/basis";
import type { TableLine } from "@fencerow/core/yield/table";
import { stateLabel } from "@fencerow/core/yield/wording";

/** What a row says besides its figures: its state, and any moisture that it had to assume. */
export const rowNotes = (
  { row, figures }: TableLine,
  basis: Basis,
  format: Format,
): string[] => {
  const { loadCount, borrowedMoistureCount } = row.weighing;
  const usesMoisture = basis === "standard" || row.cutting.readInBushels;
  return [
    row.grade === null && stateLabel(row, format),
    row.stage === "harvesting" &&
      figures.cutTPerHa !== null &&
      `${format.yield(figures.cutTPerHa, row.season.crop)} on the cut area`,
    loadCount > 0 && figures.weighedT === null && "No moisture on any load",
    usesMoisture &&
      borrowedMoistureCount > 0 &&
      `${format.count(borrowedMoistureCount, "load")} at the mean moisture`,
  ].filter((note) => note !== false);
};
