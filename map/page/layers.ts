import * as L from "leaflet";
import { addDivider } from "./divider";
import type { Show } from "./parts";
import { LAYOUT_ZOOM, type PlacedLayer, placeLayer } from "./placeLayer";

/**
 * Draws every grid on one canvas the size of the screen. Leaflet's own overlays can neither turn a
 * picture, as a satellite's lattice needs, nor clip it. One canvas also changes in a single frame.
 */
export const addLayers = (
  map: L.Map,
): { layers: Show<"layers">; comparing: Show<"comparing"> } => {
  const canvas = L.DomUtil.create(
    "canvas",
    "leaflet-zoom-animated",
    map.createPane("grids"),
  );
  const pen = canvas.getContext("2d")!;
  let placed: PlacedLayer[] = [];
  let drawn = { corner: L.latLng(0, 0), zoom: 0 };

  const draw = (): void => {
    const size = map.getSize();
    const pixels = size.multiplyBy(devicePixelRatio).round();
    if (canvas.width !== pixels.x || canvas.height !== pixels.y) {
      Object.assign(canvas, { width: pixels.x, height: pixels.y });
      Object.assign(canvas.style, {
        width: `${size.x}px`,
        height: `${size.y}px`,
      });
    }
    const offset = map.containerPointToLayerPoint([0, 0]);
    L.DomUtil.setPosition(canvas, offset);
    drawn = { corner: map.containerPointToLatLng([0, 0]), zoom: map.getZoom() };
    const topLeft = map.getPixelOrigin().add(offset);
    const scale = map.getZoomScale(drawn.zoom, LAYOUT_ZOOM);
    const middle = size.divideBy(2);
    const split = divider.share() * size.x;

    pen.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    pen.clearRect(0, 0, size.x, size.y);
    for (const {
      picture,
      origin,
      reach,
      matrix,
      clip,
      smooth,
      side,
    } of placed) {
      const centre = origin.multiplyBy(scale).subtract(topLeft);
      if (
        centre.distanceTo(middle) >
        reach * scale + Math.hypot(middle.x, middle.y)
      )
        continue;
      pen.save();
      if (side) {
        pen.beginPath();
        pen.rect(side === "left" ? split - size.x : split, 0, size.x, size.y);
        pen.clip();
      }
      pen.transform(scale, 0, 0, scale, centre.x, centre.y);
      if (clip) pen.clip(clip, "evenodd");
      pen.transform(...matrix);
      // Cells smaller than a screen pixel are blended, or thin skips would come and go.
      pen.imageSmoothingEnabled =
        smooth ||
        Math.hypot(matrix[0], matrix[1]) * scale * devicePixelRatio < 1;
      pen.drawImage(picture, 0, 0);
      pen.restore();
    }
  };
  const divider = addDivider(map, draw);

  map.on("move viewreset resize", draw);
  map.on("zoomanim", ({ center, zoom }) => {
    const corner = map
      .project(drawn.corner, zoom)
      .subtract(map.project(center, zoom))
      .add(map.getSize().divideBy(2));
    L.DomUtil.setTransform(
      canvas,
      map.containerPointToLayerPoint(corner),
      map.getZoomScale(zoom, drawn.zoom),
    );
  });

  return {
    layers: (layers) => {
      placed = layers.map(placeLayer);
      draw();
    },
    comparing: divider.show,
  };
};
