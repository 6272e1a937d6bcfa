import { newChunk } from "@fencerow/core/coverage/chunks";
import { expect, test } from "vitest";
import { packChunk, unpackChunk } from "./chunkPacking";

test.each([
  ["untouched ground", () => 0, 100],
  ["straight passes", (at) => (at < 2048 || at % 60 === 0 ? -1 : 0), 500],
  ["slanting passes", (at) => (at < 2048 ? -1 : 1 << at), 1000],
  ["no two words alike", (at) => Math.imul(at, 0x9e3779b1), 21_000],
])("a chunk of %s comes back as it was", (_, wordAt, mostBytes) => {
  const chunk = newChunk().map((_, at) => wordAt(at));
  const [packed] = [chunk, newChunk()].map(packChunk);
  expect(packed.length).toBeLessThan(mostBytes);
  expect(unpackChunk(packed)).toEqual(chunk);
});
