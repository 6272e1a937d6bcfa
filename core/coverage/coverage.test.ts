import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { COVERAGE_CLASS } from "../api/layers";
import { areaHa } from "../geometry/measure";
import { MAX_GRID_CELLS, valueAt } from "../grid/grid";
import { polygon, pondField, ring, squareField } from "../test/shapes";
import { asTrack, drive, place, START_MS } from "../test/tracks";
import { clipToField, countCells, countUnion } from "./chunks";
import { coverageLayer } from "./coverageLayer";
import { CELL_HA, groundOf } from "./ground";
import { addToMeter, EMPTY_METER, readMeter } from "./meter";
import { chunkKeysOf, laySwaths } from "./passGrid";
import { rateLayer, readingsIn } from "./rateLayer";
import { swathsOf } from "./swaths";

const ground = groundOf(squareField);
const after = (seconds) => START_MS + seconds * 1000;

const cover = (samples, changes = {}) => {
  const work = {
    ground,
    activity: "harvesting",
    times: [{ fromMs: 0, toMs: Infinity }],
    widthM: 10,
    rateUnit: null,
    ...changes,
  };
  const swaths = swathsOf(asTrack(samples), work);
  const chunks = new Map();
  laySwaths(work.ground, chunks, swaths);
  clipToField(chunks, work.ground);
  const { covered, overlapped } = countCells(chunks);
  return {
    swaths,
    chunks,
    ha: covered * CELL_HA,
    overlapHa: overlapped * CELL_HA,
  };
};

