import { EventEmitter } from "node:events";
import { setInterval } from "node:timers/promises";
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from "graphile-worker";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Task } from "./task";

const CONCURRENCY = 3;
const CHECK_EVERY_MS = 3000;

export const workerOptions = (
  context: Context,
  tasks: Task[],
): RunnerOptions => ({
  connectionString: context.databaseUrl,
  maxPoolSize: CONCURRENCY,
  noHandleSignals: true,
  logger: new Logger(() => (level, message) => {
    if (level === "error") context.log.error(message);
    if (level === "warning") context.log.warn(message);
  }),
  taskList: Object.fromEntries(
    tasks.map((task) => [
      task.name,
      (payload: unknown) => task.run(context, payload),
    ]),
  ),
});

const startRunner = (context: Context, tasks: Task[]): Promise<Runner> => {
  const events: WorkerEvents = new EventEmitter();
  // The runner's listening connection carries its id, which shows other processes that it is alive.
  events.on("pool:listen:success", ({ client, workerPool }) => {
    client.once("drain", () =>
      client
        .query("select set_config('application_name', $1, false)", [
          workerPool.id,
        ])
        .catch((error: Error) => context.log.warn(error.message)),
    );
  });
  return run({
    ...workerOptions(context, tasks),
    concurrency: CONCURRENCY,
    events,
    // Unbatched, failing to record a task's end crashes the process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, cron }) =>
        cron ? { task: name, match: cron } : [],
      ),
    ),
  });
};

/** Left alone, graphile-worker waits four hours to retry what a killed process was running. */
const freeAbandonedTasks = ({ db }: Context) =>
  sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${CHECK_EVERY_MS} * interval '1 millisecond'
      and not exists (select from pg_stat_activity where application_name = locked_by)
    having count(*) > 0`.execute(db);

/** Keeps tasks running through crashes and database outages. Returns the way to stop. */
export const startWorker = async (
  context: Context,
  tasks: Task[],
): Promise<() => Promise<void>> => {
  const stopping = new AbortController();
  let runner: Runner | undefined;

  const start = async () => {
    runner = await startRunner(context, tasks);
    void Promise.allSettled([runner.promise]).then(() => (runner = undefined));
  };

  const supervise = async () => {
    const { signal } = stopping;
    for await (const log of setInterval(CHECK_EVERY_MS, context.log, {
      signal,
    })) {
      try {
        if (!runner) await start();
        await freeAbandonedTasks(context);
      } catch (error) {
        log.warn(
          { err: error },
          "Background tasks are waiting for the database",
        );
      }
    }
  };

  await start();
  const supervised = Promise.allSettled([supervise()]);
  return async () => {
    stopping.abort();
    await supervised;
    await runner?.stop();
  };
};
