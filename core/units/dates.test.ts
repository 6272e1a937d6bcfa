import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { createDateFormat } from "./dateFormat";
import { calendarDateIn, clockTimeIn, instantAt } from "./dates";

const ZONES = [
  "Europe/Kyiv",
  "America/Vancouver",
  "Pacific/Auckland",
  "America/St_Johns",
  "Australia/Lord_Howe",
  "UTC",
];

test.each(ZONES)("a job for 12 March is on 12 March in %s", (zone) => {
  expect(createDateFormat(zone, "en-GB").day("2026-03-12")).toBe("12 Mar");
});

test("a phone that knows only a zone's old name keeps the farm's time", () => {
  const { DateTimeFormat } = Intl;
  const oldPhone = vi
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation(function (locale, options) {
      if (options?.timeZone === "Asia/Kolkata")
        throw new RangeError("Unknown zone.");
      return new DateTimeFormat(locale, options);
    });
  onTestFinished(() => oldPhone.mockRestore());
  expect(clockTimeIn("2026-01-01T03:05:00Z", "Asia/Kolkata")).toBe("08:35");
});

test("an instant shows in the farm's zone", () => {
  const instant = "2026-01-01T03:05:00Z";
  expect(createDateFormat("America/Chicago", "en-US").dateTime(instant)).toBe(
    "Dec 31, 2025, 9:05 PM",
  );
  expect(createDateFormat("Pacific/Auckland", "en-GB").dayTime(instant)).toBe(
    "1 Jan, 16:05",
  );
});

test("the clock agrees with Intl through a year's changes of offset", () => {
  const instants = fc.integer({
    min: Date.UTC(2026, 0),
    max: Date.UTC(2027, 0),
  });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, (timeZone, millis) => {
      expect(
        `${calendarDateIn(millis, timeZone)} ${clockTimeIn(millis, timeZone)}`,
      ).toBe(
        new Date(millis).toLocaleString("sv-SE", { timeZone }).slice(0, 16),
      );
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test.each([
  ["2026-07-23", "00:00", "2026-07-23T05:00:00.000Z"],
  ["2026-03-08", "02:30", "2026-03-08T08:30:00.000Z"],
  ["2026-03-08", "12:00", "2026-03-08T17:00:00.000Z"],
  ["2026-11-01", "01:30", "2026-11-01T06:30:00.000Z"],
])("%s at %s in Chicago is %s", (date, time, instant) => {
  expect(instantAt(date, time, "America/Chicago")).toBe(instant);
});

test("ages and near days are in words", () => {
  const format = createDateFormat("America/Chicago", "en-GB");
  const now = Date.parse("2026-07-23T03:00:00Z");
  expect(
    [-5, 0.5, 31, 180, 4400].map((minutes) =>
      format.age(now - minutes * 60_000, now),
    ),
  ).toEqual(["just now", "just now", "31 min ago", "3 h ago", "3 days ago"]);
  expect(
    ["2026-07-22", "2026-07-23", "2026-05-01", "2025-05-01"].map((date) =>
      format.relativeDay(date, now),
    ),
  ).toEqual(["Today", "Tomorrow", "1 May", "1 May 2025"]);
});
