import polylabel from "polylabel";
import { localPlane } from "./localPlane";
import { centreOf, type LonLat, type Polygon, polygonBounds } from "./shapes";

const PRECISION_M = 1;

/** The point farthest from every edge. Unlike a centroid, it is inside a crescent or a ring. */
export const innerPoint = (polygon: Polygon): LonLat => {
  const plane = localPlane(centreOf(polygonBounds(polygon)));
  const [x, y] = polylabel(
    polygon.coordinates.map((ring) => ring.map(plane.toMetres)),
    PRECISION_M,
  );
  return plane.toLonLat([x, y]);
};
