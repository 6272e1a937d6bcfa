import { expect, test } from "vitest";
import { cut, rowOf, wordingIn } from "../test/harvests";
import { workingsOf } from "./workings";

const row = rowOf({
  loads: [{ t: 60, moisturePct: 20 }, 40],
  jobs: [
    cut(64, { coveredHa: 6, seasonCutHa: 9.5, workedHours: 2 }),
    cut(40, {
      machineId: "two",
      coveredHa: 4,
      seasonCutHa: 9.5,
      workedHours: 1.6,
    }),
  ],
});

const written = (basis, units) =>
  workingsOf(row, basis, wordingIn(units)).flatMap(({ heading, lines }) => [
    heading,
    ...lines.map(
      ({ label, value, note }) =>
        `${label}: ${value}${note ? ` (${note})` : ""}`,
    ),
  ]);

test("a field's sum can be followed from its loads to its deviation", () => {
  expect(written("weighed", "metric")).toEqual([
    "Scale",
    "2 loads, net: 100.0 t (100,000 kg)",
    "÷ Field area: 10.00 ha",
    "Yield as weighed: 10.00 t/ha",
    "Moisture",
    "Mean moisture: 20.0% (1 load had none, and took this mean)",
    "Shrink to 15.5%: −5.3 t (5.3%, taken load by load)",
    "Grain at 15.5%: 94.7 t",
    "Yield at 15.5%: 9.47 t/ha",
    "Cut area, as weighed",
    "Under the tracks: 9.50 ha (95% of the field)",
    "Yield on the cut area: 10.53 t/ha",
    "Combines, as weighed",
    "Combine 1: 64.0 t (6.0 ha · 3.0 ha/h · 32.0 t/h)",
    "Combine 2: 40.0 t (4.0 ha · 2.5 ha/h · 25.0 t/h)",
    "÷ Field area: 10.00 ha",
    "Machine estimate: 10.40 t/ha",
    "Scale less machine: −4.0 t",
    "Deviation: −3.8% (of the machine's 104.0 t)",
  ]);
});

test("at standard moisture in bushels the combines shrink with the loads", () => {
  expect(written("standard", "imperial")).toEqual(
    expect.arrayContaining([
      "Yield at 15.5%: 150.8 bu/ac",
      "Combines, at 15.5% moisture",
      "Machine estimate: 156.9 bu/ac",
      "Deviation: −3.8% (of the machine's 3,876 bu)",
    ]),
  );
});
