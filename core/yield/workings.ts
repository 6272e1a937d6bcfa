import { KG_PER_T } from "../units/conversions";
import type { Format } from "../units/format";
import { type Basis, onBasis, tonnesOnBasis } from "./basis";
import type { CombineWork } from "./cutting";
import type { FieldYield } from "./fieldYield";
import { basisLabel, type Wording } from "./wording";

interface SumLine {
  label: string;
  value: string;
  note?: string;
  /** What the lines above come to. */
  result?: boolean;
}

export interface Sum {
  heading: string;
  lines: SumLine[];
}

/** A decimal more than the table has, so that a calculator arrives at the same yield. */
const AREA_DIGITS = 2;

const scaleLines = (
  { season, weighing }: FieldYield,
  format: Format,
): SumLine[] =>
  weighing.loadCount === 0
    ? []
    : [
        {
          label: `${format.count(weighing.loadCount, "load")}, net`,
          value: format.mass(weighing.netT, season.crop),
          note: format.weight(weighing.netT * KG_PER_T),
        },
        {
          label: "÷ Field area",
          value: format.area(season.areaHa, AREA_DIGITS),
        },
        {
          label: "Yield as weighed",
          value: format.yield(weighing.netT / season.areaHa, season.crop),
          result: true,
        },
      ];

const moistureLines = (
  { season, terms, weighing }: FieldYield,
  format: Format,
): SumLine[] => {
  const { moisturePct, borrowedMoistureCount: borrowed, netT, dryT } = weighing;
  if (moisturePct === null) return [];
  const mean: SumLine = {
    label: "Mean moisture",
    value: format.percent(moisturePct, 1),
    note:
      borrowed > 0
        ? `${format.count(borrowed, "load")} had none, and took this mean`
        : undefined,
  };
  if (dryT === null) return [mean];
  const standard = format.percent(terms.standardPct!, 1);
  return [
    mean,
    {
      label: `Shrink to ${standard}`,
      value: format.mass(dryT - netT, season.crop),
      note: `${format.percent((1 - dryT / netT) * 100, 1)}, taken load by load`,
    },
    { label: `Grain at ${standard}`, value: format.mass(dryT, season.crop) },
    {
      label: `Yield at ${standard}`,
      value: format.yield(dryT / season.areaHa, season.crop),
      result: true,
    },
  ];
};

const cutAreaLines = (
  row: FieldYield,
  basis: Basis,
  format: Format,
): SumLine[] => {
  const { cutTPerHa } = onBasis(row, basis);
  return cutTPerHa === null
    ? []
    : [
        {
          label: "Under the tracks",
          value: format.area(row.cutHa!, AREA_DIGITS),
          note: `${format.percent(row.cutPct!)} of the field`,
        },
        {
          label: "Yield on the cut area",
          value: format.yield(cutTPerHa, row.season.crop),
          result: true,
        },
      ];
};

const combineLine = (
  combine: CombineWork,
  row: FieldYield,
  basis: Basis,
  { format, machineName }: Wording,
): SumLine => {
  const { areaHa, hours, jobs } = combine;
  const tonnes = tonnesOnBasis(combine.tonnes, row, basis);
  const facts = [
    jobs.some((job) => job.monitorTotalT !== null) && "typed total",
    areaHa > 0 && format.area(areaHa),
    hours > 0 && `${format.area(areaHa / hours)}/h`,
    hours > 0 && tonnes && `${format.mass(tonnes / hours, row.season.crop)}/h`,
  ];
  return {
    label: machineName(combine.machineId),
    value: tonnes === null ? "No figure" : format.mass(tonnes, row.season.crop),
    note: facts.filter(Boolean).join(" · "),
  };
};

const machineLines = (
  row: FieldYield,
  basis: Basis,
  wording: Wording,
): SumLine[] => {
  const { format } = wording;
  const { crop, areaHa } = row.season;
  const { weighedT, machineT, machineTPerHa } = onBasis(row, basis);
  const lines = row.cutting.combines.map((combine) =>
    combineLine(combine, row, basis, wording),
  );
  if (machineT === null) return lines;

  const bushelNote =
    row.weighing.dryT === null
      ? "Read in bushels at standard moisture, and not converted"
      : "Read in bushels, and brought to the same moisture as the loads";
  lines.push(
    { label: "÷ Field area", value: format.area(areaHa, AREA_DIGITS) },
    {
      label: "Machine estimate",
      value: format.yield(machineTPerHa!, crop),
      note: row.cutting.readInBushels ? bushelNote : undefined,
      result: true,
    },
  );
  if (row.deviationPct !== null) {
    lines.push(
      {
        label: "Scale less machine",
        value: format.mass(weighedT! - machineT, crop),
      },
      {
        label: "Deviation",
        value: format.signedPercent(row.deviationPct),
        note: `of the machine's ${format.mass(machineT, crop)}`,
        result: true,
      },
    );
  }
  return lines;
};

/** A field's figures as sums that can be checked by hand. */
export const workingsOf = (
  row: FieldYield,
  basis: Basis,
  wording: Wording,
): Sum[] => {
  const { format } = wording;
  const onThisBasis = basisLabel(row.terms, basis, format).toLowerCase();
  return [
    { heading: "Scale", lines: scaleLines(row, format) },
    { heading: "Moisture", lines: moistureLines(row, format) },
    {
      heading: `Cut area, ${onThisBasis}`,
      lines: cutAreaLines(row, basis, format),
    },
    {
      heading: `Combines, ${onThisBasis}`,
      lines: machineLines(row, basis, wording),
    },
  ].filter(({ lines }) => lines.length > 0);
};
