import { promisify } from "node:util";
import { deflateRaw, inflateRaw } from "node:zlib";
import type { Grid } from "@fencerow/core/grid/grid";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { type LayerOwner, planLayers } from "./layerPlans";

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

export const keptSummary = async (
  db: Db,
  ownerId: string,
  version: string,
): Promise<unknown> => {
  const kept = await db
    .selectFrom("layerSets")
    .select("summary")
    .where(({ and }) => and({ ownerId, version }))
    .executeTakeFirst();
  return kept?.summary;
};

/** Draws each version once and gives its summary. It reads from one snapshot, so the grids are those of the version. */
export const drawLayers = async (
  db: Db,
  owner: LayerOwner,
): Promise<unknown> => {
  const layers = await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      const plan = await planLayers(snapshot, owner);
      if (!plan) return null;
      const { version, draw } = plan;
      const summary = await keptSummary(snapshot, owner.id, version);
      return {
        version,
        ...(summary ? { summary, grids: null } : await draw()),
      };
    });
  if (!layers) return null;
  const { version, summary, grids } = layers;
  if (grids) await keep(db, { ownerId: owner.id, version }, summary, grids);
  return summary;
};

export const readLayerFile = async (
  db: Db,
  file: { ownerId: string; version: string; name: string },
): Promise<Buffer | undefined> => {
  const kept = await db
    .selectFrom("layerFiles")
    .select("bytes")
    .where(({ and }) => and(file))
    .executeTakeFirst();
  return kept && promisify(inflateRaw)(kept.bytes);
};
