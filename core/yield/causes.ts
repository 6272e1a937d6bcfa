import { least, median } from "d3-array";
import type { Load } from "../records/load";
import { KG_PER_T } from "../units/conversions";
import { DAY_MS } from "../units/dates";
import { type Calibration, calibrations, soleCombine } from "./calibration";
import { type Duplicate, probableDuplicates } from "./duplicates";
import type { FieldYield } from "./fieldYield";

export type Cause =
  | ({ kind: "duplicate" } & Duplicate)
  | { kind: "other_field"; other: FieldYield }
  | { kind: "combine"; calibration: Calibration }
  | { kind: "whole_loads"; count: number };

/** Past a few loads, any gap is near some whole number of them. */
const MOST_LOADS = 4;
const WHOLE_WITHIN_LOADS = 0.2;
const OPPOSITE_WITHIN_SHARE = 0.25;
const ALIKE_WITHIN_POINTS = 2;
const SEVERAL_FIELDS = 3;

/** Weighed less machine tonnes, for a row with a deviation. */
export const gapT = (row: FieldYield): number =>
  row.weighing.netT - row.cutting.machineT!;

/** Only those whose removal would bring the scale nearer to the combine. */
const duplicateLoads = (row: FieldYield, loads: readonly Load[]): Cause[] =>
  probableDuplicates(loads)
    .filter((duplicate) => gapT(row) > duplicate.loads[1].netKg / KG_PER_T / 2)
    .map((duplicate) => ({ kind: "duplicate", ...duplicate }));

const cutTogether = (a: FieldYield, b: FieldYield): boolean => {
  const spans = ({ cutting }: FieldYield): [number, number][] =>
    cutting.combines.flatMap(({ jobs }) =>
      jobs.map((job): [number, number] => [
        Date.parse(job.startedAt!),
        Date.parse(job.completedAt!),
      ]),
    );
  return spans(a).some(([from, to]) =>
    spans(b).some(
      ([otherFrom, otherTo]) =>
        from < otherTo + DAY_MS && otherFrom < to + DAY_MS,
    ),
  );
};

const otherField = (
  row: FieldYield,
  peers: readonly FieldYield[],
  usualLoadT: number,
): Cause[] => {
  const leftOver = (peer: FieldYield): number =>
    Math.abs(gapT(row) + gapT(peer)) / Math.abs(gapT(row));
  const other = least(
    peers.filter(
      (peer) =>
        peer.grade !== null &&
        leftOver(peer) <= OPPOSITE_WITHIN_SHARE &&
        cutTogether(row, peer),
    ),
    leftOver,
  );
  return other && Math.abs(gapT(row)) >= usualLoadT / 2
    ? [{ kind: "other_field", other }]
    : [];
};

const sameCombine = (
  row: FieldYield,
  peers: readonly FieldYield[],
): Cause[] => {
  const machineId = soleCombine(row);
  const cutAlone = peers.filter(
    (peer) => machineId && soleCombine(peer) === machineId,
  );
  const alike = cutAlone.filter(
    (peer) =>
      Math.abs(peer.deviationPct! - row.deviationPct!) <= ALIKE_WITHIN_POINTS,
  );
  return alike.length >= SEVERAL_FIELDS && alike.length > cutAlone.length / 2
    ? [{ kind: "combine", calibration: calibrations(alike)[0]! }]
    : [];
};

const wholeLoads = (row: FieldYield, usualLoadT: number): Cause[] => {
  const inLoads = Math.abs(gapT(row)) / usualLoadT;
  const count = Math.round(inLoads);
  const isWhole =
    count >= 1 &&
    count <= MOST_LOADS &&
    Math.abs(inLoads - count) <= WHOLE_WITHIN_LOADS;
  return isWhole ? [{ kind: "whole_loads", count }] : [];
};

/**
 * What the numbers suggest about a field's gap, the most specific first.
 * `peers` are the year's rows of the same crop, this one among them.
 */
export const likelyCauses = (
  row: FieldYield,
  loads: readonly Load[],
  peers: readonly FieldYield[],
): Cause[] => {
  if (row.deviationPct === null) return [];
  // One load too many is money even on a field large enough to be graded good.
  const duplicates = duplicateLoads(row, loads);
  if (row.grade === null || row.grade === "good") return duplicates;

  const usualLoadT = median(loads, (load) => load.netKg)! / KG_PER_T;
  const specific = [
    ...duplicates,
    ...otherField(row, peers, usualLoadT),
    ...sameCombine(row, peers),
  ];
  return specific.length > 0 ? specific : wholeLoads(row, usualLoadT);
};
