import { expect, test } from "vitest";
import { pondField } from "../test/shapes";
import {
  cellAreaM2,
  cellToLonLat,
  CLOUD,
  NO_DATA,
  polygonMask,
  valueAt,
} from "./grid";
import { decodeGrid, encodeGrid } from "./gridFile";

const tilted = {
  width: 2,
  height: 2,
  placing: [7, 1e-4, 1e-5, 47, 1e-5, -1e-4],
  values: Float32Array.of(0.5, CLOUD, NO_DATA, 0xffffff),
};

test("a value is read from the cell under the point, on a tilted grid too", () => {
  expect(valueAt(tilted, cellToLonLat(tilted.placing, [0.9, 0.9]))).toBe(0.5);
  expect(valueAt(tilted, cellToLonLat(tilted.placing, [1.1, 0.9]))).toBe(CLOUD);
  expect(valueAt(tilted, cellToLonLat(tilted.placing, [-0.1, 0.5]))).toBeNaN();
});

test("a mask covers the field's area without its pond", () => {
  const lattice = {
    width: 120,
    height: 120,
    placing: [-98.001, 1e-4, 0, 50.011, 0, -1e-4],
  };
  const cells = polygonMask(lattice, pondField).reduce(
    (sum, cell) => sum + cell,
    0,
  );
  expect((cells * cellAreaM2(lattice)) / 10_000).toBeCloseTo(76.549, 2);
});

test("a grid file reads back whole, and a cut one is refused", () => {
  const bytes = encodeGrid(tilted);
  expect(decodeGrid(bytes)).toEqual(tilted);
  expect(() => decodeGrid(bytes.subarray(0, -1))).toThrow("not a whole grid");
});
