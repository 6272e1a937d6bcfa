export const LAYER_LABELS = {
  satellite: "Satellite",
  index: "Vegetation",
  change: "Change",
  coverage: "Coverage",
  rate: "Rate",
  yield: "Yield",
} as const;

export type LayerKind = keyof typeof LAYER_LABELS;

/** What the user has picked. Whatever is left out is the latest, and a pick outlives a change of layer. */
export interface LayerSelection {
  kind: LayerKind;
  date?: string;
  /** The date that change is measured from. The clear image before `date` when left out. */
  baseline?: string;
  jobId?: string;
  seasonId?: string;
}
