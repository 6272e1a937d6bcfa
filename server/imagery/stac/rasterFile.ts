import type { PixelLattice } from "@fencerow/core/imagery/sceneWindow";
import {
  addDecoder,
  GeoTIFF,
  type GeoTIFFImage,
  getDecoder,
  type TypedArray,
} from "geotiff";
import { DeflateDecoder } from "./deflate";
import type { Download } from "../../feeds/download";
import { type ByteRange, joinRanges } from "./ranges";

/** Holds every header of a cloud-optimised file. */
const HEAD_BYTES = 2 ** 16;
const MAX_TILE_PIXELS = 4096 ** 2;
const MAX_LEVELS = 16;
const DEFLATE = [8, 32946];
const MASK_SUBFILE = 4;

addDecoder(DEFLATE, async () => DeflateDecoder);

/** The full image or one of its overviews. */
export interface Level {
  /** Names it in the tile cache. */
  key: string;
  width: number;
  height: number;
  tileWidth: number;
  tileHeight: number;
  readTile: (column: number, row: number) => Promise<TypedArray>;
}

export interface RasterFile {
  lattice: PixelLattice;
  noData: number | null;
  /** Finest first. */
  levels: [Level, ...Level[]];
  heldBytes: number;
}

const openSource = async (download: Download, url: URL) => {
  const request = ({ offset, length }: ByteRange) =>
    download(url, {
      headers: { range: `bytes=${offset}-${offset + length - 1}` },
    });
  const head = await request({ offset: 0, length: HEAD_BYTES });
  const whole = head.status === 200 || head.bytes.length < HEAD_BYTES;
  const readRange = joinRanges(async (range) => (await request(range)).bytes);
  const fetchSlice = async (slice: ByteRange) => {
    const end = slice.offset + slice.length;
    const data =
      whole || end <= head.bytes.length
        ? new Uint8Array(head.bytes.subarray(slice.offset, end)).buffer
        : await readRange(slice);
    return { ...slice, data };
  };
  const tiff = await GeoTIFF.fromSource({
    fetchSlice,
    fetch: (slices) =>
      Promise.all(slices.map(async (slice) => (await fetchSlice(slice)).data)),
    fileSize: null,
    close: async () => {},
  });
  return { tiff, heldBytes: head.bytes.length };
};

const levelOf = async (image: GeoTIFFImage, key: string): Promise<Level> => {
  const directory = image.getFileDirectory();
  const tileWidth = image.getTileWidth();
  const tileHeight = image.getTileHeight();
  const predictor = (await directory.loadValue("Predictor")) ?? 1;
  const bitsPerSample = image.getBitsPerSample();
  const swapped = !image.littleEndian && bitsPerSample > 8;
  if (
    image.getSamplesPerPixel() !== 1 ||
    !(
      tileWidth * tileHeight > 0 && tileWidth * tileHeight <= MAX_TILE_PIXELS
    ) ||
    (swapped && (predictor !== 1 || bitsPerSample > 16))
  ) {
    throw new Error("A band must be a cloud-optimised GeoTIFF of its own.");
  }
  const decoder = await getDecoder(directory.getValue("Compression") ?? 1, {
    tileWidth,
    tileHeight,
    predictor,
    bitsPerSample,
    planarConfiguration: image.planarConfiguration,
  });
  return {
    key,
    width: image.getWidth(),
    height: image.getHeight(),
    tileWidth,
    tileHeight,
    readTile: async (column, row) => {
      const { data } = await image.getTileOrStrip(column, row, 0, decoder);
      if (swapped) Buffer.from(data).swap16();
      return image.getArrayForSample(0, data as ArrayBuffer);
    },
  };
};

const latticeOf = (image: GeoTIFFImage): PixelLattice => {
  const epsg: unknown = image.getGeoKeys()?.ProjectedCSTypeGeoKey;
  const [west = NaN, north = NaN] = image.getOrigin();
  const [cellM = NaN, downM = NaN] = image.getResolution();
  const square = Math.abs(Math.abs(downM) - cellM) < 1e-6;
  if (!/^32[67]\d\d$/.test(String(epsg)) || !square || cellM < 0.1)
    throw new Error("A band must have square pixels in a WGS84 UTM zone.");
  const toCorner = image.getGeoKeys()?.GTRasterTypeGeoKey === 2 ? cellM / 2 : 0;
  return {
    epsg: Number(epsg),
    west: west - toCorner,
    north: north + toCorner,
    cellM,
  };
};

export const openRasterFile = async (
  download: Download,
  url: URL,
): Promise<RasterFile> => {
  const { tiff, heldBytes } = await openSource(download, url);
  const full = await tiff.getImage();
  const levels: RasterFile["levels"] = [await levelOf(full, `${url} 0`)];
  // Counted here, because a damaged file's list of images can run in a circle.
  let image = full;
  for (let index = 1; index < MAX_LEVELS; index++) {
    if (!image.getFileDirectory().nextIFDByteOffset) break;
    image = await tiff.getImage(index);
    const kind = await image.getFileDirectory().loadValue("NewSubfileType");
    if (!(Number(kind) & MASK_SUBFILE))
      levels.push(await levelOf(image, `${url} ${index}`));
  }
  return {
    lattice: latticeOf(full),
    noData: full.getGDALNoData(),
    levels,
    heldBytes,
  };
};
