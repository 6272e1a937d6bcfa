import { seasonLabel } from "@fencerow/core/labels/labels";
import { BLANK, orBlank } from "@fencerow/core/labels/text";
import { cropName } from "@fencerow/core/units/crops";
import type { Format } from "@fencerow/core/units/format";
import type { FieldAccount } from "@fencerow/core/yield/fieldAccount";
import {
  CHECK_UP_TO_PCT,
  type FieldYield,
  GOOD_UP_TO_PCT,
  type Grade,
} from "@fencerow/core/yield/fieldYield";
import type { CropTable } from "@fencerow/core/yield/table";
import { GRADE_LABELS } from "@fencerow/core/yield/wording";
import type { Tone } from "../../constants/theme";

// The screens and the PDFs both take their headline figures from here, so the two can't differ.

const GRADE_TONES: Record<Grade, Tone> = {
  good: "good",
  check: "watch",
  off: "alert",
};

export const gradeTone = (grade: Grade | null): Tone =>
  grade ? GRADE_TONES[grade] : "neutral";

export const DEVIATION_NOTE = `Deviation is weighed less machine, as a share of machine. Once a field is finished, up to ${GOOD_UP_TO_PCT}% is good, up to ${CHECK_UP_TO_PCT}% wants a check, and more is off.`;

export const deviationLabel = (row: FieldYield, format: Format): string =>
  orBlank(row.deviationPct, format.signedPercent);

interface Headline {
  value: string;
  caption: string;
  tone?: Tone;
}

const yieldOrBlank = (
  tPerHa: number | null,
  crop: string,
  format: Format,
): string => (tPerHa === null ? BLANK : format.yield(tPerHa, crop));

export const cropHeadlines = (
  { crop, averageTPerHa, totalT, change }: CropTable,
  format: Format,
): Headline[] => [
  { value: yieldOrBlank(averageTPerHa, crop, format), caption: "average" },
  { value: totalT > 0 ? format.mass(totalT, crop) : BLANK, caption: "total" },
  ...(change
    ? [
        {
          value: format.signedPercent(change.pct),
          caption: `against ${change.year}`,
        },
      ]
    : []),
];

/** What the average is made from, and what is left out. */
export const cropNote = (table: CropTable, format: Format): string => {
  const { lines, averagedCount, leftOutCount, areaHa } = table;
  const fields = `${format.count(lines.length, "field")}, ${format.area(areaHa)}.`;
  const averaged =
    averagedCount > 0 &&
    averagedCount < lines.length &&
    `Average of ${averagedCount} finished, ${format.area(table.averagedHa)}.`;
  const leftOut =
    leftOutCount > 0 &&
    `${format.count(leftOutCount, "field has", "fields have")} no moisture and can't be counted at standard.`;
  return [fields, averaged, leftOut].filter(Boolean).join(" ");
};

export const fieldHeadlines = (
  { row, figures }: FieldAccount,
  format: Format,
): Headline[] => [
  {
    value: yieldOrBlank(figures.weighedTPerHa, row.season.crop, format),
    caption: "weighed",
  },
  {
    value: yieldOrBlank(figures.machineTPerHa, row.season.crop, format),
    caption: "machine",
  },
  {
    value: deviationLabel(row, format),
    caption: "deviation",
    tone: gradeTone(row.grade),
  },
  ...(row.stage === "harvesting" && figures.cutTPerHa !== null
    ? [
        {
          value: format.yield(figures.cutTPerHa, row.season.crop),
          caption: "weighed on the cut area",
        },
      ]
    : []),
];

export const gradeLabel = (grade: Grade | null): string =>
  grade ? GRADE_LABELS[grade] : "Not graded";

export interface BenchmarkBar {
  label: string;
  value: string;
  /** Of the longest. */
  share: number;
  own: boolean;
}

/** Empty when there is nothing to set the field beside. */
export const benchmarkBars = (
  { row, figures, benchmarks }: FieldAccount,
  format: Format,
): BenchmarkBar[] => {
  const { crop } = row.season;
  const { rank, farmTPerHa, earlier } = benchmarks;
  const others = [
    ...(farmTPerHa === null || rank?.of === 1
      ? []
      : [
          { label: `Farm ${cropName(crop).toLowerCase()}`, tPerHa: farmTPerHa },
        ]),
    ...earlier.map(({ season, tPerHa }) => ({
      label: `Here, ${seasonLabel(season)}`,
      tPerHa,
    })),
  ];
  if (others.length === 0) return [];

  // Part of a field's grain over all its area is no fair match for whole harvests.
  const own =
    row.stage === "finished"
      ? { label: "This field", tPerHa: figures.weighedTPerHa }
      : { label: "Cut so far", tPerHa: figures.cutTPerHa };
  const bars = [own, ...others];
  const top = Math.max(...bars.map(({ tPerHa }) => tPerHa ?? 0));
  return bars.flatMap((bar) =>
    bar.tPerHa === null
      ? []
      : {
          label: bar.label,
          value: format.yield(bar.tPerHa, crop),
          share: bar.tPerHa / top,
          own: bar === own,
        },
  );
};

export const rankLabel = ({
  benchmarks: { rank },
}: FieldAccount): string | null =>
  rank && rank.of > 1 ? `Rank ${rank.place} of ${rank.of}` : null;
