import { createDatabaseIfMissing } from "@fencerow/server/database/admin";
import { newClient } from "@fencerow/server/database/connect";
import { TEST_ACCOUNTS } from "../demo/accounts";
import { seedDemoFarm } from "../demo/seedDemoFarm";
import { createLandscapeFeed } from "../landscape/feed";
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from "./devServer";

const isTestAccount = (address: string): boolean =>
  Object.values(TEST_ACCOUNTS).some(({ email }) => email === address);

/** `startDay` is the day that the demo farm is dated from, and is written only once the farm is complete. */
const prepareDatabase = async (
  databaseUrl: string,
): Promise<{ startDay: Date | undefined; needsSeeding: boolean }> => {
  await createDatabaseIfMissing(databaseUrl);
  const client = newClient(databaseUrl);
  await client.connect();
  const column = async (table: string, name: string) => {
    const { rowCount } = await client.query(
      "select where to_regclass($1) is not null",
      [table],
    );
    if (!rowCount) return [];
    const { rows } = await client.query(`select ${name} from ${table}`);
    return rows.map((row) => row[name]);
  };

  try {
    const [startDay] = await column("demo_farm", "start_day");
    const emails = await column("users", "email");
    const needsSeeding = !startDay && emails.every(isTestAccount);
    const wasInterrupted = needsSeeding && emails.length > 0;
    if (wasInterrupted)
      await client.query(
        "truncate users, farms cascade; drop schema graphile_worker cascade",
      );
    return { startDay, needsSeeding };
  } finally {
    await client.end();
  }
};

/** A dev server with the demo farm, which is seeded once and only into a database that nobody else uses. */
export const startDemoServer = async (
  options: DevServerOptions,
  onSeeding?: () => void,
): Promise<DevServer> => {
  const found = await prepareDatabase(options.databaseUrl);
  let seeding = found.needsSeeding;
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
