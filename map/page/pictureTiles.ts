import * as L from "leaflet";
import type { Show } from "./parts";
import { askForTile } from "./tileRequests";

class AppTiles extends L.GridLayer {
  override createTile(
    { z, x, y }: L.Coords,
    done: L.DoneCallback,
  ): HTMLElement {
    const tile = Object.assign(new Image(), { alt: "" });
    tile.onload = () => done(undefined, tile);
    tile.onerror = () => done(new Error("The tile is not a picture."), tile);
    void askForTile("picture", { z, x, y }).then(
      (picture) => (tile.src = picture ?? L.Util.emptyImageUrl),
    );
    return tile;
  }
}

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
