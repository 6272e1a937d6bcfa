import proj4, { type Converter } from "proj4";
import { boundsOf, type LonLat, type Point } from "../geometry/shapes";
import { type Lattice, MAX_GRID_CELLS } from "../grid/grid";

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

/**
 * The lattice's pixels that cover the points and a margin round them.
 * Where that would pass `maxCells`, the cells are a whole number of pixels wide.
 */
export const windowOver = (
  { epsg, west, north, cellM: pixelM }: PixelLattice,
  points: readonly LonLat[],
  { marginM = 0, maxCells = MAX_GRID_CELLS } = {},
): SceneWindow => {
  const [left, bottom, right, top] = boundsOf(
    points.map((point) => project(epsg, point)),
  );
  if (!Number.isFinite(right - left + top - bottom))
    throw new Error(`This place lies outside EPSG:${epsg}.`);
  for (let pixels = 1; ; pixels++) {
    const cellM = pixels * pixelM;
    const column = Math.floor((left - marginM - west) / cellM);
    const row = Math.floor((north - top - marginM) / cellM);
    const width = Math.ceil((right + marginM - west) / cellM) - column;
    const height = Math.ceil((north - bottom + marginM) / cellM) - row;
    if (width * height <= maxCells) {
      return {
        epsg,
        cellM,
        width,
        height,
        west: west + column * cellM,
        north: north - row * cellM,
      };
    }
  }
};
