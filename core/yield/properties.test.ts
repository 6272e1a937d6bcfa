import fc from "fast-check";
import { expect, test } from "vitest";
import { areaHa } from "../geometry/measure";
import { latticeOver } from "../grid/derive";
import { cut, rowOf } from "../test/harvests";
import { polygon, ring } from "../test/shapes";
import { MEASURES } from "../units/measures";
import { onBasis } from "./basis";
import { canMatchToScale, matchToScale } from "./scaleMatch";

const seeded = { seed: 2026, numRuns: 300 };
const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

const load = fc.record({
  t: between(1, 45),
  moisturePct: fc.option(between(6, 35)),
});
const harvest = fc.record({
  crop: fc.constantFrom("Corn", "Soybeans", "Canola", "Oats"),
  areaHa: between(1, 650),
  loads: fc
    .array(load, { maxLength: 60 })
    .map((loads) => [{ t: 20, moisturePct: 17.3 }, ...loads]),
  jobs: fc.array(
    fc.oneof(
      between(5, 900).map((tonnes) => cut(tonnes)),
      between(200, 30_000).map((machineBu) => cut(null, { machineBu })),
      between(5, 900).map((monitorTotalT) =>
        cut(null, { monitorTotalT, machineId: "two" }),
      ),
    ),
    { minLength: 1, maxLength: 3 },
  ),
});

test("the order of the loads changes no figure, to the last bit", () => {
  const shuffled = harvest.chain((first) =>
    fc
      .shuffledSubarray(first.loads, { minLength: first.loads.length })
      .map((loads) => [first, { ...first, loads }]),
  );
  fc.assert(
    fc.property(shuffled, ([first, second]) => {
      expect(rowOf(second)).toEqual(rowOf(first));
    }),
    seeded,
  );
});

test("the two columns give the same deviation in either unit system and on either basis", () => {
  fc.assert(
    fc.property(
      harvest,
      fc.constantFrom("metric", "imperial"),
      fc.constantFrom("weighed", "standard"),
      (given, units, basis) => {
        const row = rowOf(given);
        const { toDisplay } = MEASURES[units].yield(given.crop);
        const weighed = toDisplay(onBasis(row, basis).weighedTPerHa);
        const machine = toDisplay(onBasis(row, basis).machineTPerHa);
        expect(((weighed - machine) / machine) * 100).toBeCloseTo(
          row.deviationPct,
          8,
        );
      },
    ),
    seeded,
  );
});

test("loads typed in pounds give the same deviation as in kilograms", () => {
  const { toDisplay, toStored } = MEASURES.imperial.weight;
  fc.assert(
    fc.property(harvest, (given) => {
      const loads = given.loads.map((one) => ({
        ...one,
        netKg: toStored(toDisplay(one.t * 1000)),
      }));
      expect(rowOf({ ...given, loads }).deviationPct).toBeCloseTo(
        rowOf(given).deviationPct,
        3,
      );
    }),
    seeded,
  );
});

test("grain never weighs more at standard moisture", () => {
  fc.assert(
    fc.property(harvest, (given) => {
      const { dryT, netT } = rowOf(given).weighing;
      expect(dryT).toBeLessThanOrEqual(netT);
    }),
    seeded,
  );
});

test("a map matched to the scale holds the weighed tonnes within 0.1%, and its source is untouched", () => {
  const SIDE = 12;
  const cells = fc.array(fc.option(between(0.1, 20), { nil: NaN }), {
    minLength: SIDE ** 2,
    maxLength: SIDE ** 2,
  });
  fc.assert(
    fc.property(
      between(-170, 170),
      between(-60, 60),
      between(0.002, 0.03),
      cells,
      between(1, 9000),
      (west, south, span, values, weighedT) => {
        const source = {
          ...latticeOver([west, south, west + span, south + span], SIDE, SIDE),
          values: Float32Array.from(values),
        };
        const step = span / SIDE;
        const tonnes = matchToScale(source, weighedT).grid.values.reduce(
          (sum, tPerHa, cell) => {
            const north = south + span - Math.floor(cell / SIDE) * step;
            return (
              sum +
              (tPerHa || 0) *
                areaHa(polygon(ring(west, north - step, west + step, north)))
            );
          },
          0,
        );
        expect(Math.abs(tonnes / weighedT - 1)).toBeLessThan(0.001);
        expect(source.values).toEqual(Float32Array.from(values));
      },
    ),
    { ...seeded, numRuns: 100 },
  );
});

test("a map is matched only when it shows all the ground that the weighed grain came from", () => {
  const matches = (jobs) => canMatchToScale(rowOf({ loads: [100], jobs }));
  expect(matches([cut(95)])).toBe(true);
  expect(matches([cut(95, { status: "paused" })])).toBe(false);
  expect(matches([cut(50, { coveredHa: 5 })])).toBe(false);
  expect(
    matches([cut(50), cut(null, { machineId: "two", monitorTotalT: 50 })]),
  ).toBe(false);
});
