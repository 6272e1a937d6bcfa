import { INDEX_SCALE } from "@fencerow/core/grid/scales";
import { expect, test } from "@jest/globals";
import { noteGridText } from "../../layers/gridText";
import { createPageLink } from "./pageLink";

const gridOf = (edge) => {
  const grid = {
    width: edge,
    height: edge,
    placing: [7, 1e-4, 0, 47, 0, -1e-4],
    values: new Float32Array(edge * edge),
  };
  noteGridText(grid, "its file");
  return grid;
};

const showing = (...grids) => ({
  units: "metric",
  pins: [],
  layers: grids.map((grid) => ({ grid, scale: INDEX_SCALE })),
});

const openLink = () => {
  const sent = [];
  return {
    link: createPageLink((message) => sent.push(message)),
    taken: () => sent.splice(0),
  };
};

test("a grid crosses to the page once, and only the parts that changed follow", () => {
  const { link, taken } = openLink();
  const [may, june] = [gridOf(2), gridOf(2)];
  link.show(showing(may));
  link.ready({ grid: june, scale: INDEX_SCALE });
  expect(taken().map(({ type }) => type)).toEqual([
    "grid",
    "scene",
    "grid",
    "paint",
  ]);

  link.show(showing(may));
  expect(taken()).toEqual([]);
  link.show(showing(june));
  expect(taken()).toEqual([
    { type: "scene", changes: { layers: [{ gridId: 2, scale: INDEX_SCALE }] } },
  ]);
});

test("hours of live coverage don't fill the page, nor push out the backdrop", () => {
  const { link, taken } = openLink();
  const backdrop = gridOf(500);
  for (let update = 0; update < 40; update++)
    link.show(showing(backdrop, gridOf(500)));

  const held = new Set();
  for (const { type, id } of taken()) {
    if (type === "grid") held.add(id);
    if (type === "forgetGrid") held.delete(id);
  }
  expect(held.size).toBe(12);
  expect(held).toContain(1);
  expect(held).toContain(41);
});
