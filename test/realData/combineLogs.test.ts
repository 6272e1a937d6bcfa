import { cellAreaM2 } from "@fencerow/core/grid/grid";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import {
  jobValues,
  moveJob,
  newMachine,
  startJob,
} from "@fencerow/server/test/machines";
import { startTestServer } from "@fencerow/server/test/server";
import { fieldValues } from "@fencerow/server/test/values";
import { beforeAll, describe, expect, test } from "vitest";
import {
  HAS_SAMPLE_DATA,
  readJson,
  readHarvestLog,
} from "../support/sampleData";

const shareOff = (value, expected) => Math.abs(value / expected - 1);
const valuesOf = (grid) => [...grid.values].filter(Number.isFinite);
const meanOf = (values) =>
  values.reduce((sum, value) => sum + value) / values.length;
const roughnessOf = ({ values }) =>
  meanOf(
    valuesOf({
      values: values.map((value, cell) => Math.abs(value - values[cell + 1])),
    }),
  );

describe.skipIf(!HAS_SAMPLE_DATA).each(["iowa-corn", "minnesota-corn"])(
  "the %s combine log",
  (name) => {
    let manager, field, job, expected;

    beforeAll(async () => {
      const samples = readHarvestLog(name);
      expected = readJson(`harvest/${name}/expected.json`);

      const server = await startTestServer();
      manager = await server.newManager();
      field = await manager.create(
        "fields",
        fieldValues({
          boundary: readJson(`harvest/${name}/boundary.geojson`),
          seasonYear: parseInt(samples[0].ts),
        }),
      );
      const combine = await newMachine(server.url, manager);
      job = await startJob(
        manager,
        jobValues(field.id, { machineId: combine.id }),
        samples[0].ts,
      );
      await combine.send(samples.slice(0, 2000));
      await combine.send(samples.slice(2000));
      job = await moveJob(manager, job, "done", samples.at(-1).ts);
      return server.close;
    });

    test("gives the reference area, covered area and monitor tonnes", () => {
      expect(shareOff(field.areaHa, expected.areaHa)).toBeLessThan(0.0001);
      expect(shareOff(job.coveredHa, expected.coveredHa)).toBeLessThan(0.001);
      expect(shareOff(job.machineT, expected.monitorTotalT)).toBeLessThan(
        0.001,
      );
      expect(job.seasonCutHa).toBe(job.coveredHa);
    });

    test("gives a cleaned map of the cut ground, without spikes or stripes", async () => {
      const map = await manager.ok(
        "GET",
        `/seasons/${field.seasonId}/yield-map`,
      );
      const raw = decodeGrid(await manager.ok("GET", map.rawPath));
      const cleaned = decodeGrid(await manager.ok("GET", map.cleanedPath));
      const values = valuesOf(cleaned);

      expect(valuesOf(raw).some((tPerHa) => tPerHa > 15)).toBe(true);
      expect(values.filter((tPerHa) => tPerHa <= 0 || tPerHa > 15)).toEqual([]);
      expect(roughnessOf(cleaned)).toBeLessThan(roughnessOf(raw) / 2);
      expect(
        shareOff(
          (values.length * cellAreaM2(cleaned)) / 10_000,
          expected.coveredHa,
        ),
      ).toBeLessThan(0.05);
      expect(
        shareOff(meanOf(values), expected.monitorTotalT / expected.coveredHa),
      ).toBeLessThan(0.1);
    });
  },
);
