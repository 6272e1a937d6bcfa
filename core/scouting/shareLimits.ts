import { sum } from "d3-array";
import type { Refusal } from "../api/envelopes";
import type { Observation } from "../records/observation";
import { countPhotos } from "./summary";

export const PDF_LIMITS = { observations: 200, photos: 500 };

/** Android passes a message between apps through a small buffer, and fails when it doesn't fit. */
const MESSAGE_LETTERS = 100_000;
const LETTERS_BESIDE_NOTE = 500;

const REMEDY = "Narrow the filters, untick some, or choose another format.";

export const shareRefusal = (
  form: string,
  observations: readonly Observation[],
): Refusal | null => {
  if (
    form === "pdf" &&
    (observations.length > PDF_LIMITS.observations ||
      countPhotos(observations) > PDF_LIMITS.photos)
  ) {
    return {
      code: "report_too_long",
      message: `A PDF holds up to ${PDF_LIMITS.observations} observations and ${PDF_LIMITS.photos} photos. ${REMEDY}`,
    };
  }
  if (
    form === "text" &&
    sum(observations, ({ note }) => note.length + LETTERS_BESIDE_NOTE) >
      MESSAGE_LETTERS
  ) {
    return {
      code: "message_too_long",
      message: `This is too long for a message. ${REMEDY}`,
    };
  }
  return null;
};
