import {
  createDatabaseIfMissing,
  dropDatabase,
} from "@fencerow/server/database/admin";
import { newClient } from "@fencerow/server/database/connect";
import { TEST_ACCOUNTS } from "../demo/accounts";
import { seedDemoFarm } from "../demo/seedDemoFarm";
import { createLandscapeFeed } from "../landscape/feed";
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from "./devServer";

interface Contents {
  /** The day that the demo farm is dated from, written once it is complete. */
  startDay: Date | undefined;
  emails: string[];
}

const inspect = async (databaseUrl: string): Promise<Contents> => {
  const client = newClient(databaseUrl);
  await client.connect();
  const column = async (table: string, name: string) => {
    const { rowCount } = await client.query(
      "select where to_regclass($1) is not null",
      [table],
    );
    return rowCount
      ? (await client.query(`select ${name} from ${table}`)).rows.map(
          (row) => row[name],
        )
      : [];
  };
  try {
    return {
      startDay: (await column("demo_farm", "start_day"))[0],
      emails: await column("users", "email"),
    };
  } finally {
    await client.end();
  }
};

const isTestAccount = (address: string): boolean =>
  Object.values(TEST_ACCOUNTS).some(({ email }) => email === address);

/** A dev server with the demo farm, which is seeded once and only into a database that nobody else uses. */
export const startDemoServer = async (
  options: DevServerOptions,
  onSeeding?: () => void,
): Promise<DevServer> => {
  const { databaseUrl } = options;
  await createDatabaseIfMissing(databaseUrl);
  const found = await inspect(databaseUrl);
  let seeding = !found.startDay && found.emails.every(isTestAccount);
  const wasInterrupted = seeding && found.emails.length > 0;
  if (wasInterrupted) {
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
  }

  const startDay = found.startDay ?? new Date();
  const server = await startDevServer({
    ...options,
    imagery: createLandscapeFeed(startDay),
    onLetter: (letter) => !seeding && options.onLetter?.(letter),
  });
  if (!seeding) return server;

  onSeeding?.();
  try {
    await seedDemoFarm({
      url: server.url,
      readCode: (email) =>
        server.mailbox.findLast(({ to }) => to === email)?.code ?? undefined,
      startDay,
    });
    await server.context.pool.query(
      "create table demo_farm as select $1::timestamptz as start_day",
      [startDay],
    );
    // The codes that seeding asked for are used up.
    server.mailbox.length = 0;
    seeding = false;
    return server;
  } catch (error) {
    await server.close();
    throw error;
  }
};
