import { runMigrations, type RunnerOptions } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import { MIGRATIONS } from "../migrations/list";
import type { Db } from "./tables";

const toMigration = (script: string): Migration => ({
  up: async (db) => {
    await sql.raw(script).execute(db);
  },
});

const migrateTables = async (db: Db): Promise<void> => {
  const getMigrations = async () =>
    Object.fromEntries(
      Object.entries(MIGRATIONS).map(([name, script]) => [
        name,
        toMigration(script),
      ]),
    );
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
};

/** Migrates our tables and the task queue's. It refuses a database made by a later version. */
export const migrate = (db: Db, taskQueue: RunnerOptions): Promise<void> =>
  db.transaction().execute(async (turn) => {
    // One process at a time: Kysely looks at every table first, and fails on one that is being renamed.
    await sql`select pg_advisory_xact_lock(0, hashtext('migrations'))`.execute(
      turn,
    );
    await migrateTables(db);
    await runMigrations(taskQueue);
  });
