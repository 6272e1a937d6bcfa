import type { Polygon } from "@fencerow/core/geometry/shapes";
import type { PixelLattice } from "@fencerow/core/imagery/sceneWindow";
import { sql } from "kysely";
import type { Db } from "../../database/tables";
import { lockFarm } from "../../records/write";
import { noteNewImagery } from "../listedImages";

const NEWS_EVERY_MS = 1000;

/** A field as it stood when the run began. */
export interface Watch {
  fieldId: string;
  seasonId: string;
  seasonYear: number;
  boundary: Polygon;
  boundaryNumber: number;
  pixels: PixelLattice | null;
  requests: number;
  failed: boolean;
  checkedAt: string | null;
}

const selectWatches = (db: Db) =>
  db
    .selectFrom("imageryWatches")
    .innerJoin("fields", "fields.id", "fieldId")
    .select(["fieldId", "seasonId", "seasonYear", "boundary"])
    .select(["boundaryNumber", "pixels", "requests", "failed", "checkedAt"]);

export const watchOf = (db: Db, fieldId: string): Promise<Watch | undefined> =>
  selectWatches(db).where("fieldId", "=", fieldId).executeTakeFirst();

export const dueWatches = (db: Db, farmId: string): Promise<Watch[]> =>
  selectWatches(db)
    .where("imageryWatches.farmId", "=", farmId)
    .whereRef("answered", "<", "requests")
    .where("deletedAt", "is", null)
    .execute();

/** The watches as a table `run`, joined to those rows whose boundary hasn't changed since. */
const stillCurrent = (watches: Watch[]) => {
  const rows = watches.map(({ boundary, ...row }) => row);
  return sql`
    from jsonb_to_recordset(${JSON.stringify(rows)})
      as run ("fieldId" uuid, "boundaryNumber" int, pixels jsonb, requests int, failed boolean)
    where watch.field_id = run."fieldId" and watch.boundary_number = run."boundaryNumber"`;
};

/** Fixes each field's lattice unless another run already has, and returns what holds, by field. */
export const settlePixels = async (
  db: Db,
  farmId: string,
  proposed: Watch[],
): Promise<Map<string, PixelLattice>> => {
  if (proposed.length === 0) return new Map();
  const { rows } = await db.transaction().execute(async (transaction) => {
    await lockFarm(transaction, farmId);
    return sql<{ fieldId: string; pixels: PixelLattice }>`
      update imagery_watches watch set pixels = coalesce(watch.pixels, run.pixels)
      ${stillCurrent(proposed)}
      returning watch.field_id, watch.pixels`.execute(transaction);
  });
  return new Map(rows.map(({ fieldId, pixels }) => [fieldId, pixels]));
};

/**
 * Whether to tell phones of a field's new images now. Each time, they fetch the field and its list again.
 * So a newly drawn field, with a year of dates to come, is told once a second, and last by `answerWatches`.
 */
export const paceNews = (watches: Watch[]): ((fieldId: string) => boolean) => {
  const dueAt = new Map(
    watches
      .filter(({ checkedAt }) => !checkedAt)
      .map(({ fieldId }) => [fieldId, 0]),
  );
  return (fieldId) => {
    const now = performance.now();
    if (now < (dueAt.get(fieldId) ?? 0)) return false;
    if (dueAt.has(fieldId)) dueAt.set(fieldId, now + NEWS_EVERY_MS);
    return true;
  };
};

export const answerWatches = (
  db: Db,
  farmId: string,
  watches: Watch[],
  failedIds: ReadonlySet<string>,
  now: Date,
): Promise<void> =>
  db.transaction().execute(async (transaction) => {
    const failed = (watch: Watch) => failedIds.has(watch.fieldId);
    for (const watch of watches) {
      if (watch.boundaryNumber === 1 || failed(watch)) continue;
      await transaction
        .deleteFrom("fieldImages")
        .where("fieldId", "=", watch.fieldId)
        .where("boundaryNumber", "<", watch.boundaryNumber)
        .execute();
    }
    await lockFarm(transaction, farmId);
    await sql`
      update imagery_watches watch
      set answered = greatest(watch.answered, run.requests), failed = run.failed, checked_at = ${now}
      ${stillCurrent(watches.map((watch) => ({ ...watch, failed: failed(watch) })))}
    `.execute(transaction);
    await noteNewImagery(
      transaction,
      watches
        .filter((watch) => !watch.checkedAt || watch.failed !== failed(watch))
        .map(({ fieldId }) => fieldId),
    );
  });
