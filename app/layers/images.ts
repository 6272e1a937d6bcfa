import type { FieldImage } from "@fencerow/core/api/layers";
import { calendarDaysBetween } from "@fencerow/core/units/dates";
import { least } from "d3-array";

const clearOf = (images: readonly FieldImage[]): FieldImage[] =>
  images.filter(({ cloudy }) => !cloudy);

export const latestClearImage = (
  images: readonly FieldImage[],
): FieldImage | undefined => clearOf(images).at(-1);

export const clearImageBefore = (
  images: readonly FieldImage[],
  date: string,
): FieldImage | undefined =>
  latestClearImage(images.filter((image) => image.date < date));

export const nearestClearImage = (
  images: readonly FieldImage[],
  date: string,
): FieldImage | undefined =>
  least(clearOf(images), (image) =>
    Math.abs(calendarDaysBetween(image.date, date)),
  );
