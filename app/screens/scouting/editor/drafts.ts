import type { ObservationInput } from "@fencerow/core/records/observation";
import type { FarmServices } from "../../../services/farmServices";

type Kept = FarmServices["kept"];
export type ObservationDraft = Partial<ObservationInput> & {
  /** The observation as its editor opened on it, to tell this work from a teammate's. */
  opened?: object;
};

const NAME = "draft/observations";

/** What was in each open editor, by the observation's id. A tapped alert can open a second editor over the first. */
export const unsavedObservations = (
  kept: Kept,
): Record<string, ObservationDraft> => kept.get(NAME) ?? {};

/** Null forgets the draft. */
export const keepDraft = (
  kept: Kept,
  id: string,
  draft: ObservationDraft | null,
): Promise<void> => {
  const { [id]: _earlier, ...others } = unsavedObservations(kept);
  // A full phone must not stop the typing or the camera. Save reports it.
  return kept
    .set(NAME, draft ? { ...others, [id]: draft } : others)
    .catch(() => undefined);
};
