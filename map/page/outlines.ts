import * as L from "leaflet";
import type { Outline } from "../protocol";
import { tellApp } from "./bridge";
import { addMark, COLOURS, type Show, toRings } from "./parts";

const LABEL = { letterPx: 6, linePx: 13, widestPx: 56 };

// Past this many in sight, names would hide the fields, and only those with a flag are kept.
const MOST_NAMES = 50;

const labelSize = (text: string): L.Point => {
  const length = text.length * LABEL.letterPx;
  return L.point(
    Math.min(length, LABEL.widestPx),
    Math.ceil(length / LABEL.widestPx) * LABEL.linePx,
  );
};

const addOutline = (
  group: L.LayerGroup,
  { id, boundary, colour, muted, pressable = false }: Outline,
): L.Polygon => {
  const rings = toRings(boundary.coordinates);
  const weight = muted ? 1.5 : 2.5;
  // The dark casing keeps a white line visible where there is no imagery.
  L.polygon(rings, {
    color: COLOURS.ink,
    opacity: muted ? 0.35 : 0.55,
    weight: weight + 2,
    fill: false,
    interactive: false,
  }).addTo(group);
  return L.polygon(rings, {
    className: "outline",
    color: colour ?? COLOURS.paper,
    weight,
    dashArray: muted ? "5 4" : undefined,
    fillOpacity: 0,
    interactive: pressable,
    bubblingMouseEvents: false,
  })
    .on("click", () => tellApp({ type: "outlinePress", id }))
    .addTo(group);
};

export const addOutlines = (map: L.Map): Show<"outlines"> => {
  const lines = L.layerGroup().addTo(map);
  const labels = L.layerGroup().addTo(map);
  let named: (Outline & { label: string; centre: L.LatLng })[] = [];

  // Where two names would collide, the earlier outline keeps its own.
  const placeLabels = (): void => {
    labels.clearLayers();
    const view = map.getBounds().pad(0.2);
    const inSight = named.filter(({ centre }) => view.contains(centre));
    const wanted =
      inSight.length > MOST_NAMES
        ? inSight.filter(({ flag }) => flag)
        : inSight;
    const taken: L.Bounds[] = [];
    for (const {
      id,
      label,
      flag,
      colour,
      centre,
      muted,
      pressable,
    } of wanted) {
      const middle = map.latLngToContainerPoint(centre);
      const half = labelSize(label).divideBy(2);
      const box = L.bounds(middle.subtract(half), middle.add(half));
      if (taken.some((other) => other.intersects(box))) continue;
      taken.push(box);
      const mark = addMark(labels, centre, {
        look: muted ? "name muted" : "name",
        name: flag ? `${label}, ${flag.name}` : label,
        text: label,
        interactive: pressable,
      }).on("click", () => tellApp({ type: "outlinePress", id }));
      if (flag) {
        const sign = L.DomUtil.create("span", "flag");
        sign.textContent = flag.sign;
        sign.style.background = colour ?? COLOURS.ink;
        mark.getElement()!.firstElementChild!.prepend(sign);
      }
    }
  };
  map.on("moveend", placeLabels);

  return (outlines) => {
    lines.clearLayers();
    named = outlines.flatMap((outline) => {
      const shape = addOutline(lines, outline);
      const { label } = outline;
      return label && !shape.isEmpty()
        ? { ...outline, label, centre: shape.getCenter() }
        : [];
    });
    placeLabels();
  };
};

export const addZones = (map: L.Map): Show<"zones"> => {
  const group = L.layerGroup().addTo(map);
  return (zones) => {
    group.clearLayers();
    for (const { zone, colour } of zones) {
      const rings = toRings(zone.coordinates);
      const line = { fill: false, interactive: false, smoothFactor: 0.3 };
      L.polygon(rings, {
        ...line,
        color: COLOURS.paper,
        opacity: 0.85,
        weight: 4.5,
      }).addTo(group);
      L.polygon(rings, {
        ...line,
        color: colour,
        weight: 2.5,
        className: "zone",
      }).addTo(group);
    }
  };
};
