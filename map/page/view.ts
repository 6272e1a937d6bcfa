import type { Bounds, LonLat } from "@fencerow/core/geometry/shapes";
import type * as L from "leaflet";
import { tellApp } from "./bridge";
import { toLatLng } from "./parts";

const FIT_MARGIN_PX = 24;
const CLOSEST_FIT_ZOOM = 18;
/** About 600 m across a phone: a field and its neighbours. */
const FIELD_ZOOM = 16;

interface View {
  fit: (bounds: Bounds) => void;
  centre: (point: LonLat, zoom?: number) => void;
}

export const controlView = (map: L.Map): View => {
  const hasRoom = (): boolean =>
    Math.min(map.getSize().x, map.getSize().y) > 2 * FIT_MARGIN_PX;
  // A page may load before the app has laid it out, and bounds can't be fitted to no size.
  let waiting: Bounds | null = null;

  const centre: View["centre"] = (point, zoom) => {
    waiting = null;
    const isClose = map.getZoom() > FIELD_ZOOM - 3;
    map.setView(
      toLatLng(point),
      zoom ?? (isClose ? map.getZoom() : FIELD_ZOOM),
    );
  };
  const fit: View["fit"] = (bounds) => {
    const [west, south, east, north] = bounds;
    if (west === east && south === north)
      return centre([west, south], FIELD_ZOOM);
    waiting = hasRoom() ? null : bounds;
    if (waiting) return;
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      {
        padding: [FIT_MARGIN_PX, FIT_MARGIN_PX],
        maxZoom: CLOSEST_FIT_ZOOM,
        animate: false,
      },
    );
  };

  new ResizeObserver(([entry]) => {
    // A screen that is out of sight has no size, and keeps its view for when it returns.
    if (!entry?.contentRect.height) return;
    map.invalidateSize({ animate: false });
    if (waiting) fit(waiting);
  }).observe(map.getContainer());

  map.on("moveend", () => {
    if (!hasRoom()) return;
    const shown = map.getBounds();
    tellApp({
      type: "view",
      bounds: [
        shown.getWest(),
        shown.getSouth(),
        shown.getEast(),
        shown.getNorth(),
      ],
    });
  });
  return { fit, centre };
};
