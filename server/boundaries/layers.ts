import { posix } from "node:path";
import type { Layer } from "./features";
import { readGeoJson } from "./geoJson";
import { readKml } from "./kml";
import { projectionFrom } from "./projection";
import { parsing, unreadable } from "./refusals";
import { readShapefile } from "./shapefile";
import { unzip } from "./unzip";

const kmlLayer = (path: string, bytes: Buffer): Promise<Layer> => {
  const { base, name } = posix.parse(path);
  return parsing(base, "KML", () => ({ name, features: readKml(bytes) }));
};

const geoJsonLayer = (path: string, bytes: Buffer): Promise<Layer> => {
  const { base, name } = posix.parse(path);
  return parsing(base, "GeoJSON in UTF-8", () => {
    const { features, system } = readGeoJson(bytes);
    const toLonLat = system ? projectionFrom(system) : undefined;
    return { name, features, system, toLonLat };
  });
};

const shapefileLayer = async (
  path: string,
  shp: Buffer,
  beside: (extension: string) => Buffer | undefined,
): Promise<Layer> => {
  const { base, name } = posix.parse(path);
  const prj = beside("prj")?.toString().trim();
  const toLonLat = prj ? projectionFrom(prj) : undefined;
  if (prj && !toLonLat) {
    const [, system = "unnamed"] = /"([^"]{1,80})"/.exec(prj) ?? [];
    throw unreadable(
      `${base} is in a coordinate system that can't be converted (${system}). Export it in WGS84.`,
    );
  }
  const features = await parsing(base, "a shapefile", () =>
    readShapefile(shp, beside("dbf"), beside("cpg")),
  );
  return {
    name,
    features,
    toLonLat,
    system: prj ? undefined : "no .prj file names it",
  };
};

const zippedLayers = (files: Map<string, Buffer>): Promise<Layer>[] => {
  const anyCase = new Map(
    [...files].map(([path, bytes]) => [path.toLowerCase(), bytes]),
  );
  return [...files].flatMap(([path, bytes]) => {
    if (/\.kml$/i.test(path)) return kmlLayer(path, bytes);
    // Farm programs put other JSON beside their shapefiles.
    if (/json$/i.test(path) && bytes.includes('"coordinates"'))
      return geoJsonLayer(path, bytes);
    if (!/\.shp$/i.test(path)) return [];
    return shapefileLayer(path, bytes, (extension) =>
      anyCase.get(path.toLowerCase().replace(/shp$/, extension)),
    );
  });
};

/** The kind of file is told by how it starts, since phones rename what they download. */
export const readLayers = async (
  fileName: string,
  bytes: Buffer,
): Promise<Layer[]> => {
  const start = bytes.toString("utf8", 0, 1000).trimStart();
  if (start.startsWith("PK")) {
    const files = await parsing(fileName, "a zip file", () => unzip(bytes));
    return Promise.all(zippedLayers(files));
  }
  if (start.startsWith("<")) return [await kmlLayer(fileName, bytes)];
  if (start.startsWith("{")) return [await geoJsonLayer(fileName, bytes)];
  throw unreadable(
    /\.(shp|shx|dbf|prj)$/i.test(fileName)
      ? "A shapefile is several files. Zip the .shp, .dbf and .prj together and choose the zip."
      : "Choose a zipped shapefile, or a KML, KMZ or GeoJSON file in UTF-8.",
  );
};
