import { setTimeout } from "node:timers/promises";
import pg from "pg";
import { newClient } from "./connect";

// Not `new URL`, which refuses the empty host of postgres://me@/farm?host=/var/run/postgresql.
const DATABASE_IN_URL = /^([^/]*\/\/[^/?]*)\/?([^?]*)/;

/** The address of another database on the same PostgreSQL server. */
export const siblingDatabaseUrl = (url: string, name: string): string =>
  url.replace(DATABASE_IN_URL, `$1/${encodeURIComponent(name)}`);

const nameIn = (url: string): string =>
  decodeURIComponent(DATABASE_IN_URL.exec(url)?.[2] ?? "");

const onServer = async (
  url: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> => {
  const client = newClient(siblingDatabaseUrl(url, "postgres"));
  await client.connect();
  try {
    await work(client);
  } finally {
    await client.end();
  }
};

export const createDatabaseIfMissing = (url: string): Promise<void> =>
  onServer(url, async (client) => {
    const name = nameIn(url);
    const { rowCount } = await client.query(
      "select from pg_database where datname = $1",
      [name],
    );
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });

export const dropDatabase = (url: string): Promise<void> =>
  onServer(url, async (client) => {
    const name = nameIn(url);
    // graphile-worker stops without waiting for its connections to close, and one that is cut then throws uncaught.
    for (let tries = 0; tries < 40; tries++) {
      const { rowCount } = await client.query(
        "select from pg_stat_activity where datname = $1",
        [name],
      );
      if (!rowCount) break;
      await setTimeout(50);
    }
    await client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    );
  });
