import { encodeGrid } from "@fencerow/core/grid/gridFile";
import { expect, jest, test } from "@jest/globals";
import { keptLayer } from "./keptLayer";
import { oneTapFrom } from "./picks";

const images = ["2026-06-01", "2026-06-11", "2026-06-21"].map((date) => ({
  date,
  cloudy: false,
  indexPath: `index ${date}`,
  colourPath: `colour ${date}`,
}));
const KEPT = { "index 2026-06-01": 0.75, "index 2026-06-11": 0.5 };

test("the layers one tap away are made from kept grids alone", async () => {
  const read = jest.fn(async (path) =>
    encodeGrid({
      width: 1,
      height: 1,
      placing: [7, 1e-4, 0, 47, 0, -1e-4],
      values: Float32Array.of(KEPT[path]),
    }),
  );
  const services = {
    grids: {
      read,
      readBase64: async () => "",
      has: async (path) => path in KEPT,
    },
  };
  const sources = {
    images,
    seasons: [],
    coverageJobs: [],
    rateJobs: [],
    yieldSeasons: [],
  };

  const made = [];
  for (const picks of oneTapFrom(
    { kind: "index", date: "2026-06-11" },
    sources,
  )) {
    const { kind, image, grid } = await keptLayer(services, {}, picks, {});
    made.push([kind, image?.date, grid?.values[0]]);
  }

  expect(made).toEqual([
    ["index", "2026-06-01", 0.75],
    ["index", "2026-06-21", undefined],
    ["satellite", "2026-06-11", undefined],
    ["change", "2026-06-11", -0.25],
    ["coverage", undefined, undefined],
  ]);
  expect(read.mock.calls.flat()).toEqual(Object.keys(KEPT));
});
