import type { LonLat } from "./shapes";

export const samePoint = (a: LonLat, b: LonLat): boolean =>
  a[0] === b[0] && a[1] === b[1];

/** Twice the signed area of the triangle: which side of the line from `a` to `b` the point is on. */
export const side = (a: LonLat, b: LonLat, point: LonLat): number =>
  (b[0] - a[0]) * (point[1] - a[1]) - (b[1] - a[1]) * (point[0] - a[0]);

/** Where the segment from `a` to `b` crosses or touches the one from `c` to `d`. */
export const meetingPoint = (
  a: LonLat,
  b: LonLat,
  c: LonLat,
  d: LonLat,
): LonLat | null => {
  const sideA = side(c, d, a);
  const sideB = side(c, d, b);
  if (sideA * sideB > 0 || sideA === sideB) return null;
  const sideC = side(a, b, c);
  const sideD = side(a, b, d);
  if (sideC * sideD > 0) return null;
  const share = sideA / (sideA - sideB);
  return (
    [a, b, c, d][[sideA, sideB, sideC, sideD].indexOf(0)] ?? [
      a[0] + share * (b[0] - a[0]),
      a[1] + share * (b[1] - a[1]),
    ]
  );
};

const edgesOf = (rings: readonly (readonly LonLat[])[]) =>
  rings.flatMap((points, ring) =>
    points.map((from, index) => {
      const next = (index + 1) % points.length;
      const to = points[next]!;
      return {
        ring,
        index,
        next,
        from,
        to,
        west: Math.min(from[0], to[0]),
        east: Math.max(from[0], to[0]),
        south: Math.min(from[1], to[1]),
        north: Math.max(from[1], to[1]),
      };
    }),
  );

/**
 * Whether any open ring meets itself, or two rings meet at more than one point.
 * It stops at the first: listing every crossing of a scribble would take minutes.
 */
export const ringsCross = (rings: readonly (readonly LonLat[])[]): boolean => {
  const edges = edgesOf(rings).sort((a, b) => a.west - b.west);
  const touches = new Map<string, LonLat>();
  return edges.some((edge, position) => {
    for (let later = position + 1; later < edges.length; later++) {
      const other = edges[later]!;
      if (other.west > edge.east) break;
      if (other.south > edge.north || other.north < edge.south) continue;
      const sameRing = edge.ring === other.ring;
      if (sameRing && (edge.next === other.index || other.next === edge.index))
        continue;
      const point = meetingPoint(edge.from, edge.to, other.from, other.to);
      if (!point) continue;
      const pair = [edge.ring, other.ring].sort().join();
      if (sameRing || !samePoint(touches.get(pair) ?? point, point))
        return true;
      touches.set(pair, point);
    }
    return false;
  });
};
