import proj4, { type Converter } from "proj4";
import type { LonLat, Point } from "../geometry/shapes";
import type { Lattice } from "../grid/grid";

/** Square, north-up pixels in a projected system. `west` and `north` are a pixel's top-left corner, in metres. */
export interface PixelLattice {
  /** A WGS84 UTM zone (32601 to 32660, 32701 to 32760). */
  epsg: number;
  west: number;
  north: number;
  cellM: number;
}

/** A block of pixels that starts at the lattice's corner. */
export interface SceneWindow extends PixelLattice {
  width: number;
  height: number;
}

const projections = new Map<number, Converter>();

const projection = (epsg: number): Converter => {
  const known = projections.get(epsg) ?? proj4(`EPSG:${epsg}`);
  projections.set(epsg, known);
  return known;
};

export const project = (epsg: number, point: LonLat): Point =>
  projection(epsg).forward(point);

export const unproject = (epsg: number, point: Point): LonLat =>
  projection(epsg).inverse(point);

export const utmEpsgAt = ([lon, lat]: LonLat): number =>
  (lat < 0 ? 32701 : 32601) + (Math.floor((lon + 180) / 6) % 60);

/** Places a window on the earth by one affine about its centre, which is off by centimetres across a field. */
export const placeWindow = ({
  epsg,
  west,
  north,
  cellM,
  width,
  height,
}: SceneWindow): Lattice => {
  const x = west + (width * cellM) / 2;
  const y = north - (height * cellM) / 2;
  const [lon, lat] = unproject(epsg, [x, y]);
  const [lonEast, latEast] = unproject(epsg, [x + cellM, y]);
  const [lonSouth, latSouth] = unproject(epsg, [x, y - cellM]);
  const axis = (centre: number, east: number, south: number) =>
    [
      centre - ((east - centre) * width + (south - centre) * height) / 2,
      east - centre,
      south - centre,
    ] as const;
  return {
    width,
    height,
    placing: [...axis(lon, lonEast, lonSouth), ...axis(lat, latEast, latSouth)],
  };
};
