import { sum } from "d3-array";
import { expect, test } from "vitest";
import { fieldGrid, rowGrid } from "../test/grids";
import { polygon, pondField, ring, squareField } from "../test/shapes";
import { CLOUD, NO_DATA } from "./grid";
import { INDEX_SCALE } from "./scales";
import {
  classAreas,
  cloudAreaHa,
  gridMean,
  histogram,
  regionAreaHa,
  regionStatistics,
} from "./statistics";

const FIELD_HA = 79.738;
const westQuarter = polygon(ring(-98.002, 49.999, -97.9975, 50.011));
const poorInTheWest = fieldGrid(squareField, ([lon]) =>
  lon < -97.9975 ? 0.3 : 0.8,
);

test("a mean leaves out cloud and gaps, and there is none of nothing", () => {
  expect(gridMean(rowGrid(0.25, CLOUD, NO_DATA, 0.75))).toBe(0.5);
  expect(gridMean(rowGrid(CLOUD, NO_DATA))).toBeNull();
});

test("a region is set against the rest of the field, not against the whole", () => {
  expect(regionStatistics(poorInTheWest, westQuarter)).toEqual({
    mean: expect.closeTo(0.3, 5),
    restMean: expect.closeTo(0.8, 5),
    difference: expect.closeTo(-0.5, 5),
  });
});

test("a region over all of the field, or none of it, has no difference", () => {
  expect(
    regionStatistics(poorInTheWest, polygon(ring(-99, 49, -97, 51))),
  ).toMatchObject({ restMean: null, difference: null });
  expect(
    regionStatistics(poorInTheWest, polygon(ring(-97, 49, -96, 51))),
  ).toMatchObject({ mean: null, difference: null });
});

test("a region's area is the part inside the field, less a pond", () => {
  expect(regionAreaHa(westQuarter, squareField)).toBeCloseTo(FIELD_HA / 4, 1);
  expect(regionAreaHa(squareField, pondField)).toBeCloseTo(76.549, 1);
  expect(
    regionAreaHa(polygon(ring(-99, 49, -97, 51)), squareField),
  ).toBeCloseTo(FIELD_HA, 1);
  expect(regionAreaHa(polygon(ring(-97, 49, -96, 51)), squareField)).toBe(0);
});

test("each class holds its share of the field, a value on an edge counting upward", () => {
  expect(
    classAreas(poorInTheWest, INDEX_SCALE).map(({ from, areaHa }) => [
      from,
      areaHa,
    ]),
  ).toEqual([
    [0, 0],
    [0.2, expect.closeTo(FIELD_HA / 4, 2)],
    [0.4, 0],
    [0.6, 0],
    [0.8, expect.closeTo(FIELD_HA * 0.75, 2)],
  ]);
});

test("a histogram and the cloud add up to the field, with values beyond the scale", () => {
  const grid = fieldGrid(pondField, ([lon, lat]) =>
    lat > 50.008 ? CLOUD : (lon + 97.997) * 200,
  );
  const bins = histogram(grid, INDEX_SCALE, 10);
  expect(bins).toHaveLength(10);
  expect(cloudAreaHa(grid)).toBeCloseTo(FIELD_HA / 5, 2);
  expect(sum(bins, ({ areaHa }) => areaHa) + cloudAreaHa(grid)).toBeCloseTo(
    76.549,
    2,
  );
});
