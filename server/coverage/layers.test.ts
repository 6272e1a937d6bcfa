import { COVERAGE_CLASS } from "@fencerow/core/api/layers";
import { valueAt } from "@fencerow/core/grid/grid";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { drive, place, START_MS } from "@fencerow/core/test/tracks";
import { sql } from "kysely";
import { afterAll, describe, expect, test } from "vitest";
import { harvestFarm } from "../test/harvestFarm";
import { startTestServer } from "../test/server";
import { startLayerDrawer } from "./layerDrawer";

const server = await startTestServer();
afterAll(server.close);

const after = (seconds) => START_MS + seconds * 1000;
const near = (value) => expect.closeTo(value, 3);

describe("layers", () => {
  const valueIn = async (client, path, point) =>
    valueAt(decodeGrid(await client.ok("GET", path)), point);

  test("show a job's coverage and rate, and a path keeps its content as the job grows", async () => {
    const { manager, combine, start } = await harvestFarm(server);
    const job = await start();
    const layers = () => manager.ok("GET", `/jobs/${job.id}/layers`);
    expect(await layers()).toMatchObject({
      coveragePath: null,
      untouchedHa: near(79.738),
    });

    await combine.send(drive());
    const first = await layers();
    await combine.send(
      drive({ from: [10, 0], startMs: after(100), appliedRate: 8 }),
    );
    const second = await layers();

    expect([first.coveredHa, second.coveredHa]).toEqual([near(0.1), near(0.2)]);
    expect(await valueIn(manager, first.coveragePath, place(10, 50))).toBe(
      COVERAGE_CLASS.untouched,
    );
    expect(await valueIn(manager, second.coveragePath, place(10, 50))).toBe(
      COVERAGE_CLASS.covered,
    );
    expect(await valueIn(manager, second.ratePath, place(10, 50))).toBe(8);
  });

  test("give a yield map in t/ha from bushel readings", async () => {
    const { manager, field, combine, start } = await harvestFarm(server);
    const yieldMap = () =>
      manager.ok("GET", `/seasons/${field.seasonId}/yield-map`);
    expect(await yieldMap()).toMatchObject({
      rawPath: null,
      cleanedPath: null,
      readings: 0,
    });
    await start();
    await combine.send(drive({ appliedRate: 150.83, rateUnit: "bu/ac" }));
    const { rawPath, cleanedPath, readings } = await yieldMap();
    expect(readings).toBe(10);
    for (const path of [rawPath, cleanedPath]) {
      expect(await valueIn(manager, path, place(0, 50))).toEqual(near(9.467));
    }
  });

  test("are refused, and don't fail, when closing cuts their drawing short", async () => {
    const { combine, start } = await harvestFarm(server);
    const { id } = await start();
    await combine.send(drive());
    const { summaryOf, stop } = startLayerDrawer(server.context);
    const ask = () => summaryOf({ kind: "job", id }).catch((error) => error);
    const isHeldUp = async () => {
      const { rowCount } = await server.context.pool.query(`
        select from pg_locks join pg_database on pg_database.oid = database
        where datname = current_database() and relation = 'layer_files'::regclass and mode = 'RowExclusiveLock' and not granted`);
      return rowCount > 0;
    };

    await server.db.transaction().execute(async (db) => {
      await sql`lock table layer_files in share mode`.execute(db);
      const answer = ask();
      await expect.poll(isHeldUp, { timeout: 240_000 }).toBe(true);
      await stop();
      expect([await answer, await ask()]).toMatchObject([
        { status: 503 },
        { status: 503 },
      ]);
    });
  });

  test("keep a harvest's rates and tonnes from all but the farm's managers", async () => {
    const { manager, operator, scout, field, combine, start } =
      await harvestFarm(server);
    const job = await start({
      operatorId: operator.member.id,
      monitorTotalT: 1.1,
      targetRate: 9,
      rateUnit: "t/ha",
    });
    await combine.send(drive());
    const { coveragePath, ratePath } = await manager.ok(
      "GET",
      `/jobs/${job.id}/layers`,
    );
    const { rawPath } = await manager.ok(
      "GET",
      `/seasons/${field.seasonId}/yield-map`,
    );
    const statuses = (client) =>
      Promise.all(
        [coveragePath, ratePath, rawPath].map(
          async (path) => (await client.get(path)).status,
        ),
      );

    for (const client of [operator, scout]) {
      expect(await client.list("jobs")).toMatchObject([
        {
          coveredHa: near(0.1),
          machineT: null,
          meanRate: null,
          monitorTotalT: null,
          targetRate: null,
        },
      ]);
      expect(await client.ok("GET", `/jobs/${job.id}/layers`)).toMatchObject({
        coveragePath,
        ratePath: null,
      });
      expect(await statuses(client)).toEqual([200, 403, 403]);
    }
    expect(await statuses(await server.newManager())).toEqual([404, 404, 404]);
  });
});
