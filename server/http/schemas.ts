import { idSchema, writeStampShape } from "@fencerow/core/records/common";
import { z } from "zod";

export const idParams = z.object({ id: idSchema });

export const noContent = z.null().describe("Done.");

/** A PATCH body. Its values are checked later, once they are laid over the stored ones. */
export const patchBody = z
  .looseObject({ editedAt: writeStampShape.editedAt })
  .describe("The values to change, named as in the record.");
