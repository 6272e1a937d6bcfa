import { extent, range } from "d3-array";
import { expect, test } from "vitest";
import { valueAt } from "../grid/grid";
import { squareField } from "../test/shapes";
import { asTrack, drive, place, START_MS } from "../test/tracks";
import { groundOf } from "./ground";
import { readingsIn } from "./rateLayer";
import { swathsOf } from "./swaths";
import { yieldLayers } from "./yieldLayers";

const ground = groundOf(squareField);
const work = {
  ground,
  activity: "harvesting",
  times: [{ fromMs: 0, toMs: Infinity }],
  widthM: 10,
  rateUnit: null,
};
const readingsOf = (samples) =>
  readingsIn(swathsOf(asTrack(samples), work), "t/ha", "Corn");

const faultyHarvest = () => {
  const passes = range(8).map((pass) =>
    drive({
      from: [pass * 10, 0],
      metres: 300,
      startMs: START_MS + pass * 600_000,
    }),
  );
  for (const pass of passes) pass[1].appliedRate = 3;
  passes[1][10].appliedRate = 0;
  Object.assign(passes[2][15], { speedKph: 1, appliedRate: 60 });
  passes[4][20].appliedRate = 35;
  const recut = drive({
    from: [60, 50],
    startMs: START_MS + 9 * 600_000,
    appliedRate: 0.4,
  });
  return readingsOf([...passes.flat(), ...recut]);
};

test("each filter says how many readings it took", () => {
  expect(yieldLayers(ground, faultyHarvest())).toMatchObject({
    readings: 250,
    removed: {
      zero: 1,
      slow: 1,
      speedChange: 1,
      passEnd: 27,
      recut: 7,
      outlier: 1,
    },
  });
});

test("removed spots take their neighbours' yield, and the raw map keeps them", () => {
  const readings = faultyHarvest();
  const { raw, cleaned } = yieldLayers(ground, readings);
  expect(valueAt(raw, place(40, 195))).toBe(35);
  expect(valueAt(cleaned, place(40, 195))).toBeCloseTo(10, 3);
  expect(extent(cleaned.values)).toEqual([
    expect.closeTo(10, 3),
    expect.closeTo(10, 3),
  ]);
  expect(readings).toEqual(faultyHarvest());
});

test("standing crop gets no yield", () => {
  expect(
    valueAt(yieldLayers(ground, faultyHarvest()).cleaned, place(85, 150)),
  ).toBeNaN();
});

test("a map with nothing left after cleaning has only its raw grid", () => {
  const { raw, cleaned } = yieldLayers(
    ground,
    readingsOf(drive({ appliedRate: 0 })),
  );
  expect(valueAt(raw, place(0, 50))).toBe(0);
  expect(cleaned).toBeNull();
});
