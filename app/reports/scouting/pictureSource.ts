import type { FieldImagery } from "@fencerow/core/api/layers";
import type { Grid } from "@fencerow/core/grid/grid";
import { calendarDaysBetween } from "@fencerow/core/units/dates";
import type { Images } from "../../device/pictures";

/** Where a report gets its pictures. Null means that this one is not to be had now. */
export interface PictureSource {
  imagery: (fieldId: string) => Promise<FieldImagery | null>;
  grid: (path: string) => Promise<Grid | null>;
  photoUri: (key: string) => Promise<string | null>;
  shrinkPhoto: Images["shrinkToBase64"];
}

export interface DatedImage {
  date: string;
  index: Grid;
  colour: Grid | null;
  credit: string | null;
}

/** Beyond this, an image shows another stage of the crop, or another crop. */
const NEAR_ENOUGH_DAYS = 60;

/** The clear image nearest to a date, among those that can be had now. */
export const loadNearestImage = async (
  source: PictureSource,
  fieldId: string,
  date: string,
  withinDays = NEAR_ENOUGH_DAYS,
): Promise<DatedImage | null> => {
  const imagery = await source.imagery(fieldId);
  if (!imagery) return null;
  const daysOff = (image: { date: string }): number =>
    Math.abs(calendarDaysBetween(date, image.date));
  const candidates = imagery.images
    .filter((image) => !image.cloudy && daysOff(image) <= withinDays)
    .sort((a, b) => daysOff(a) - daysOff(b));
  for (const image of candidates) {
    const index = await source.grid(image.indexPath);
    if (!index) continue;
    const colour = await source.grid(image.colourPath);
    return { date: image.date, index, colour, credit: imagery.credit };
  }
  return null;
};
