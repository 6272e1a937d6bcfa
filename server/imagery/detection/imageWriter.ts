import type { HealthAlert } from "@fencerow/core/records/alert";
import { sort } from "d3-array";
import pLimit from "p-limit";
import type { ClientBase } from "pg";
import { announceAlerts, raiseAlerts } from "../../alerts/raise";
import { transactionOn } from "../../database/connect";
import { copyRows } from "../../database/copy";
import type { Db } from "../../database/tables";
import { lockFarm } from "../../records/write";
import { release } from "../../threads/release";
import { noteNewImagery } from "../listedImages";
import type { JudgedDay } from "./judgeDay";
import type { Run } from "./run";

/** One connection stores pixels more slowly than they are judged. */
const CONNECTIONS = 3;
const BATCH_BYTES = 3 * 2 ** 20;
const BATCH_IMAGES = 500;

const copyImages = async (
  client: ClientBase,
  days: JudgedDay[],
  credit: string,
) => {
  // In one order, so that two runs can't deadlock.
  const rows = sort(days, ({ image }) => image.date + image.fieldId).map(
    ({ image: { indexGrid, colourGrid, ...summary } }) => [
      Buffer.from(JSON.stringify({ ...summary, credit })),
      indexGrid,
      colourGrid,
    ],
  );
  await copyRows(client, "new_field_images", rows);
  release(rows);
};

/** Those of fields that haven't been redrawn or deleted since. */
const standingFindings = async (db: Db, days: JudgedDay[]) => {
  const found = days.filter(({ findings }) => findings.length > 0);
  if (found.length === 0) return [];
  const current = await db
    .selectFrom("imageryWatches")
    .select(["fieldId", "boundaryNumber"])
    .where(
      "fieldId",
      "in",
      found.map(({ image }) => image.fieldId),
    )
    .execute();
  return found
    .filter(({ image }) =>
      current.some(
        ({ fieldId, boundaryNumber }) =>
          fieldId === image.fieldId && boundaryNumber === image.boundaryNumber,
      ),
    )
    .flatMap(({ findings }) => findings);
};

/** Images and their alerts are stored together, so a run that is killed loses no alert. */
const saveDays = (
  { pool, clock, feed, farm }: Run,
  days: JudgedDay[],
  newsFieldIds: string[],
) =>
  transactionOn(pool, async (transaction, client) => {
    await copyImages(client, days, feed.credit);
    await lockFarm(transaction, farm.id);
    await noteNewImagery(transaction, newsFieldIds);
    const findings = await standingFindings(transaction, days);
    return raiseAlerts(transaction, farm, findings, clock.now().toISOString());
  });

export interface ImageWriter {
  add: (day: JudgedDay) => Promise<void>;
  /** Saves the rest, and sends the live events. Call it once every `add` has ended. */
  finish: () => Promise<void>;
}

/**
 * Saves in batches. The caller that fills one waits for it, which bounds what is held.
 * They may commit in any order, since the next run judges whichever dates are missing.
 */
export const createImageWriter = (
  run: Run,
  isNewsDue: (fieldId: string) => boolean = () => true,
): ImageWriter => {
  const onConnection = pLimit(CONNECTIONS);
  const opened: HealthAlert[] = [];
  const batch: JudgedDay[] = [];
  let bytes = 0;

  const flush = async () => {
    const days = batch.splice(0);
    bytes = 0;
    const fieldIds = new Set(days.map(({ image }) => image.fieldId));
    const news = [...fieldIds].filter(isNewsDue);
    opened.push(...(await onConnection(saveDays, run, days, news)));
  };

  return {
    add: async (day) => {
      const { indexGrid, colourGrid } = day.image;
      batch.push(day);
      bytes += (indexGrid?.length ?? 0) + (colourGrid?.length ?? 0);
      if (bytes >= BATCH_BYTES || batch.length >= BATCH_IMAGES) await flush();
    },
    finish: async () => {
      if (batch.length > 0) await flush();
      await announceAlerts(run.db, opened);
    },
  };
};
