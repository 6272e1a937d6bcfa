import { contains } from "../geometry/measure";
import type { LonLat } from "../geometry/shapes";
import type { Field } from "../records/field";

interface TimedFix {
  accuracyM: number | null;
  takenAt: number;
}

const REMEMBERED_MS = 5000;
const SETTLING_MS = 30_000;

/**
 * Whether a pin should move to a new fix. A phone's first fix is rough, or one that it remembers
 * from elsewhere; but a scout who walks on while typing must not take the pin along.
 */
export const isBetterFix = (
  fix: TimedFix,
  held: TimedFix | undefined,
  askedAt: number,
): boolean => {
  if (!held) return true;
  if (held.takenAt < askedAt - REMEMBERED_MS) return fix.takenAt > held.takenAt;
  return (
    fix.takenAt < askedAt + SETTLING_MS &&
    (fix.accuracyM ?? Infinity) < (held.accuracyM ?? Infinity)
  );
};

export const fieldAt = (
  fields: readonly Field[],
  point: LonLat,
): Field | undefined => fields.find((field) => contains(field.boundary, point));
