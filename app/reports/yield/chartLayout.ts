import type { Format } from "@fencerow/core/units/format";
import {
  CHECK_UP_TO_PCT,
  type FieldYield,
  GOOD_UP_TO_PCT,
} from "@fencerow/core/yield/fieldYield";
import type { CropTable } from "@fencerow/core/yield/table";
import { extent, sort } from "d3-array";
import { scaleLinear } from "d3-scale";
import { palette, tones } from "../../constants/theme";
import { CHART_TYPE_SIZE, dotNames, type PlacedText } from "./dotNames";
import { gradeTone } from "./headlines";

export const CHART_NOTE = `One dot a field. On the line, scale and combine agree; the bands are ${GOOD_UP_TO_PCT}% and ${CHECK_UP_TO_PCT}% to either side. A hollow dot is still being cut, and shows the part cut so far.`;

type ChartText = PlacedText & { colour: string };

interface ChartDot {
  row: FieldYield;
  x: number;
  y: number;
  radius: number;
  fill: string;
  stroke: string;
}

/** Weighed against machine yield as plain shapes, which the screen and the PDF each draw. */
export interface ChartLayout {
  bands: { points: string; fill: string }[];
  rules: { x1: number; y1: number; x2: number; y2: number; stroke: string }[];
  dots: ChartDot[];
  texts: ChartText[];
}

const MARGIN = { top: 22, right: 14, bottom: 34, left: 38 };
const MOST_NAMED = 12;

/** With `featured`, the other fields are grey and unnamed. Null when there is no dot to show. */
export const chartLayout = (
  table: CropTable,
  format: Format,
  width: number,
  height: number,
  featured?: FieldYield,
): ChartLayout | null => {
  const { unit, toDisplay } = format.measures.yield(table.crop);
  const points = table.lines.flatMap(
    ({ row, figures: { weighedT, machineT } }) => {
      if (row.deviationPct === null || weighedT === null) return [];
      // Over its whole area a half-cut field would sit far below the rest, and squash them into a corner.
      const areaHa = (row.grade === null && row.cutHa) || row.season.areaHa;
      return {
        row,
        weighed: toDisplay(weighedT / areaHa),
        machine: toDisplay(machineT! / areaHa),
      };
    },
  );
  const inFront = ({ row }: { row: FieldYield }): boolean =>
    !featured || row === featured;
  if (!points.some(inFront)) return null;

  const [least, most] = extent(
    points.flatMap(({ weighed, machine }) => [weighed, machine]),
  ) as [number, number];
  const x = scaleLinear(
    [least * 0.96, most * 1.04],
    [MARGIN.left, width - MARGIN.right],
  ).nice(8);
  const y = x.copy().range([height - MARGIN.bottom, MARGIN.top]);
  const [low, high] = x.domain() as [number, number];
  const ticks = x.ticks(5);
  const digits = Math.max(
    0,
    -Math.floor(Math.log10(ticks[1]! - ticks[0]!) + 1e-9),
  );

  const band = (pct: number, fill: string): ChartLayout["bands"][number] => {
    const [under, over] = [1 - pct / 100, 1 + pct / 100];
    const corners = [
      [low, low],
      [low, low * over],
      [high / over, high],
      [high, high],
      [high, high * under],
      [low / under, low],
    ] as const;
    return {
      points: corners
        .map(([machine, weighed]) => `${x(machine)},${y(weighed)}`)
        .join(" "),
      fill,
    };
  };
  const named = points.filter(inFront).length <= MOST_NAMED;
  const dots = sort(points, inFront).map(
    ({ row, weighed, machine }): ChartDot => {
      const solid = inFront({ row })
        ? tones[gradeTone(row.grade)].solid
        : palette.controlBorder;
      const [fill, stroke] = row.grade
        ? [solid, palette.surface]
        : [palette.surface, solid];
      return {
        row,
        x: x(machine),
        y: y(weighed),
        radius: inFront({ row }) && named ? 6 : 4,
        fill,
        stroke,
      };
    },
  );
  const spots = dots.map((dot) => ({
    ...dot,
    name: named && inFront(dot) ? dot.row.fieldName : undefined,
  }));
  const faint = (
    text: string,
    left: number,
    top: number,
    anchor: ChartText["anchor"],
  ): ChartText => ({
    text,
    x: left,
    y: top,
    anchor,
    colour: palette.textFaint,
  });

  return {
    bands: [
      band(CHECK_UP_TO_PCT, palette.watchTint),
      band(GOOD_UP_TO_PCT, palette.goodTint),
    ],
    rules: [
      ...ticks.flatMap((tick) => [
        {
          x1: x(tick),
          y1: y(low),
          x2: x(tick),
          y2: y(high),
          stroke: palette.track,
        },
        {
          x1: x(low),
          y1: y(tick),
          x2: x(high),
          y2: y(tick),
          stroke: palette.track,
        },
      ]),
      ...(
        [
          [high, high],
          [high, low],
          [low, high],
        ] as const
      ).map(([machine, weighed]) => ({
        x1: x(low),
        y1: y(low),
        x2: x(machine),
        y2: y(weighed),
        stroke: palette.controlBorder,
      })),
    ],
    dots,
    texts: [
      ...ticks.flatMap((tick) => [
        faint(format.number(tick, digits), x(tick), y(low) + 15, "middle"),
        faint(format.number(tick, digits), x(low) - 5, y(tick) + 4, "end"),
      ]),
      faint(`Weighed, ${unit}`, 0, CHART_TYPE_SIZE, "start"),
      faint(`Machine, ${unit}`, x(high), height - 3, "end"),
      ...dotNames(spots, [MARGIN.left, width]).map((name) => ({
        ...name,
        colour: palette.text,
      })),
    ],
  };
};
