import type { Point } from "../geometry/shapes";

export const distanceToSegment = (
  point: Point,
  from: Point,
  to: Point,
): number => {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const x = point[0] - from[0];
  const y = point[1] - from[1];
  const along = Math.max(
    0,
    Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0),
  );
  return Math.sqrt((x - along * dx) ** 2 + (y - along * dy) ** 2);
};
