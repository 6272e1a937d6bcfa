import type { LonLat, Point, Polygon } from "@fencerow/core/geometry/shapes";
import { greatest } from "d3-array";
import { contours } from "d3-contour";
import simplify from "simplify-js";
import { croppedMarginM, type Parcel, parcelAt } from "../landscape/parcels";
import { placeNear } from "../landscape/township";

/** A point of the township in each of the farm's parcels. */
const PLOTS = {
  "Mill Pond": [4350, 6550],
  "Home Eighty": [2650, 5400],
  "Creek Top": [4400, 4550],
  "North Eighty": [5200, 6950],
  "Rail Side": [4300, 6200],
  "Long Eighty": [5200, 5780],
  Pivot: [3600, 6780],
  "Slough Quarter": [6000, 4400],
  "South Quarter": [4350, 3600],
  "Creek Bend": [5200, 4400],
  "Middle Quarter": [6000, 5150],
  "School Eighty": [3550, 6180],
} satisfies Record<string, Point>;

export type PlotName = keyof typeof PLOTS;

export interface Plot {
  name: PlotName;
  parcel: Parcel;
  boundary: Polygon;
}

const STEP_M = 4;

/** Traces the cropped ground, so each boundary follows the creek, pond or yard that the imagery shows. */
const traceBoundary = (parcel: Parcel, near: LonLat): Polygon => {
  const width = (2 * parcel.halfWidthM) / STEP_M;
  const height = (2 * parcel.halfHeightM) / STEP_M;
  const toTownship = (column: number, row: number): Point => [
    parcel.x - parcel.halfWidthM + column * STEP_M,
    parcel.y - parcel.halfHeightM + row * STEP_M,
  ];
  const margins = Array.from({ length: width * height }, (_, cell) =>
    croppedMarginM(
      parcel,
      ...toTownship((cell % width) + 0.5, Math.floor(cell / width) + 0.5),
    ),
  );
  const pieces = contours()
    .size([width, height])
    .contour(margins, 0).coordinates;
  return {
    type: "Polygon",
    coordinates: greatest(pieces, ([outer]) => outer!.length)!.map((ring) =>
      simplify(
        ring.map(([x, y]) => ({ x: x!, y: y! })),
        0.6,
        true,
      ).map(({ x, y }) => placeNear(near, toTownship(x, y))),
    ),
  };
};

export const surveyPlots = (near: LonLat): Plot[] =>
  Object.entries(PLOTS).map(([name, [x, y]]) => {
    const parcel = parcelAt(x, y);
    return {
      name: name as PlotName,
      parcel,
      boundary: traceBoundary(parcel, near),
    };
  });
