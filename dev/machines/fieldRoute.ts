import { forEachSpan } from "@fencerow/core/geometry/scanline";
import { boundsOf, type Point } from "@fencerow/core/geometry/shapes";
import { least, minIndex, range } from "d3-array";
import type { InsetField } from "./insetField";

export interface Leg {
  kind: "headland" | "pass" | "turn";
  points: Point[];
}

/** Steered passes lie a little closer than the implement is wide. */
export const LAP_M = 0.2;

export const distance = (a: Point, b: Point): number =>
  Math.hypot(b[0] - a[0], b[1] - a[1]);

export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export const headlandRounds = (widthM: number): number => (widthM < 15 ? 2 : 1);

/** Splits a round at its corners, so that a sample falls on each and the track doesn't cut them. */
const sidesOf = (ring: Point[]): Point[][] => {
  const straightness = ring.map((point, index) => {
    const before = ring[index - 4];
    const after = ring[index + 4];
    return before && after
      ? distance(before, after) /
          (distance(before, point) + distance(point, after))
      : 1;
  });
  const corners = range(ring.length).filter(
    (index) =>
      straightness[index]! < 0.97 &&
      minIndex(straightness.slice(index - 4, index + 5)) === 4,
  );
  return [0, ...corners].map((from, index) =>
    ring.slice(from, (corners[index] ?? ring.length) + 1),
  );
};

/** Lines along x that between them work all the ground inside the rings. */
const straightPasses = (rings: Point[][], spacingM: number): Point[][] => {
  if (rings.length === 0) return [];
  const [left, bottom, right, top] = boundsOf(rings.flat());
  const size = {
    width: Math.ceil(right - left) + 1,
    height: Math.ceil(top - bottom),
  };
  const lanes = range(size.height / spacingM).map(
    () => new Uint8Array(size.width + 1),
  );
  forEachSpan(
    rings.map((ring) => ring.map(([x, y]): Point => [x - left, y - bottom])),
    size,
    (row, from, to) => lanes[Math.floor(row / spacingM)]!.fill(1, from, to),
  );
  return lanes.flatMap((lane, index) => {
    const y = bottom + (index + 0.5) * spacingM;
    const passes: Point[][] = [];
    for (let from = lane.indexOf(1); from >= 0;) {
      const to = lane.indexOf(0, from);
      passes.push([
        [left + from - 1, y],
        [left + to + 1, y],
      ]);
      from = lane.indexOf(1, to);
    }
    return passes;
  });
};

/** The way to the next leg: straight, or along the headland where that would leave the field. */
const wayBetween = (
  from: Point,
  to: Point,
  field: InsetField,
  rounds: Point[][],
): Point[] => {
  const outside = range(0, 1, 0.02)
    .map((share) => between(from, to, share))
    .find((point) => field.depthAt(point) < 0);
  const nearest = (ring: Point[], point: Point): number =>
    minIndex(ring, (other) => distance(point, other));
  const ring =
    outside &&
    least(rounds, (round) =>
      distance(outside, round[nearest(round, outside)]!),
    );
  if (!ring) return [from, to];

  const start = nearest(ring, from);
  const turned = [...ring.slice(start), ...ring.slice(0, start + 1)];
  const end = nearest(turned, to);
  const along =
    end < turned.length / 2
      ? turned.slice(0, end + 1)
      : turned.slice(end).reverse();
  return [from, ...along, to];
};

/** Headlands first, then back and forth along x, always taking the nearest pass not yet worked. */
export const fieldRoute = (field: InsetField, widthM: number): Leg[] => {
  const spacingM = widthM - LAP_M;
  const rounds = range(headlandRounds(widthM)).flatMap((round) =>
    field.ringsAt((round + 0.5) * spacingM),
  );
  const legs: Leg[] = [];
  const here = (): Point | undefined => legs.at(-1)?.points.at(-1);
  const driveTo = (point: Point): void => {
    const from = here();
    if (from)
      legs.push({
        kind: "turn",
        points: wayBetween(from, point, field, rounds),
      });
  };

  const unworked = [...rounds];
  while (unworked.length > 0) {
    const next = minIndex(unworked, ([start]) =>
      distance(here() ?? rounds[0]![0]!, start!),
    );
    const [round] = unworked.splice(next, 1) as [Point[]];
    driveTo(round[0]!);
    for (const points of sidesOf(round))
      legs.push({ kind: "headland", points });
  }

  const waiting = straightPasses(
    field.ringsAt(headlandRounds(widthM) * spacingM),
    spacingM,
  );
  while (waiting.length > 0) {
    const end = minIndex(waiting.flat(), (point) => distance(here()!, point));
    const [points] = waiting.splice(Math.floor(end / 2), 1) as [Point[]];
    if (end % 2 === 1) points.reverse();
    driveTo(points[0]!);
    legs.push({ kind: "pass", points });
  }
  return legs;
};
