import { expect, test } from "vitest";
import { joinRanges } from "./ranges";

const MIB = 2 ** 20;
const file = Buffer.alloc(4 * MIB).map((_, at) => at % 251);

test.each([
  [
    "side by side, in any order",
    [
      [108, 50],
      [0, 100],
    ],
    [[0, 158]],
  ],
  [
    "one inside another",
    [
      [0, 100],
      [10, 20],
    ],
    [[0, 100]],
  ],
  [
    "far apart",
    [
      [0, 100],
      [9000, 100],
    ],
    [
      [0, 100],
      [9000, 100],
    ],
  ],
  [
    "too long for one request",
    [
      [0, MIB],
      [MIB, MIB],
      [2 * MIB, MIB],
    ],
    [
      [0, 2 * MIB],
      [2 * MIB, MIB],
    ],
  ],
])(
  "ranges that are %s each get their own bytes",
  async (_name, ranges, expected) => {
    const requests = [];
    const read = joinRanges(async ({ offset, length }) => {
      requests.push([offset, length]);
      return Buffer.from(file.subarray(offset, offset + length));
    });
    const matches = await Promise.all(
      ranges.map(async ([offset, length]) =>
        Buffer.from(await read({ offset, length })).equals(
          file.subarray(offset, offset + length),
        ),
      ),
    );
    expect(matches).not.toContain(false);
    expect(requests).toEqual(expected);
  },
);
