import * as L from "leaflet";
import type { DraftRing, RingEdit } from "../protocol";
import { tellApp } from "./bridge";
import {
  addMark,
  COLOURS,
  type Show,
  toLatLng,
  toLonLat,
  toRings,
  TOUCH_PX,
} from "./parts";

// More handles than this can't be told apart. They appear on zooming in.
const MOST_HANDLES = 200;

const report = (edit: RingEdit): void => tellApp({ type: "ringEdit", edit });

export const addRing = (map: L.Map): Show<"ring"> => {
  const shape = L.layerGroup().addTo(map);
  let ring: DraftRing | null = null;
  let dragging = false;

  const draw = (): void => {
    // Replacing a handle would drop it from under the finger.
    if (dragging) return;
    shape.clearLayers();
    if (!ring || ring.points.length === 0) return;
    const { selected, invalid } = ring;
    const corners = ring.points.map(toLatLng);
    const holes = toRings(ring.holes ?? []);
    const lines = [
      { color: COLOURS.paper, weight: 5, fill: false },
      {
        color: invalid ? COLOURS.invalid : COLOURS.primary,
        weight: 3,
        fillOpacity: 0.1,
      },
    ].map((style) =>
      L.polygon([corners, ...holes], { ...style, interactive: false }).addTo(
        shape,
      ),
    );

    const addHandle = (
      action: "move" | "insert",
      index: number,
      place: L.LatLng,
      look: string,
      name: string,
    ): L.Marker => {
      const handle = addMark(shape, place, {
        look,
        name,
        interactive: true,
        draggable: true,
        zIndexOffset: action === "move" ? 4000 : 3000,
      });
      const rest = corners.slice(action === "move" ? index + 1 : index);
      return handle
        .on("dragstart", () => (dragging = true))
        .on("drag", () => {
          const moved = [
            ...corners.slice(0, index),
            handle.getLatLng(),
            ...rest,
          ];
          for (const line of lines) line.setLatLngs([moved, ...holes]);
        })
        .on("dragend", () => {
          dragging = false;
          report({ action, index, point: toLonLat(handle.getLatLng()) });
        });
    };

    const view = map.getBounds().pad(0.1);
    if (corners.filter((corner) => view.contains(corner)).length > MOST_HANDLES)
      return;
    corners.forEach((corner, index) => {
      if (view.contains(corner)) {
        addHandle(
          "move",
          index,
          corner,
          index === selected ? "corner selected" : "corner",
          `Point ${index + 1}`,
        ).on("click", () => report({ action: "select", index }));
      }
      const next = corners[(index + 1) % corners.length]!;
      const middle = L.latLngBounds(corner, next).getCenter();
      const hasRoom =
        map.project(corner).distanceTo(map.project(next)) > 2 * TOUCH_PX;
      if (corners.length >= 3 && hasRoom && view.contains(middle)) {
        addHandle(
          "insert",
          index + 1,
          middle,
          "midpoint",
          `Split side ${index + 1}`,
        ).on("click", () =>
          report({
            action: "insert",
            index: index + 1,
            point: toLonLat(middle),
          }),
        );
      }
    });
  };
  map.on("moveend", draw);

  return (value) => {
    ring = value;
    // Two quick taps are two points.
    if (ring) map.doubleClickZoom.disable();
    else map.doubleClickZoom.enable();
    draw();
  };
};
