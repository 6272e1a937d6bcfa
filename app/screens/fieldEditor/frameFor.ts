import {
  type Bounds,
  boundsOf,
  type LonLat,
} from "@fencerow/core/geometry/shapes";

const ROOM_FOR_BUTTONS = 0.2;

/** A view of the points that keeps them clear of the buttons down the map's right side. */
export const frameFor = (points: readonly LonLat[]): Bounds => {
  const [west, south, east, north] = boundsOf(points);
  return [west, south, east + (east - west) * ROOM_FOR_BUTTONS, north];
};
