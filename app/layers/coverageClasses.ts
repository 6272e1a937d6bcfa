import { COVERAGE_CLASS, type JobLayers } from "@fencerow/core/api/layers";
import { COVERAGE_COLOURS } from "@fencerow/core/grid/scales";
import type { Format } from "@fencerow/core/units/format";

export interface AreaClass {
  label: string;
  colour: string;
  areaHa: number;
}

/** The four kinds of ground, which add up to the field. The job's covered area is the first two together. */
export const coverageClasses = (
  layers: JobLayers,
): (AreaClass & { value: number })[] => [
  {
    value: COVERAGE_CLASS.covered,
    label: "Covered once",
    colour: COVERAGE_COLOURS.covered,
    areaHa: layers.coveredHa - layers.overlapHa,
  },
  {
    value: COVERAGE_CLASS.overlapped,
    label: "Overlapped",
    colour: COVERAGE_COLOURS.overlapped,
    areaHa: layers.overlapHa,
  },
  {
    value: COVERAGE_CLASS.skipped,
    label: "Skipped",
    colour: COVERAGE_COLOURS.skipped,
    areaHa: layers.skippedHa,
  },
  {
    value: COVERAGE_CLASS.untouched,
    label: "Not reached",
    colour: "transparent",
    areaHa: layers.untouchedHa,
  },
];

export const coverageKey = (layers: JobLayers, format: Format): AreaClass[] =>
  coverageClasses(layers).map((ground) => ({
    ...ground,
    label: `${ground.label} ${format.area(ground.areaHa)}`,
  }));
