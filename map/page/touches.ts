import * as L from "leaflet";
import { tellApp } from "./bridge";
import { toLonLat } from "./parts";

const HOLD_MS = 600;

export const reportTouches = (map: L.Map): void => {
  // One press can be reported twice, by the browser and by Leaflet, and may end in a click.
  let held = false;
  let timer: number | undefined;
  const hold = ({ latlng }: L.LeafletMouseEvent): void => {
    if (!held) tellApp({ type: "longPress", point: toLonLat(latlng) });
    held = true;
  };
  L.DomEvent.on(map.getContainer(), "pointerdown", () => (held = false));
  map.on("contextmenu", hold);
  // Leaflet times a finger only. A tablet in a cab may have a mouse.
  map.on("mousedown", (event) => {
    const onMark = (event.originalEvent.target as Element).closest(".mark");
    if (!onMark) timer = window.setTimeout(hold, HOLD_MS, event);
  });
  map.on("mouseup movestart", () => clearTimeout(timer));
  map.on("click", ({ latlng }) => {
    if (!held) tellApp({ type: "tap", point: toLonLat(latlng) });
  });
};
