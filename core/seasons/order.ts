import type { Season } from "../records/field";

type Dated = Pick<Season, "year" | "cropNumber">;

export const latestSeasonFirst = (a: Dated, b: Dated): number =>
  b.year - a.year || b.cropNumber - a.cropNumber;
