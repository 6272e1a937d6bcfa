import { Migrator, sql, type Migration } from "kysely";
import { MIGRATIONS } from "../migrations/list";
import type { Db } from "./tables";

const toMigration = (script: string): Migration => ({
  up: async (db) => {
    await sql.raw(script).execute(db);
  },
});

/** Safe to run from several processes at once. It refuses a database made by a later version. */
export const migrate = async (db: Db): Promise<void> => {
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
