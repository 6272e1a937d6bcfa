import type { Refusal } from "../api/envelopes";
import { fieldRefusal } from "../api/invalid";
import { areaHa } from "../geometry/measure";
import type { Polygon } from "../geometry/shapes";
import type { Field, FieldInput, Season } from "../records/field";
import { cropKey } from "../units/crops";
import { latestSeasonFirst } from "./order";
import { seasonIdOf } from "./seasonId";

/** A field as it stands before an edit. A new one has no `seasonId`. */
export interface FieldHistory {
  field: Pick<Field, "id" | "farmId"> & { seasonId?: string };
  /** Other fields' seasons may be among them. */
  seasons: readonly Season[];
  hasLoads: (seasonId: string) => boolean;
}

export const sameBoundary = (a: Polygon, b: Polygon): boolean =>
  JSON.stringify(a.coordinates) === JSON.stringify(b.coordinates);

const lastSeasonOfYear = (
  { field, seasons }: FieldHistory,
  year: number,
): Season | undefined =>
  seasons
    .filter((season) => season.fieldId === field.id && season.year === year)
    .sort(latestSeasonFirst)[0];

/** Asks "correction or second crop?" when the crop of a season with loads changes. */
export const cropChangeRefusal = (
  input: FieldInput,
  history: FieldHistory,
): Refusal | null => {
  const season = lastSeasonOfYear(history, input.seasonYear);
  if (
    !season ||
    input.cropChange ||
    cropKey(season.crop) === cropKey(input.crop) ||
    !history.hasLoads(season.id)
  ) {
    return null;
  }
  return fieldRefusal(
    "crop_change",
    "cropChange",
    `This field has ${season.crop} loads for ${season.year}. Is ${input.crop} a correction or a second crop?`,
  );
};

export const newSeason = (
  field: { id: string; farmId: string },
  planting: Pick<Season, "year" | "cropNumber" | "crop" | "boundary">,
): Season => ({
  id: seasonIdOf(field.id, planting.year, planting.cropNumber),
  farmId: field.farmId,
  fieldId: field.id,
  ...planting,
  areaHa: areaHa(planting.boundary),
});

/** The field's current season once `input` is saved: a new one, or a stored one corrected. */
export const seasonAfterEdit = (
  input: FieldInput,
  history: FieldHistory,
): Season => {
  const { field, seasons, hasLoads } = history;
  const season = (cropNumber: number, boundary: Polygon): Season =>
    newSeason(field, {
      year: input.seasonYear,
      cropNumber,
      crop: input.crop,
      boundary,
    });

  const stored = lastSeasonOfYear(history, input.seasonYear);
  if (!stored) return season(1, input.boundary);
  if (
    input.cropChange === "second_crop" &&
    cropKey(stored.crop) !== cropKey(input.crop)
  ) {
    return season(stored.cropNumber + 1, input.boundary);
  }

  // Going back to a harvested year must not carry a later year's boundary into its yield.
  const current = seasons.find(({ id }) => id === field.seasonId);
  const redrawn = !current || !sameBoundary(current.boundary, input.boundary);
  return season(
    stored.cropNumber,
    !redrawn && hasLoads(stored.id) ? stored.boundary : input.boundary,
  );
};
