import { type Bounds, cornersOf } from "@fencerow/core/geometry/shapes";
import type { Grid } from "@fencerow/core/grid/grid";
import { placeWindow, windowOver } from "@fencerow/core/imagery/sceneWindow";
import { COLOUR_BANDS, trueColour } from "@fencerow/core/imagery/trueColour";
import { addCalendarDays } from "@fencerow/core/units/dates";
import type { ImageryFeed, Scene } from "./feed";
import { readScenes } from "./readScenes";

const DAYS_BACK = [45, 400, 5000];
const CLEAR_ENOUGH_PCT = 5;
const MAX_SCENES = 8;

const cloudOf = (scene: Scene): number =>
  Math.max(CLEAR_ENOUGH_PCT, scene.cloudPct ?? 0);

/** Clear scenes first, newest first among them. It looks further back only while it finds nothing. */
const bestScenes = async (feed: ImageryFeed, bounds: Bounds, date: string) => {
  const to = new Date(addCalendarDays(date, 1));
  for (const days of DAYS_BACK) {
    const from = new Date(addCalendarDays(date, -days));
    const scenes = await feed.search({ bounds, from, to });
    if (scenes.length === 0) continue;
    return scenes
      .toSorted((a, b) => cloudOf(a) - cloudOf(b) || +b.takenAt - +a.takenAt)
      .slice(0, MAX_SCENES);
  }
  return [];
};

/** True colour for any view, or null where the feed has nothing. */
export const makeBackdrop = async (
  feed: ImageryFeed,
  bounds: Bounds,
  date: string,
): Promise<Grid | null> => {
  const scenes = await bestScenes(feed, bounds, date);
  if (!scenes[0]) return null;
  const window = windowOver(await scenes[0].lattice(), cornersOf(bounds));
  const bands = await readScenes(scenes, window, COLOUR_BANDS);
  return { ...placeWindow(window), values: trueColour(bands) };
};
