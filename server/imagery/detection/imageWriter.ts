import type { HealthAlert } from "@fencerow/core/records/alert";
import { range, sort } from "d3-array";
import { sql } from "kysely";
import { announceAlerts, raiseAlerts } from "../../alerts/raise";
import type { Db } from "../../database/tables";
import { lockFarm } from "../../records/write";
import { release } from "../../threads/release";
import { noteNewImagery } from "../listedImages";
import type { ImageRow } from "../tables";
import type { JudgedDay } from "./judgeDay";
import type { Run } from "./run";

const LANES = 3;
const BATCH_BYTES = 3 * 2 ** 20;
const BATCH_IMAGES = 500;

/** An image never replaces one of a later boundary, nor a provisional image a judged one. */
const upsertImages = (db: Db, images: ImageRow[]) =>
  db
    .insertInto("fieldImages")
    // In one order, so that two runs can't deadlock.
    .values(sort(images, ({ date, fieldId }) => date + fieldId))
    .onConflict((conflict) =>
      conflict
        .columns(["fieldId", "date"])
        .doUpdateSet(
          Object.fromEntries(
            Object.keys(images[0]!).map((column) => [
              column,
              sql.ref(`excluded.${column}`),
            ]),
          ),
        )
        .where(
          sql<boolean>`(excluded.boundary_number, not excluded.provisional)
            >= (field_images.boundary_number, not field_images.provisional)`,
        ),
    )
    .execute();

/** Images and their alerts are stored together, so a run that is killed loses no alert. */
const saveDays = ({ db, clock, feed, farm }: Run, days: JudgedDay[]) =>
  db.transaction().execute(async (transaction) => {
    const { credit } = feed;
    await upsertImages(
      transaction,
      days.map(({ image }) => ({ ...image, credit })),
    );

    await lockFarm(transaction, farm.id);
    const fieldIds = [...new Set(days.map(({ image }) => image.fieldId))];
    await noteNewImagery(transaction, fieldIds);
    const current = await transaction
      .selectFrom("imageryWatches")
      .select(["fieldId", "boundaryNumber"])
      .where("fieldId", "in", fieldIds)
      .execute();
    const findings = days
      .filter(({ image }) =>
        current.some(
          ({ fieldId, boundaryNumber }) =>
            fieldId === image.fieldId &&
            boundaryNumber === image.boundaryNumber,
        ),
      )
      .flatMap((day) => day.findings);
    return raiseAlerts(transaction, farm, findings, clock.now().toISOString());
  });

export interface ImageWriter {
  add: (day: JudgedDay) => Promise<void>;
  /** Saves the rest, and sends the live events. */
  finish: () => Promise<void>;
}

/** Saves in batches and in order, while the next batch is being judged. */
const createLane = (
  save: (days: JudgedDay[]) => Promise<void>,
): ImageWriter => {
  let batch: JudgedDay[] = [];
  let bytes = 0;
  let saving = Promise.resolve();

  const flush = (): void => {
    const days = batch;
    batch = [];
    bytes = 0;
    if (days.length > 0) saving = saving.then(() => save(days));
    // A failure is thrown by the next call that waits.
    saving.catch(() => {});
  };

  return {
    add: async (day) => {
      const { indexGrid, colourGrid } = day.image;
      const isFull = () => bytes >= BATCH_BYTES || batch.length >= BATCH_IMAGES;
      batch.push(day);
      bytes += (indexGrid?.length ?? 0) + (colourGrid?.length ?? 0);
      if (isFull()) await saving;
      if (isFull()) flush();
    },
    finish: () => {
      flush();
      return saving;
    },
  };
};

/** One connection stores pixels more slowly than they are judged. A field keeps to one lane, so its dates stay in order. */
export const createImageWriter = (run: Run): ImageWriter => {
  const opened: HealthAlert[] = [];
  const lanes = range(LANES).map(() =>
    createLane(async (days) => {
      opened.push(...(await saveDays(run, days)));
      release(
        ...days.flatMap(({ image }) => [image.indexGrid, image.colourGrid]),
      );
    }),
  );
  const laneOf = new Map<string, ImageWriter>();

  return {
    add: (day) => {
      const { fieldId } = day.image;
      const lane = laneOf.get(fieldId) ?? lanes[laneOf.size % LANES]!;
      laneOf.set(fieldId, lane);
      return lane.add(day);
    },
    finish: async () => {
      await Promise.all(lanes.map((lane) => lane.finish()));
      await announceAlerts(run.db, opened);
    },
  };
};
