import type { YieldMap } from "../api/layers";
import type { Grid } from "../grid/grid";
import { type RampScale, yieldScale } from "../grid/scales";
import type { Format } from "../units/format";
import { factorLabel } from "./causeWords";
import { sentReadings } from "./cutting";
import type { FieldYield } from "./fieldYield";
import { canMatchToScale, matchToScale } from "./scaleMatch";

export type YieldMapView = "raw" | "cleaned" | "matched";

export const VIEW_LABELS: Record<YieldMapView, string> = {
  raw: "Raw",
  cleaned: "Cleaned",
  matched: "Matched to scale",
};

export const hasYieldReadings = (row: FieldYield): boolean =>
  row.cutting.combines.some(({ jobs }) => jobs.some(sentReadings));

/** The truest comes last. */
export const viewsOf = (row: FieldYield): YieldMapView[] =>
  canMatchToScale(row) ? ["raw", "cleaned", "matched"] : ["raw", "cleaned"];

export const FILTER_LABELS: Record<keyof YieldMap["removed"], string> = {
  zero: "Zero readings",
  slow: "Barely moving",
  speedChange: "Sudden changes of speed",
  passEnd: "Ends of passes",
  recut: "Ground already cut",
  outlier: "Far from the field's mean",
};

/** A yield grid ready to paint, in t/ha. */
export interface ShownMap {
  grid: Grid;
  scale: RampScale;
  unit: string;
  /** Turns t/ha into `unit`. */
  factor: number;
  caption: string;
}

interface MapRequest {
  view: YieldMapView;
  /** The raw grid for that view, else the cleaned one. */
  grid: Grid;
  counts: Pick<YieldMap, "readings" | "removed">;
  crop: string;
  /** The tonnes to match, and their basis in words. */
  weighedT: number | null;
  basisName: string;
  readInBushels: boolean;
}

export const showMap = (
  { view, grid, counts, crop, weighedT, basisName, readInBushels }: MapRequest,
  format: Format,
): ShownMap => {
  const matched =
    view === "matched" && weighedT !== null
      ? matchToScale(grid, weighedT)
      : null;
  const readings = format.count(counts.readings, "reading");
  const removed = Object.values(counts.removed).reduce(
    (sum, count) => sum + count,
  );
  const { unit, toDisplay } = format.measures.yield(crop);
  const painted = matched?.grid ?? grid;

  const caption = (): string => {
    if (matched)
      return `The cleaned map ${factorLabel(matched.factor, { format })}, so that it adds up to the scale's ${format.mass(weighedT!, crop)}, ${basisName.toLowerCase()}.`;
    const moisture = `Yields are ${readInBushels ? "at the monitor's standard moisture" : "as harvested"}.`;
    return view === "raw"
      ? `All ${readings}, as the monitor sent them. ${moisture}`
      : `Cleaned: ${format.number(removed)} of ${readings} were taken out and filled from their neighbours. ${moisture}`;
  };

  return {
    grid: painted,
    scale: yieldScale([painted], toDisplay(1)),
    unit,
    factor: toDisplay(1),
    caption: caption(),
  };
};
