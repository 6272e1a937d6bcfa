import { localPlane } from "../geometry/localPlane";
import { type Point, pointOf } from "../geometry/shapes";
import type { Field } from "../records/field";
import type { Sample } from "../records/sample";
import { fieldAt } from "../scouting/placing";

/** Nearest first, so that the field across the fence isn't taken for it. */
const AROUND = [1, 2, 4, 8, 15].flatMap((metres): Point[] => [
  [0, metres],
  [metres, 0],
  [0, -metres],
  [-metres, 0],
]);

/** The field that a machine is in. One working just over a drawn boundary is still in that field. */
export const machineField = (
  fields: readonly Field[],
  sample: Sample,
): Field | undefined => {
  const inside = fieldAt(fields, pointOf(sample));
  if (inside || sample.activity === "idle") return inside;
  const { toLonLat } = localPlane(pointOf(sample));
  const nearest = AROUND.find((step) => fieldAt(fields, toLonLat(step)));
  return nearest && fieldAt(fields, toLonLat(nearest));
};
