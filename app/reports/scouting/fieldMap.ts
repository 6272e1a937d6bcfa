import { padBounds } from "@fencerow/core/geometry/localPlane";
import {
  boundsHold,
  pointOf,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import { INDEX_SCALE } from "@fencerow/core/grid/scales";
import type { Entry, Section } from "@fencerow/core/scouting/summary";
import type { Format } from "@fencerow/core/units/format";
import { severityColour } from "../../constants/severityTones";
import { palette } from "../../constants/theme";
import { type Content, html, type Markup } from "../markup";
import { keyLegend, type LegendKey, rampLegend } from "../picture/legend";
import { mapPicture } from "../picture/mapPicture";
import type { DatedImage } from "./pictureSource";

/** A pin further out, such as one saved from the office, would shrink the field to a dot. */
const MAP_REACH_M = 500;

const PIN_KEYS: LegendKey[] = [
  { label: "Severity 4–5", colour: severityColour(4), shape: "dot" },
  { label: "Severity 3", colour: severityColour(3), shape: "dot" },
  { label: "Severity 1–2", colour: severityColour(1), shape: "dot" },
];
const ZONE_KEY: LegendKey = {
  label: "Alert zone",
  colour: palette.alert,
  shape: "outline",
};

export interface FieldMap {
  picture: Markup;
  legend: Content;
}

export const fieldMap = (
  { ground, entries, alerts }: Section,
  image: DatedImage | null,
  format: Format,
  size: { width: number; height: number; maxCells: number },
): FieldMap => {
  const reach = padBounds(polygonBounds(ground.boundary), MAP_REACH_M);
  const isNear = (entry: Entry): boolean => boundsHold(reach, pointOf(entry));
  const pins = entries.filter(isNear).map((entry) => ({
    point: pointOf(entry),
    label: String(entry.number),
    colour: severityColour(entry.severity),
  }));
  const far = entries.filter((entry) => !isNear(entry));
  const keys = keyLegend([
    ...PIN_KEYS.filter((key) => pins.some((pin) => pin.colour === key.colour)),
    ...(alerts.length > 0 ? [ZONE_KEY] : []),
  ]);

  const picture = mapPicture({
    ...size,
    format,
    boundary: ground.boundary,
    backdrop: image?.colour,
    layer: image && { grid: image.index, scale: INDEX_SCALE },
    zones: alerts.map((alert) => alert.zone),
    pins,
  });
  const caption = image
    ? `Vegetation index, ${format.date(image.date)}`
    : "Field boundary. No clear satellite image was at hand.";
  const offMap = far.map((entry) => `no. ${entry.number}`).join(", ");
  const legend = [
    image && rampLegend({ scale: INDEX_SCALE, format }),
    html`<div class="under-map">
      <p class="legend">${caption}</p>
      ${keys}
    </div>`,
    offMap &&
      html`<p class="legend watch">
        Too far from the field to show: ${offMap}.
      </p>`,
    image?.credit && html`<p class="credit">${image.credit}</p>`,
  ];
  return { picture, legend };
};
