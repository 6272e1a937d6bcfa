import { type Chunks, countUnion } from "@fencerow/core/coverage/chunks";
import { CELL_HA } from "@fencerow/core/coverage/ground";
import type { Db } from "../database/tables";
import { readChunks } from "./chunkStore";

const harvestJobs = (db: Db, seasonId: string) =>
  db
    .selectFrom("jobs")
    .select(["id", "seasonCutHa"])
    .where("seasonId", "=", seasonId)
    .where("type", "=", "harvest")
    .execute();

const saveCut = async (db: Db, seasonId: string, cells: number) => {
  await db
    .updateTable("jobs")
    .set({ seasonCutHa: cells * CELL_HA })
    .where("seasonId", "=", seasonId)
    .where("type", "=", "harvest")
    .where("seasonCutHa", "is distinct from", cells * CELL_HA)
    .execute();
};

/** Counts the ground that all of a season's harvest jobs have cut. `atHand` spares reading those jobs' chunks. */
export const recountSeasonCut = async (
  db: Db,
  seasonId: string,
  atHand: Record<string, Chunks> = {},
): Promise<void> => {
  const cuts: Chunks[] = [];
  for (const { id } of await harvestJobs(db, seasonId))
    cuts.push(atHand[id] ?? (await readChunks(db, id)));
  await saveCut(db, seasonId, countUnion(cuts));
};

/** Adds what one job has just cut and no other had, reading only the chunks that changed. */
export const growSeasonCut = async (
  db: Db,
  job: { id: string; seasonId: string },
  before: Chunks,
  after: Chunks,
): Promise<void> => {
  const jobs = await harvestJobs(db, job.seasonId);
  const others: Chunks[] = [];
  for (const { id } of jobs) {
    if (id !== job.id) others.push(await readChunks(db, id, [...after.keys()]));
  }
  const gained =
    countUnion([after, ...others]) - countUnion([before, ...others]);
  await saveCut(
    db,
    job.seasonId,
    Math.round((jobs[0]!.seasonCutHa ?? 0) / CELL_HA) + gained,
  );
};