describe("covered area", () => {
  test("nothing is drawn across 70 s of silence", () => {
    const resumed = drive({ from: [0, 300], startMs: after(120) });
    resumed[0].activity = "harvesting";
    expect(cover([...drive(), ...resumed], { widthM: 12 }).ha).toBeCloseTo(
      0.24,
      2,
    );
  });

  test.each([0, 30, 45, 90, 200])(
    "100 m by 10 m at %i° is 0.1 ha, also when driven twice",
    (headingDeg) => {
      const once = cover(drive({ headingDeg }));
      const twice = cover([
        ...drive({ headingDeg }),
        ...drive({ headingDeg, startMs: after(600) }),
      ]);
      expect(Math.abs(once.ha - 0.1)).toBeLessThan(0.003);
      expect(once.overlapHa).toBe(0);
      expect([twice.ha, twice.overlapHa]).toEqual([once.ha, once.ha]);
    },
  );

  test.each([90, 270])(
    "a corner to %i° is filled outside and is no overlap inside",
    (headingDeg) => {
      const corner = cover([
        ...drive(),
        ...drive({ from: [0, 100], headingDeg, startMs: after(50) }).slice(1),
      ]);
      expect(
        Math.abs(corner.ha * 10_000 - (2000 - 25 + (Math.PI * 25) / 4)),
      ).toBeLessThan(6);
      expect(corner.overlapHa).toBe(0);
    },
  );

  test("a jump that needs more than 60 km/h covers nothing", () => {
    const samples = drive();
    [samples[5].lon, samples[5].lat] = place(200, 50);
    expect(cover(samples).ha).toBeCloseTo(0.08, 3);
  });

  test("only the job's activity counts, and only while it runs", () => {
    expect(cover(drive({ activity: "spraying" })).ha).toBe(0);
    const times = [
      { fromMs: after(0), toMs: after(10) },
      { fromMs: after(40), toMs: Infinity },
    ];
    expect(cover(drive(), { times }).ha).toBeCloseTo(0.04, 3);
  });

  test("a sample's own width comes first, and none of it is no work", () => {
    expect(cover(drive({ widthM: 4 })).ha).toBeCloseTo(0.04, 3);
    expect(cover(drive({ widthM: 0 })).swaths).toEqual([]);
  });

  test("a pass through a pond is clipped, and works up to one width into it", () => {
    const { ha, swaths } = cover(drive({ from: [0, -200], metres: 400 }), {
      ground: groundOf(pondField),
    });
    expect(ha).toBeCloseTo(((400 - 222.46) * 10) / 10_000, 2);
    expect(swaths).toHaveLength(19);
  });

  test("two jobs' shared ground counts once", () => {
    const jobs = [cover(drive()).chunks, cover(drive({ from: [5, 0] })).chunks];
    expect(countUnion(jobs) * CELL_HA).toBeCloseTo(0.15, 3);
  });

  test("laying a wandering track a swath at a time equals laying it whole", () => {
    const step = fc.tuple(
      fc.integer({ min: -4, max: 4 }),
      fc.integer({ min: -2, max: 4 }),
    );
    fc.assert(
      fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
        let [east, north] = [0.13, 0.07];
        const samples = drive({ metres: steps.length * 10 - 10 }).map(
          (sample, index) => {
            const [lon, lat] = place(
              (east += steps[index][0] * 1.7),
              (north += steps[index][1] * 1.3),
            );
            return { ...sample, lon, lat };
          },
        );
        const whole = cover(samples);
        const stored = new Map();
        let trail = [];
        for (const swath of whole.swaths) {
          const keys = chunkKeysOf(ground, [swath]);
          const touched = new Map(
            [...stored].filter(([key]) => keys.includes(key)),
          );
          trail = laySwaths(
            ground,
            touched,
            [swath],
            JSON.parse(JSON.stringify(trail)),
          );
          clipToField(touched, ground);
          touched.forEach((chunk, key) => stored.set(key, chunk));
        }
        expect(countCells(stored)).toEqual(countCells(whole.chunks));
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe("the meter", () => {
  const read = (samples, job = { type: "harvest", rateUnit: null }) =>
    readMeter(addToMeter(EMPTY_METER, cover(samples).swaths), job, "Corn");

  test("tonnes are not corrected for overlap", () => {
    const figures = read([
      ...drive(),
      ...drive({ startMs: after(600), appliedRate: 2 }),
    ]);
    expect(figures.machineT).toBeCloseTo(1.2, 9);
    expect(figures.meanRate).toBeCloseTo(6, 9);
    expect(figures.workedHours).toBeCloseTo(100 / 3600, 9);
    expect(figures.machineBu).toBeNull();
  });

  test("mass units add up, and bushels stay apart", () => {
    const figures = read([
      ...drive({ appliedRate: 5000, rateUnit: "kg/ha" }),
      ...drive({ startMs: after(600) }),
      ...drive({ startMs: after(1200), appliedRate: 150, rateUnit: "bu/ac" }),
    ]);
    expect(figures.machineT).toBeCloseTo(1.5, 9);
    expect(figures.machineBu).toBeCloseTo(37.066, 3);
  });

  test("no readings give no figure, and only a harvest gives tonnes", () => {
    expect(read(drive({ appliedRate: null }))).toMatchObject({
      machineT: null,
      meanRate: null,
      meanRateUnit: null,
    });
    expect(
      read(drive(), { type: "fertilizer", rateUnit: "kg/ha" }),
    ).toMatchObject({
      machineT: null,
      meanRate: expect.closeTo(10_000),
      meanRateUnit: "kg/ha",
    });
  });
});

describe("layers", () => {
  test("a gap between passes is a skip, and the rest of the field is not", () => {
    const { chunks } = cover(
      [0, 16, 22].flatMap((east, pass) =>
        drive({ from: [east, -560], metres: 1120, startMs: after(pass * 900) }),
      ),
    );
    const { grid, areas } = coverageLayer(ground, chunks, 10, true);
    expect(
      [0, 8, 19, 30, 200].map((east) => valueAt(grid, place(east, 0))),
    ).toEqual([
      COVERAGE_CLASS.covered,
      COVERAGE_CLASS.skipped,
      COVERAGE_CLASS.overlapped,
      COVERAGE_CLASS.untouched,
      COVERAGE_CLASS.untouched,
    ]);
    expect(areas.skippedHa).toBeCloseTo(0.667, 2);
    expect(areas.overlapHa).toBeCloseTo(0.445, 2);
    expect(areas.coveredHa + areas.skippedHa + areas.untouchedHa).toBeCloseTo(
      areaHa(squareField),
      1,
    );
  });

  test("a whole pass left out is a skip only once the job is done", () => {
    const { chunks } = cover([
      ...drive({ metres: 300 }),
      ...drive({ from: [20, 0], metres: 300, startMs: after(900) }),
    ]);
    expect(
      [false, true].map((isDone) =>
        valueAt(coverageLayer(ground, chunks, 10, isDone).grid, place(10, 150)),
      ),
    ).toEqual([COVERAGE_CLASS.untouched, COVERAGE_CLASS.skipped]);
  });

  test("a 650 ha field fits a phone's grid", () => {
    const { grid } = coverageLayer(
      groundOf(polygon(ring(-98, 50, -97.9714, 50.0285))),
      new Map(),
      12,
      false,
    );
    expect(grid.values.length).toBeLessThanOrEqual(MAX_GRID_CELLS);
  });

  test("the rate layer converts readings and leaves the pond empty", () => {
    const pond = groundOf(pondField);
    const { swaths } = cover(drive({ from: [0, -200], metres: 400 }), {
      ground: pond,
    });
    const grid = rateLayer(pond, readingsIn(swaths, "kg/ha", "Corn"));
    expect([-150, -108].map((north) => valueAt(grid, place(0, north)))).toEqual(
      [10_000, NaN],
    );
    expect(valueAt(grid, place(20, -150))).toBeNaN();
  });
});
