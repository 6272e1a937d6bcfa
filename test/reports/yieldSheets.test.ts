import {
  sheetsToXlsx,
  sheetToCsv,
} from "@fencerow/app/reports/yield/sheetFiles";
import {
  cropsSheet,
  loadsSheet,
  yieldSheet,
} from "@fencerow/app/reports/yield/sheets";
import { cut, recordsOf, wordingIn } from "@fencerow/core/test/harvests";
import { createLedger } from "@fencerow/core/yield/ledger";
import { yieldTable } from "@fencerow/core/yield/table";
import { expect, test } from "vitest";
import { readCsv, readWorkbook } from "../support/readSheets";

const NAME = '=Côte "Nord", <east>';

const records = recordsOf([
  {
    name: NAME,
    loads: [
      { t: 60, moisturePct: 20, ticket: "007", ts: "2026-10-04T02:30:00.000Z" },
      40,
    ],
    jobs: [cut(104)],
  },
  { name: "Pulse", crop: "Lentils", areaHa: 5, loads: [10] },
]);
const loads = [...records.loadsBySeason.values()].flat();

const sheetsIn = (units, basis) => {
  const sources = {
    ...wordingIn(units),
    binName: () => "Bin 1",
    waitingIds: new Set([loads[0].id]),
  };
  const tables = yieldTable(createLedger(records), 2026, basis);
  return [
    yieldSheet(tables, sources),
    loadsSheet(tables, loads, sources),
    cropsSheet(tables, sources),
  ];
};

test("a workbook holds numbers as numbers, dates on the farm's clock, and typed text as text", async () => {
  const { Yield, Loads, Crops } = await readWorkbook(
    await sheetsToXlsx(sheetsIn("metric", "weighed")),
  );
  expect(Yield).toMatchObject([
    {
      Field: NAME,
      Basis: "As weighed",
      "Weighed yield (t/ha)": 10,
      "Machine yield (t/ha)": 10.4,
      "Deviation (%)": -3.8,
      Grade: "Check",
    },
    { Field: "Pulse", "Deviation (%)": null, State: "No machine data" },
  ]);
  expect(Loads).toHaveLength(3);
  expect(Loads.at(-1)).toMatchObject({
    Ticket: "007",
    "Net (kg)": 60_000,
    "Moisture (%)": 20,
    Note: "Waiting to send",
  });
  expect(Loads.at(-1)["Weighed (Winnipeg time)"].getTime()).toBeCloseTo(
    Date.parse("2026-10-03T21:30:00Z"),
    -1,
  );
  expect(Crops).toMatchObject([
    { Crop: "Corn", "Total (t)": 100 },
    { Crop: "Lentils", "Total (t)": 10 },
  ]);
});

test("bushels and pounds never share a column, and each row names its basis", async () => {
  const { Yield } = await readWorkbook(
    await sheetsToXlsx(sheetsIn("imperial", "standard")),
  );
  expect(Yield).toMatchObject([
    {
      Basis: "At 15.5% moisture",
      "Weighed yield (bu/ac)": 150.8,
      "Weighed yield (lb/ac)": null,
      "Deviation (%)": -3.8,
      "Loads at the mean moisture": 1,
    },
    {
      Basis: "As weighed",
      "Weighed yield (bu/ac)": null,
      "Weighed yield (lb/ac)": 1784,
    },
  ]);
});

test("a CSV keeps a negative deviation a number, and a name from running as a formula", () => {
  const [yields, weighings] = sheetsIn("metric", "weighed").map((sheet) =>
    readCsv(sheetToCsv(sheet)),
  );
  expect(yields[0]).toMatchObject({
    Field: `'${NAME}`,
    "Deviation (%)": "-3.8",
  });
  expect(weighings.at(-1)).toMatchObject({
    "Weighed (Winnipeg time)": "2026-10-03 21:30",
    "Net (kg)": "60000",
  });
});
