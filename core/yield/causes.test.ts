import { describe, expect, test } from "vitest";
import { cut, recordsOf, wordingIn } from "../test/harvests";
import { likelyCauses } from "./causes";
import { causeInWords } from "./causeWords";
import { createLedger } from "./ledger";

const trucks = (count) => Array(count).fill(25);

/** The causes on the first field, each with its words. */
const causesOn = (...harvests) => {
  const records = recordsOf(harvests);
  const ledger = createLedger(records);
  const row = ledger.row(records.seasons[0].id);
  return likelyCauses(
    row,
    records.loadsBySeason.get(row.season.id),
    ledger.rowsOf(2026, row.terms.key),
  ).map((cause) => ({
    ...cause,
    ...causeInWords(cause, row, "weighed", wordingIn("metric")),
  }));
};
const kindsOn = (...harvests) => causesOn(...harvests).map(({ kind }) => kind);

describe("a whole number of loads", () => {
  test("is named when the gap is close to one", () => {
    expect(causesOn({ loads: trucks(20), jobs: [cut(552)] })).toMatchObject([
      {
        heading: "About two loads short",
        text: expect.stringContaining("52.0 t less"),
      },
    ]);
    expect(causesOn({ loads: trucks(10), jobs: [cut(226)] })).toMatchObject([
      { heading: "About one load too many" },
    ]);
  });

  test.each([
    ["the gap is a load and a half", { loads: trucks(20), jobs: [cut(537.5)] }],
    ["the gap is many loads", { loads: trucks(20), jobs: [cut(750)] }],
    ["scale and combine agree well", { loads: trucks(60), jobs: [cut(1525)] }],
    [
      "the trucks may still be on the road",
      { loads: trucks(20), jobs: [cut(550, { status: "in_progress" })] },
    ],
    [
      "the deviation is withheld",
      { loads: trucks(20), jobs: [cut(450)], strays: ["two"] },
    ],
  ])("stays quiet when %s", (_, harvest) =>
    expect(kindsOn(harvest)).toEqual([]),
  );
});

describe("a duplicate load", () => {
  const weights = { t: 25, grossKg: 38_000, tareKg: 13_000 };
  const first = { ...weights, ts: "2026-10-03T10:00:00.000Z" };
  const second = { ...weights, ts: "2026-10-03T10:02:00.000Z" };
  const fieldWith = (pair, machineT = 225) => ({
    loads: [...trucks(8), ...pair],
    jobs: [cut(machineT)],
  });

  test("is found by its weights, and leads to both loads", () => {
    expect(causesOn(fieldWith([second, first]))).toMatchObject([
      { kind: "duplicate", loads: [{ ts: first.ts }, { ts: second.ts }] },
    ]);
  });

  test("is found by its ticket, even on a field graded good", () => {
    const loads = [
      ...trucks(58),
      { t: 25, ticket: "A-17" },
      { t: 25, ticket: "a-17" },
    ];
    expect(causesOn({ loads, jobs: [cut(1475)] })).toMatchObject([
      { text: expect.stringContaining("Ticket a-17 is on two loads") },
    ]);
  });

  test.each([
    ["the combine agrees that both were cut", fieldWith([first, second], 250)],
    ["the scale is behind", fieldWith([first, second], 275)],
    [
      "their tickets differ",
      fieldWith([
        { ...first, ticket: "1" },
        { ...second, ticket: "2" },
      ]),
    ],
    [
      "they are hours apart",
      fieldWith([first, { ...second, ts: "2026-10-03T13:00:00.000Z" }]),
    ],
    ["many loads are written alike", fieldWith([first, second, second], 250)],
  ])("stays quiet when %s", (_, harvest) =>
    expect(kindsOn(harvest)).not.toContain("duplicate"),
  );
});

describe("another field", () => {
  const home = { loads: trucks(20), jobs: [cut(550)] };
  const east = { name: "East", loads: trucks(22), jobs: [cut(503)] };
  const weekLater = {
    startedAt: "2026-10-10T13:00:00.000Z",
    completedAt: "2026-10-11T01:00:00.000Z",
  };

  test("is named when it was cut the same days and is off by the opposite amount", () => {
    const text = expect.stringContaining(
      "Grain from Home may be booked to East",
    );
    expect(causesOn(home, east)).toMatchObject([
      { other: { fieldName: "East" }, text },
    ]);
    expect(causesOn(east, home)).toMatchObject([
      { other: { fieldName: "Home" }, text },
    ]);
  });

  test.each([
    ["it was cut a week later", { ...east, jobs: [cut(503, weekLater)] }],
    ["it grew another crop", { ...east, crop: "Soybeans" }],
    ["it is off by much less", { ...east, jobs: [cut(530)] }],
    ["it is off the same way", { ...east, jobs: [cut(600)] }],
  ])("stays quiet when %s", (_, other) =>
    expect(kindsOn(home, other)).toEqual(["whole_loads"]),
  );
});

describe("the same combine", () => {
  const field = (name, machineT, more) => ({
    name,
    loads: trucks(20),
    jobs: [cut(machineT, more)],
  });
  const pair = [field("A", 537), field("B", 540)];

  test("is named with its factor when it is off alike on three fields", () => {
    expect(causesOn(...pair, field("C", 535))).toMatchObject([
      {
        heading: "Combine 1 may need calibrating",
        text: expect.stringMatching(
          /reads 7.5% high across this field, B and C\. .* ×\s0.931/,
        ),
      },
    ]);
  });

  test.each([
    ["it cut only two", []],
    ["another combine cut the third", [field("C", 535, { machineId: "two" })]],
    ["it is right on the third", [field("C", 501)]],
    [
      "it is right on as many",
      [field("C", 535), field("D", 500), field("E", 502), field("F", 499)],
    ],
  ])("stays quiet when %s", (_, others) =>
    expect(kindsOn(...pair, ...others)).toEqual([]),
  );
});
