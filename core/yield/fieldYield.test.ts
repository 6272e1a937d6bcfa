import { describe, expect, test } from "vitest";
import { areaHa } from "../geometry/measure";
import { cut, rowOf, wordingIn } from "../test/harvests";
import { pondField, squareField } from "../test/shapes";
import { HA_PER_AC, KG_PER_LB } from "../units/conversions";
import { onBasis } from "./basis";
import { canMatchToScale } from "./scaleMatch";
import { basisLabel, stateLabel, withheldSentence } from "./wording";

const metric = wordingIn("metric");
const { format } = metric;
const untracked = { coveredHa: 0, seasonCutHa: null, workedHours: 0 };

describe("the scale", () => {
  test("400 t off a field with a pond is 5.225 t/ha", () => {
    const row = rowOf({ areaHa: areaHa(pondField), loads: [400] });
    expect(onBasis(row, "weighed").weighedTPerHa).toBeCloseTo(5.225, 3);
  });

  test("56,000 lb of corn at 22% is 923.08 bu at 15.5%", () => {
    const row = rowOf({ loads: [{ t: 56 * KG_PER_LB, moisturePct: 22 }] });
    expect(
      wordingIn("imperial").format.mass(row.weighing.dryT, "Corn", 2),
    ).toBe("923.08 bu");
  });

  test("10 t of soybeans at 9.6% is still 10 t at standard", () => {
    expect(
      rowOf({ crop: "Soybeans", loads: [{ t: 10, moisturePct: 9.6 }] }).weighing
        .dryT,
    ).toBe(10);
  });

  test("shrink is taken load by load, so a dry load doesn't make up for a wet one", () => {
    const row = rowOf({
      loads: [
        { t: 10, moisturePct: 11 },
        { t: 10, moisturePct: 20 },
      ],
    });
    expect(row.weighing.moisturePct).toBe(15.5);
    expect(row.weighing.dryT).toBeCloseTo(19.467, 3);
  });

  test("a load with no moisture takes the mass-weighted mean of the others", () => {
    const { weighing } = rowOf({
      loads: [{ t: 30, moisturePct: 18 }, { t: 10, moisturePct: 26 }, 60],
    });
    expect(weighing).toMatchObject({
      moisturePct: 20,
      borrowedMoistureCount: 1,
    });
    expect(weighing.dryT).toBeCloseTo(94.675, 3);
  });

  test("the farm's own standard replaces the trade's", () => {
    const row = rowOf(
      { loads: [{ t: 85, moisturePct: 20 }] },
      { standardMoisture: { corn: 15 } },
    );
    expect(row.weighing.dryT).toBe(80);
    expect(basisLabel(row.terms, "standard", format)).toBe("At 15.0% moisture");
  });

  test("a crop with no standard stays as weighed, and says so", () => {
    const row = rowOf({ crop: "Lentils", loads: [{ t: 20, moisturePct: 18 }] });
    expect(onBasis(row, "standard").weighedTPerHa).toBe(2);
    expect(basisLabel(row.terms, "standard", format)).toBe("As weighed");
  });

  test("loads with no moisture at all have no figure at standard", () => {
    expect(
      onBasis(rowOf({ loads: [20] }), "standard").weighedTPerHa,
    ).toBeNull();
  });
});

describe("the deviation", () => {
  test("bushel readings are brought to the loads' moisture", () => {
    const row = rowOf({
      loads: [{ t: 100, moisturePct: 20 }],
      jobs: [cut(null, { machineBu: (150.83 * 10) / HA_PER_AC })],
    });
    expect(onBasis(row, "weighed").weighedTPerHa).toBe(10);
    expect(onBasis(row, "standard").weighedTPerHa).toBeCloseTo(9.467, 3);
    expect(onBasis(row, "standard").machineTPerHa).toBeCloseTo(9.467, 3);
    expect(format.signedPercent(row.deviationPct)).toBe("0.0%");
  });

  test("a half-cut field shows its share and the cut area's yield, ungraded", () => {
    const area = areaHa(squareField);
    const row = rowOf({
      areaHa: area,
      loads: [400],
      jobs: [cut(400, { status: "in_progress", coveredHa: area / 2 })],
    });
    const figures = onBasis(row, "weighed");
    expect(format.yield(figures.weighedTPerHa, "Corn")).toBe("5.02 t/ha");
    expect(format.yield(figures.cutTPerHa, "Corn")).toBe("10.03 t/ha");
    expect(stateLabel(row, format)).toBe("Harvesting · 50% cut");
    expect(row).toMatchObject({ deviationPct: 0, grade: null });
  });

  test.each([
    [103, "good"],
    [97, "good"],
    [103.1, "check"],
    [95, "check"],
    [105, "check"],
    [105.1, "off"],
    [94.9, "off"],
  ])("%d t against the monitor's 100 t is %s", (tonnes, grade) =>
    expect(rowOf({ loads: [tonnes], jobs: [cut(100)] }).grade).toBe(grade),
  );

  test("a planned job holds the grade back, and a cancelled one doesn't", () => {
    const gradeWith = (status) =>
      rowOf({
        loads: [100],
        jobs: [cut(100), cut(null, { ...untracked, status, seasonId: null })],
      }).grade;
    expect([gradeWith("planned"), gradeWith("cancelled")]).toEqual([
      null,
      "good",
    ]);
  });

  test("a typed total replaces the job's readings", () => {
    const row = rowOf({
      loads: [100],
      jobs: [cut(40, { machineBu: 500, monitorTotalT: 80, coveredHa: 4 })],
    });
    expect(row).toMatchObject({ deviationPct: 25, grade: "off", cutHa: null });
  });
});

