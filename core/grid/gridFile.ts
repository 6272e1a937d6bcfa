import type { Grid, Placing } from "./grid";

export const GRID_MEDIA_TYPE = "application/vnd.fencerow.grid";

// Little-endian: "FGRD", version, width and height as uint32, the placing as six float64, then float32 values.
// The values need no decoding loop, which matters on a phone with no JIT.
const MAGIC = 0x44524746;
const VERSION = 1;
const PLACING_OFFSET = 16;
const VALUES_OFFSET = 64;

export const encodeGrid = ({
  width,
  height,
  placing,
  values,
}: Grid): Uint8Array<ArrayBuffer> => {
  const buffer = new ArrayBuffer(VALUES_OFFSET + values.byteLength);
  new Uint32Array(buffer, 0, 4).set([MAGIC, VERSION, width, height]);
  new Float64Array(buffer, PLACING_OFFSET, 6).set(placing);
  new Float32Array(buffer, VALUES_OFFSET).set(values);
  return new Uint8Array(buffer);
};

export const decodeGrid = (bytes: Uint8Array): Grid => {
  // A copy, because typed views need an aligned start.
  const { buffer } = new Uint8Array(bytes);
  const [magic, version, width = 0, height = 0] =
    bytes.length < VALUES_OFFSET ? [] : new Uint32Array(buffer, 0, 4);
  if (
    magic !== MAGIC ||
    version !== VERSION ||
    bytes.length !== VALUES_OFFSET + width * height * 4
  ) {
    throw new Error("This is not a whole grid file.");
  }
  return {
    width,
    height,
    placing: [...new Float64Array(buffer, PLACING_OFFSET, 6)] as Placing,
    values: new Float32Array(buffer, VALUES_OFFSET),
  };
};
