import { describe, expect, test } from "vitest";
import {
  alertOf,
  jobOf,
  observationOf,
  scoutedFarm,
  summaryOf,
} from "../test/scouting";
import { cropHistory } from "./cropHistory";
import { filterObservations } from "./filter";

describe("the summary", () => {
  test("numbers entries field by field, worst first and then latest first", () => {
    const { entries } = summaryOf([
      { note: "mild", severity: 2 },
      { note: "earlier", severity: 5, createdAt: "2026-07-01T12:00:00.000Z" },
      { note: "later", severity: 5 },
      { note: "elsewhere", severity: 1, fieldId: "cote" },
    ]);
    expect(entries.map(({ number, note }) => `${number} ${note}`)).toEqual([
      "1 elsewhere",
      "2 later",
      "3 earlier",
      "4 mild",
    ]);
  });

  test("keeps an earlier season's crop and jobs apart from this one's", () => {
    const past = {
      ...scoutedFarm.seasons["mill-2026"],
      year: 2025,
      crop: "Soybeans",
    };
    const { sections } = summaryOf([{ seasonId: "past" }, {}], {
      seasons: { ...scoutedFarm.seasons, past },
    });
    expect(sections).toMatchObject([
      {
        ground: { crop: "Corn" },
        entries: [{ plantedAt: "2026-05-02T15:00:00.000Z" }],
      },
      {
        ground: { crop: "Soybeans" },
        entries: [{ plantedAt: null, applications: [] }],
      },
    ]);
  });

  test("maps the alerts that were answered and the open ones of those days", () => {
    const alerts = [
      alertOf(),
      alertOf({ id: "open", status: "open" }),
      alertOf({ id: "spring", status: "open", imageDate: "2026-05-01" }),
      alertOf({ id: "dismissed", status: "dismissed" }),
      alertOf({ id: "next door", status: "open", fieldId: "west" }),
    ];
    const { sections } = summaryOf([{ alertId: "drop" }], {
      alerts: Object.fromEntries(alerts.map((alert) => [alert.id, alert])),
    });
    expect(sections[0].alerts.map(({ id }) => id)).toEqual(["drop", "open"]);
  });

  test("is null when nothing was chosen", () => {
    expect(summaryOf([])).toBeNull();
  });
});

test("crop history has the last planting and the three products before the visit, at the measured rate", () => {
  const on = (day) => `2026-06-${day}T12:00:00.000Z`;
  const history = cropHistory(
    [
      jobOf("planting", on("01")),
      jobOf("planting", on("10")),
      jobOf("spraying", on("02"), { product: "fourth latest" }),
      jobOf("fertilizer", on("11")),
      jobOf("spraying", on("12"), { targetRate: 2, rateUnit: "L/ha" }),
      jobOf("spraying", on("13"), {
        targetRate: 100,
        rateUnit: "L/ha",
        meanRate: 94,
        meanRateUnit: "L/ha",
      }),
      jobOf("maintenance", on("14")),
      jobOf("spraying", on("16"), { product: "after the visit" }),
      jobOf("spraying", null, { product: "only planned" }),
    ],
    on("15"),
  );
  expect(history.plantedAt).toBe(on("10"));
  expect(history.applications.map(({ at, rate }) => [at, rate?.value])).toEqual(
    [
      [on("13"), 94],
      [on("12"), 2],
      [on("11"), undefined],
    ],
  );
});

describe("the filter", () => {
  const notesLeft = (observations, filter) =>
    filterObservations(
      observations.map(observationOf),
      filter,
      "America/Winnipeg",
    ).map(({ note }) => note);

  test("takes whole days in the farm's zone", () => {
    const observations = [
      { note: "the night before", createdAt: "2026-07-23T04:59:59.999Z" },
      { note: "midnight", createdAt: "2026-07-23T05:00:00.000Z" },
      { note: "late evening", createdAt: "2026-07-24T04:59:59.999Z" },
      { note: "the next day", createdAt: "2026-07-24T05:00:00.000Z" },
    ];
    expect(
      notesLeft(observations, { from: "2026-07-23", to: "2026-07-23" }),
    ).toEqual(["midnight", "late evening"]);
  });

  test.each([
    [{ fieldId: "west" }, { fieldId: "west" }],
    [{ alertId: "drop" }, { alertId: "drop" }],
    [{ authorId: "manager" }, { authorId: "manager" }],
    [{ category: "water" }, { category: "water" }],
    [{ minSeverity: 5 }, { severity: 5 }],
  ])("%o keeps only what matches", (filter, values) => {
    expect(notesLeft([{}, { ...values, note: "wanted" }], filter)).toEqual([
      "wanted",
    ]);
  });
});
