import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { siblingDatabaseUrl } from "@fencerow/server/database/admin";
import { newClient } from "@fencerow/server/database/connect";
import { accountsAt } from "@fencerow/server/test/accounts";
import { apiClient } from "@fencerow/server/test/client";
import { createTestDatabase } from "@fencerow/server/test/database";
import { eventually } from "./eventually";
import { startMailServer } from "./mailServer";
import { spawnServer } from "./serverProcess";

const query = async (url: string, text: string, values?: unknown[]) => {
  const client = newClient(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

/** A database, a media folder and a mail server, on which production processes can be started and killed. */
export const newDeployment = async (settings: Record<string, string> = {}) => {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), "fencerow-media-"));
  const mail = await startMailServer();
  const started: ReturnType<typeof spawnServer>[] = [];

  return {
    databaseUrl: database.url,
    mediaDir,
    mailbox: mail.mailbox,

    start: async (overrides: Record<string, string> = {}) => {
      const server = spawnServer({
        DATABASE_URL: database.url,
        SMTP_URL: mail.url,
        MAIL_FROM: "Fencerow <codes@example.test>",
        HOST: "127.0.0.1",
        PORT: "0",
        MEDIA_DIR: mediaDir,
        ...settings,
        ...overrides,
      });
      started.push(server);
      const url = await server.listening();
      return {
        ...server,
        ...accountsAt(url, mail.mailbox),
        url,
        /** The same user or device, calling this process. */
        as: ({ token }: { token: string }) => apiClient(url, token),
      };
    },

    query: (text: string, values?: unknown[]) =>
      query(database.url, text, values),

    tasksEnd: () =>
      eventually(async () => {
        const [task] = await query(
          database.url,
          "select task_identifier, last_error from graphile_worker.jobs",
        );
        if (task) throw new Error(`Still queued: ${JSON.stringify(task)}`);
      }),

    /** False is an outage of this database alone: its connections are cut and new ones refused. */
    allowConnections: async (allowed: boolean) => {
      const server = siblingDatabaseUrl(database.url, "postgres");
      await query(
        server,
        `alter database ${database.name} allow_connections ${allowed}`,
      );
      if (allowed) return;
      await query(
        server,
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1",
        [database.name],
      );
    },

    close: async () => {
      await Promise.all(started.map((server) => server.signal("SIGKILL")));
      await Promise.all([
        database.drop(),
        mail.close(),
        rm(mediaDir, { recursive: true }),
      ]);
    },
  };
};
