import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { greatest, sum } from "d3-array";
import { z } from "zod";
import { ringsCross, side } from "./crossings";
import { localPlane } from "./localPlane";
import { areaHa } from "./measure";
import { cutKnots, openRing, polygonOf } from "./rings";
import { boundsOf, centreOf, type LonLat, type Polygon } from "./shapes";

const MAX_BOUNDARY_POINTS = 10_000;
const MAX_HOLES = 200;
const MAX_AREA_HA = 5000;
const MAX_SPAN_M = 15_000;
const MAX_LATITUDE = 84;
const LINE_WIDTH_M = 0.02;

// A loop this small, in a ring this much larger, is GPS jitter and not a mistake in the drawing.
const JITTER_M = 5;
const JITTER_SHARE_OF_SPAN = 0.05;

export const isOnEarth = ([lon, lat]: LonLat): boolean =>
  Math.abs(lon) <= 180 && Math.abs(lat) <= 90;

const spanM = (ring: readonly LonLat[]): number => {
  const bounds = boundsOf(ring);
  const plane = localPlane(centreOf(bounds));
  return 2 * Math.max(...plane.toMetres([bounds[2], bounds[3]]));
};

const isLine = (ring: readonly LonLat[]): boolean => {
  const points = ring.map(localPlane(ring[0]!).toMetres);
  const far = greatest(points, (point) => Math.hypot(...point))!;
  const limit = LINE_WIDTH_M * Math.hypot(...far);
  return points.every((point) => Math.abs(side([0, 0], far, point)) <= limit);
};

/** For rings that touch at one point at most, so that one of any two corners decides. */
const isWithin = (ring: readonly LonLat[], other: Polygon): boolean =>
  ring
    .slice(0, 2)
    .some((point) =>
      booleanPointInPolygon(point, other, { ignoreBoundary: true }),
    );

/** The checks that are quick on any input. */
const extentProblem = (rings: readonly LonLat[][]): string | null => {
  const [outer = []] = rings;
  if (sum(rings, (ring) => ring.length) > MAX_BOUNDARY_POINTS)
    return "A boundary can have 10,000 points at most.";
  if (rings.length - 1 > MAX_HOLES)
    return `A boundary can have ${MAX_HOLES} holes at most.`;
  if (!rings.every((ring) => ring.every(isOnEarth)))
    return "These points are in another coordinate system. A boundary needs WGS84 longitude and latitude, in that order.";
  if (outer.length < 3) return "A boundary needs at least 3 points.";
  if (outer.some(([, lat]) => Math.abs(lat) > MAX_LATITUDE))
    return "This boundary is at the pole. Check that longitude and latitude aren't swapped.";
  const [west, , east] = boundsOf(outer);
  if (west < -179 && east > 179)
    return "A field can't cross the 180th meridian. Make each side a field of its own.";
  if (spanM(outer) > MAX_SPAN_M)
    return "A field can be 15 km (9.3 mi) across at most. Look for a stray point.";
  if (isLine(outer))
    return "These points lie in a line, so they enclose no ground.";
  return null;
};

const holeProblem = (outer: LonLat[], holes: LonLat[][]): string | null => {
  if (holes.length === 0) return null;
  if (ringsCross([outer, ...holes]))
    return "A hole crosses the boundary, itself or another hole.";
  const outline = polygonOf([outer]);
  if (!holes.every((hole) => isWithin(hole, outline)))
    return "A hole lies outside the boundary.";
  const nested = holes.some((hole) => {
    const shape = polygonOf([hole]);
    return holes.some((other) => other !== hole && isWithin(other, shape));
  });
  return nested ? "A hole lies inside another hole." : null;
};

type BoundaryCheck =
  { boundary: Polygon; problem: null } | { boundary: null; problem: string };

/** Tidies an outer ring and its holes, open or closed, into a field's boundary, or says why they can't be one. */
export const checkBoundary = (
  coordinates: readonly Parameters<typeof openRing>[0][],
): BoundaryCheck => {
  const refuse = (problem: string) => ({ boundary: null, problem });
  const rings = coordinates.map(openRing);
  const tooMuch = extentProblem(rings);
  if (tooMuch) return refuse(tooMuch);

  let outer = rings[0]!;
  if (ringsCross([outer])) {
    const reachM = Math.min(JITTER_M, spanM(outer) * JITTER_SHARE_OF_SPAN);
    outer = cutKnots(outer, reachM);
    if (outer.length < 3 || isLine(outer) || ringsCross([outer]))
      return refuse("The boundary crosses itself.");
  }
  const holes = rings
    .slice(1)
    .filter((hole) => hole.length >= 3 && !isLine(hole));
  const badHole = holeProblem(outer, holes);
  if (badHole) return refuse(badHole);

  const boundary = polygonOf([outer, ...holes]);
  return areaHa(boundary) > MAX_AREA_HA
    ? refuse("A field can be 5,000 ha (12,355 ac) at most.")
    : { boundary, problem: null };
};

const POINT_MESSAGE = "Each point needs a longitude and a latitude.";
const ordinateSchema = z.number(POINT_MESSAGE);

export const ringsSchema = z.array(
  z.array(
    z.tuple([ordinateSchema, ordinateSchema], z.unknown(), POINT_MESSAGE),
    POINT_MESSAGE,
  ),
  POINT_MESSAGE,
);

export const boundarySchema = z
  .object(
    {
      type: z.literal("Polygon", "A boundary is one GeoJSON polygon."),
      coordinates: ringsSchema,
    },
    "Draw the field's boundary.",
  )
  .transform(({ coordinates }, context): Polygon => {
    const { boundary, problem } = checkBoundary(coordinates);
    if (boundary) return boundary;
    context.addIssue(problem);
    return z.NEVER;
  });
