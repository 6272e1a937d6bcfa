import type { Bounds, LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import type { ColourScale } from "@fencerow/core/grid/scales";
import type { UnitSystem } from "@fencerow/core/records/farm";

export interface SceneLayer {
  gridId: number;
  scale: ColourScale;
  /** Nothing is drawn outside it or in its holes. */
  clip?: Polygon;
  /** Shows the layer on one side of the swipe divider only. */
  side?: "left" | "right";
}

export interface Outline {
  id: string;
  boundary: Polygon;
  /** Written on the shape when there is room. */
  label?: string;
  /** A sign before the label, on the outline's colour, and the word that a screen reader says for it. */
  flag?: { sign: string; name: string };
  /** White by default. */
  colour?: string;
  /** Thin and dashed, for neighbours. */
  muted?: boolean;
  /** The map reports a press on it in place of a tap. */
  pressable?: boolean;
}

export interface Zone {
  zone: Polygon;
  colour: string;
}

export interface Pin {
  id: string;
  point: LonLat;
  colour: string;
  /** A few characters, shown in the pin. */
  label?: string;
  /** What a screen reader says. */
  name: string;
  pressable?: boolean;
}

/** A shape being drawn. `points` is open: the last does not repeat the first. */
export interface DraftRing {
  points: LonLat[];
  holes?: LonLat[][];
  selected?: number | null;
  invalid?: boolean;
}

/** Everything on the map. Layers are listed from the bottom up. */
export interface Scene {
  units: UnitSystem;
  credit: string | null;
  layers: readonly SceneLayer[];
  comparing: boolean;
  outlines: readonly Outline[];
  zones: readonly Zone[];
  pins: readonly Pin[];
  /** The place whose values are being read. */
  spot: LonLat | null;
  /** A few words in a bubble above a place. */
  callout: { point: LonLat; text: string } | null;
  position: { point: LonLat; accuracyM: number | null } | null;
  machine: { point: LonLat; headingDeg: number | null; stale?: boolean } | null;
  guide: [from: LonLat, to: LonLat] | null;
  ring: DraftRing | null;
  /** Picture tiles that the page asks the app for. A new `id` asks again. */
  tiles: { id: string; maxZoom: number; opacity: number } | null;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A base tile crosses as its JSON, and a picture as a data address. */
export type TileKind = "base" | "picture";

export type ToPage =
  /** `file` is a grid file in base64. The page keeps it until told to forget it. */
  | { type: "grid"; id: number; file: string }
  | { type: "forgetGrid"; id: number }
  /** Paints a layer without showing it, so that a later scene needn't. */
  | { type: "paint"; layer: SceneLayer }
  | { type: "scene"; changes: Partial<Scene> }
  | { type: "fit"; bounds: Bounds }
  | { type: "centre"; point: LonLat; zoom?: number }
  /** `content` is null when there is no such tile. */
  | { type: "tile"; request: number; content: string | null };

export type RingEdit =
  | { action: "move" | "insert"; index: number; point: LonLat }
  | { action: "select"; index: number };

export type FromPage =
  | { type: "ready" }
  | { type: "tap" | "longPress"; point: LonLat }
  | { type: "view"; bounds: Bounds }
  | { type: "outlinePress" | "pinPress"; id: string }
  | { type: "ringEdit"; edit: RingEdit }
  | {
      type: "tileWanted";
      request: number;
      kind: TileKind;
      address: TileAddress;
    };
