import { expect, test } from "vitest";
import { pondField } from "../test/shapes";
import { compassPoint } from "../units/compass";
import { guidanceTo } from "./guidance";

const at = (lat, lon, accuracyM = 4) => ({ lat, lon, accuracyM });
const point = [-97.998, 50.002];

test("gives the distance and bearing, and arrives within 10 m of a spot", () => {
  const far = guidanceTo({ point }, at(50.003, -97.998));
  expect(far.distanceM).toBeCloseTo(111.2, 1);
  expect(far).toMatchObject({ bearingDeg: 180, arrived: false });
  expect(guidanceTo({ point }, at(50.00208, -97.998)).arrived).toBe(true);
  expect([0, 44, 180, 338].map(compassPoint)).toEqual(["N", "NE", "S", "N"]);
});

test("arrives anywhere in a zone, but not in its hole or on a vague fix", () => {
  const arrived = (fix) => guidanceTo({ point, zone: pondField }, fix).arrived;
  expect(arrived(at(50.009, -97.991))).toBe(true);
  expect(arrived(at(50.005, -97.995))).toBe(false);
  expect(arrived(at(50.009, -97.991, 900))).toBe(false);
});
