import type { JobLayers, YieldMap } from "@fencerow/core/api/layers";
import type { Polygon } from "@fencerow/core/geometry/shapes";
import { changeBetween } from "@fencerow/core/grid/derive";
import type { Grid } from "@fencerow/core/grid/grid";
import {
  CHANGE_SCALE,
  type ColourScale,
  contrastScale,
  COVERAGE_SCALE,
  INDEX_SCALE,
  targetScale,
  TRUE_COLOUR,
  yieldScale,
} from "@fencerow/core/grid/scales";
import { gridMean } from "@fencerow/core/grid/statistics";
import type { Field } from "@fencerow/core/records/field";
import type { Format } from "@fencerow/core/units/format";
import type { Measure } from "@fencerow/core/units/measures";
import { convertRate } from "@fencerow/core/units/rates";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Picks } from "./picks";

/** One of a field's layers, loaded and ready to draw and read. */
export interface FieldLayer extends Picks {
  grid: Grid | undefined;
  /** The boundary as it was in the layer's season. */
  boundary: Polygon;
  /** For rate and yield: from the grid's unit to the farm's. */
  measure?: Measure;
  /** The job's target, in the grid's unit. */
  target?: number;
  areas?: JobLayers;
  loading: boolean;
  /** Why there is no grid, in words for the user. */
  problem: string | null;
  /** Present when trying again could help. */
  retry?: () => void;
}

export interface ScaledLayer extends FieldLayer {
  scale: ColourScale;
}

// Each pass over a grid's cells is made once, and forgotten with the grid.
export const meanOf = weakMapMemoize(gridMean);
const changeOf = weakMapMemoize(changeBetween);
const contrastOf = weakMapMemoize((...grids: Grid[]) => contrastScale(grids));
const spreadOf = weakMapMemoize((factor: number, ...grids: Grid[]) =>
  yieldScale(grids, factor),
);

/** For change, it is the later date's. */
export const gridPathOf = (
  { kind, image, baseline }: Picks,
  areas: JobLayers | undefined,
  yieldMap: YieldMap | undefined,
): string | null | undefined =>
  ({
    satellite: image?.colourPath,
    index: image?.indexPath,
    change: baseline && image?.indexPath,
    coverage: areas?.coveragePath,
    rate: areas?.ratePath,
    yield: yieldMap?.cleanedPath,
  })[kind];

interface LayerParts {
  field: Field;
  main: Grid | undefined;
  /** The baseline's index. */
  earlier: Grid | undefined;
  areas: JobLayers | undefined;
}

export const describeLayer = (
  picks: Picks,
  { field, main, earlier, areas }: LayerParts,
  { measures }: Format,
): Omit<FieldLayer, "loading" | "problem"> => {
  const { kind, job, season } = picks;
  const rateUnit =
    kind === "rate" ? areas?.rateUnit : kind === "yield" ? "t/ha" : null;
  const target =
    rateUnit &&
    job?.targetRate &&
    job.rateUnit &&
    convertRate(job.targetRate, job.rateUnit, rateUnit, season?.crop);
  return {
    ...picks,
    grid: kind === "change" ? main && earlier && changeOf(earlier, main) : main,
    boundary: (season ?? field).boundary,
    measure: rateUnit
      ? measures.rate(rateUnit, kind === "yield" ? season?.crop : null)
      : undefined,
    target: target || undefined,
    areas,
  };
};

export const unitFactor = ({ measure }: Pick<FieldLayer, "measure">): number =>
  measure?.toDisplay(1) ?? 1;

const scaleOf = (
  layer: FieldLayer,
  shown: readonly FieldLayer[],
  contrast: boolean,
): ColourScale => {
  const alike = shown.filter(
    (other) =>
      other.kind === layer.kind &&
      other.areas?.rateUnit === layer.areas?.rateUnit,
  );
  const grids = alike.flatMap(({ grid }) => grid ?? []);
  switch (layer.kind) {
    case "satellite":
      return TRUE_COLOUR;
    case "index":
      return contrast ? contrastOf(...grids) : INDEX_SCALE;
    case "change":
      return CHANGE_SCALE;
    case "coverage":
      return COVERAGE_SCALE;
    case "rate":
    case "yield":
      return layer.target &&
        alike.every(({ target }) => target === layer.target)
        ? targetScale(layer.target)
        : spreadOf(unitFactor(alike[0]!), ...grids);
  }
};

/** Layers of one kind that are shown together get one scale, so a value has one colour on both sides. */
export const withScales = (
  shown: readonly FieldLayer[],
  contrast: boolean,
): ScaledLayer[] =>
  shown.map((layer) => ({ ...layer, scale: scaleOf(layer, shown, contrast) }));
