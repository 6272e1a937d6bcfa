import type { Point } from "@fencerow/core/geometry/shapes";

const within = (a: Point, b: Point, distance: number): boolean =>
  (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 < distance ** 2;

/**
 * Where to draw each pin's numbered disc. A pin with room stays on its spot;
 * a crowded one takes the nearest place in the frame that hides no other disc, no spot and no small zone.
 */
export const spreadPins = (
  spots: readonly Point[],
  radius: number,
  { width, height }: { width: number; height: number },
  smallZones: readonly Point[] = [],
): Point[] => {
  const apart = radius * 2 + 2;
  const discs: Point[] = [];
  const crowds = spots.map((spot) =>
    [...spots, ...smallZones].filter((other) => within(spot, other, apart)),
  );
  const alone = spots
    .filter((_, index) => crowds[index]!.length === 1)
    .concat(smallZones);

  const isFree = (place: Point): boolean =>
    Math.min(place[0], place[1], width - place[0], height - place[1]) >
      radius &&
    !discs.some((disc) => within(place, disc, apart)) &&
    !alone.some((disc) => within(place, disc, apart)) &&
    !spots.some((spot) => within(place, spot, radius + 4));

  const placeNear = ([x, y]: Point, crowd: Point[]): Point => {
    // Starting on the side away from the crowd keeps the leader lines from crossing.
    const outward = Math.atan2(
      crowd.reduce((sum, other) => sum + y - other[1], 0),
      crowd.reduce((sum, other) => sum + x - other[0], 0),
    );
    for (let reach = apart; reach < width + height; reach += radius) {
      const turn = radius / reach;
      for (let swing = 0; swing <= Math.PI; swing += turn) {
        for (const angle of [outward + swing, outward - swing]) {
          const place: Point = [
            x + reach * Math.cos(angle),
            y + reach * Math.sin(angle),
          ];
          if (isFree(place)) return place;
        }
      }
    }
    return [x, y];
  };

  spots.forEach((spot, index) => {
    const crowd = crowds[index]!;
    discs.push(crowd.length === 1 ? spot : placeNear(spot, crowd));
  });
  return discs;
};
