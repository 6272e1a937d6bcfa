import { max, sort } from "d3-array";
import DataLoader from "dataloader";
import { release } from "../../threads/release";

/** GDAL leaves a few bytes between one tile and the next. */
const MAX_GAP_BYTES = 1024;
/** Small enough for a slow link to bring within a request's time. */
const MAX_JOINED_BYTES = 2 * 2 ** 20;

export interface ByteRange {
  offset: number;
  length: number;
}

const endOf = ({ offset, length }: ByteRange): number => offset + length;

const neighbours = (ranges: readonly ByteRange[]): ByteRange[][] => {
  const runs: ByteRange[][] = [];
  for (const range of sort(ranges, ({ offset }) => offset)) {
    const run = runs.at(-1);
    const follows =
      run &&
      range.offset - endOf(run.at(-1)!) <= MAX_GAP_BYTES &&
      endOf(range) - run[0]!.offset <= MAX_JOINED_BYTES;
    if (follows) run.push(range);
    else runs.push([range]);
  }
  return runs;
};

/** Ranges that are asked for together and lie side by side, as a row of tiles does, share one request. */
export const joinRanges = (
  request: (range: ByteRange) => Promise<Buffer>,
): ((range: ByteRange) => Promise<ArrayBuffer>) => {
  const requestRun = async (run: ByteRange[]) => {
    const { offset } = run[0]!;
    const bytes = await request({ offset, length: max(run, endOf)! - offset });
    const parts = run.map(
      (range) =>
        new Uint8Array(
          bytes.subarray(range.offset - offset, endOf(range) - offset),
        ).buffer,
    );
    release(bytes);
    return parts;
  };
  const loader = new DataLoader(
    async (ranges: readonly ByteRange[]) => {
      const parts = new Map<ByteRange, Promise<ArrayBuffer>>();
      for (const run of neighbours(ranges)) {
        const reply = requestRun(run);
        for (const [at, range] of run.entries())
          parts.set(
            range,
            reply.then((all) => all[at]!),
          );
      }
      return ranges.map((range) => parts.get(range)!);
    },
    { cache: false },
  );
  return async (range) => loader.load(range);
};
