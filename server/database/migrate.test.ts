import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../test/database";
import { connect } from "./connect";
import { migrate } from "./migrate";

const emptyDatabase = async () => {
  const { url, drop } = await createTestDatabase();
  const { db, pool } = connect(url, console);
  onTestFinished(() => pool.end().then(drop));
  return { pool, start: () => migrate(db, { connectionString: url }) };
};

test("a process can start at any step of another's migration", async () => {
  const { pool, start } = await emptyDatabase();
  const listener = await pool.connect();
  await listener.query('listen "worker:migrate"');
  const others = [];
  // The task queue's eleventh and sixteenth migrations rename its tables.
  listener.on("notification", ({ payload }) => {
    if ([9, 10, 14, 15].includes(JSON.parse(payload).migrationNumber))
      others.push(start().then(() => "started", String));
  });
  await start();
  await listener.query("unlisten *");
  listener.release();
  expect(await Promise.all(others)).toEqual(Array(4).fill("started"));
});

test("a database made by a later version is refused", async () => {
  const { pool, start } = await emptyDatabase();
  await start();
  await pool.query(
    "insert into kysely_migration values ('999-later', '2100-01-01T00:00:00Z')",
  );
  await expect(start()).rejects.toThrow("999-later");
});
