import { expect, test } from "vitest";
import { pondField, squareField } from "../test/shapes";
import { cropChangeRefusal, seasonAfterEdit } from "./seasonChange";
import { seasonIdOf } from "./seasonId";

const field = { id: "e236ea37-60a4-4de5-a89e-ee573c72e091", farmId: "farm" };
const corn = {
  name: "North",
  crop: "Corn",
  seasonYear: 2026,
  boundary: squareField,
};
const first = seasonAfterEdit(corn, {
  field,
  seasons: [],
  hasLoads: () => false,
});
const history = (seasons, harvested = true) => ({
  field: { ...field, seasonId: seasons.at(-1).id },
  seasons,
  hasLoads: () => harvested,
});

test("a season's id depends only on its field, year and crop number", () => {
  expect(first.id).toBe("908f82a6-6c82-51c5-9369-3d8e8a6209a2");
  expect(
    new Set([
      first.id,
      seasonIdOf(field.id, 2026, 2),
      seasonIdOf(field.id, 2027),
    ]).size,
  ).toBe(3);
});

test("a new boundary corrects the current season", () => {
  expect(
    seasonAfterEdit({ ...corn, boundary: pondField }, history([first])),
  ).toMatchObject({
    id: first.id,
    areaHa: expect.closeTo(76.549, 3),
  });
});

test("a new crop is asked about only when the season has loads", () => {
  const oats = { ...corn, crop: "Oats" };
  expect(cropChangeRefusal(oats, history([first]))?.code).toBe("crop_change");
  expect(cropChangeRefusal(oats, history([first], false))).toBeNull();
  expect(
    cropChangeRefusal({ ...oats, seasonYear: 2027 }, history([first])),
  ).toBeNull();
  expect(
    cropChangeRefusal({ ...corn, crop: "maize" }, history([first])),
  ).toBeNull();
});

test("a correction keeps the season, and a second crop opens one, once", () => {
  const edit = (cropChange, seasons) =>
    seasonAfterEdit({ ...corn, crop: "Oats", cropChange }, history(seasons));
  expect(edit("correction", [first])).toEqual({ ...first, crop: "Oats" });
  const second = edit("second_crop", [first]);
  expect(second).toMatchObject({
    id: seasonIdOf(field.id, 2026, 2),
    cropNumber: 2,
  });
  expect(edit("second_crop", [first, second])).toEqual(second);
});

test("going back to a harvested year keeps that year's boundary", () => {
  const next = seasonAfterEdit(
    { ...corn, seasonYear: 2027, boundary: pondField },
    history([first]),
  );
  expect(
    seasonAfterEdit({ ...corn, boundary: pondField }, history([first, next])),
  ).toEqual(first);
});
