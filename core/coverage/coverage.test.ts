import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { COVERAGE_CLASS } from "../api/layers";
import { areaHa } from "../geometry/measure";
import { MAX_GRID_CELLS, valueAt } from "../grid/grid";
import { polygon, pondField, ring, squareField } from "../test/shapes";
import { asTrack, drive, place, START_MS } from "../test/tracks";
import { countCells, countUnion } from "./chunks";
import { coverageLayer } from "./coverageLayer";
import { CELL_HA, groundOf } from "./ground";
import { addToMeter, EMPTY_METER, readMeter } from "./meter";
import { chunkKeysOf, laySwaths } from "./passGrid";
import { rateLayer, readingsIn } from "./rateLayer";
import { ribbonEnd } from "./ribbon";
import { clipToField, newSheet } from "./sheet";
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
  const sheet = newSheet(work.ground);
  laySwaths(sheet, swaths);
  clipToField(sheet);
  const { chunks, covered, overlapped } = sheet;
  expect(countCells(chunks)).toEqual({ covered, overlapped });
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

  test.each([30, 60, 135])(
    "a field that lies at %i° has its grid, and its layers, turned with it",
    (headingDeg) => {
      const angle = (headingDeg * Math.PI) / 180;
      const at = (along, across) =>
        place(
          along * Math.sin(angle) + across * Math.cos(angle),
          along * Math.cos(angle) - across * Math.sin(angle),
        );
      const strip = groundOf(
        polygon([
          at(-50, -20),
          at(350, -20),
          at(350, 60),
          at(-50, 60),
          at(-50, -20),
        ]),
      );
      expect(strip.width * strip.height * CELL_HA).toBeCloseTo(3.2, 1);

      const { ha, chunks, swaths } = cover(
        drive({ headingDeg, appliedRate: 8, rateUnit: "t/ha" }),
        { ground: strip },
      );
      expect(Math.abs(ha - 0.1)).toBeLessThan(0.003);
      const { grid } = coverageLayer(strip, chunks, 10, false);
      const rates = rateLayer(strip, readingsIn(swaths, "t/ha", "Corn"));
      expect(
        [at(90, 0), at(90, 40), at(90, -30)].map((point) => [
          valueAt(grid, point),
          valueAt(rates, point),
        ]),
      ).toEqual([
        [COVERAGE_CLASS.covered, 8],
        [COVERAGE_CLASS.untouched, NaN],
        [NaN, NaN],
      ]);
    },
  );

  test("two jobs' shared ground counts once", () => {
    const jobs = [cover(drive()).chunks, cover(drive({ from: [5, 0] })).chunks];
    expect(countUnion(jobs) * CELL_HA).toBeCloseTo(0.15, 3);
  });
});

