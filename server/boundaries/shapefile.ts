import { IMPORT_LIMITS } from "@fencerow/core/api/boundaries";
import { parseDbf, parseShp } from "shpjs";
import { type Feature, tooManyPoints, tooManyShapes } from "./features";

const POINT_TYPES = [1, 8, 11, 18, 21, 28];
/** With a height and a measure for each point. */
const MAX_SHP_BYTES = 32 * IMPORT_LIMITS.points + 100 * IMPORT_LIMITS.shapes;
/** dBase allows 255 columns. */
const MAX_DBF_HEADER_BYTES = 32 * 257;

/** A table that doesn't match the shapes would give them each other's names, so it is left unread. */
const readTable = (dbf: Buffer, shapes: number, cpg?: Buffer) => {
  if (
    dbf.readUInt32LE(4) !== shapes ||
    dbf.readUInt16LE(8) > MAX_DBF_HEADER_BYTES
  )
    return [];
  const declaresCodePage = dbf[29] !== 0;
  return parseDbf(dbf, cpg ?? Buffer.from(declaresCodePage ? "1252" : "utf-8"));
};

export const readShapefile = (
  shp: Buffer,
  dbf?: Buffer,
  cpg?: Buffer,
): Feature[] => {
  // A monitor's export may hold a million logged points beside the boundary.
  if (POINT_TYPES.includes(shp.readInt32LE(32))) return [{}];
  if (shp.length > MAX_SHP_BYTES) throw tooManyPoints();
  if (shp.readInt32BE(0) !== 9994 || shp.readInt32BE(24) * 2 > shp.length)
    throw new Error("This is not a whole shapefile.");

  const geometries = parseShp(shp);
  if (geometries.length > IMPORT_LIMITS.shapes) throw tooManyShapes();
  const table = dbf ? readTable(dbf, geometries.length, cpg) : [];
  return geometries.map((geometry, row) => ({
    geometry,
    properties: table[row],
  }));
};
