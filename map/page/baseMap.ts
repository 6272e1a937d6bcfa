import * as L from "leaflet";
import type { TileAddress } from "../protocol";
import {
  BASE_EXTENT,
  BASE_MAX_ZOOM,
  BASE_THEMES,
  type BaseTheme,
  type BaseTile,
  baseTileKey,
} from "../tiles/baseTile";
import { askForTile } from "./tileRequests";

const WATER = "#b9d3e6";
const STYLES: Record<BaseTheme, { colour: string; linePx?: number }> = {
  land: { colour: "#dfe3d6" },
  lakes: { colour: WATER },
  rivers: { colour: WATER, linePx: 1.2 },
  subunits: { colour: "#b4baad", linePx: 1 },
  countries: { colour: "#8d958a", linePx: 1.2 },
};
const TILE_PX = 256;
// Closer in, these coasts are kilometres out and would put a field in the sea. Plain ground shows instead.
const LAST_USEFUL_ZOOM = 10;

const sources = new Map<string, Promise<BaseTile>>();

const sourceTile = (address: TileAddress): Promise<BaseTile> => {
  const key = baseTileKey(address);
  const source =
    sources.get(key) ??
    askForTile("base", address).then((text) => JSON.parse(text ?? "{}"));
  sources.set(key, source);
  return source;
};

/** Past the last zoom that was cut, a source tile is drawn in `parts` by `parts` pieces. */
const drawPiece = (
  canvas: HTMLCanvasElement,
  tile: BaseTile,
  { x, y }: L.Coords,
  parts: number,
): void => {
  const size =
    (canvas.width =
    canvas.height =
      Math.round(TILE_PX * devicePixelRatio));
  const pen = canvas.getContext("2d")!;
  pen.fillStyle = WATER;
  pen.fillRect(0, 0, size, size);
  const scale = (size * parts) / BASE_EXTENT;
  pen.setTransform(
    scale,
    0,
    0,
    scale,
    -(x % parts) * size,
    -(y % parts) * size,
  );
  pen.lineJoin = "round";
  for (const theme of BASE_THEMES) {
    const { colour, linePx } = STYLES[theme];
    const path = new Path2D(tile[theme]);
    pen.fillStyle = pen.strokeStyle = colour;
    if (linePx) {
      pen.lineWidth = (linePx * devicePixelRatio) / scale;
      pen.stroke(path);
    } else pen.fill(path, "evenodd");
  }
};

class BaseLayer extends L.GridLayer {
  override createTile(piece: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement("canvas");
    const z = Math.min(piece.z, BASE_MAX_ZOOM);
    const parts = 2 ** (piece.z - z);
    const { x, y } = piece.divideBy(parts).floor();
    void sourceTile({ z, x, y }).then((tile) => {
      drawPiece(canvas, tile, piece, parts);
      done(undefined, canvas);
    });
    return canvas;
  }
}

export const addBaseMap = (map: L.Map): void => {
  new BaseLayer({ maxZoom: LAST_USEFUL_ZOOM, className: "base" }).addTo(map);
};
