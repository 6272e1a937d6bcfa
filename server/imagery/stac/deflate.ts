import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { BaseDecoder } from "geotiff";
import { release } from "../../threads/release";

const inflateOffThread = promisify(inflate);

const DIFFERENCE_PREDICTOR = 2;
/** zlib allocates a second buffer whenever it fills the first exactly. */
const SPARE_BYTES = 64;

/** Two 16-bit pixels at a time. */
const sumAlongRows = (pixels: ArrayBufferLike, width: number): void => {
  const pairs = new Int32Array(pixels);
  for (let at = 0; at + (width >> 1) <= pairs.length;) {
    let sum = 0;
    for (const end = at + (width >> 1); at < end; at++) {
      const pair = pairs[at]!;
      const first = (sum + pair) & 0xffff;
      sum = first + (pair >>> 16);
      pairs[at] = first | (sum << 16);
    }
  }
};

/** Several times faster than geotiff's own on the way that Sentinel-2 bands are packed. */
export class DeflateDecoder extends BaseDecoder {
  override async decodeBlock(block: ArrayBuffer): Promise<ArrayBufferLike> {
    const { tileWidth, tileHeight, bitsPerSample } = this.parameters;
    const tileBytes = tileWidth * tileHeight * Math.ceil(+bitsPerSample / 8);
    const { buffer, byteOffset, length } = await inflateOffThread(block, {
      chunkSize: tileBytes + SPARE_BYTES,
      maxOutputLength: tileBytes,
    });
    release(new Uint8Array(block));
    return length === tileBytes && buffer.byteLength === length + SPARE_BYTES
      ? buffer
      : buffer.slice(byteOffset, byteOffset + length);
  }

  override async decode(block: ArrayBuffer): Promise<ArrayBufferLike> {
    const { predictor, bitsPerSample: bits, tileWidth } = this.parameters;
    const isUsual = (bits === 8 || bits === 16) && tileWidth % 2 === 0;
    if (predictor !== DIFFERENCE_PREDICTOR || !isUsual)
      return super.decode(block);
    const bytes = await this.decodeBlock(block);
    const pixels =
      bits === 8
        ? new Uint16Array(new Uint8Array(bytes))
        : new Uint16Array(bytes);
    sumAlongRows(pixels.buffer, tileWidth);
    return bits === 8 ? new Uint8Array(pixels).buffer : bytes;
  }
}
