import { centreOf } from "@fencerow/core/geometry/shapes";
import { cellCentre } from "@fencerow/core/grid/grid";
import {
  type Bands,
  FULL_LIGHT,
  SCENE_CLASS,
  toBandValue,
} from "@fencerow/core/imagery/bands";
import {
  placeWindow,
  type SceneWindow,
  utmEpsgAt,
} from "@fencerow/core/imagery/sceneWindow";
import { DAY_MS } from "@fencerow/core/units/dates";
import type { ImageryFeed } from "@fencerow/server/imagery/feed";
import { range } from "d3-array";
import { LRUCache } from "lru-cache";
import { setImmediate } from "node:timers/promises";
import { type Stand, standOn } from "./crops";
import {
  blend,
  darken,
  type Ground,
  groundAt,
  reflectanceOf,
  type Spectrum,
} from "./ground";
import { noise, ramp, randomFor } from "./noise";
import { toSurvey } from "./township";

const REVISIT_DAYS = 5;
const CLOUD: Spectrum = [0.52, 0.53, 0.55, 0.6];
const CACHED_PIXELS = 400_000;

/** The passes around the farm's first day are clear, so that it starts with fresh alerts. */
const isCloudy = (pass: number): boolean =>
  pass === -3 || (Math.abs(pass) > 4 && randomFor(pass, 1)() < 0.12);

const surveyWindow = (window: SceneWindow): Ground[] => {
  const lattice = placeWindow(window);
  return Array.from({ length: window.width * window.height }, (_, cell) =>
    groundAt(...toSurvey(cellCentre(lattice, cell))),
  );
};

const photograph = (pixels: Ground[], day: number, cloudy: boolean): Bands => {
  const band = (): Uint16Array => new Uint16Array(pixels.length);
  const bands = {
    blue: band(),
    green: band(),
    red: band(),
    nir: band(),
    sceneClass: band().fill(SCENE_CLASS.vegetation),
    black: 0,
  };
  const stands: Stand[] = [];
  const cloudAt = (x: number, y: number): number =>
    ramp(
      -0.05,
      0.45,
      noise(x / 800 + day, y / 650) + 0.2 * noise(x / 130, y / 130 + day),
    );

  pixels.forEach((ground, cell) => {
    let light = reflectanceOf(
      ground,
      (stands[ground.parcel.number] ??= standOn(ground.parcel, day)),
    );
    if (cloudy) {
      const cloud = cloudAt(ground.x, ground.y);
      const shadow = cloudAt(ground.x + 110, ground.y - 90);
      light = blend(darken(light, shadow * 0.55), CLOUD, cloud);
      if (cloud + shadow > 0)
        bands.sceneClass[cell] =
          cloud > 0 ? SCENE_CLASS.cloud : SCENE_CLASS.cloudShadow;
    }
    bands.blue[cell] = toBandValue(light[0] * FULL_LIGHT);
    bands.green[cell] = toBandValue(light[1] * FULL_LIGHT);
    bands.red[cell] = toBandValue(light[2] * FULL_LIGHT);
    bands.nir[cell] = toBandValue(light[3] * FULL_LIGHT);
  });
  return bands;
};

/** Generated farmland for any place. A satellite passed the day before `startDay`, and does every five days. */
export const createLandscapeFeed = (startDay: Date): ImageryFeed => {
  const surveys = new LRUCache<string, Ground[], SceneWindow>({
    maxSize: CACHED_PIXELS,
    sizeCalculation: (pixels) => pixels.length,
    memoMethod: (_key, _stale, { context }) => surveyWindow(context),
  });
  const passAt = (time: Date): number =>
    ((time.getTime() - startDay.getTime()) / DAY_MS + 1) / REVISIT_DAYS;

  return {
    credit: "Generated imagery",
    search: async ({ bounds, from, to }) =>
      range(Math.ceil(passAt(from)), Math.floor(passAt(to)) + 1).map((pass) => {
        const day = pass * REVISIT_DAYS - 1;
        return {
          id: `landscape-${pass}`,
          takenAt: new Date(startDay.getTime() + day * DAY_MS),
          bounds,
          cloudPct: isCloudy(pass) ? 55 : 0,
          lattice: async () => ({
            epsg: utmEpsgAt(centreOf(bounds)),
            west: 0,
            north: 0,
            cellM: 10,
          }),
          read: async (window) => {
            // A real feed waits on the network here, which lets the server answer others.
            await setImmediate();
            return photograph(
              surveys.memo(JSON.stringify(window), { context: window }),
              day,
              isCloudy(pass),
            );
          },
        };
      }),
  };
};
