import { polygonOf } from "@fencerow/core/geometry/rings";
import { polygonBounds } from "@fencerow/core/geometry/shapes";
import { unproject } from "@fencerow/core/imagery/sceneWindow";
import { writeGeoTiff } from "./geoTiff";

/** 1.2 km square in Manitoba. */
export const TILE = {
  epsg: 32614,
  west: 571_400,
  north: 5_540_400,
  cellM: 10,
  width: 120,
  height: 120,
};

export const pixelCorner = (column: number, row: number, tile = TILE) =>
  unproject(tile.epsg, [
    tile.west + column * tile.cellM,
    tile.north - row * tile.cellM,
  ]);

export const pixelCentre = (column: number, row: number) =>
  pixelCorner(column + 0.5, row + 0.5);

export const pixelBlock = (left, top, width, height, tile = TILE) => ({
  has: (column, row) =>
    column >= left && column < left + width && row >= top && row < top + height,
  boundary: polygonOf([
    [
      pixelCorner(left, top, tile),
      pixelCorner(left, top + height, tile),
      pixelCorner(left + width, top + height, tile),
      pixelCorner(left + width, top, tile),
    ],
  ]),
});

/** 16 ha in the middle of the tile. */
export const TILE_FIELD = pixelBlock(40, 40, 40, 40);

/** Stored values of a clear pixel with this vegetation index. */
export const crop = (index: number) => ({
  blue: 300,
  green: 600,
  red: Math.round(2000 * (1 - index)),
  nir: Math.round(2000 * (1 + index)),
  scl: 4,
});
export const CLOUDED = { blue: 6e3, green: 6e3, red: 6e3, nir: 6500, scl: 9 };
export const UNSEEN = { blue: 0, green: 0, red: 0, nir: 0, scl: 0 };

/** A scene for `startStacServer`, with each pixel's stored values from `paint(column, row)`. */
export const paintScene = (date: string, paint, options = {}) => {
  const {
    id = `scene-${date}`,
    tile = TILE,
    properties = {},
    asset = { "raster:bands": [{ nodata: 0, scale: 0.0001, offset: 0 }] },
  } = options;
  const pixels = Array.from({ length: tile.width * tile.height }, (_, cell) =>
    paint(cell % tile.width, Math.floor(cell / tile.width)),
  );
  const files = {};
  const assets = {};
  for (const band of Object.keys(pixels[0])) {
    const Values = band === "scl" ? Uint8Array : Uint16Array;
    const href = `/${id}/${band}.tif`;
    assets[band] = { href, ...(band !== "scl" && asset) };
    files[href] = writeGeoTiff(
      Values.from(pixels, (pixel) => pixel[band]),
      tile,
    );
  }
  const { boundary } = pixelBlock(0, 0, tile.width, tile.height, tile);
  const [, south, , north] = polygonBounds(boundary);
  const lons = boundary.coordinates[0].map(([lon]) => lon);
  const item = {
    type: "Feature",
    id,
    // By its left and right edges, as a catalogue gives a scene that lies across 180°.
    bbox: [
      Math.min(lons[0], lons[1]),
      south,
      Math.max(lons[2], lons[3]),
      north,
    ],
    geometry: boundary,
    properties: { datetime: `${date}T17:30:00Z`, ...properties },
    assets,
  };
  return { item, files };
};

export const evenScene = (date: string, index = 0.8) =>
  paintScene(date, () => crop(index));

/** Half a hectare of the field. */
export const PATCH = pixelBlock(50, 50, 10, 5);

export const patchScene = (
  date,
  index,
  { patch = PATCH, rest = 0.8, id } = {},
) =>
  paintScene(date, (...pixel) => crop(patch.has(...pixel) ? index : rest), {
    id,
  });
