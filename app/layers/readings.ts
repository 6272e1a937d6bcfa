import type { LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import { valueInField } from "@fencerow/core/grid/edge";
import { CLOUD } from "@fencerow/core/grid/grid";
import { legendTicks } from "@fencerow/core/grid/legend";
import { HATCH_COLOURS } from "@fencerow/core/grid/paint";
import {
  classAreas,
  cloudAreaHa,
  regionAreaHa,
  regionStatistics,
} from "@fencerow/core/grid/statistics";
import { progressPct } from "@fencerow/core/jobs/progress";
import type { Format } from "@fencerow/core/units/format";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { type AreaClass, coverageClasses } from "./coverageClasses";
import {
  type FieldLayer,
  meanOf,
  type ScaledLayer,
  unitFactor,
} from "./fieldLayer";

const INDEX_DIGITS = 2;
const NO_VALUE = "No data";

/** A layer's value in the farm's units, without the unit. */
const figureText = (
  { kind, measure }: FieldLayer,
  value: number | null,
  format: Format,
  signed = kind === "change",
): string => {
  if (value === CLOUD) return "Cloud";
  if (value === null || Number.isNaN(value)) return NO_VALUE;
  return (signed ? format.signed : format.number)(
    measure?.toDisplay(value) ?? value,
    measure?.digits ?? INDEX_DIGITS,
  );
};

export const spotText = (
  layer: FieldLayer,
  point: LonLat,
  format: Format,
  { withUnit = false } = {},
): string => {
  const { kind, grid, boundary, areas, measure } = layer;
  const value = grid ? valueInField(grid, boundary, point) : null;
  if (kind === "coverage" && areas)
    return (
      coverageClasses(areas).find((ground) => ground.value === value)?.label ??
      NO_VALUE
    );
  const figure = figureText(layer, value, format);
  return withUnit && measure && Number.isFinite(value)
    ? `${figure} ${measure.unit}`
    : figure;
};

/** The field's mean; for coverage, the share covered. */
export const wholeFieldText = (layer: FieldLayer, format: Format): string => {
  const { kind, grid, areas } = layer;
  if (kind !== "coverage" || !areas)
    return figureText(layer, grid ? meanOf(grid) : null, format);
  const fieldHa = areas.coveredHa + areas.skippedHa + areas.untouchedHa;
  return `${format.percent(progressPct(areas.coveredHa, fieldHa))} covered`;
};

export const regionAreaOf = weakMapMemoize(regionAreaHa);
const regionMeansOf = weakMapMemoize(regionStatistics);

/** The region's mean, the rest of the field's, and the difference. Null for a layer that has no mean. */
export const regionTexts = (
  layer: FieldLayer,
  region: Polygon,
  format: Format,
): string[] | null => {
  if (!layer.grid || layer.kind === "coverage") return null;
  const { mean, restMean, difference } = regionMeansOf(layer.grid, region);
  return [
    figureText(layer, mean, format),
    figureText(layer, restMean, format),
    figureText(layer, difference, format, true),
  ];
};

/** The area in each class of a layer's legend. */
export const areaClasses = (
  layer: ScaledLayer,
  format: Format,
): AreaClass[] => {
  const { kind, grid, scale, areas } = layer;
  if (kind === "coverage") return areas ? coverageClasses(areas) : [];
  if (!grid || scale.kind !== "ramp") return [];

  const factor = unitFactor(layer);
  const decimals = legendTicks(scale, factor)[0]?.decimals;
  const edge = (value: number): string =>
    (kind === "change" ? format.signed : format.number)(
      value * factor,
      decimals,
    );
  const classes = classAreas(grid, scale, factor).map(
    ({ from, to, colour, areaHa }, index, { length }) => ({
      label:
        index === 0
          ? `Under ${edge(to)}`
          : index === length - 1
            ? `${edge(from)} and over`
            : `${edge(from)} to ${edge(to)}`,
      colour,
      areaHa,
    }),
  );
  const cloudHa = cloudAreaHa(grid);
  return [
    ...classes.reverse(),
    ...(cloudHa > 0
      ? [{ label: "Cloud", colour: HATCH_COLOURS.ground, areaHa: cloudHa }]
      : []),
  ];
};
