import * as L from "leaflet";
import type { Pin } from "../protocol";
import { tellApp } from "./bridge";
import { addMark, COLOURS, type Show, toLatLng } from "./parts";

/** A part that is cleared and drawn whole, and is absent when null. */
const redrawn = <Value>(
  map: L.Map,
  draw: (group: L.LayerGroup, value: Value) => void,
) => {
  const group = L.layerGroup().addTo(map);
  return (value: Value | null): void => {
    group.clearLayers();
    if (value) draw(group, value);
  };
};

const MANY_PINS = 200;
const CROWDED_PX = 20;

export const addPins = (map: L.Map): Show<"pins"> => {
  const draw = redrawn<readonly Pin[]>(map, (group, pins) => {
    for (const { id, point, colour, label, name, pressable } of pins) {
      addMark(group, toLatLng(point), {
        look: label ? "pin" : "pin plain",
        name,
        text: label,
        style: { background: colour },
        interactive: pressable,
      }).on("click", () => tellApp({ type: "pinPress", id }));
    }
  });

  // Thousands of elements would stall the page, and most would lie hidden under others.
  const uncrowded = (pins: readonly Pin[]): Pin[] => {
    const view = map.getBounds().pad(0.2);
    const taken = new Set<string>();
    return pins.filter(({ point }) => {
      const place = toLatLng(point);
      const cell = map.project(place).divideBy(CROWDED_PX).floor().toString();
      return view.contains(place) && !taken.has(cell) && taken.add(cell);
    });
  };

  let all: readonly Pin[] = [];
  map.on("moveend", () => {
    if (all.length > MANY_PINS) draw(uncrowded(all));
  });
  return (pins) => {
    all = pins;
    draw(pins.length > MANY_PINS ? uncrowded(pins) : pins);
  };
};

export const addSpot = (map: L.Map): Show<"spot"> =>
  redrawn(map, (group, point) => {
    addMark(group, toLatLng(point), {
      look: "spot",
      name: "Chosen spot",
      zIndexOffset: 1000,
    });
  });

export const addCallout = (map: L.Map): Show<"callout"> =>
  redrawn(map, (group, { point, text }) => {
    addMark(group, toLatLng(point), {
      look: "callout",
      name: text,
      text,
      zIndexOffset: 2500,
    });
  });

export const addPosition = (map: L.Map): Show<"position"> =>
  redrawn(map, (group, { point, accuracyM }) => {
    const place = toLatLng(point);
    if (accuracyM) {
      L.circle(place, {
        radius: accuracyM,
        color: COLOURS.primary,
        weight: 1,
        fillOpacity: 0.15,
        interactive: false,
      }).addTo(group);
    }
    addMark(group, place, {
      look: "position",
      name: "Your position",
      zIndexOffset: 2000,
    });
  });

export const addMachine = (map: L.Map): Show<"machine"> =>
  redrawn(map, (group, { point, headingDeg, stale }) => {
    addMark(group, toLatLng(point), {
      look: `machine ${headingDeg === null ? "" : "heading"} ${stale ? "stale" : ""}`,
      name: stale
        ? "The machine's last known position"
        : "The machine's position",
      style: { transform: `rotate(${headingDeg ?? 0}deg)` },
      zIndexOffset: 1500,
    });
  });

export const addGuide = (map: L.Map): Show<"guide"> =>
  redrawn(map, (group, ends) => {
    const line = ends.map(toLatLng);
    L.polyline(line, {
      color: COLOURS.paper,
      weight: 6,
      interactive: false,
    }).addTo(group);
    L.polyline(line, {
      color: COLOURS.primary,
      weight: 3,
      dashArray: "7 7",
      interactive: false,
    }).addTo(group);
  });
