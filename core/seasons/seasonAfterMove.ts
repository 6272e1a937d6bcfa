import { greatest } from "d3-array";
import type { Season } from "../records/field";
import { cropKey } from "../units/crops";

type Cropping = Pick<Season, "id" | "fieldId" | "year" | "cropNumber" | "crop">;

/** A record moved to another field stays in its year, and with its crop where that field grew two. */
export const seasonAfterMove = (
  left: Cropping | undefined,
  field: { id: string; seasonId: string },
  seasons: readonly Cropping[],
): string =>
  greatest(
    seasons.filter(
      ({ fieldId, year }) => fieldId === field.id && year === left?.year,
    ),
    ({ crop, cropNumber }) =>
      cropKey(crop) === cropKey(left!.crop) ? Infinity : cropNumber,
  )?.id ?? field.seasonId;
