import { z } from "zod";

/** Longitude first, as in GeoJSON. */
export type LonLat = [lon: number, lat: number];

/** A point on a flat surface: metres on a local plane, or a grid's column and row. */
export type Point = [x: number, y: number];

export type Bounds = [west: number, south: number, east: number, north: number];

/** A GeoJSON polygon: a closed outer ring, then its holes. */
export interface Polygon {
  type: "Polygon";
  coordinates: LonLat[][];
}

export const polygonSchema: z.ZodType<Polygon, Polygon> = z.object({
  type: z.literal("Polygon"),
  coordinates: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

export const pointOf = ({ lon, lat }: { lon: number; lat: number }): LonLat => [
  lon,
  lat,
];

export const boundsOf = (points: readonly LonLat[]): Bounds => {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
};

export const polygonBounds = (polygon: Polygon): Bounds =>
  boundsOf(polygon.coordinates[0] ?? []);

/** Takes in several fields, and any further points. */
export const boundsAround = (
  fields: readonly { boundary: Polygon | null }[],
  points: readonly LonLat[] = [],
): Bounds =>
  boundsOf(
    fields
      .flatMap(({ boundary }) => boundary?.coordinates[0] ?? [])
      .concat(points),
  );

export const centreOf = ([west, south, east, north]: Bounds): LonLat => [
  (west + east) / 2,
  (south + north) / 2,
];

export const cornersOf = ([west, south, east, north]: Bounds): LonLat[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

export const boundsMeet = (a: Bounds, b: Bounds): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const boundsHold = (bounds: Bounds, point: LonLat): boolean =>
  boundsMeet(bounds, [...point, ...point]);
