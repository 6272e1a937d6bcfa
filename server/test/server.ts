import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runOnce } from "graphile-worker";
import { AREAS } from "../areas";
import { buildServer, type ServerOptions } from "../buildServer";
import type { Services } from "../context";
import type { Mail } from "../mail/mailer";
import { folderMediaStore } from "../media/store";
import { workerOptions } from "../tasks/worker";
import { accountsAt } from "./accounts";
import { settableClock } from "./clock";
import { createTestDatabase } from "./database";

const TASKS = AREAS.flatMap((area) => area.tasks ?? []);

/** The real server on a loopback port and a throw-away database. Share one in a file, with a farm for each test. */
export const startTestServer = async (
  services: Partial<Omit<Services, "databaseUrl">> = {},
  options: ServerOptions = {},
) => {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), "fencerow-media-"));
  const mailbox: Mail[] = [];
  const clock = settableClock();
  const cleanUp = () =>
    Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);

  const api = await buildServer(
    {
      databaseUrl: database.url,
      mail: { send: async (mail) => void mailbox.push(mail) },
      media: folderMediaStore(mediaDir),
      clock,
      imagery: null,
      weather: null,
      radar: null,
      markets: null,
      ...services,
    },
    { worker: false, logLevel: "error", ...options },
  ).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  const url = await api.listen({ host: "127.0.0.1", port: 0 });
  const { context } = api;

  return {
    ...accountsAt(url, mailbox),
    url,
    api,
    context,
    db: context.db,
    clock,
    mailbox,
    mediaDir,

    /** Runs what is queued, delayed or not, and whatever that queues for now. Throws if a task fails. */
    runTasks: async () => {
      await context.pool.query(
        "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
      );
      await runOnce(workerOptions(context, TASKS));
      const { rows } = await context.pool.query(
        "select task_identifier, last_error from graphile_worker.jobs where last_error is not null",
      );
      if (rows.length > 0)
        throw new Error(`Tasks failed: ${JSON.stringify(rows)}`);
    },

    /** One turn of a scheduled task. */
    runScheduled: async (name: string) => {
      const task = TASKS.find((task) => task.name === name && task.cron);
      if (!task) throw new Error(`No task named ${name} is scheduled.`);
      await task.run(context, {});
    },

    close: async () => {
      await api.close();
      await cleanUp();
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
