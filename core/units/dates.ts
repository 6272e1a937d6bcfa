import { knownZoneName } from "./zones";

/** An ISO instant, a Date, or milliseconds since 1970. */
export type Instant = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toMillis = (instant: Instant): number =>
  typeof instant === "string" ? Date.parse(instant) : Number(instant);

interface Zone {
  clock: Intl.DateTimeFormat;
  offsetAtMidnight: Map<number, number>;
}

const zones = new Map<string, Zone>();

const zoneNamed = (timeZone: string): Zone => {
  let zone = zones.get(timeZone);
  if (!zone) {
    const clock = new Intl.DateTimeFormat("en-US", {
      timeZone: knownZoneName(timeZone) ?? timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    zone = { clock, offsetAtMidnight: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
};

// Hermes can't be relied on for "longOffset" zone names, so the offset is read off the zone's clock.
const readOffset = ({ clock }: Zone, millis: number): number => {
  const [month, day, year, hour, minute] = clock
    .format(millis)
    .match(/\d+/g)!
    .map(Number);
  return (
    Date.UTC(year!, month! - 1, day, hour! % 24, minute) -
    Math.floor(millis / MINUTE_MS) * MINUTE_MS
  );
};

const offsetOnDay = (zone: Zone, day: number): number => {
  let offset = zone.offsetAtMidnight.get(day);
  if (offset === undefined) {
    offset = readOffset(zone, day * DAY_MS);
    zone.offsetAtMidnight.set(day, offset);
  }
  return offset;
};

/** Intl is slow on a phone, so it is asked once a day, and each time only on a day when the clocks change. */
const offsetMs = (millis: number, timeZone: string): number => {
  const zone = zoneNamed(timeZone);
  const day = Math.floor(millis / DAY_MS);
  const offset = offsetOnDay(zone, day);
  return offset === offsetOnDay(zone, day + 1)
    ? offset
    : readOffset(zone, millis);
};

/** A Date whose UTC fields read as the zone's clock, which is what a spreadsheet cell holds. */
export const wallClock = (instant: Instant, timeZone: string): Date => {
  const millis = toMillis(instant);
  return new Date(millis + offsetMs(millis, timeZone));
};

/** The calendar date in a zone, like "2026-07-23". */
export const calendarDateIn = (instant: Instant, timeZone: string): string =>
  wallClock(instant, timeZone).toISOString().slice(0, 10);

/** The time of day in a zone, like "14:05". */
export const clockTimeIn = (instant: Instant, timeZone: string): string =>
  wallClock(instant, timeZone).toISOString().slice(11, 16);

/** The ISO instant at which a zone's clock shows this date and time. A repeated time is the first; a skipped one moves on. */
export const instantAt = (
  date: string,
  time: string,
  timeZone: string,
): string => {
  const wall = Date.parse(`${date}T${time}Z`);
  const candidates = [-DAY_MS, DAY_MS].map(
    (shift) => wall - offsetMs(wall + shift, timeZone),
  );
  const exact = candidates.find(
    (millis) => millis + offsetMs(millis, timeZone) === wall,
  );
  return new Date(exact ?? candidates[0]!).toISOString();
};

export const addCalendarDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const calendarDaysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
