import { MAX_BATCH_SAMPLES, type Receipt } from "@fencerow/core/api/telemetry";
import { CLOCK_SLACK_MS } from "@fencerow/core/jobs/status";
import {
  type SampleInput,
  sampleInputSchema,
} from "@fencerow/core/records/sample";
import { z } from "zod";
import { invalid, parseOrRefuse, Refused, tooLarge } from "../http/refusals";

const compiledSample = z.compile(sampleInputSchema);

const checkSample = (value: unknown, nowMs: number): SampleInput => {
  const sample = parseOrRefuse(compiledSample, value);
  if (Date.parse(sample.ts) > nowMs + CLOCK_SLACK_MS) {
    throw invalid([
      {
        field: "ts",
        message: "That time is in the future. Check the device's clock.",
      },
    ]);
  }
  return sample;
};

/** Sorts a body's samples into good and bad. It refuses the body only when none is good. */
export const checkSamples = (
  body: unknown,
  nowMs: number,
): { samples: SampleInput[]; rejected: Receipt["rejected"] } => {
  const sent: unknown[] = Array.isArray(body) ? body : [body];
  if (sent.length > MAX_BATCH_SAMPLES) {
    throw tooLarge(`Send ${MAX_BATCH_SAMPLES} samples at most in one batch.`);
  }

  const samples: SampleInput[] = [];
  const rejected: Receipt["rejected"] = [];
  sent.forEach((value, index) => {
    try {
      samples.push(checkSample(value, nowMs));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      rejected.push({ index, ...error.refusal });
    }
  });
  if (samples.length === 0 && rejected[0]) throw new Refused(400, rejected[0]);
  return { samples, rejected };
};
