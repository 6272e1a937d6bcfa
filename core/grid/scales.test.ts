import { expect, test } from "vitest";
import { fieldGrid, rowGrid } from "../test/grids";
import { squareField } from "../test/shapes";
import { CLOUD, NO_DATA } from "./grid";
import { legendTicks } from "./legend";
import { scaleBar } from "./scaleBar";
import {
  CHANGE_SCALE,
  contrastScale,
  INDEX_SCALE,
  shareOfScale,
  targetScale,
  yieldScale,
} from "./scales";

const CORN_BU_AC_PER_T_HA = 15.932;

test("contrast spans the bulk of the field, ignoring a puddle and cloud", () => {
  const grid = fieldGrid(
    squareField,
    ([lon, lat]) =>
      lat > 50.0099 ? -0.5 : lat < 50.001 ? CLOUD : 0.6 + (lon + 98) * 20,
    400,
  );
  expect(contrastScale([grid])).toMatchObject({ min: 0.6, max: 0.8 });
});

test("an even field is not stretched into false contrast, and a hidden one keeps the fixed scale", () => {
  const { min, max } = contrastScale([rowGrid(0.701, 0.702, 0.703)]);
  expect(max - min).toBeGreaterThanOrEqual(0.05);
  expect(contrastScale([rowGrid(CLOUD, NO_DATA)])).toEqual(INDEX_SCALE);
});

test("the first few metres of a harvest on a large grid still get a scale", () => {
  const grid = fieldGrid(squareField, () => NO_DATA, 500);
  grid.values.set([9, 10, 11, 12], 1001);
  expect(yieldScale([grid])).toMatchObject({ min: 9, max: 12 });
});

test("a yield legend has round numbers from end to end in the farm's unit", () => {
  const scale = yieldScale([rowGrid(7.7, 9, 11, 13.6)], CORN_BU_AC_PER_T_HA);
  const ticks = legendTicks(scale, CORN_BU_AC_PER_T_HA);
  expect(ticks.map(({ value }) => value)).toEqual([
    120, 140, 160, 180, 200, 220,
  ]);
  expect(ticks[0].share).toBeCloseTo(0);
  expect(ticks.at(-1).share).toBeCloseTo(1);
});

test("no change and the target rate lie in the middle of their ramps", () => {
  expect(legendTicks(CHANGE_SCALE)).toContainEqual({
    share: 0.5,
    value: 0,
    decimals: 1,
  });
  expect(shareOfScale(targetScale(140), 140)).toBeCloseTo(0.5);
});

test.each([
  [180, "metric", "100 m", 100],
  [2600, "metric", "2 km", 2000],
  [180, "imperial", "500 ft", 152.4],
  [2600, "imperial", "1 mi", 1609.344],
])("%d m of room gives the %s scale bar %s", (room, units, text, metres) => {
  expect(scaleBar(room, units)).toEqual({
    text,
    metres: expect.closeTo(metres),
  });
});
