import {
  areaHa,
  contains,
  courseBetween,
} from "@fencerow/core/geometry/measure";
import { sampleInputSchema } from "@fencerow/core/records/sample";
import { pondField } from "@fencerow/core/test/shapes";
import { max, pairs, sum } from "d3-array";
import { expect, test } from "vitest";
import { planPasses } from "./planPasses";

const plan = {
  boundary: pondField,
  widthM: 9,
  speedKph: 7,
  activity: "harvesting",
  startMs: Date.parse("2026-09-01T15:00:00Z"),
  rate: { unit: "t/ha", at: () => 10 },
  seed: 1,
};
const samples = planPasses(plan);

test("a planned track is valid, 5 s apart, drivable, and keeps out of the pond", () => {
  expect(sampleInputSchema.array().parse(samples)).toEqual(samples);
  const steps = pairs(samples);
  expect(
    new Set(steps.map(([a, b]) => Date.parse(b.ts) - Date.parse(a.ts))),
  ).toEqual(new Set([5000]));
  expect(
    max(
      steps,
      ([a, b]) => courseBetween([a.lon, a.lat], [b.lon, b.lat]).distanceM,
    ),
  ).toBeLessThan(12);
  expect(
    samples.filter(({ lon, lat }) => !contains(pondField, [lon, lat])),
  ).toEqual([]);
});

test("a planned harvest meters the crop that stood in the field", () => {
  const tonnes = sum(
    samples,
    (sample) => (sample.appliedRate * (sample.speedKph / 3.6) * 5 * 9) / 10_000,
  );
  expect(Math.abs(tonnes / (10 * areaHa(pondField)) - 1)).toBeLessThan(0.01);
});

test("the seed alone decides the noise", () => {
  expect(planPasses(plan)).toEqual(samples);
  expect(planPasses({ ...plan, seed: 2 })).not.toEqual(samples);
});
