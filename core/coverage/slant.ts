import { greatest, pairs, range } from "d3-array";
import type { Point } from "../geometry/shapes";

/** Sides this many degrees apart count towards each other, since few are drawn straight. */
const SPREAD = 5;

/** How many times more boundary must follow another heading than follows the compass. */
const CLEAR_LEAD = 2;

/**
 * The way that most of an outline's length runs, as passes usually do: whole degrees anticlockwise
 * from the nearer axis. Points are in metres.
 */
export const slantOf = (outline: Point[]): number => {
  const lengths = new Float64Array(90);
  const binOf = (degrees: number): number => (degrees + 360) % 90;
  for (const [from, to] of pairs(outline)) {
    const [east, north] = [to[0] - from[0], to[1] - from[1]];
    const degrees = Math.round((Math.atan2(north, east) * 180) / Math.PI);
    // In whole centimetres, so that a tie falls the same way on any machine.
    const length = Math.round(100 * Math.hypot(east, north));
    for (let off = -SPREAD; off <= SPREAD; off++)
      lengths[binOf(degrees + off)]! += length * (SPREAD + 1 - Math.abs(off));
  }
  lengths[0]! *= CLEAR_LEAD;
  return greatest(range(-44, 46), (degrees) => lengths[binOf(degrees)])!;
};
