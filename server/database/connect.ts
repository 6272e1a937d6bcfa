import { userInfo } from "node:os";
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from "kysely";
import pg from "pg";
import type { Db, Tables } from "./tables";

// As psql does. pg reads only $USER, which containers and services often lack.
pg.defaults.user ??= userInfo().username;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant: (text: string) => Date =
  pg.types.getTypeParser(TIMESTAMPTZ);

/** Rows come back in the API's own types: ISO instants, calendar dates as text, and numbers. */
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

const POOL_SIZE = 10;

const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 20_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

export const newClient = (url: string): pg.Client =>
  new pg.Client(connectionTo(url));

const queriesOn = (pool: PostgresPool): Db =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [
      new CamelCasePlugin({
        maintainNestedObjectKeys: true,
        underscoreBetweenUppercaseLetters: true,
      }),
    ],
  });

export const connect = (
  url: string,
  log: { warn(message: string): void },
): { db: Db; pool: pg.Pool } => {
  const pool = new pg.Pool({ ...connectionTo(url), types, max: POOL_SIZE });
  // pg ends the process when a lost connection has no listener. The pool replaces it by itself.
  const onLost = (error: Error) =>
    log.warn(`Lost a database connection: ${error.message}`);
  pool.on("error", onLost);
  pool.on("connect", (client) => client.on("error", onLost));

  return { db: queriesOn(pool), pool };
};

/** A transaction that also hands over its connection, for libraries that speak to pg. */
export const transactionOn = async <Result>(
  pool: pg.Pool,
  work: (transaction: Db, client: pg.ClientBase) => Promise<Result>,
): Promise<Result> => {
  const client = await pool.connect();
  // Kysely gives the connection back when the transaction ends.
  return queriesOn({ connect: async () => client, end: async () => {} })
    .transaction()
    .execute((transaction) => work(transaction, client));
};
