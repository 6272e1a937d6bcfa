import type { Grid } from "@fencerow/core/grid/grid";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { paintGrid } from "@fencerow/core/grid/paint";
import type { SceneLayer } from "../protocol";

interface Kept {
  grid: Grid;
  painting?: { recipe: string; picture: HTMLCanvasElement };
}

const kept = new Map<number, Kept>();

export const keepGrid = (id: number, file: string): void => {
  const text = atob(file);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++)
    bytes[index] = text.charCodeAt(index);
  kept.set(id, { grid: decodeGrid(bytes) });
};

export const forgetGrid = (id: number): void => {
  kept.delete(id);
};

/** A layer's grid and its picture, which is painted again only when the scale or the boundary has changed. */
export const paintedGrid = ({
  gridId,
  scale,
  clip,
}: SceneLayer): { grid: Grid; picture: HTMLCanvasElement } => {
  const entry = kept.get(gridId)!;
  const recipe = JSON.stringify([scale, clip]);
  if (entry.painting?.recipe !== recipe) {
    const { width, height, data } = paintGrid(entry.grid, scale, clip);
    const picture = Object.assign(document.createElement("canvas"), {
      width,
      height,
    });
    picture
      .getContext("2d")!
      .putImageData(new ImageData(data, width, height), 0, 0);
    entry.painting = { recipe, picture };
  }
  return { grid: entry.grid, picture: entry.painting.picture };
};
