import type { Field } from "@fencerow/core/records/field";
import { subHours } from "date-fns";
import { sql } from "kysely";
import type { Db } from "../../database/tables";
import { lockFarm } from "../../records/write";
import { enqueue, type Task } from "../../tasks/task";
import { detect } from "./detect";
import { preview } from "./preview";
import { startRun } from "./run";

/** A long backlog is done in turns, so that other tasks and a shutdown don't wait for it. */
const TURN_MS = 10_000;
/** Where detection takes less than this, a preview would only repeat its work. */
const PREVIEW_DELAY_MS = 500;
const RECHECK_AFTER_HOURS = 23;
const AFTER_OTHER_TASKS = 10;

const queueDetection = (db: Db, farmId: string): Promise<void> =>
  enqueue(
    db,
    detectionTask,
    { farmId },
    { key: farmId, queue: `imagery:${farmId}`, priority: AFTER_OTHER_TASKS },
  );

export const detectionTask: Task<{ farmId: string }> = {
  name: "detectCropHealth",
  run: async (context, { farmId }) => {
    const run = await startRun(context, farmId);
    if (run && !(await detect(run, TURN_MS)))
      await queueDetection(context.db, farmId);
  },
};

export const previewTask: Task<{ farmId: string }> = {
  name: "previewImagery",
  run: async (context, { farmId }) => {
    const run = await startRun(context, farmId);
    if (!run) return;
    // Not retried: detection covers the same dates, and reports a broken feed.
    await preview(run).catch((err) =>
      run.log.warn({ err }, "No imagery preview"),
    );
  },
};

/** Checks each field daily, and hourly after a failure. A turn missed while the server was down is made up. */
export const scheduleTask: Task = {
  name: "scheduleDetection",
  cron: "17 * * * *",
  run: async ({ db, clock, imagery }) => {
    if (!imagery) return;
    const since = subHours(clock.now(), RECHECK_AFTER_HOURS);
    const isDue = sql<boolean>`(failed or checked_at is null or checked_at < ${since})`;
    const farms = await db
      .selectFrom("imageryWatches")
      .select("farmId")
      .distinct()
      .where(isDue)
      .execute();
    for (const { farmId } of farms) {
      await db.transaction().execute(async (transaction) => {
        await lockFarm(transaction, farmId);
        await transaction
          .updateTable("imageryWatches")
          .set({ requests: sql`requests + 1` })
          .where("farmId", "=", farmId)
          .where(isDue)
          .execute();
        await queueDetection(transaction, farmId);
      });
    }
  },
};

/** Queues detection for a field. `redrawn` says that its boundary is new. `db` holds the farm's lock. */
export const requestDetection = async (
  db: Db,
  { id, farmId }: Field,
  { redrawn = false } = {},
): Promise<void> => {
  await db
    .insertInto("imageryWatches")
    .values({ fieldId: id, farmId })
    .onConflict((conflict) =>
      conflict.column("fieldId").doUpdateSet({
        requests: sql`imagery_watches.requests + 1`,
        ...(redrawn && {
          boundaryNumber: sql`imagery_watches.boundary_number + 1`,
          pixels: null,
          checkedAt: null,
        }),
      }),
    )
    .execute();
  await queueDetection(db, farmId);
  if (redrawn) {
    await enqueue(
      db,
      previewTask,
      { farmId },
      { key: farmId, queue: `preview:${farmId}`, delayMs: PREVIEW_DELAY_MS },
    );
  }
};
