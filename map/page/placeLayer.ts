import type { LonLat } from "@fencerow/core/geometry/shapes";
import { cellToLonLat } from "@fencerow/core/grid/grid";
import * as L from "leaflet";
import type { SceneLayer } from "../protocol";
import { paintedGrid } from "./grids";
import { toLatLng } from "./parts";

/** Layers are laid out once, in the map's pixels at this zoom, and scaled from there. */
export const LAYOUT_ZOOM = 17;

export interface PlacedLayer {
  picture: HTMLCanvasElement;
  /** The layer's centre. The rest is measured from it, because a canvas works in single precision. */
  origin: L.Point;
  reach: number;
  matrix: [number, number, number, number, number, number];
  clip?: Path2D;
  smooth: boolean;
  side: SceneLayer["side"];
}

export const placeLayer = (layer: SceneLayer): PlacedLayer => {
  const { grid, picture } = paintedGrid(layer);
  const project = (point: LonLat): L.Point =>
    L.CRS.EPSG3857.latLngToPoint(toLatLng(point), LAYOUT_ZOOM);
  const at = (across: number, down: number): L.Point =>
    project(
      cellToLonLat(grid.placing, [across * grid.width, down * grid.height]),
    );

  const origin = at(0.5, 0.5);
  const across = at(1, 0.5).subtract(at(0, 0.5));
  const down = at(0.5, 1).subtract(at(0.5, 0));
  const corner = across.add(down).divideBy(-2);
  const outline = layer.clip?.coordinates.map(
    (ring) =>
      `M${ring
        .map((point) => project(point).subtract(origin))
        .map(({ x, y }) => `${x} ${y}`)
        .join("L")}Z`,
  );
  return {
    picture,
    origin,
    reach: Math.hypot(corner.x, corner.y),
    matrix: [
      across.x / picture.width,
      across.y / picture.width,
      down.x / picture.height,
      down.y / picture.height,
      corner.x,
      corner.y,
    ],
    clip: outline && new Path2D(outline.join("")),
    // A photograph is smoothed. A value keeps its own cell, so every colour on the map is one in the legend.
    smooth: layer.scale.kind === "trueColour",
    side: layer.side,
  };
};
