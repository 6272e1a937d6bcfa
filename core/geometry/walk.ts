import simplify from "simplify-js";
import { ringsCross } from "./crossings";
import { localPlane } from "./localPlane";
import { courseBetween } from "./measure";
import { cutKnots } from "./rings";
import type { LonLat } from "./shapes";

const WORST_ACCURACY_M = 15;
const SHORTEST_STEP_M = 3;
const STRAIGHT_WITHIN_M = 1;
const OVERSHOOT_M = 25;

export const isGoodFix = (accuracyM: number | null): boolean =>
  accuracyM !== null && accuracyM <= WORST_ACCURACY_M;

/** False while the walker stands still and the fix only wanders. */
export const isStep = (track: readonly LonLat[], point: LonLat): boolean => {
  const last = track.at(-1);
  return !last || courseBetween(last, point).distanceM >= SHORTEST_STEP_M;
};

/** Reduces a walked track to its corners. */
export const thinTrack = (track: readonly LonLat[]): LonLat[] => {
  if (track.length < 4) return [...track];
  const { toMetres } = localPlane(track[0]!);
  const fixes = track.map((point) => {
    const [x, y] = toMetres(point);
    return { x, y, point };
  });
  const kept = new Set(simplify(fixes, STRAIGHT_WITHIN_M, true));
  const corners = fixes.filter((fix) => kept.has(fix)).map((fix) => fix.point);
  if (!ringsCross([corners])) return corners;
  const untied = cutKnots(corners, OVERSHOOT_M);
  // A walk that is only part done may cross its own closing line. It must keep its order, to be resumed.
  return untied.length < 3 || ringsCross([untied]) ? corners : untied;
};
