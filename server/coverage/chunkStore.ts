import { setImmediate } from "node:timers/promises";
import type { Chunks } from "@fencerow/core/coverage/chunks";
import { type RawBuilder, sql } from "kysely";
import type { Db } from "../database/tables";
import { packChunk, unpackChunk } from "./chunkPacking";

/** A few milliseconds of packing, after which other requests get a turn. */
const CHUNKS_AT_ONCE = 100;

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
  return new Map(rows.map(({ key, cells }) => [key, unpackChunk(cells)]));
};

/** The chunks travel as one value, which is sent as bytes, where an array would be sent as text. */
export const chunksUpsert = async (
  jobId: string,
  chunks: Chunks,
): Promise<RawBuilder<unknown>> => {
  const packed: Buffer[] = [];
  for (const chunk of chunks.values()) {
    packed.push(packChunk(chunk));
    if (packed.length % CHUNKS_AT_ONCE === 0) await setImmediate();
  }
  const sizes = packed.map(({ length }) => length);
  let end = 0;
  const ends = sizes.map((size) => (end += size));
  return sql`
    insert into coverage_chunks (job_id, key, cells)
    select ${jobId}, key, substr(${Buffer.concat(packed)}::bytea, last - size + 1, size)
    from unnest(${[...chunks.keys()]}::integer[], ${ends}::integer[], ${sizes}::integer[]) as chunk (key, last, size)
    on conflict (job_id, key) do update set cells = excluded.cells`;
};

export const otherChunksDelete = (
  jobId: string,
  kept: Chunks,
): RawBuilder<unknown> =>
  sql`delete from coverage_chunks where job_id = ${jobId} and key <> all(${[...kept.keys()]})`;
