import { meetingPoint, samePoint } from "./crossings";
import { localPlane } from "./localPlane";
import type { LonLat, Polygon } from "./shapes";

/** A ring's corners, each once: no height, no repeat in a row, and no closing point. */
export const openRing = (
  ring: readonly (readonly [number, number, ...unknown[]])[],
): LonLat[] => {
  const corners = ring
    .map(([lon, lat]): LonLat => [lon, lat])
    .filter(
      (point, index, all) => !index || !samePoint(point, all[index - 1]!),
    );
  if (corners.length > 1 && samePoint(corners[0]!, corners.at(-1)!))
    corners.pop();
  return corners;
};

export const polygonOf = (openRings: readonly LonLat[][]): Polygon => ({
  type: "Polygon",
  coordinates: openRings.map((ring) => [...ring, ...ring.slice(0, 1)]),
});

const MAX_KNOT_POINTS = 120;

const cutKnotsFromPath = (
  path: readonly LonLat[],
  reachM: number,
): LonLat[] => {
  const { metresPerLon, metresPerLat } = localPlane(path[0]!);
  const near = (a: LonLat, b: LonLat): boolean =>
    Math.hypot((a[0] - b[0]) * metresPerLon, (a[1] - b[1]) * metresPerLat) <=
    reachM;
  const kept = path.slice(0, 1);
  for (const point of path.slice(1)) {
    const oldest = Math.max(0, kept.length - MAX_KNOT_POINTS);
    for (let start = kept.length - 3; start >= oldest; start--) {
      const last = kept.at(-1)!;
      if (!near(kept[start + 1]!, last)) break;
      const knot = meetingPoint(kept[start]!, kept[start + 1]!, last, point);
      if (knot) kept.splice(start + 1, Infinity, knot);
    }
    kept.push(point);
  }
  return kept;
};

/** Cuts out the small loops that a wandering GPS fix ties in an open ring. */
export const cutKnots = (ring: readonly LonLat[], reachM: number): LonLat[] => {
  const once = openRing(cutKnotsFromPath(ring, reachM));
  // The second pass starts far from the first, to catch a knot where the ring closes.
  const [lon, lat] = once[0]!;
  const distances = once.map((point) =>
    Math.hypot(point[0] - lon, point[1] - lat),
  );
  const far = distances.indexOf(Math.max(...distances));
  return openRing(
    cutKnotsFromPath([...once.slice(far), ...once.slice(0, far + 1)], reachM),
  );
};
