import { z } from "zod";
import { refusalSchema } from "./envelopes";

export const MAX_BATCH_SAMPLES = 5000;

/** The reply of `POST /machines/:id/device-key`. */
export const deviceKeySchema = z.object({ deviceKey: z.string() });

/** The reply of `POST /telemetry`. */
export const receiptSchema = z.object({
  /** Samples that are now stored, those stored before included. */
  accepted: z.int(),
  rejected: z.array(refusalSchema.extend({ index: z.int() })),
});
export type Receipt = z.infer<typeof receiptSchema>;
