import * as L from "leaflet";
import {
  BASE_EXTENT,
  BASE_MAX_ZOOM,
  BASE_THEMES,
  BASE_TILES_ELEMENT,
  type BaseTheme,
  type BaseTiles,
} from "../tiles/baseTile";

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

let tiles: BaseTiles | undefined;

class BaseLayer extends L.GridLayer {
  override createTile({ x, y, z }: L.Coords): HTMLElement {
    // Read on first use, so a map that opens on a field never pays for it.
    tiles ??= JSON.parse(
      document.getElementById(BASE_TILES_ELEMENT)!.textContent,
    ) as BaseTiles;
    const sourceZoom = Math.min(z, BASE_MAX_ZOOM);
    const parts = 2 ** (z - sourceZoom);
    const tile =
      tiles[
        `${sourceZoom}/${Math.floor(x / parts)}/${Math.floor(y / parts)}`
      ] ?? {};

    const canvas = document.createElement("canvas");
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
    return canvas;
  }
}

export const addBaseMap = (map: L.Map): void => {
  new BaseLayer({ maxZoom: LAST_USEFUL_ZOOM, className: "base" }).addTo(map);
};
