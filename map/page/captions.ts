import { courseBetween } from "@fencerow/core/geometry/measure";
import { scaleBar } from "@fencerow/core/grid/scaleBar";
import type { UnitSystem } from "@fencerow/core/records/farm";
import * as L from "leaflet";
import { type Show, toLonLat } from "./parts";

const SCALE_ROOM_PX = 110;

export const addScaleBar = (map: L.Map): Show<"units"> => {
  const bar = L.DomUtil.create("div", "scale", map.getContainer());
  let units: UnitSystem | undefined;
  const draw = (): void => {
    if (!units) return;
    const at = (x: number) =>
      toLonLat(map.containerPointToLatLng([x, map.getSize().y / 2]));
    const metresPerPx = courseBetween(at(0), at(1)).distanceM;
    const { metres, text } = scaleBar(SCALE_ROOM_PX * metresPerPx, units);
    bar.style.width = `${metres / metresPerPx}px`;
    bar.textContent = text;
  };
  map.on("zoom moveend", draw);
  return (value) => {
    units = value;
    draw();
  };
};

export const addCredit = (map: L.Map): Show<"credit"> => {
  const line = L.DomUtil.create("div", "credit", map.getContainer());
  return (credit) => {
    line.textContent = credit;
  };
};
