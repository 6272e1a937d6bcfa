import {
  centreOf,
  type LonLat,
  type Point,
  type Polygon,
  polygonBounds,
} from "@fencerow/core/geometry/shapes";
import { scaleBar } from "@fencerow/core/grid/scaleBar";
import type { UnitSystem } from "@fencerow/core/records/farm";
import { palette } from "../../constants/theme";
import { type Markup, xml } from "../markup";
import { type Frame, tenths } from "./frame";
import { spreadPins } from "./spreadPins";

const { text: INK, surface: WHITE } = palette;

export interface PicturePin {
  point: LonLat;
  label: string;
  colour: string;
}

export const pinMarks = (
  all: readonly PicturePin[],
  zones: readonly Polygon[],
  frame: Frame,
): Markup => {
  const pins = all
    .map((pin) => ({ ...pin, spot: frame.toPixel(pin.point) }))
    .filter(
      ({ spot: [x, y] }) =>
        x >= 0 && y >= 0 && x <= frame.width && y <= frame.height,
    );
  const radius = pins.length > 40 ? 9 : 12;
  const smallZones = zones.map(polygonBounds).flatMap((bounds) => {
    const [x, y] = frame.toPixel(centreOf(bounds));
    const [right, top] = frame.toPixel([bounds[2], bounds[3]]);
    return Math.max(right - x, y - top) < radius * 1.4 ? [[x, y] as Point] : [];
  });
  const discs = spreadPins(
    pins.map((pin) => pin.spot),
    radius,
    frame,
    smallZones,
  );
  const leaders = pins.map(({ spot, colour }, index) => {
    const disc = discs[index]!;
    if (disc === spot) return null;
    const [x, y] = spot.map(tenths);
    const line = `M${x},${y} ${disc.map(tenths).join()}`;
    return xml`<path d="${line}" stroke="${WHITE}" stroke-width="2.5"/><path d="${line}" stroke="${INK}"/>
      <circle cx="${x}" cy="${y}" r="2.5" fill="${colour}" stroke="${WHITE}"/>`;
  });
  const numbers = pins.map(({ label, colour }, index) => {
    const [x, y] = discs[index]!.map(tenths);
    const size = tenths(radius * (label.length > 2 ? 0.85 : 1.1));
    return xml`<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}" stroke="${WHITE}" stroke-width="1.5"/>
      <text class="pin" x="${x}" y="${y}" dy="0.36em" font-size="${size}" fill="${WHITE}">${label}</text>`;
  });
  return xml`${leaders}<g text-anchor="middle" font-weight="700">${numbers}</g>`;
};

export const northArrow = ({ width }: Frame): Markup =>
  xml`<g transform="translate(${width - 34} 8)" fill="${INK}">
    <rect width="26" height="40" rx="4" fill="${WHITE}" fill-opacity="0.88"/>
    <path d="M13 5 20 22 13 18 6 22Z"/>
    <text x="13" y="35" text-anchor="middle" font-size="11" font-weight="700">N</text></g>`;

export const scaleMark = (frame: Frame, units: UnitSystem): Markup => {
  const room = Math.min(140, frame.width / 3) * frame.metresPerPixel;
  const { metres, text } = scaleBar(room, units);
  const length = tenths(metres / frame.metresPerPixel);
  return xml`<g transform="translate(8 ${frame.height - 36})">
    <rect width="${length + 16}" height="28" rx="4" fill="${WHITE}" fill-opacity="0.88"/>
    <path class="scale" d="M8 17v5h${length}v-5" fill="none" stroke="${INK}" stroke-width="1.5"/>
    <text x="${8 + length / 2}" y="14" text-anchor="middle" font-size="11" fill="${INK}">${text}</text></g>`;
};
