import type { Chunks } from "@fencerow/core/coverage/chunks";
import { sql, type Updateable } from "kysely";
import type { Db, Tables } from "../database/tables";
import type { CoverageState } from "../telemetry/tables";
import { chunksUpsert, otherChunksDelete } from "./chunkStore";
import type { WorkingJob } from "./workingJobs";

// Round trips are most of the cost of a small update, so each of these is one statement.

interface StoredProgress {
  state: CoverageState | null;
  hasOtherHarvests: boolean;
}

export const readProgress = async (
  db: Db,
  { id, seasonId }: WorkingJob,
): Promise<StoredProgress> => {
  const { rows } = await sql<StoredProgress>`
    select
      (select state from job_coverage where job_id = ${id}) as state,
      exists (
        select from jobs where season_id = ${seasonId} and type = 'harvest' and id <> ${id}
      ) as has_other_harvests`.execute(db);
  return rows[0]!;
};

interface NewProgress {
  state: CoverageState;
  figures: Updateable<Tables["jobs"]> & Pick<WorkingJob, "layersVersion">;
  chunks: Chunks;
  /** Then the job has no other chunks. */
  isReplay: boolean;
}

export const saveProgress = async (
  db: Db,
  { id, layersVersion }: WorkingJob,
  { state, figures, chunks, isReplay }: NewProgress,
): Promise<void> => {
  const writes = [sql`chunks as (${await chunksUpsert(id, chunks)})`];
  if (isReplay)
    writes.push(sql`outdated as (${otherChunksDelete(id, chunks)})`);
  if (figures.layersVersion !== layersVersion) {
    const update = db.updateTable("jobs").set(figures).where("id", "=", id);
    writes.push(sql`figures as (${update})`);
  }
  await sql`
    with ${sql.join(writes)}
    insert into job_coverage (job_id, state) values (${id}, ${JSON.stringify(state)})
    on conflict (job_id) do update set state = excluded.state`.execute(db);
};
