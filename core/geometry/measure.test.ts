import { expect, test } from "vitest";
import { pondField, squareField } from "../test/shapes";
import { areaHa, contains, courseBetween } from "./measure";

test("area is geodesic and leaves out holes", () => {
  expect(areaHa(squareField)).toBeCloseTo(79.738, 3);
  expect(areaHa(pondField)).toBeCloseTo(76.549, 3);
});

test("a point in a hole is outside the field", () => {
  expect(contains(pondField, [-97.995, 50.005])).toBe(false);
  expect(contains(pondField, [-97.999, 50.001])).toBe(true);
});

test("a course due west has a bearing of 270", () => {
  const course = courseBetween([-97.99, 50], [-98, 50]);
  expect(course.bearingDeg).toBeCloseTo(270, 1);
  expect(course.distanceM).toBeCloseTo(717, 0);
});
