import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import geographiclib from "geographiclib-geodesic";
import type { LonLat, Polygon } from "./shapes";

const { WGS84 } = geographiclib.Geodesic;

export const M2_PER_HA = 10_000;

const ringAreaM2 = (ring: readonly LonLat[]): number => {
  const outline = WGS84.Polygon(false);
  for (const [lon, lat] of ring) outline.AddPoint(lat, lon);
  return Math.abs(outline.Compute(false, true).area ?? 0);
};

/** Area on the WGS84 ellipsoid, less the holes. */
export const areaHa = ({
  coordinates: [outer = [], ...holes],
}: Polygon): number =>
  holes.reduce((area, hole) => area - ringAreaM2(hole), ringAreaM2(outer)) /
  M2_PER_HA;

export interface Course {
  distanceM: number;
  /** Clockwise from true north, from 0 to under 360. */
  bearingDeg: number;
}

export const courseBetween = (from: LonLat, to: LonLat): Course => {
  const { s12 = 0, azi1 = 0 } = WGS84.Inverse(from[1], from[0], to[1], to[0]);
  return { distanceM: s12, bearingDeg: (azi1 + 360) % 360 };
};

export const contains = (polygon: Polygon, point: LonLat): boolean =>
  booleanPointInPolygon(point, polygon);

/** True when a corner of either lies in the other, which settles it for shapes as finely drawn as zones. */
export const overlaps = (a: Polygon, b: Polygon): boolean => {
  const reaches = (from: Polygon, into: Polygon) =>
    (from.coordinates[0] ?? []).some((corner) => contains(into, corner));
  return reaches(a, b) || reaches(b, a);
};
