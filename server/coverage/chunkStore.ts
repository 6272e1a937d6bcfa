import { constants, deflateRawSync, inflateRawSync } from "node:zlib";
import type { Chunks } from "@fencerow/core/coverage/chunks";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { meanwhile } from "./meanwhile";

/** A chunk packs into a few hundred bytes, so zlib's usual 16 KB of output space would be wasted. */
const PACKING = { level: constants.Z_BEST_SPEED, chunkSize: 1024 };
const CHUNKS_PER_WRITE = 100;

/** With no `keys`, all the job's chunks. */
export const readChunks = async (
  db: Db,
  jobId: string,
  keys?: number[],
): Promise<Chunks> => {
  if (keys?.length === 0) return new Map();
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

/** Packs each batch while the database stores the one before. */
export const writeChunks = async (
  db: Db,
  jobId: string,
  chunks: Chunks,
): Promise<void> => {
  const unpacked = [...chunks.keys()];
  const packBatch = () => {
    const keys = unpacked.splice(0, CHUNKS_PER_WRITE);
    return {
      keys,
      cells: keys.map((key) => deflateRawSync(chunks.get(key)!, PACKING)),
    };
  };
  let batch = packBatch();
  while (batch.keys.length > 0) {
    const write = sql`
      insert into coverage_chunks (job_id, key, cells)
      select ${jobId}, * from unnest(${batch.keys}::integer[], ${batch.cells}::bytea[])
      on conflict (job_id, key) do update set cells = excluded.cells`;
    [, batch] = await meanwhile(write.execute(db), packBatch);
  }
};
