import { rawTimeZones } from "@vvo/tzdb";

const isKnown = (timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
};

/** A phone may know only one of a zone's names: Asia/Calcutta but not Asia/Kolkata, Europe/Kiev but not Europe/Kyiv. */
export const knownZoneName = (timeZone: string): string | undefined =>
  isKnown(timeZone)
    ? timeZone
    : rawTimeZones
        .find(({ group }) => group.includes(timeZone))
        ?.group.find(isKnown);
