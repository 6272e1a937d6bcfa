import type { LonLat, Polygon } from "@fencerow/core/geometry/shapes";
import type { Format } from "@fencerow/core/units/format";
import { sum, zip } from "d3-array";
import { type ScaledLayer, unitFactor } from "../../layers/fieldLayer";
import { layerNote } from "../../layers/layerWords";
import {
  areaClasses,
  regionTexts,
  spotText,
  wholeFieldText,
} from "../../layers/readings";
import { html, type Markup } from "../markup";
import { keyLegend, rampLegend } from "../picture/legend";

export const layerLegend = (layer: ScaledLayer, format: Format): Markup => {
  const { kind, grid, scale } = layer;
  return html`${grid && scale.kind === "ramp" && rampLegend({ scale, format, factor: unitFactor(layer) })}
    ${kind === "coverage" && keyLegend(areaClasses(layer, format).slice(0, -1))}
    <p class="faint">
      ${grid ? layerNote(layer, format) : "This layer was not available when the page was made."}
    </p>`;
};

export const figureTable = (
  layer: ScaledLayer,
  { spot, region }: { spot?: LonLat | null; region?: Polygon | null },
  format: Format,
): Markup | null => {
  if (!layer.grid || layer.kind === "satellite") return null;
  const rows = [
    [
      layer.kind === "coverage" ? "Field" : "Field mean",
      wholeFieldText(layer, format),
    ],
    ...(spot ? [["At the spot", spotText(layer, spot, format)]] : []),
    ...zip(
      ["Region mean", "Rest of the field", "Difference"],
      (region && regionTexts(layer, region, format)) ?? [],
    ),
  ];
  return html`<table>
    <tr>
      <th>Figures</th>
      <th class="number">${layer.measure?.unit}</th>
    </tr>
    ${rows.map(
      ([name, figure]) =>
        html`<tr>
          <td>${name}</td>
          <td class="number"><b>${figure}</b></td>
        </tr>`,
    )}
  </table>`;
};

export const classTable = (
  layer: ScaledLayer,
  format: Format,
): Markup | null => {
  const classes = areaClasses(layer, format);
  const totalHa = sum(classes, ({ areaHa }) => areaHa);
  if (totalHa === 0) return null;
  return html`<table>
    <tr>
      <th>Class${layer.measure && `, ${layer.measure.unit}`}</th>
      <th class="number">Area</th>
      <th class="number">Share</th>
    </tr>
    ${classes.map(
      ({ label, colour, areaHa }) =>
        html`<tr>
          <td>
            <div class="keys">
              <span><i style="background:${colour}"></i>${label}</span>
            </div>
          </td>
          <td class="number">${format.area(areaHa)}</td>
          <td class="number">${format.percent((areaHa / totalHa) * 100)}</td>
        </tr>`,
    )}
  </table>`;
};