describe("laying a swath at a time gives the same cells as laying the whole of", () => {
  const trackThrough = (places) =>
    drive({ metres: 10 * (places.length - 1) }).map((sample, index) => {
      const [east, north, widthM = null] = places[index];
      const [lon, lat] = place(east, north);
      return { ...sample, lon, lat, widthM };
    });

  const workedCells = (chunks) =>
    Object.fromEntries(
      [...chunks]
        .filter(([, chunk]) => chunk.some(Boolean))
        .map(([key, chunk]) => [key, chunk.join()]),
    );

  const expectSameCells = (samples, work) => {
    const whole = cover(samples, work);
    const stored = new Map();
    const gained = { covered: 0, overlapped: 0 };
    let trail = [];
    for (const swath of whole.swaths) {
      const sheet = newSheet(work.ground);
      for (const key of chunkKeysOf(work.ground, [swath]))
        if (stored.has(key)) sheet.chunks.set(key, stored.get(key));
      trail = laySwaths(sheet, [swath], JSON.parse(JSON.stringify(trail)));
      clipToField(sheet);
      sheet.chunks.forEach((chunk, key) => stored.set(key, chunk));
      gained.covered += sheet.covered;
      gained.overlapped += sheet.overlapped;
    }
    expect(gained).toEqual(countCells(whole.chunks));
    expect(workedCells(stored)).toEqual(workedCells(whole.chunks));
    return whole;
  };

  test("a wandering track", () => {
    const step = fc.tuple(
      fc.integer({ min: -4, max: 4 }),
      fc.integer({ min: -2, max: 4 }),
    );
    fc.assert(
      fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
        let [east, north] = [0.13, 0.07];
        const places = steps.map(([across, along]) => [
          (east += across * 1.7),
          (north += along * 1.3),
        ]);
        expectSameCells(trackThrough(places), { ground });
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test("a steered track with bends, halts, corners and part widths", () => {
    const mostly = (usual, rare) =>
      fc.oneof(
        { arbitrary: usual, weight: 40 },
        { arbitrary: rare, weight: 1 },
      );
    const upTo = (max) => fc.integer({ min: -max, max });
    const step = fc.record({
      pace: mostly(fc.constantFrom(0.8, 1, 1.3), fc.constantFrom(0, 0.02)),
      turnDeg: mostly(
        upTo(20).map((tenths) => tenths / 10),
        upTo(180),
      ),
      widthShare: mostly(fc.constant(1), fc.constant(0.4)),
    });
    const route = fc.record({
      from: fc.constantFrom(
        [80.13, 100.07],
        [-340.13, 530.07],
        [340.13, -530.07],
      ),
      headingDeg: fc.oneof(upTo(180), fc.constantFrom(0, 90, 180, 270)),
      bendDeg: fc.oneof(fc.constant(0), upTo(15)),
      wobble: fc.constantFrom(1, 0.1),
      stepM: fc.constantFrom(0.4, 2, 10, 60),
      widthM: fc.constantFrom(0.6, 4.6, 12, 36.6),
      steps: fc.array(step, { minLength: 40, maxLength: 80 }),
    });
    const pond = groundOf(pondField);
    fc.assert(
      fc.property(
        route,
        ({ from, headingDeg, bendDeg, wobble, stepM, widthM, steps }) => {
          let [east, north] = from;
          const places = steps.map(({ pace, turnDeg, widthShare }) => {
            const heading =
              ((headingDeg += bendDeg + wobble * turnDeg) * Math.PI) / 180;
            east += pace * stepM * Math.sin(heading);
            north += pace * stepM * Math.cos(heading);
            return [east, north, widthM * widthShare];
          });
          expectSameCells(trackThrough(places), { ground: pond });
        },
      ),
      { seed: 1, numRuns: 400 },
    );
  });

  test.each([1.5, 4.5, 7.5, 10.5])(
    "a pass on the boundary, %f m wide, whose side runs through cells' centres",
    (widthM) => {
      const places = Array.from({ length: 60 }, (_, step) => [
        0,
        7 * step + Math.sin(step),
        widthM,
      ]);
      expectSameCells(
        trackThrough(places).map((sample) => ({ ...sample, lon: -98 })),
        { ground },
      );
    },
  );

  test("a slanting pass of 10 km, at the greatest width", () => {
    const places = Array.from({ length: 130 }, (_, step) => [
      55 * step,
      54 * step,
      100,
    ]);
    const wide = groundOf(polygon(ring(-98, 50, -97.88, 50.08)));
    const { ha } = expectSameCells(trackThrough(places), { ground: wide });
    expect(ha).toBeCloseTo((129 * Math.hypot(55, 54)) / 100, 0);
  });

  test("a circle, whose second lap is overlap", () => {
    const places = Array.from({ length: 76 }, (_, step) => [
      100 * Math.cos((step * Math.PI) / 30),
      100 * Math.sin((step * Math.PI) / 30),
    ]);
    const { swaths, ha, overlapHa } = expectSameCells(trackThrough(places), {
      ground,
    });
    expect(ribbonEnd(swaths, 0, 0)).toBe(8);
    expect(overlapHa).toBeCloseTo(ha / 4, 3);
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
