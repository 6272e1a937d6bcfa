import type { FieldImagery } from "@fencerow/core/api/layers";
import { CLOUD } from "@fencerow/core/grid/grid";
import {
  cropAndSeason,
  JOB_TYPE_LABELS,
  seasonLabel,
} from "@fencerow/core/labels/labels";
import { joinWords } from "@fencerow/core/labels/text";
import type { Format } from "@fencerow/core/units/format";
import { type FieldLayer, meanOf } from "./fieldLayer";
import { jobDay } from "./jobLayers";
import type { Picks } from "./picks";
import type { LayerKind } from "./selection";

const LAYER_TITLES: Record<LayerKind, string> = {
  satellite: "True colour",
  index: "Vegetation index",
  change: "Index change",
  coverage: "Job coverage",
  rate: "Applied rate",
  yield: "Cleaned yield",
};

/** Which date, job or season a layer shows: in full, and short enough for a chip. */
export const layerSubject = (
  { image, baseline, job, season }: Picks,
  format: Format,
): { full: string; short: string } | null => {
  if (image && baseline) {
    return {
      full: format.dateRange(baseline.date, image.date),
      short: `${format.day(baseline.date)} – ${format.day(image.date)}`,
    };
  }
  if (image)
    return { full: format.date(image.date), short: format.day(image.date) };
  if (job) {
    const short = JOB_TYPE_LABELS[job.type];
    return {
      full: `${job.product || short}, ${format.date(jobDay(job))}`,
      short,
    };
  }
  return season
    ? {
        full: cropAndSeason(season),
        short: seasonLabel(season),
      }
    : null;
};

const NO_IMAGE: Record<FieldImagery["state"], string> = {
  not_set_up: "Satellite imagery is not set up on this farm's server.",
  searching: "Looking for satellite images of this field.",
  failed: "The imagery service didn't answer. It is tried again daily.",
  ready: "No satellite images of this field were found.",
};

/** Why a field has nothing to show for a layer. */
export const whyEmpty = (
  { kind, image }: Picks,
  imagery: FieldImagery | undefined,
): string => {
  if (kind === "coverage")
    return "No machine has worked this field under a job yet.";
  if (kind === "rate") return "The machine sent no rates for this job.";
  if (kind === "yield") return "No yield readings are left after cleaning.";
  if (image) return "There is no earlier clear image to compare with.";
  return imagery
    ? NO_IMAGE[imagery.state]
    : "Images follow once this field has reached the server.";
};

/** Applied rate, L/ha · Glyphosate, 9 Jun 2026 */
export const layerCaption = (layer: FieldLayer, format: Format): string =>
  joinWords(
    `${LAYER_TITLES[layer.kind]}${layer.measure ? `, ${layer.measure.unit}` : ""}`,
    layerSubject(layer, format)?.full,
  );

/** What else it takes to read a layer rightly, if anything. */
export const layerNote = (
  { kind, grid, image, baseline, measure, target }: FieldLayer,
  format: Format,
): string => {
  if (!grid) return "";
  if (target && measure) {
    const mean = meanOf(grid);
    return joinWords(
      `Target ${format.quantity(target, measure)}, mid-scale`,
      mean !== null &&
        `applied ${format.signedPercent((mean / target - 1) * 100)}`,
    );
  }
  if (!image) return "";
  const clearPct = Math.min(image.clearPct, baseline?.clearPct ?? 100);
  if (kind === "satellite")
    return `${format.percent(clearPct)} of the field is clear`;
  return clearPct < 100 && grid.values.includes(CLOUD)
    ? "Hatched ground was under cloud"
    : "";
};
