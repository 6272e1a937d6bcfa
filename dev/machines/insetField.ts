import { forEachSpan } from "@fencerow/core/geometry/scanline";
import { boundsOf, type Point } from "@fencerow/core/geometry/shapes";
import { distanceToSegment } from "@fencerow/core/geometry/segment";
import { contours } from "d3-contour";

export interface InsetField {
  /** Metres in from the nearest edge or hole, up to the reach. Negative outside. */
  depthAt: (point: Point) => number;
  /** The closed lines that keep this far in from the edge and the holes. */
  ringsAt: (depthM: number) => Point[][];
}

const MAX_CELLS = 150_000;
const MIN_CELL_M = 1.5;

/** Takes closed rings in metres. */
export const insetField = (rings: Point[][], reachM: number): InsetField => {
  const [left, bottom, right, top] = boundsOf(rings[0]!);
  const cellM = Math.max(
    MIN_CELL_M,
    Math.sqrt(((right - left) * (top - bottom)) / MAX_CELLS),
  );
  const width = Math.ceil((right - left) / cellM) + 2;
  const height = Math.ceil((top - bottom) / cellM) + 2;
  const toCell = ([x, y]: Point): Point => [
    (x - left) / cellM + 1,
    (y - bottom) / cellM + 1,
  ];
  const cellRings = rings.map((ring) => ring.map(toCell));
  const reach = reachM / cellM + 2;

  const depths = new Array<number>(width * height).fill(-reach);
  for (const ring of cellRings) {
    ring.slice(1).forEach((to, index) => {
      const from = ring[index]!;
      const [x1, y1, x2, y2] = boundsOf([from, to]);
      const endRow = Math.min(height, y2 + reach);
      const endColumn = Math.min(width, x2 + reach);
      const firstColumn = Math.max(0, Math.floor(x1 - reach));
      for (let row = Math.max(0, Math.floor(y1 - reach)); row < endRow; row++) {
        for (let column = firstColumn; column < endColumn; column++) {
          const cell = row * width + column;
          const away = distanceToSegment([column + 0.5, row + 0.5], from, to);
          depths[cell] = Math.max(depths[cell]!, -away);
        }
      }
    });
  }
  forEachSpan(cellRings, { width, height }, (row, from, to) => {
    for (let column = from; column < to; column++)
      depths[row * width + column]! *= -1;
  });

  return {
    depthAt: (point) => {
      const [column, row] = toCell(point).map(Math.floor) as Point;
      const depth =
        column >= 0 && column < width
          ? depths[row * width + column]
          : undefined;
      return (depth ?? -reach) * cellM;
    },
    ringsAt: (depthM) =>
      contours()
        .size([width, height])
        .contour(depths, depthM / cellM)
        .coordinates.flat()
        .map((ring) =>
          ring.map(([column, row]): Point => [
            (column! - 1) * cellM + left,
            (row! - 1) * cellM + bottom,
          ]),
        ),
  };
};
