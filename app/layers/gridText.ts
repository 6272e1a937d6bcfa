import type { Grid } from "@fencerow/core/grid/grid";
import { encodeGrid } from "@fencerow/core/grid/gridFile";
import { toBase64 } from "../services/base64";

const texts = new WeakMap<Grid, string>();

/** The phone reads a file as base64 natively. Encoding a megabyte in JavaScript would hold up the screen. */
export const noteGridText = (grid: Grid, text: string): void => {
  texts.set(grid, text);
};

/** A grid's file in base64, since a web view takes only text. */
export const gridText = (grid: Grid): string =>
  texts.get(grid) ?? toBase64(encodeGrid(grid));
