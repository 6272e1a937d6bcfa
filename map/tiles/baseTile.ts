import type { TileAddress } from "../protocol";

export const BASE_MAX_ZOOM = 5;
export const BASE_EXTENT = 2048;

/** Named as in Natural Earth, from the bottom up. */
export const BASE_THEMES = [
  "land",
  "lakes",
  "rivers",
  "subunits",
  "countries",
] as const;
export type BaseTheme = (typeof BASE_THEMES)[number];

/** Each theme is an SVG path, which a canvas draws with no decoding. */
export type BaseTile = Partial<Record<BaseTheme, string>>;

export const baseTileKey = ({ z, x, y }: TileAddress): string =>
  `${z}/${x}/${y}`;

/** Open sea has no tile. */
export type BaseTiles = Record<string, BaseTile>;
