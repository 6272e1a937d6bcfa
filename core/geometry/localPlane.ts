import { courseBetween } from "./measure";
import { type Bounds, centreOf, type LonLat, type Point } from "./shapes";

/** Metres east and north of an origin, for work within one field. */
export interface LocalPlane {
  metresPerLon: number;
  metresPerLat: number;
  toMetres: (point: LonLat) => Point;
  toLonLat: (point: Point) => LonLat;
}

const STEP_DEG = 0.001;

export const localPlane = ([lon, lat]: LonLat): LocalPlane => {
  const metresPerLon =
    courseBetween([lon, lat], [lon + STEP_DEG, lat]).distanceM / STEP_DEG;
  const metresPerLat =
    courseBetween([lon, lat - STEP_DEG / 2], [lon, lat + STEP_DEG / 2])
      .distanceM / STEP_DEG;
  return {
    metresPerLon,
    metresPerLat,
    toMetres: (point) => [
      (point[0] - lon) * metresPerLon,
      (point[1] - lat) * metresPerLat,
    ],
    toLonLat: (point) => [
      lon + point[0] / metresPerLon,
      lat + point[1] / metresPerLat,
    ],
  };
};

export const padBounds = (bounds: Bounds, metres: number): Bounds => {
  const { metresPerLon, metresPerLat } = localPlane(centreOf(bounds));
  const [west, south, east, north] = bounds;
  const lon = metres / metresPerLon;
  const lat = metres / metresPerLat;
  return [west - lon, south - lat, east + lon, north + lat];
};
