import type { Format } from "@fencerow/core/units/format";
import type { FieldYield } from "@fencerow/core/yield/fieldYield";
import type { CropTable } from "@fencerow/core/yield/table";
import { type Markup, xml } from "../markup";
import { chartLayout } from "./chartLayout";
import { CHART_TYPE_SIZE } from "./dotNames";

const WIDTH = 330;
const HEIGHT = 220;

/** Half a page wide. Null when there is no dot to draw. */
export const chartPicture = (
  table: CropTable,
  format: Format,
  featured?: FieldYield,
): Markup | null => {
  const layout = chartLayout(table, format, WIDTH, HEIGHT, featured);
  if (!layout) return null;
  const { bands, rules, dots, texts } = layout;
  return xml`<svg width="${WIDTH}" height="${HEIGHT}" font-size="${CHART_TYPE_SIZE}">
    ${bands.map(({ points, fill }) => xml`<polygon points="${points}" fill="${fill}"/>`)}
    ${rules.map(({ x1, y1, x2, y2, stroke }) => xml`<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${stroke}"/>`)}
    ${dots.map(({ x, y, radius, fill, stroke }) => xml`<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="1.5"/>`)}
    ${texts.map(({ text, x, y, anchor, colour }) => xml`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${colour}">${text}</text>`)}
  </svg>`;
};
