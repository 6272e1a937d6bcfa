import { IMPORT_LIMITS } from "@fencerow/core/api/boundaries";
import { ringsSchema } from "@fencerow/core/geometry/boundary";
import type { LonLat, Point } from "@fencerow/core/geometry/shapes";
import { pastLimit } from "./refusals";

/** One feature of a file, unchecked. */
export interface Feature {
  id?: unknown;
  properties?: Record<string, unknown> | null;
  geometry?: unknown;
}

/** The features of one file, or of one file in a zip. */
export interface Layer {
  name: string;
  features: Feature[];
  /** Left out where the file is in longitude and latitude already. */
  toLonLat?: (point: Point) => LonLat;
  /** What the file says of its coordinate system, for a refusal. */
  system?: string;
}

const MAX_NESTING = 8;

const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

const isClosed = (line: unknown): boolean => {
  const points = listOf(line);
  const [first, last] = [listOf(points[0]), listOf(points.at(-1))];
  return points.length > 3 && first[0] === last[0] && first[1] === last[1];
};

/** The rings of each area in a geometry. A path that ends where it began counts, as people trace fields that way. */
const areasIn = (geometry: unknown, depth = 0): unknown[] => {
  if (!geometry || depth > MAX_NESTING) return [];
  const members = geometry as Record<string, unknown>;
  const { type } = members;
  const coordinates = listOf(members.coordinates);
  if (type === "Polygon") return [coordinates];
  if (type === "MultiPolygon") return coordinates;
  if (type === "LineString" || type === "MultiLineString") {
    const lines = type === "LineString" ? [coordinates] : coordinates;
    return lines.filter(isClosed).map((line) => [line]);
  }
  return listOf(members.geometries).flatMap((part) => areasIn(part, depth + 1));
};

const pointsIn = (rings: unknown): number => [rings].flat(2).length;

export const tooManyPoints = (): Error =>
  pastLimit(`${IMPORT_LIMITS.points.toLocaleString("en")} points`);

export const tooManyShapes = (): Error =>
  pastLimit(`${IMPORT_LIMITS.shapes.toLocaleString("en")} shapes`);

export const hasArea = ({ geometry }: Feature): boolean =>
  areasIn(geometry).length > 0;

/** Refuses a file that is past the limits before any of its points are looked at. */
export const enforceLimits = (features: Feature[]): void => {
  const areas = features.flatMap(({ geometry }) => areasIn(geometry));
  if (areas.length > IMPORT_LIMITS.shapes) throw tooManyShapes();
  const points = areas.reduce<number>((sum, rings) => sum + pointsIn(rings), 0);
  if (points > IMPORT_LIMITS.points) throw tooManyPoints();
};

/** Each part's rings in longitude and latitude, or null for a part whose coordinates are broken. */
export const partsOf = (
  { geometry }: Feature,
  { toLonLat = (point) => point }: Layer,
): (LonLat[][] | null)[] =>
  areasIn(geometry).map(
    (rings) =>
      ringsSchema
        .safeParse(rings)
        .data?.map((ring) => ring.map(([x, y]) => toLonLat([x, y]))) ?? null,
  );
