import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";
import {
  type Chunk,
  newChunk,
  PLANE_WORDS,
} from "@fencerow/core/coverage/chunks";

// A word mostly repeats the one above it, so a chunk is stored as runs: a word, then a byte for its repeats.
// A first byte says whether the runs are compressed.
const PLAIN = 0;
const COMPRESSED = 1;
const RUN_BYTES = 5;
const MAX_RUN = 256;
const CHUNK_WORDS = 2 * PLANE_WORDS;

/** Slanting passes leave many runs. From about this size PostgreSQL would compress them itself, several times more slowly. */
const COMPRESS_FROM_BYTES = 1900;
const FASTEST = {
  params: { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MIN_QUALITY },
  chunkSize: 4096,
};

const scratch = new Uint8Array(1 + CHUNK_WORDS * RUN_BYTES).fill(PLAIN);
const scratchView = new DataView(scratch.buffer);

const packPlain = (chunk: Chunk): Buffer => {
  let size = 1;
  for (let at = 0; at < CHUNK_WORDS; size += RUN_BYTES) {
    const first = at;
    const limit = Math.min(first + MAX_RUN, CHUNK_WORDS);
    const word = chunk[at++]!;
    while (at < limit && chunk[at] === word) at++;
    scratchView.setInt32(size, word);
    scratch[size + 4] = at - first - 1;
  }
  return Buffer.from(scratch.subarray(0, size));
};

export const packChunk = (chunk: Chunk): Buffer => {
  const plain = packPlain(chunk);
  if (plain.length < COMPRESS_FROM_BYTES) return plain;
  const compressed = brotliCompressSync(plain.subarray(1), FASTEST);
  return Buffer.concat([Buffer.of(COMPRESSED), compressed]);
};

export const unpackChunk = (packed: Buffer): Chunk => {
  const body = packed.subarray(1);
  const { buffer, byteOffset, length } =
    packed[0] === COMPRESSED ? brotliDecompressSync(body) : body;
  const runs = new DataView(buffer, byteOffset, length);
  const chunk = newChunk();
  for (let at = 0, run = 0; run < length; run += RUN_BYTES) {
    const word = runs.getInt32(run);
    for (const last = at + runs.getUint8(run + 4); at <= last; at++)
      chunk[at] = word;
  }
  return chunk;
};
