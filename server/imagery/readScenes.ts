import { latticeCorners } from "@fencerow/core/grid/grid";
import type { Band, BandsOf } from "@fencerow/core/imagery/bands";
import {
  fillGaps,
  hasGaps,
  resampleBands,
} from "@fencerow/core/imagery/mosaic";
import {
  placeWindow,
  type SceneWindow,
  windowOver,
} from "@fencerow/core/imagery/sceneWindow";
import { blameFeed } from "../feeds/feedFaults";
import type { Scene } from "./feed";

const readScene = async <Wanted extends Band>(
  scene: Scene,
  window: SceneWindow,
  bands: readonly (Wanted | "red")[],
): Promise<BandsOf<Wanted | "red">> => {
  const pixels = await scene.lattice();
  if (pixels.epsg === window.epsg) return scene.read(window, bands);

  const target = placeWindow(window);
  const { cellM } = window;
  const own = windowOver({ ...pixels, cellM }, latticeCorners(target), {
    marginM: 2 * cellM,
    maxCells: Infinity,
  });
  return resampleBands(await scene.read(own, bands), placeWindow(own), target);
};

/** Joins one or more scenes into one image. Each is read only if those before it left gaps. */
export const readScenes = async <Wanted extends Band>(
  [first, ...others]: readonly Scene[],
  window: SceneWindow,
  bands: readonly (Wanted | "red")[],
): Promise<BandsOf<Wanted | "red">> => {
  const image = await readScene(first!, window, bands).catch(blameFeed);
  for (const scene of others) {
    if (!hasGaps(image)) break;
    fillGaps(image, await readScene(scene, window, bands).catch(blameFeed));
  }
  return image;
};
