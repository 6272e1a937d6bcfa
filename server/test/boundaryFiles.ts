import { zipSync } from "fflate";

export const zip = (files: Record<string, string | Uint8Array>) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([path, content]) => [
          path,
          Buffer.from(content),
        ]),
      ),
    ),
  );

export const geoJson = (geometries: Record<string, object>, extra = {}) =>
  JSON.stringify({
    type: "FeatureCollection",
    features: Object.entries(geometries).map(([name, geometry]) => ({
      type: "Feature",
      properties: { crop_name: "Corn", Name: name },
      geometry,
    })),
    ...extra,
  });

export const kml = (
  name: string,
  [outer, ...holes],
  writePoint = ([lon, lat]) => `${lon},${lat} `,
) => {
  const ring = (tag, points) =>
    `<${tag}><LinearRing><coordinates>${points.map(writePoint).join("")}</coordinates></LinearRing></${tag}>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark><name>${name}</name><Polygon>
${ring("outerBoundaryIs", outer)}${holes.map((hole) => ring("innerBoundaryIs", hole)).join("")}
</Polygon></Placemark></Document></kml>`;
};

/** A `.shp` of one polygon with one ring. */
export const shp = (ring: number[][]) => {
  const head = Buffer.alloc(156);
  const points = Buffer.from(Float64Array.from(ring.flat()).buffer);
  head.writeInt32BE(9994, 0);
  head.writeInt32BE((head.length + points.length) / 2, 24);
  head.writeInt32LE(1000, 28);
  head.writeInt32LE(5, 32);
  head.writeInt32BE(1, 100);
  head.writeInt32BE((48 + points.length) / 2, 104);
  head.writeInt32LE(5, 108);
  head.writeInt32LE(1, 144);
  head.writeInt32LE(ring.length, 148);
  return Buffer.concat([head, points]);
};

/** A `.dbf` of one text column and one row. */
export const dbf = (column: string, value: Buffer, codePage = 0) => {
  const head = Buffer.alloc(66);
  head.writeUInt8(3, 0);
  head.writeUInt32LE(1, 4);
  head.writeUInt16LE(65, 8);
  head.writeUInt16LE(value.length + 1, 10);
  head.writeUInt8(codePage, 29);
  head.write(column, 32);
  head.write("C", 43);
  head.writeUInt8(value.length, 48);
  head.write("\r ", 64);
  return Buffer.concat([head, value]);
};
