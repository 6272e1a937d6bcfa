import { expect, test } from "vitest";
import { seasonCurve } from "./seasonCurve";

const image = (date, cloudy = false) => ({ date, cloudy, meanIndex: 0.5 });
const dates = (points) => points.map(({ date }) => date);

test("last season lies over this one by the calendar, without cloudy images", () => {
  const { current, previous } = seasonCurve(
    [image("2025-06-01"), image("2026-05-20", true), image("2026-06-01")],
    { year: 2026 },
  );
  expect(dates(current)).toEqual(["2026-06-01"]);
  expect(previous).toEqual([{ ...current[0], date: "2025-06-01" }]);
});

test("winter wheat's season starts in the autumn before its year", () => {
  const { current, previous } = seasonCurve(
    [image("2025-06-01"), image("2025-11-01"), image("2026-06-01")],
    { year: 2026, planted: "2025-10-05" },
  );
  expect(dates(current)).toEqual(["2025-11-01", "2026-06-01"]);
  expect(dates(previous)).toEqual(["2025-06-01"]);
});

test("a southern summer crop with no planting job runs on past New Year", () => {
  const { current } = seasonCurve([image("2026-11-01"), image("2027-02-10")], {
    year: 2026,
  });
  expect(dates(current)).toEqual(["2026-11-01", "2027-02-10"]);
});

test("last season's crop is shown whole when it was planted earlier in the year", () => {
  const { current, previous } = seasonCurve(
    [image("2025-06-01"), image("2026-12-01")],
    { year: 2026, planted: "2026-10-20", plantedYearBefore: "2025-05-10" },
  );
  expect(dates(current)).toEqual(["2026-12-01"]);
  expect(dates(previous)).toEqual(["2025-06-01"]);
});

test("last year's bare months after today are left off, and its growing ones kept", () => {
  const bare = (date) => ({ ...image(date), meanIndex: 0.15 });
  const { previous } = seasonCurve(
    [
      image("2025-08-01"),
      bare("2025-08-20"),
      bare("2025-11-01"),
      image("2026-05-01"),
    ],
    { year: 2026 },
  );
  expect(dates(previous)).toEqual(["2025-08-01", "2025-08-20"]);
});
