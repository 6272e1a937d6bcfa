import { padBounds } from "@fencerow/core/geometry/localPlane";
import {
  type Bounds,
  boundsMeet,
  boundsOf,
  centreOf,
  cornersOf,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import { type FieldFrame, fieldFrame } from "@fencerow/core/imagery/fieldFrame";
import {
  addCalendarDays,
  calendarDateIn,
  instantAt,
} from "@fencerow/core/units/dates";
import { group, groups } from "d3-array";
import { blameFeed, FeedUnreachable } from "../../feeds/feedFaults";
import type { Scene } from "../feed";
import type { Run } from "./run";
import { settlePixels, type Watch } from "./watches";

/** A field with the scenes found for it. */
export interface Site extends Watch {
  frame: FieldFrame;
  /** By date: the scenes over the field, then any that only add to the picture round it. */
  scenes: Map<string, Scene[]>;
}

const SURROUNDINGS_M = 2000;

/**
 * Fields in one degree square share a search, and most of their tiles.
 * The squares start at the farm's own corner, so that no meridian or parallel cuts it up.
 */
export const byDistrict = (watches: Watch[]): Watch[][] => {
  const centres = watches.map(({ boundary }) =>
    centreOf(polygonBounds(boundary)),
  );
  const corner = boundsOf(centres);
  return groups(watches, (_, at) =>
    centres[at]!.map((degrees, axis) =>
      Math.floor(degrees - corner[axis]!),
    ).join(),
  ).map(([, district]) => district);
};

const scenesOver = (days: Map<string, Scene[]>, field: Bounds) => {
  const around = padBounds(field, SURROUNDINGS_M);
  const found = new Map<string, Scene[]>();
  for (const [date, scenes] of days) {
    const over = scenes.filter(({ bounds }) => boundsMeet(bounds, field));
    const near = scenes.filter(({ bounds }) => boundsMeet(bounds, around));
    if (over.length > 0) found.set(date, [...new Set([...over, ...near])]);
  }
  return found;
};

/** The lattice of the newest scene that opens. */
const newestLattice = async (scenes: Map<string, Scene[]>) => {
  let fault: unknown;
  for (const date of [...scenes.keys()].sort().reverse()) {
    try {
      return await scenes.get(date)![0]!.lattice();
    } catch (error) {
      if (error instanceof FeedUnreachable) throw error;
      fault ??= error;
    }
  }
  return blameFeed(fault);
};

/** Searches once for a district, both days included. Fields with no scene are left out. */
export const survey = async (
  { db, feed, farm, today }: Run,
  watches: Watch[],
  firstDay: string,
  lastDay: string = today,
): Promise<Site[]> => {
  const dateOf = (instant: Date) => calendarDateIn(instant, farm.timeZone);
  const midnight = (date: string) =>
    new Date(instantAt(date, "00:00", farm.timeZone));
  const all = await feed
    .search({
      bounds: padBounds(
        boundsOf(
          watches.flatMap(({ boundary }) => cornersOf(polygonBounds(boundary))),
        ),
        2 * SURROUNDINGS_M,
      ),
      from: midnight(firstDay),
      to: midnight(addCalendarDays(lastDay, 1)),
    })
    .catch(blameFeed);
  const days = group(
    all.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
    ({ takenAt }) => dateOf(takenAt),
  );
  const covered = watches
    .map((watch) => ({
      watch,
      scenes: scenesOver(days, polygonBounds(watch.boundary)),
    }))
    .filter(({ scenes }) => scenes.size > 0);

  const proposed: Watch[] = [];
  for (const { watch, scenes } of covered) {
    if (!watch.pixels)
      proposed.push({ ...watch, pixels: await newestLattice(scenes) });
  }
  const settled = await settlePixels(db, farm.id, proposed);

  return covered.flatMap(({ watch, scenes }) => {
    const pixels = watch.pixels ?? settled.get(watch.fieldId);
    return pixels
      ? { ...watch, scenes, frame: fieldFrame(pixels, watch.boundary) }
      : [];
  });
};
