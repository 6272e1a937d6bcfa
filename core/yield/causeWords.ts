import { type Basis, tonnesOnBasis } from "./basis";
import type { Calibration } from "./calibration";
import { type Cause, gapT } from "./causes";
import type { FieldYield } from "./fieldYield";
import { inWords, rowName, type Wording } from "./wording";

const LOAD_COUNTS = ["one load", "two loads", "three loads", "four loads"];
const MOST_NAMES = 3;

/** "57.7 t less" */
const gapInWords = (
  row: FieldYield,
  basis: Basis,
  { format }: Wording,
): string => {
  const tonnes = Math.abs(gapT(row));
  return `${format.mass(tonnesOnBasis(tonnes, row, basis)!, row.season.crop)} ${gapT(row) < 0 ? "less" : "more"}`;
};

export const gapClause = (
  row: FieldYield,
  basis: Basis,
  wording: Wording,
): string =>
  `The scale shows ${gapInWords(row, basis, wording)} than the combine`;

export const factorLabel = (
  factor: number,
  { format }: Pick<Wording, "format">,
): string => `×\u00a0${format.number(factor, 3)}`;

/** "reads 7.5% high" */
export const readsInWords = (
  { factor }: Calibration,
  { format }: Wording,
): string =>
  `reads ${format.percent(Math.abs(1 / factor - 1) * 100, 1)} ${factor < 1 ? "high" : "low"}`;

export const causeInWords = (
  cause: Cause,
  row: FieldYield,
  basis: Basis,
  wording: Wording,
): { heading: string; text: string } => {
  const { format, machineName } = wording;
  const gap = gapClause(row, basis, wording);
  switch (cause.kind) {
    case "duplicate": {
      const [first, second] = cause.loads;
      const sign = cause.sameTicket
        ? `Ticket ${second.ticket} is on two loads`
        : `Two loads of ${format.weight(second.netKg)} on ${format.day(first.ts)} have the same gross and tare, minutes apart`;
      return {
        heading: "A load may be entered twice",
        text: `${gap}. ${sign}.`,
      };
    }
    case "other_field": {
      const [heavy, light] =
        gapT(row) > 0 ? [row, cause.other] : [cause.other, row];
      return {
        heading: "Loads may be on the wrong field",
        text: `${gap} here, and ${gapInWords(cause.other, basis, wording)} on ${rowName(cause.other)}, which was cut the same days. Grain from ${rowName(light)} may be booked to ${rowName(heavy)}.`,
      };
    }
    case "combine": {
      const { calibration } = cause;
      const others = calibration.rows.filter((other) => other !== row);
      const where =
        others.length > MOST_NAMES
          ? `this and ${others.length} other fields`
          : inWords(["this field", ...others.map(rowName)]);
      return {
        heading: `${machineName(calibration.machineId)} may need calibrating`,
        text: `${gap}. Its monitor ${readsInWords(calibration, wording)} across ${where}. Recalibrate it by ${factorLabel(calibration.factor, wording)}.`,
      };
    }
    case "whole_loads": {
      const short = gapT(row) < 0;
      const loads = LOAD_COUNTS[cause.count - 1];
      return {
        heading: `About ${loads} ${short ? "short" : "too many"}`,
        text: `${gap}, which is about ${loads}. ${short ? "Look for tickets that were never entered." : "Look for loads entered twice, or from another field."}`,
      };
    }
  }
};
