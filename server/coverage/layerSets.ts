import { promisify } from "node:util";
import { deflateRaw, inflateRaw } from "node:zlib";
import type { Grid } from "@fencerow/core/grid/grid";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { notFound } from "../http/refusals";

/** How to draw one version of a job's or a season's layers. */
export interface LayerPlan<Summary> {
  version: string;
  draw: () => Promise<{ summary: Summary; grids: Record<string, Grid | null> }>;
}

const keep = async (
  db: Db,
  set: { ownerId: string; version: string },
  summary: unknown,
  grids: Record<string, Grid | null>,
) => {
  const files = await Promise.all(
    Object.entries(grids)
      .filter((entry): entry is [string, Grid] => entry[1] !== null)
      .map(async ([name, grid]) => ({
        ...set,
        name,
        bytes: await promisify(deflateRaw)(encodeGrid(grid)),
      })),
  );
  await db.transaction().execute(async (db) => {
    const isFirst = await db
      .insertInto("layerSets")
      .values({ ...set, summary: JSON.stringify(summary) })
      .onConflict((conflict) => conflict.doNothing())
      .returning("version")
      .executeTakeFirst();
    if (isFirst && files.length > 0)
      await db.insertInto("layerFiles").values(files).execute();
  });
  // A phone may still be fetching the files of a version that a running job has just left behind.
  await sql`
    delete from layer_sets
    where owner_id = ${set.ownerId} and drawn_at < (
      select max(drawn_at) from layer_sets
      where owner_id = ${set.ownerId} and drawn_at < now() - interval '1 minute'
    )`.execute(db);
};

/** Draws each version once. `planIn` reads from one snapshot, so the grids are those of the version. */
export const layerSummary = async <Summary>(
  db: Db,
  ownerId: string,
  planIn: (snapshot: Db) => Promise<LayerPlan<Summary>>,
): Promise<Summary> => {
  const { version, summary, grids } = await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      const { version, draw } = await planIn(snapshot);
      const kept = await snapshot
        .selectFrom("layerSets")
        .select("summary")
        .where(({ and }) => and({ ownerId, version }))
        .executeTakeFirst();
      return {
        version,
        ...(kept
          ? { summary: kept.summary as Summary, grids: null }
          : await draw()),
      };
    });
  if (grids) await keep(db, { ownerId, version }, summary, grids);
  return summary;
};

export const readLayerFile = async (
  db: Db,
  file: { ownerId: string; version: string; name: string },
): Promise<Buffer> => {
  const { bytes } = await db
    .selectFrom("layerFiles")
    .select("bytes")
    .where(({ and }) => and(file))
    .executeTakeFirstOrThrow(() => notFound("layer"));
  return promisify(inflateRaw)(bytes);
};
