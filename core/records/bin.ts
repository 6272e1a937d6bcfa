import { z } from "zod";
import { hideableShape, instantSchema, nameSchema, text } from "./common";

export const binInputSchema = z.object({
  name: nameSchema,
  capacityT: z
    .number("Enter the capacity.")
    .positive("The capacity must be above 0.")
    .max(1e6, "That capacity is too large."),
  crop: text(40).nullable().default(null),
  /** Loads up to this time are no longer in the bin. */
  emptiedAt: instantSchema.nullable().default(null),
});
export type BinInput = z.infer<typeof binInputSchema>;

export const binSchema = binInputSchema.extend({
  ...hideableShape,
  currentT: z.number(),
});
export type Bin = z.infer<typeof binSchema>;
