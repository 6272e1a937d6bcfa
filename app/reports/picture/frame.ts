import { localPlane } from "@fencerow/core/geometry/localPlane";
import {
  type Bounds,
  centreOf,
  type LonLat,
  type Point,
  type Polygon,
} from "@fencerow/core/geometry/shapes";

/** A north-up view of the ground, in pixels. */
export interface Frame {
  width: number;
  height: number;
  metresPerPixel: number;
  corners: LonLat[];
  toPixel: (point: LonLat) => Point;
}

export const frameAround = (
  bounds: Bounds,
  { width, height }: { width: number; height: number },
  margin: number,
): Frame => {
  const plane = localPlane(centreOf(bounds));
  const [east, north] = plane.toMetres([bounds[2], bounds[3]]);
  const metresPerPixel = Math.max(
    east / (width / 2 - margin),
    north / (height / 2 - margin),
  );
  return {
    width,
    height,
    metresPerPixel,
    corners: [-width, width].flatMap((x) =>
      [-height, height].map((y) =>
        plane.toLonLat([(x * metresPerPixel) / 2, (y * metresPerPixel) / 2]),
      ),
    ),
    toPixel: (point) => {
      const [x, y] = plane.toMetres(point);
      return [width / 2 + x / metresPerPixel, height / 2 - y / metresPerPixel];
    },
  };
};

export const tenths = (pixels: number): number => Math.round(pixels * 10) / 10;

/** SVG path data for a polygon and its holes, less the points too close together to see. */
export const outlinePath = (polygon: Polygon, frame: Frame): string =>
  polygon.coordinates
    .map((ring) => {
      const kept: Point[] = [];
      for (const [x, y] of ring.map(frame.toPixel)) {
        const last = kept.at(-1);
        if (!last || Math.hypot(x - last[0], y - last[1]) >= 0.7) {
          kept.push([tenths(x), tenths(y)]);
        }
      }
      return `M${kept.join(" ")}Z`;
    })
    .join("");
