import { v5 } from "uuid";

/** The same on every phone and on the server, so a season opened with no signal can take loads at once. */
export const seasonIdOf = (
  fieldId: string,
  year: number,
  cropNumber = 1,
): string => v5(`${year}/${cropNumber}`, fieldId);
