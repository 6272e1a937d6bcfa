import { sql } from "kysely";
import type { Context } from "../context";
import type { Db } from "../database/tables";

/** Background work. It is retried after a failure or a crash, so running twice must do no harm. */
export interface Task<Payload = unknown> {
  name: string;
  /** A crontab schedule in UTC. One process runs each turn. */
  cron?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  /** Waiting runs of a task with the same key become one, which keeps its place. */
  key?: string;
  /** Runs in the same queue go one at a time. */
  queue?: string;
  delayMs?: number;
  /** Lower goes first. */
  priority?: number;
  maxAttempts?: number;
}

/** Given a transaction, the task is queued only if that commits. */
export const enqueue = async <Payload>(
  db: Db,
  task: Task<Payload>,
  payload: Payload,
  {
    key,
    queue,
    delayMs = 0,
    priority = 0,
    maxAttempts = 25,
  }: EnqueueOptions = {},
): Promise<void> => {
  const addJob = sql<{ id: number | null }>`
    select id from graphile_worker.add_job(
      identifier => ${task.name},
      payload => ${JSON.stringify(payload ?? {})}::json,
      queue_name => ${queue ?? null},
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${maxAttempts},
      priority => ${priority},
      job_key => ${key === undefined ? null : `${task.name}:${key}`},
      job_key_mode => 'preserve_run_at'
    )`;
  // When a worker takes the waiting run at that very moment, graphile-worker adds nothing.
  let isQueued = false;
  while (!isQueued) isQueued = (await addJob.execute(db)).rows[0]!.id !== null;
};
