import * as L from "leaflet";
import type { Scene } from "../protocol";
import { addBaseMap } from "./baseMap";
import { listenToApp } from "./bridge";
import { addCredit, addScaleBar } from "./captions";
import { forgetGrid, keepGrid, paintedGrid } from "./grids";
import { addLayers } from "./layers";
import {
  addCallout,
  addGuide,
  addMachine,
  addPins,
  addPosition,
  addSpot,
} from "./marks";
import { addOutlines, addZones } from "./outlines";
import type { Show } from "./parts";
import { addPictureTiles } from "./pictureTiles";
import { addRing } from "./ring";
import { receiveTile } from "./tileRequests";
import { reportTouches } from "./touches";
import { controlView } from "./view";

const map = L.map("map", {
  center: [20, -30],
  zoom: 1.6,
  minZoom: 1,
  maxZoom: 20,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  worldCopyJump: true,
  tapHold: true,
});

const view = controlView(map);
reportTouches(map);

const parts: { [Part in keyof Scene]: Show<Part> } = {
  ...addLayers(map),
  units: addScaleBar(map),
  credit: addCredit(map),
  tiles: addPictureTiles(map),
  outlines: addOutlines(map),
  zones: addZones(map),
  guide: addGuide(map),
  ring: addRing(map),
  pins: addPins(map),
  spot: addSpot(map),
  callout: addCallout(map),
  position: addPosition(map),
  machine: addMachine(map),
};

const showPart = <Part extends keyof Scene>(
  part: Part,
  value: Scene[Part],
): void => parts[part](value);

// The app sets the view before its first scene, so a map that opens on a field never draws the world.
let hasBaseMap = false;

const showScene = (changes: Partial<Scene>): void => {
  if (!hasBaseMap) addBaseMap(map);
  hasBaseMap = true;
  for (const [part, value] of Object.entries(changes))
    showPart(part as keyof Scene, value);
};

listenToApp((message) => {
  switch (message.type) {
    case "grid":
      return keepGrid(message.id, message.file);
    case "forgetGrid":
      return forgetGrid(message.id);
    case "paint":
      return void paintedGrid(message.layer);
    case "scene":
      return showScene(message.changes);
    case "fit":
      return view.fit(message.bounds);
    case "centre":
      return view.centre(message.point, message.zoom);
    case "tile":
      return receiveTile(message.request, message.content);
  }
});
