import { extent, flatGroup, sum } from "d3-array";
import { cropName } from "../units/crops";
import type { FieldYield } from "./fieldYield";

/** How one combine's monitor compares with the scale in one crop. */
export interface Calibration {
  machineId: string;
  crop: string;
  /** The finished fields that it cut alone. */
  rows: FieldYield[];
  /** Weighed over machine tonnes: what to multiply the monitor's figures by. */
  factor: number;
  /** The lowest and highest deviation. */
  rangePct: [number, number];
  /** False when the fields differ so much that something besides the monitor is wrong. */
  consistent: boolean;
}

const CONSISTENT_WITHIN_POINTS = 5;

/** The one combine behind a graded field, or null. */
export const soleCombine = ({
  grade,
  cutting: { combines },
}: FieldYield): string | null =>
  grade !== null && combines.length === 1 ? combines[0]!.machineId : null;

export const calibrations = (rows: readonly FieldYield[]): Calibration[] =>
  flatGroup(rows.filter(soleCombine), soleCombine, (row) => row.terms.key).map(
    ([machineId, , own]) => {
      const rangePct = extent(own, (row) => row.deviationPct) as [
        number,
        number,
      ];
      return {
        machineId: machineId!,
        crop: cropName(own[0]!.season.crop),
        rows: own,
        factor:
          sum(own, (row) => row.weighing.netT) /
          sum(own, (row) => row.cutting.machineT),
        rangePct,
        consistent: rangePct[1] - rangePct[0] <= CONSISTENT_WITHIN_POINTS,
      };
    },
  );
