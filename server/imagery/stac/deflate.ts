import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { BaseDecoder } from "geotiff";

const inflateOffThread = promisify(inflate);

const DIFFERENCE_PREDICTOR = 2;

const sumAlongRows = (pixels: Uint8Array | Uint16Array, width: number) => {
  for (let start = 0; start < pixels.length; start += width) {
    let sum = 0;
    for (let at = start; at < start + width; at++)
      pixels[at] = sum = (sum + pixels[at]!) & 0xffff;
  }
};

/** Several times faster than geotiff's own on the way that Sentinel-2 bands are packed. */
export class DeflateDecoder extends BaseDecoder {
  override async decodeBlock(block: ArrayBuffer): Promise<ArrayBufferLike> {
    const { tileWidth, tileHeight, bitsPerSample } = this.parameters;
    const tileBytes = tileWidth * tileHeight * Math.ceil(+bitsPerSample / 8);
    const { buffer, byteOffset, length } = await inflateOffThread(block, {
      chunkSize: Math.max(64, tileBytes),
      maxOutputLength: tileBytes,
    });
    return length === buffer.byteLength
      ? buffer
      : buffer.slice(byteOffset, byteOffset + length);
  }

  override async decode(block: ArrayBuffer): Promise<ArrayBufferLike> {
    const { predictor, bitsPerSample: bits, tileWidth } = this.parameters;
    if (predictor !== DIFFERENCE_PREDICTOR || (bits !== 8 && bits !== 16))
      return super.decode(block);
    const bytes = await this.decodeBlock(block);
    sumAlongRows(
      bits === 8 ? new Uint8Array(bytes) : new Uint16Array(bytes),
      tileWidth,
    );
    return bytes;
  }
}
