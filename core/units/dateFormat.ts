import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { minutesToHours } from "date-fns/minutesToHours";
import {
  calendarDateIn,
  calendarDaysBetween,
  clockTimeIn,
  type Instant,
} from "./dates";

/** Each takes an instant, shown in the farm's zone, or a calendar date, which is the same day everywhere. */
export interface DateFormat {
  /** "2026-07-23", to compare, group and name files. */
  calendarDate: (when: Instant) => string;
  /** 23 Jul 2026 */
  date: (when: Instant) => string;
  /** 23 Jul */
  day: (when: Instant) => string;
  /** Thu */
  weekday: (when: Instant) => string;
  /** Jul */
  month: (when: Instant) => string;
  /** Today, Tomorrow, Yesterday, 23 Jul, or with its year when that is not this one. */
  relativeDay: (when: Instant, now: Instant) => string;
  /** 3 Oct – 5 Oct 2026 */
  dateRange: (from: Instant, to: Instant) => string;
  /** 14:05 */
  time: (instant: Instant) => string;
  /** 23 Jul, 14:05 */
  dayTime: (instant: Instant) => string;
  /** 23 Jul 2026, 14:05 */
  dateTime: (instant: Instant) => string;
  /** just now, 5 min ago, 3 h ago, 2 days ago */
  age: (instant: Instant, now: Instant) => string;
  /** 2 h 5 min */
  duration: (hours: number) => string;
}

/** Formats each distinct day or minute once, since Intl is slow on a phone. */
const remembered = (
  locale: string,
  options: Intl.DateTimeFormatOptions,
): ((iso: string) => string) => {
  const texts = new Map<string, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (iso) => {
    let text = texts.get(iso);
    if (text === undefined) {
      format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone: "UTC",
      });
      text = format.format(Date.parse(iso)).replace(/\s/g, " ");
      texts.set(iso, text);
    }
    return text;
  };
};

const NEAR_DAYS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

const age: DateFormat["age"] = (instant, now) => {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  const hours = minutesToHours(minutes);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
};

const duration: DateFormat["duration"] = (hours) => {
  const minutes = Math.round(hours * 60);
  if (minutes < 60) return `${minutes} min`;
  return `${minutesToHours(minutes)} h${minutes % 60 ? ` ${minutes % 60} min` : ""}`;
};

export const createDateFormat = (
  timeZone: string,
  locale: string,
): DateFormat => {
  const calendarDate = (when: Instant): string =>
    typeof when === "string" && when.length === 10
      ? when
      : calendarDateIn(when, timeZone);
  const byDay = (options: Intl.DateTimeFormatOptions): DateFormat["day"] => {
    const format = remembered(locale, options);
    return (when) => format(calendarDate(when));
  };
  const date = byDay({ day: "numeric", month: "short", year: "numeric" });
  const day = byDay({ day: "numeric", month: "short" });
  const clock = remembered(locale, { hour: "numeric", minute: "2-digit" });
  const time = (instant: Instant): string =>
    clock(`2000-01-01T${clockTimeIn(instant, timeZone)}:00Z`);
  const dayBeside = (when: Instant, other: Instant): string =>
    calendarDate(when).slice(0, 4) === calendarDate(other).slice(0, 4)
      ? day(when)
      : date(when);

  return {
    calendarDate,
    date,
    day,
    weekday: byDay({ weekday: "short" }),
    month: byDay({ month: "short" }),
    relativeDay: (when, now) =>
      NEAR_DAYS[calendarDaysBetween(calendarDate(now), calendarDate(when))] ??
      dayBeside(when, now),
    dateRange: (from, to) =>
      calendarDate(from) === calendarDate(to)
        ? date(to)
        : `${dayBeside(from, to)} – ${date(to)}`,
    time,
    dayTime: (instant) => `${day(instant)}, ${time(instant)}`,
    dateTime: (instant) => `${date(instant)}, ${time(instant)}`,
    age,
    duration,
  };
};
