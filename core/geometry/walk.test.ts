import { expect, test } from "vitest";
import { squareField } from "../test/shapes";
import { checkBoundary } from "./boundary";
import { localPlane } from "./localPlane";
import { areaHa } from "./measure";
import { isGoodFix, isStep, thinTrack } from "./walk";

const wobble = (point, index, metres) =>
  localPlane(point).toLonLat([
    metres * Math.sin(index * 2.4),
    metres * Math.cos(index * 1.7),
  ]);

const [corners] = squareField.coordinates;
const lap = corners.slice(0, 4).flatMap((from, side) => {
  const to = corners[side + 1];
  const standing = Array.from({ length: 20 }, (_, n) => wobble(from, n, 1));
  const walking = Array.from({ length: 600 }, (_, n) =>
    wobble(
      from.map((start, axis) => start + ((to[axis] - start) * n) / 600),
      n,
      0.3,
    ),
  );
  return [...standing, ...walking];
});

const record = (fixes) =>
  fixes.reduce(
    (track, fix) => (isStep(track, fix) ? [...track, fix] : track),
    [],
  );

test.each([
  ["stops short of", lap.slice(0, -5)],
  ["goes past", [...lap, ...lap.slice(0, 35)]],
])("a walk that %s its start gives the field in few points", (_name, fixes) => {
  const thinned = thinTrack(record(fixes));
  expect(thinned.length).toBeLessThan(20);
  const { boundary } = checkBoundary([thinned]);
  expect(Math.abs(areaHa(boundary) / 79.738 - 1)).toBeLessThan(0.005);
});

test("standing still adds no points", () => {
  expect(record(lap.slice(0, 20))).toHaveLength(1);
});

test("poor fixes are dropped", () => {
  expect([4, 15, 16, null].map(isGoodFix)).toEqual([true, true, false, false]);
});
