import { expect, test } from "vitest";
import { polygon, ring } from "../test/shapes";
import { UNSEEN } from "./bands";
import { fieldFrame } from "./fieldFrame";
import { judgeImage } from "./fieldImage";
import { fillGaps } from "./mosaic";
import { trueColour } from "./trueColour";

const frame = fieldFrame(
  { epsg: 32614, west: 0, north: 0, cellM: 10 },
  polygon(ring(-98, 50, -97.998, 50.002)),
);

const crop = (black: number, veil = 0) => {
  const band = (light: number) =>
    new Uint16Array(frame.window.width * frame.window.height).fill(
      black + veil + light,
    );
  const [blue, green, red, nir] = [band(300), band(600), band(400), band(3600)];
  return { blue, green, red, nir, sceneClass: null, black };
};

test("scenes with different offsets join into one colour", () => {
  const image = crop(0);
  image.red[0] = UNSEEN;
  expect(trueColour(image)[0]).toBeNaN();
  fillGaps(image, crop(1000));
  expect(trueColour(image)).toEqual(trueColour(crop(1000)));
});

test.each([1, 4, 5])(
  "each of %i cells gets the colour that it has alone",
  (length) => {
    const band = (step) =>
      Uint16Array.from({ length }, (_, cell) => cell * step);
    const [red, green, blue] = [band(300), band(500), band(700)];
    const alone = [...red.keys()].map((cell) => {
      const [r, g, b] = [red, green, blue].map((values) =>
        values.subarray(cell, cell + 1),
      );
      return trueColour({ red: r, green: g, blue: b, black: 0 })[0];
    });
    expect([...trueColour({ red, green, blue, black: 0 })]).toEqual(alone);
    expect(new Set(alone).size).toBe(length);
  },
);

test("thin cloud is found against an image with another offset", () => {
  const bands = crop(1000);
  const { index, meanIndex } = judgeImage(frame, "2024-07-01", bands, null);
  const baseline = { date: "2024-07-01", index, bands };
  expect(meanIndex).toBeCloseTo(0.8);
  expect(judgeImage(frame, "2024-07-06", crop(0, 700), baseline).clearPct).toBe(
    0,
  );
});
