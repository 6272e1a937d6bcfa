import * as L from "leaflet";
import { tellApp } from "./bridge";
import type { Show } from "./parts";

const waiting = new Map<number, (picture: string | null) => void>();
let requests = 0;

/** The page can fetch nothing, so it asks the app, which holds the token. */
class AppTiles extends L.GridLayer {
  override createTile(
    { z, x, y }: L.Coords,
    done: L.DoneCallback,
  ): HTMLElement {
    const tile = Object.assign(new Image(), { alt: "" });
    tile.onload = () => done(undefined, tile);
    tile.onerror = () => done(new Error("The tile is not a picture."), tile);
    waiting.set(
      ++requests,
      (picture) => (tile.src = picture ?? L.Util.emptyImageUrl),
    );
    tellApp({ type: "tileWanted", request: requests, address: { z, x, y } });
    return tile;
  }
}

export const receiveTile = (request: number, picture: string | null): void => {
  waiting.get(request)?.(picture);
  waiting.delete(request);
};

export const addPictureTiles = (map: L.Map): Show<"tiles"> => {
  map.createPane("pictures");
  let layer: AppTiles | undefined;
  return (tiles) => {
    layer?.remove();
    if (!tiles) return;
    layer = new AppTiles({
      pane: "pictures",
      maxNativeZoom: tiles.maxZoom,
      opacity: tiles.opacity,
    }).addTo(map);
  };
};
