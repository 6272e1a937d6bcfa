import { buffer } from "node:stream/consumers";
import { IMPORT_LIMITS } from "@fencerow/core/api/boundaries";
import { MB } from "@fencerow/core/api/limits";
import { fromBufferPromise } from "yauzl";
import { pastLimit } from "./refusals";

const WANTED = /\.(shp|dbf|prj|cpg|kml|geojson|json)$/i;
const MAC_METADATA = /(^|\/)\._/;

/** A zip's boundary files, by path. The reader holds each to its stated size, so the limit can be checked first. */
export const unzip = async (bytes: Buffer): Promise<Map<string, Buffer>> => {
  const { filesInZip, unpackedMb } = IMPORT_LIMITS;
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > filesInZip)
    throw pastLimit(`${filesInZip.toLocaleString("en")} zipped files`);

  const files = new Map<string, Buffer>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    const { fileName, uncompressedSize } = entry;
    if (!WANTED.test(fileName) || MAC_METADATA.test(fileName)) continue;
    unpackedBytes += uncompressedSize;
    if (unpackedBytes > unpackedMb * MB)
      throw pastLimit(`${unpackedMb} MB unpacked`);
    files.set(fileName, await buffer(await zip.openReadStreamPromise(entry)));
  }
  return files;
};
