import { rgb } from "d3-color";
import { expect, test } from "vitest";
import { COVERAGE_CLASS } from "../api/layers";
import { fieldGrid, rowGrid } from "../test/grids";
import { polygon, pondField } from "../test/shapes";
import { valueInField } from "./edge";
import { CLOUD, lonLatToCell, NO_DATA, valueAt } from "./grid";
import { HATCH_COLOURS, paintGrid } from "./paint";
import {
  contrastScale,
  COVERAGE_COLOURS,
  COVERAGE_SCALE,
  INDEX_SCALE,
  TRUE_COLOUR,
} from "./scales";

const colourAt = ({ width, data }, x, y = 0) => {
  const [red, green, blue, alpha] = data.subarray((y * width + x) * 4);
  return alpha === 0 ? null : rgb(red, green, blue).formatHex();
};

const colours = (pixels) =>
  Array.from({ length: pixels.width }, (_, x) => colourAt(pixels, x));

test("the index takes its ramp's colours, the ends hold what lies beyond, and no data is clear", () => {
  const pixels = paintGrid(
    rowGrid(-0.4, 0, 0.4, 0.8, 1, 1.2, NO_DATA),
    INDEX_SCALE,
  );
  expect(colours(pixels)).toEqual([
    "#8c510a",
    "#8c510a",
    "#f7f0a8",
    "#2f9a55",
    "#00512c",
    "#00512c",
    null,
  ]);
});

test("true colour is unpacked channel for channel, black included", () => {
  expect(colours(paintGrid(rowGrid(0xfe8001, 0), TRUE_COLOUR))).toEqual([
    "#fe8001",
    "#000000",
  ]);
});

test("coverage colours worked and skipped ground, and leaves the rest to the backdrop", () => {
  const { untouched, covered, overlapped, skipped } = COVERAGE_CLASS;
  expect(
    colours(
      paintGrid(
        rowGrid(untouched, covered, overlapped, skipped),
        COVERAGE_SCALE,
      ),
    ),
  ).toEqual([
    null,
    COVERAGE_COLOURS.covered,
    COVERAGE_COLOURS.overlapped,
    COVERAGE_COLOURS.skipped,
  ]);
});

test("cloud is hatched and never coloured", () => {
  const row = colours(paintGrid(rowGrid(CLOUD, 0.8), INDEX_SCALE));
  const half = row.length / 2;
  expect(new Set(row.slice(0, half))).toEqual(
    new Set(Object.values(HATCH_COLOURS)),
  );
  expect(new Set(row.slice(half))).toEqual(new Set(["#2f9a55"]));
});

test("two dates spanning 0.2 to 0.5 and 0.5 to 0.9 give 0.5 one colour", () => {
  const early = rowGrid(0.2, 0.3, 0.4, 0.5);
  const late = rowGrid(0.5, 0.6, 0.8, 0.9);
  const scale = contrastScale([early, late]);
  expect([scale.min, scale.max]).toEqual([0.2, 0.9]);
  expect(colourAt(paintGrid(early, scale), 3)).toBe(
    colourAt(paintGrid(late, scale), 0),
  );
});

test("a sliver along a slanting boundary shows and reads its neighbour's value", () => {
  const wedge = polygon([
    [-98, 50],
    [-97.99, 50],
    [-97.99, 50.0022],
    [-98, 50.01],
    [-98, 50],
  ]);
  const grid = fieldGrid(wedge, () => 0.8, 10);
  const sliver = [-97.99495, 50.00602];
  const [column, row] = lonLatToCell(grid.placing, sliver).map(Math.floor);

  expect(valueAt(grid, sliver)).toBeNaN();
  expect(valueInField(grid, wedge, sliver)).toBeCloseTo(0.8);
  expect(colourAt(paintGrid(grid, INDEX_SCALE, wedge), column, row)).toBe(
    "#2f9a55",
  );
});

test("no value is read in a pond, and a gap inside the field is not filled", () => {
  const grid = fieldGrid(pondField, ([lon]) => (lon < -97.992 ? 0.8 : NO_DATA));
  expect(valueInField(grid, pondField, [-97.99599, 50.005])).toBeNaN();
  expect(valueInField(grid, pondField, [-97.99199, 50.002])).toBeNaN();
  expect(valueInField(grid, pondField, [-97.99201, 50.002])).toBeCloseTo(0.8);
});
