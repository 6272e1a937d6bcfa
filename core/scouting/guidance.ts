import { contains, type Course, courseBetween } from "../geometry/measure";
import { type LonLat, pointOf, type Polygon } from "../geometry/shapes";

export interface Destination {
  point: LonLat;
  /** With a zone, anywhere inside it counts as there. */
  zone?: Polygon;
}

export interface Guidance extends Course {
  arrived: boolean;
}

/** One satellite pixel, and about what a phone's GPS can tell apart. */
const ARRIVAL_M = 10;

/** A vaguer fix can put someone in a zone that they are nowhere near. */
export const USABLE_ACCURACY_M = 50;

export const guidanceTo = (
  { point, zone }: Destination,
  fix: { lat: number; lon: number; accuracyM: number | null },
): Guidance => {
  const position = pointOf(fix);
  const course = courseBetween(position, point);
  const there = zone ? contains(zone, position) : course.distanceM <= ARRIVAL_M;
  return {
    ...course,
    arrived: there && (fix.accuracyM ?? 0) <= USABLE_ACCURACY_M,
  };
};
