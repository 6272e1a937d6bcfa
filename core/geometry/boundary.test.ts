import fc from "fast-check";
import { expect, test } from "vitest";
import { polygon, pondField, ring, squareField } from "../test/shapes";
import { boundarySchema, checkBoundary } from "./boundary";
import { innerPoint } from "./innerPoint";
import { localPlane } from "./localPlane";
import { areaHa, contains } from "./measure";

const { toLonLat } = localPlane([-98, 50]);
const metres = (text) =>
  text.split(" ").map((pair) => toLonLat(pair.split(",").map(Number)));
const square = metres("0,0 100,0 100,100 0,100");
const circle = (count, step = 1) =>
  Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index * step) / count;
    return toLonLat([400 * Math.cos(angle), 400 * Math.sin(angle)]);
  });

test("a sound boundary comes back unchanged, with its hole", () => {
  expect(boundarySchema.parse(pondField)).toEqual(pondField);
});

test("an open ring, heights and repeated points are tidied", () => {
  const [a, b, c, d] = squareField.coordinates[0].map((point) => [...point, 0]);
  expect(boundarySchema.parse(polygon([a, a, b, c, c, d]))).toEqual(
    squareField,
  );
});

test.each([
  ["no ring", [], /at least 3 points/],
  ["there and back", [metres("0,0 100,0 0,0")], /at least 3 points/],
  ["a line along a parallel", [metres("0,0 900,0 2000,0")], /in a line/],
  ["a slanting line", [metres("0,0 100,100 300,300")], /in a line/],
  ["a bow tie", [metres("0,0 100,100 100,0 0,100")], /crosses itself/],
  ["a tiny bow tie", [metres("0,0 4,4 4,0 0,4")], /crosses itself/],
  [
    "a bow tie through a corner",
    [metres("0,0 50,50 100,100 100,0 50,50 0,100")],
    /crosses itself/,
  ],
  ["a scribble", [circle(9999, 4999)], /crosses itself/],
  ["metres", [ring(652000, 6862000, 652100, 6862100)], /coordinate system/],
  ["swapped axes", [ring(41, -88, 41.01, -87.99)], /swapped/],
  ["too many points", [circle(10_001)], /10,000 points/],
  ["a stray point", [[...square, [0, 0]]], /15 km/],
  ["a field across 180°", [ring(179.99, -17, -179.99, -16.99)], /180th/],
  ["too large", [metres("0,0 9000,0 9000,9000 0,9000")], /5,000 ha/],
  ["a hole over the edge", [square, metres("50,50 150,50 50,70")], /crosses/],
  ["a hole outside", [square, metres("200,0 250,0 200,70")], /outside/],
  [
    "a hole in a hole",
    [square, metres("10,10 90,10 50,90"), metres("40,20 60,20 50,40")],
    /inside another/,
  ],
])("%s is refused with the reason", (_name, rings, reason) => {
  const { error } = boundarySchema.safeParse(polygon(...rings));
  expect(error.issues.map((issue) => issue.message)).toEqual([
    expect.stringMatching(reason),
  ]);
});

test("a hole may touch the edge at one point", () => {
  const { boundary } = checkBoundary([square, metres("0,0 40,20 20,40")]);
  expect(areaHa(boundary)).toBeCloseTo(0.94, 3);
});

test("20 fixes wandering 1 m at any corner are accepted", () => {
  const offset = fc.integer({ min: -1000, max: 1000 }).map((mm) => mm / 1000);
  const wander = fc.array(fc.tuple(offset, offset), {
    minLength: 20,
    maxLength: 20,
  });
  fc.assert(
    fc.property(fc.noBias(wander), fc.nat(3), (offsets, corner) => {
      const corners = squareField.coordinates[0].slice(0, 4);
      const fixes = offsets.map(localPlane(corners[corner]).toLonLat);
      const { boundary } = checkBoundary([
        corners.toSpliced(corner, 1, ...fixes),
      ]);
      expect(Math.abs(areaHa(boundary) / 79.738 - 1)).toBeLessThan(0.005);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any rings are refused, or give a boundary with ground that is accepted again as it is", () => {
  const near = fc.tuple(fc.nat(8), fc.nat(8));
  const point = fc.oneof(
    { weight: 40, arbitrary: near.map(([x, y]) => toLonLat([x * 30, y * 30])) },
    { weight: 1, arbitrary: fc.tuple(fc.double(), fc.double()) },
  );
  const rings = fc.array(fc.array(point, { maxLength: 6 }), { maxLength: 3 });
  fc.assert(
    fc.property(rings, (coordinates) => {
      const { boundary, problem } = checkBoundary(coordinates);
      if (!boundary) return problem.length > 0;
      expect(areaHa(boundary)).toBeGreaterThan(0);
      expect(boundarySchema.parse(boundary)).toEqual(boundary);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test("the inner point of a ring of ground avoids its hole", () => {
  expect(contains(pondField, innerPoint(pondField))).toBe(true);
});
