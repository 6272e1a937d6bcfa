import { expect, test } from "vitest";
import { fieldGrid, rowGrid } from "../test/grids";
import { squareField } from "../test/shapes";
import { changeBetween } from "./derive";
import { CLOUD, NO_DATA, valueAt } from "./grid";

test("change is the later less the earlier; cloud or a gap on either date is never a drop", () => {
  const before = rowGrid(0.75, 0.25, CLOUD, 0.75, NO_DATA, 0.75);
  const after = rowGrid(0.5, 0.75, 0.5, CLOUD, 0.5, NO_DATA);
  expect([...changeBetween(before, after).values]).toEqual([
    -0.25,
    0.5,
    CLOUD,
    CLOUD,
    NO_DATA,
    NO_DATA,
  ]);
});

test("two dates on different lattices are compared place by place", () => {
  const crop = ([lon]) => (lon < -97.995 ? 0.25 : 0.75);
  const change = changeBetween(
    fieldGrid(squareField, crop, 40),
    fieldGrid(squareField, () => 0.5, 100),
  );
  expect(valueAt(change, [-97.9952, 50.005])).toBe(0.25);
  expect(valueAt(change, [-97.9948, 50.005])).toBe(-0.25);
});
