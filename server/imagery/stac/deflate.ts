import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { BaseDecoder } from "geotiff";
import pLimit from "p-limit";
import { release } from "../../threads/release";

const inflateOffThread = promisify(inflate);
/** Keeps Node's pool busy, with little queued ahead of the files and replies that need it too. */
const inflating = pLimit(8);

/** Resolves once every tile that has arrived so far has had its turn. */
export const inflatingCaughtUp = (): Promise<void> => inflating(() => {});

const DIFFERENCE_PREDICTOR = 2;
/** zlib allocates a second buffer whenever it fills the first exactly. */
const SPARE_BYTES = 64;

/** Adds `sum` along two 16-bit pixels, and returns the new sum. */
const sumPair = (pairs: Int32Array, at: number, sum: number): number => {
  const pair = pairs[at]!;
  const first = (sum + pair) & 0xffff;
  const second = first + (pair >>> 16);
  pairs[at] = first | (second << 16);
  return second;
};

/** Eight pixels to a turn, since a turn's own checks cost more than a sum. */
const sumAlongRows = (pairs: Int32Array, pairsPerRow: number): void => {
  for (let end = pairsPerRow; end <= pairs.length; end += pairsPerRow) {
    for (let at = end - pairsPerRow, sum = 0; at < end; at += 4) {
      sum = sumPair(pairs, at, sum);
      sum = sumPair(pairs, at + 1, sum);
      sum = sumPair(pairs, at + 2, sum);
      sum = sumPair(pairs, at + 3, sum);
    }
  }
};

/** Four 8-bit pixels to a turn. */
const sumBytesAlongRows = (fours: Int32Array, foursPerRow: number): void => {
  for (let end = foursPerRow; end <= fours.length; end += foursPerRow) {
    for (let at = end - foursPerRow, sum = 0; at < end; at++) {
      const four = fours[at]!;
      const first = (sum + four) & 0xff;
      const second = (first + (four >> 8)) & 0xff;
      const third = (second + (four >> 16)) & 0xff;
      sum = third + (four >> 24);
      fours[at] = first | (second << 8) | (third << 16) | (sum << 24);
    }
  }
};

/** Several times faster than geotiff's own on the way that Sentinel-2 bands are packed. */
export class DeflateDecoder extends BaseDecoder {
  override async decodeBlock(block: ArrayBuffer): Promise<ArrayBufferLike> {
    const { tileWidth, tileHeight, bitsPerSample } = this.parameters;
    const tileBytes = tileWidth * tileHeight * Math.ceil(+bitsPerSample / 8);
    const { buffer, byteOffset, length } = await inflating(
      inflateOffThread,
      block,
      {
        chunkSize: tileBytes + SPARE_BYTES,
        maxOutputLength: tileBytes,
      },
    );
    release(new Uint8Array(block));
    return length === tileBytes && buffer.byteLength === length + SPARE_BYTES
      ? buffer
      : buffer.slice(byteOffset, byteOffset + length);
  }

  override async decode(block: ArrayBuffer): Promise<ArrayBufferLike> {
    const { predictor, bitsPerSample: bits, tileWidth } = this.parameters;
    const isUsual = (bits === 8 || bits === 16) && tileWidth % 8 === 0;
    if (predictor !== DIFFERENCE_PREDICTOR || !isUsual)
      return super.decode(block);
    const bytes = await this.decodeBlock(block);
    if (bits === 8) sumBytesAlongRows(new Int32Array(bytes), tileWidth >> 2);
    else sumAlongRows(new Int32Array(bytes), tileWidth >> 1);
    return bytes;
  }
}
