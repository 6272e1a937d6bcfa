import { expect, test } from "vitest";
import { cut, ledgerOf, recordsOf } from "../test/harvests";
import { benchmarksOf } from "./benchmarks";
import { calibrations } from "./calibration";
import { createLedger } from "./ledger";
import { sortLines } from "./sorting";
import { yieldTable } from "./table";

const earlier = [
  { name: "Field 2", year: 2024, loads: [80] },
  { name: "Field 2", year: 2025, crop: "Soybeans", loads: [30] },
];
const thisYear = [
  {
    name: "Field 10",
    crop: "Maize",
    areaHa: 30,
    loads: [{ t: 240, moisturePct: 20 }],
    jobs: [cut(250)],
  },
  { name: "Field 2", crop: "corn ", loads: [120], jobs: [cut(125)] },
  {
    name: "Étang",
    loads: [20],
    jobs: [cut(19, { status: "paused", coveredHa: 2 })],
  },
  { name: "West" },
  { name: "Beans", crop: "Soybeans", loads: [33], jobs: [cut(30)] },
];
const ledger = ledgerOf([...earlier, ...thisYear]);

test("a crop's average is mass over area of its finished fields, against its own last season", () => {
  const [corn, soybeans, ...others] = yieldTable(ledger, 2026, "weighed");
  expect(others).toEqual([]);
  expect(corn).toMatchObject({
    crop: "Corn",
    averageTPerHa: 9,
    averagedCount: 2,
    totalT: 380,
    change: { year: 2024, pct: 12.5 },
  });
  expect(soybeans).toMatchObject({
    totalT: 33,
    change: { year: 2025, pct: expect.closeTo(10) },
  });
});

test("standard figures leave out fields with no moisture, and count them", () => {
  const [corn] = yieldTable(ledger, 2026, "standard");
  expect(corn).toMatchObject({
    averageTPerHa: expect.closeTo(7.574, 3),
    leftOutCount: 2,
    change: null,
  });
});

test("moving a field to its next season, with a new crop and boundary, leaves the earlier ones as they were", () => {
  const moved = ledgerOf([
    ...earlier,
    ...thisYear,
    { name: "Field 2", year: 2027, crop: "Wheat", areaHa: 14 },
  ]);
  for (const year of [2024, 2025, 2026])
    expect(yieldTable(moved, year, "weighed")).toEqual(
      yieldTable(ledger, year, "weighed"),
    );
  expect(moved).toMatchObject({
    years: [2027, 2026, 2025, 2024],
    latestYear: 2026,
  });
});

test("a change to one field's job works out that row again, and no other", () => {
  const records = recordsOf(thisYear);
  const before = createLedger(records).rowsOf(2026);
  const jobs = records.jobs.with(0, { ...records.jobs[0], machineT: 240 });
  const after = createLedger({ ...records, jobs }).rowsOf(2026);
  expect(after.filter((row) => !before.includes(row))).toMatchObject([
    { fieldName: "Field 10", deviationPct: 0 },
  ]);
  const [drier] = createLedger({
    ...records,
    jobs,
    standardMoisture: { corn: 20 },
  }).rowsOf(2026);
  expect(drier.weighing.dryT).toBe(240);
});

test("a deleted field stays only where it was harvested", () => {
  const deletedAt = "2026-12-01T00:00:00.000Z";
  const rows = ledgerOf([
    { name: "Sold", loads: [90], deletedAt },
    { name: "Mistake", deletedAt },
  ]).rowsOf(2026);
  expect(rows.map((row) => row.fieldName)).toEqual(["Sold"]);
});

test("a season that is only partly here is neither totalled nor compared with", () => {
  const partial = ledgerOf([...earlier, ...thisYear], {
    partialSeasonIds: new Set(["Field 2 2024"]),
  });
  expect(yieldTable(partial, 2024, "weighed")).toBeNull();
  expect(partial.row("Field 2 2024")).toBeNull();
  expect(yieldTable(partial, 2026, "weighed")[0].change).toBeNull();
  expect(
    benchmarksOf(partial, partial.row("Field 2 2026"), "weighed").earlier,
  ).toEqual([]);
});

test.each([
  ["field", false, "Étang, Field 2, Field 10, West"],
  ["weighed", true, "Field 2, Field 10, Étang, West"],
  ["machine", false, "Étang, Field 10, Field 2, West"],
  ["deviation", false, "Field 2, Field 10, Étang, West"],
])("sorting by %s keeps blanks last", (column, descending, names) => {
  const [corn] = yieldTable(ledger, 2026, "weighed");
  expect(
    sortLines(corn.lines, { column, descending })
      .map(({ row }) => row.fieldName)
      .join(", "),
  ).toBe(names);
});

test("a field is ranked within its crop, beside its own earlier harvests of that crop", () => {
  expect(
    benchmarksOf(ledger, ledger.row("Field 2 2026"), "weighed"),
  ).toMatchObject({
    rank: { place: 1, of: 2 },
    farmTPerHa: 9,
    earlier: [{ season: { year: 2024 }, tPerHa: 8 }],
  });
  expect(
    benchmarksOf(ledger, ledger.row("Étang 2026"), "weighed").rank,
  ).toBeNull();
});

test("a combine is calibrated by crop, from the finished fields that it cut alone", () => {
  const shared = {
    name: "Shared",
    loads: [200],
    jobs: [cut(50), cut(50, { machineId: "two" })],
  };
  expect(
    calibrations(ledgerOf([...thisYear, shared]).rowsOf(2026)),
  ).toMatchObject([
    {
      machineId: "one",
      crop: "Corn",
      factor: 0.96,
      rows: { length: 2 },
      consistent: true,
    },
    { machineId: "one", crop: "Soybeans", factor: 1.1 },
  ]);
});

test("a factor from fields that disagree is marked", () => {
  const rows = ledgerOf([
    { name: "A", loads: [100], jobs: [cut(100)] },
    { name: "B", loads: [88], jobs: [cut(100)] },
  ]).rowsOf(2026);
  expect(calibrations(rows)).toMatchObject([
    { factor: 0.94, rangePct: [-12, 0], consistent: false },
  ]);
});
