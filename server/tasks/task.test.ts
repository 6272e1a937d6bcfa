import { afterAll, expect, test, vi } from "vitest";
import { startTestServer } from "../test/server";
import { enqueue } from "./task";

const server = await startTestServer();
afterAll(server.close);
const { db, pool } = server.context;

const waitingRuns = async ({ name }) =>
  (
    await pool.query(
      "select from graphile_worker.jobs where task_identifier = $1 and locked_at is null",
      [name],
    )
  ).rowCount;

test("waiting runs with one key become one", async () => {
  const task = { name: "merged" };
  await enqueue(db, task, {}, { key: "farm" });
  await enqueue(db, task, {}, { key: "farm" });
  await enqueue(db, task, {}, { key: "another farm" });
  expect(await waitingRuns(task)).toBe(2);
});

test("a run asked for just as a worker takes the last one is not lost", async () => {
  const task = { name: "taken" };
  await enqueue(db, task, {}, { key: "farm" });

  const worker = await pool.connect();
  await worker.query("begin");
  await worker.query(
    "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'worker' where key = 'taken:farm'",
  );
  const asked = enqueue(db, task, {}, { key: "farm" });
  await vi.waitUntil(
    async () =>
      (
        await pool.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        )
      ).rowCount,
    { timeout: 30_000 },
  );
  await worker.query("commit");
  worker.release();
  await asked;

  expect(await waitingRuns(task)).toBe(1);
});