describe("a deviation is withheld", () => {
  test("when one of two combines sent nothing, naming it, until its total is typed", () => {
    const withSecond = (more) =>
      rowOf({
        loads: [100],
        jobs: [
          cut(50, { coveredHa: 5 }),
          cut(null, { ...untracked, machineId: "two", ...more }),
        ],
      });
    const row = withSecond({});
    expect(row).toMatchObject({ deviationPct: null, grade: null, cutHa: null });
    expect(stateLabel(row, format)).toBe("Machine data missing");
    expect(withheldSentence(row, metric)).toMatch(/^Combine 2 finished/);
    expect(withSecond({ monitorTotalT: 50 })).toMatchObject({
      deviationPct: 0,
      grade: "good",
      cutHa: null,
    });
  });

  test.each([
    ["Not started", "no_loads", {}],
    ["No loads yet", "no_loads", { jobs: [cut(100)] }],
    ["No machine data", "no_machine_data", { loads: [100] }],
    ["No machine data", "no_machine_data", { loads: [100], jobs: [cut(0)] }],
    [
      "No machine data",
      "no_machine_data",
      { crop: "Lentils", loads: [20], jobs: [cut(null, { machineBu: 700 })] },
    ],
    [
      "Machine data missing",
      "cut_without_job",
      { loads: [100], jobs: [cut(90)], strays: ["two"] },
    ],
    [
      "Machine data missing",
      "tracks_incomplete",
      { loads: [100], jobs: [cut(79, { coveredHa: 7.9 })] },
    ],
    [
      "Moisture needed",
      "bushels_without_moisture",
      { loads: [100], jobs: [cut(null, { machineBu: 3900 })] },
    ],
  ])("as %s, for %s", (label, reason, harvest) => {
    const row = rowOf(harvest);
    expect(row).toMatchObject({
      deviationPct: null,
      grade: null,
      withheld: { reason },
    });
    expect(stateLabel(row, format)).toBe(label);
  });

  test("once over 2% of the cut has no yield reading, until a total is typed", () => {
    const rowWith = (more) => rowOf({ loads: [100], jobs: [cut(98, more)] });
    expect(rowWith({ unreadHa: 0.19 }).grade).toBe("good");
    expect(rowWith({ unreadHa: 0.21 }).deviationPct).toBeNull();

    const typed = rowWith({ unreadHa: 3, monitorTotalT: 100 });
    expect(typed.deviationPct).toBe(0);
    expect(canMatchToScale(typed)).toBe(false);
  });

  test("for bushels of a crop that has no bushel weight, saying so", () => {
    const row = rowOf({
      crop: "Peas",
      loads: [20],
      jobs: [cut(null, { machineBu: 700 })],
    });
    expect(withheldSentence(row, metric)).toMatch(/Peas has no bushel weight/);
  });

  test("but not for a field that was only partly cut, where scale and monitor agree", () => {
    expect(
      rowOf({ loads: [52.5], jobs: [cut(50, { coveredHa: 5 })] }),
    ).toMatchObject({ deviationPct: 5, cutHa: 5 });
  });

  test("and not once tracks cover 80%", () => {
    expect(
      rowOf({ loads: [100], jobs: [cut(80, { coveredHa: 8 })] }).deviationPct,
    ).toBe(25);
  });
});
