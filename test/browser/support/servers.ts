import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { accountsAt } from "@fencerow/server/test/accounts";
import { settableClock } from "@fencerow/server/test/clock";
import { createTestDatabase } from "@fencerow/server/test/database";
import type {
  DevServer,
  DevServerOptions,
} from "../../../dev/server/devServer";

export type BrowserTestServer = DevServer &
  ReturnType<typeof accountsAt> & { clock: ReturnType<typeof settableClock> };

/** Runs a dev server on a free port, with a database and a media folder that are thrown away afterwards. */
export const withServer = async (
  start: (options: DevServerOptions) => Promise<DevServer>,
  work: (server: BrowserTestServer) => Promise<void>,
) => {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), "fencerow-media-"));
  const clock = settableClock();
  try {
    const server = await start({
      databaseUrl: database.url,
      mediaDir,
      clock,
      logLevel: "error",
    });
    await work({
      ...server,
      ...accountsAt(server.url, server.mailbox),
      clock,
    }).finally(server.close);
  } finally {
    await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
  }
};
