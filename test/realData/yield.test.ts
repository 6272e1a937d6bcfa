import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { mapTonnes, matchToScale } from "@fencerow/core/yield/scaleMatch";
import {
  jobValues,
  moveJob,
  newMachine,
  startJob,
} from "@fencerow/server/test/machines";
import { startTestServer } from "@fencerow/server/test/server";
import { fieldValues, loadValues } from "@fencerow/server/test/values";
import { deviation } from "d3-array";
import { expect, onTestFinished, test } from "vitest";
import {
  HAS_SAMPLE_DATA,
  readJson,
  readHarvestLog,
} from "../support/sampleData";

test.skipIf(!HAS_SAMPLE_DATA).each([
  { log: "iowa-corn", loadsT: [24.2, 23.9, 24.4], grade: "good" },
  { log: "minnesota-corn", loadsT: Array(9).fill(24), grade: "off" },
])(
  "the $log log with loads added gives the right deviation, and a map that matches the scale",
  async ({ log, loadsT, grade }) => {
    const expected = readJson(`harvest/${log}/expected.json`);
    const boundary = readJson(`harvest/${log}/boundary.geojson`);
    const samples = readHarvestLog(log);
    const seasonYear = Number(samples[0].ts.slice(0, 4));

    const server = await startTestServer();
    onTestFinished(server.close);
    const manager = await server.newManager();
    const field = await manager.create(
      "fields",
      fieldValues({ boundary, seasonYear }),
    );
    const combine = await newMachine(server.url, manager);
    const job = await startJob(
      manager,
      jobValues(field.id, { machineId: combine.id }),
      samples[0].ts,
    );
    await combine.send(samples);
    await moveJob(manager, job, "done", Date.parse(samples.at(-1).ts) + 1000);
    for (const tonnes of loadsT) {
      await manager.create(
        "loads",
        loadValues(field.id, tonnes * 1000, {
          moisturePct: expected.meanMoisturePct,
        }),
      );
    }

    const weighedT = loadsT.reduce((sum, tonnes) => sum + tonnes);
    const {
      items: [row],
    } = await manager.ok("GET", `/yield?season=${seasonYear}`);
    expect(row).toMatchObject({
      weighedTPerHa: expect.closeTo(weighedT / expected.areaHa, 2),
      dryT: expect.closeTo(
        (weighedT * (100 - expected.meanMoisturePct)) / 84.5,
        3,
      ),
      machineTPerHa: expect.closeTo(
        expected.monitorTotalT / expected.areaHa,
        2,
      ),
      deviationPct: expect.closeTo(
        (weighedT / expected.monitorTotalT - 1) * 100,
        1,
      ),
      cutPct: expect.closeTo((expected.coveredHa / expected.areaHa) * 100, 0),
      grade,
    });

    const paths = await manager.ok(
      "GET",
      `/seasons/${field.seasonId}/yield-map`,
    );
    const raw = decodeGrid(await manager.ok("GET", paths.rawPath));
    const cleaned = decodeGrid(await manager.ok("GET", paths.cleanedPath));
    expect(deviation(cleaned.values)).toBeLessThan(deviation(raw.values));
    const matched = matchToScale(cleaned, weighedT);
    expect(mapTonnes(matched.grid) / weighedT).toBeCloseTo(1, 3);
    // Cleaning must leave the map near the monitor's own level, or matching would distort it.
    expect(
      Math.abs(mapTonnes(cleaned) / expected.monitorTotalT - 1),
    ).toBeLessThan(0.1);
  },
);
