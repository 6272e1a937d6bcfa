import type { LonLat } from "@fencerow/core/geometry/shapes";
import * as L from "leaflet";
import type { Scene } from "../protocol";

/** Draws one part of the scene, replacing what it drew before. */
export type Show<Part extends keyof Scene> = (value: Scene[Part]) => void;

export const COLOURS = {
  primary: "#28679f",
  ink: "#1f2a33",
  paper: "#ffffff",
  invalid: "#c62828",
} as const;

export const TOUCH_PX = 48;

export const toLatLng = ([lon, lat]: LonLat): L.LatLng => L.latLng(lat, lon);

export const toLonLat = (place: L.LatLng): LonLat => {
  const { lng, lat } = place.wrap();
  return [lng, lat];
};

export const toRings = (rings: LonLat[][]): L.LatLng[][] =>
  rings.map((ring) => ring.map(toLatLng));

interface MarkOptions extends L.MarkerOptions {
  look: string;
  name: string;
  text?: string;
  style?: Partial<CSSStyleDeclaration>;
}

/** A mark centred in a thumb-sized target. Its words go in as text, never as markup. */
export const addMark = (
  group: L.LayerGroup,
  place: L.LatLng,
  {
    look,
    name,
    text = "",
    style,
    interactive = false,
    ...options
  }: MarkOptions,
): L.Marker => {
  const face = L.DomUtil.create("span", look);
  face.textContent = text;
  Object.assign(face.style, style);
  const mark = L.marker(place, {
    ...options,
    interactive,
    keyboard: interactive,
    autoPanOnFocus: false,
    icon: L.divIcon({
      html: face,
      className: "mark",
      iconSize: [TOUCH_PX, TOUCH_PX],
    }),
  }).addTo(group);
  const element = mark.getElement()!;
  element.setAttribute("role", interactive ? "button" : "img");
  element.setAttribute("aria-label", name);
  return mark;
};
