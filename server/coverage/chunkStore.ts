import { constants, deflateRawSync, inflateRawSync } from "node:zlib";
import type { Chunks } from "@fencerow/core/coverage/chunks";
import { sql } from "kysely";
import type { Db } from "../database/tables";

/** With no `keys`, all the job's chunks. */
export const readChunks = async (
  db: Db,
  jobId: string,
  keys?: number[],
): Promise<Chunks> => {
  const rows = await db
    .selectFrom("coverageChunks")
    .select(["key", "cells"])
    .where("jobId", "=", jobId)
    .$if(keys !== undefined, (query) =>
      query.where(sql<boolean>`key = any(${keys})`),
    )
    .execute();
  return new Map(
    rows.map(({ key, cells }) => [
      key,
      new Int32Array(new Uint8Array(inflateRawSync(cells)).buffer),
    ]),
  );
};

export const writeChunks = async (
  db: Db,
  jobId: string,
  chunks: Chunks,
): Promise<void> => {
  const cells = [...chunks.values()].map((chunk) =>
    deflateRawSync(chunk, { level: constants.Z_BEST_SPEED }),
  );
  await sql`
    insert into coverage_chunks (job_id, key, cells)
    select ${jobId}, * from unnest(${[...chunks.keys()]}::integer[], ${cells}::bytea[])
    on conflict (job_id, key) do update set cells = excluded.cells`.execute(db);
};
