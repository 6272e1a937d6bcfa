import type { ScaleReading } from "./reading";

export const READING_FRESH_FOR_MS = 3000;

export type Weight = "grossKg" | "tareKg";
export type CapturedWeights = Partial<Record<Weight, number>>;

/** What capturing a reading as `wanted` sets on a load, or null when it can't be captured. */
export const captureWeight = (
  reading: ScaleReading,
  ageMs: number,
  wanted: Weight,
): CapturedWeights | null => {
  if (reading.state !== "stable" || ageMs > READING_FRESH_FOR_MS) return null;
  const { kind, kg } = reading;

  // An empty truck weighs in as a gross weight.
  if (wanted === "tareKg")
    return kind !== "net" && kg >= 0 ? { tareKg: kg } : null;
  if (kind === "tare" || kg <= 0) return null;
  // The scale has taken the tare off a net weight already.
  return kind === "net" ? { grossKg: kg, tareKg: 0 } : { grossKg: kg };
};
