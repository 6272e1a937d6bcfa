import { legendTicks } from "@fencerow/core/grid/legend";
import { rampColours } from "@fencerow/core/grid/ramps";
import type { RampScale } from "@fencerow/core/grid/scales";
import type { Format } from "@fencerow/core/units/format";
import { html, type Markup, xml } from "../markup";

interface RampLegendParts {
  scale: RampScale;
  format: Pick<Format, "number" | "signed">;
  /** Turns a grid's value into the unit shown. */
  factor?: number;
  /** About how many numbers to print. */
  count?: number;
}

/** A colour ramp over its numbers, as wide as its parent. */
export const rampLegend = ({
  scale,
  format,
  factor,
  count,
}: RampLegendParts): Markup => {
  const write = scale.min < 0 ? format.signed : format.number;
  const numbers = legendTicks(scale, factor, count).map(
    ({ share, value, decimals }) => {
      const anchor = share < 0.03 ? "start" : share > 0.97 ? "end" : "middle";
      return xml`<text x="${(share * 100).toFixed(2)}%" y="12" text-anchor="${anchor}">${write(value, decimals)}</text>`;
    },
  );
  const paint = `background:linear-gradient(to right,${rampColours(scale.ramp).join()})`;
  return html`<div class="legend">
    <div class="ramp" style="${paint}"></div>
    <svg width="100%" height="15" fill="currentColor">${numbers}</svg>
  </div>`;
};

export interface LegendKey {
  label: string;
  colour: string;
  shape?: "square" | "dot" | "outline";
}

const swatch = ({ colour, shape }: LegendKey): string =>
  shape === "outline"
    ? `border:2px solid ${colour}`
    : `background:${colour};border-radius:${shape === "dot" ? "50%" : "2px"}`;

/** What each colour or mark on a map stands for. */
export const keyLegend = (keys: readonly LegendKey[]): Markup =>
  html`<div class="legend keys">
    ${keys.map(
      (key) => html`<span><i style="${swatch(key)}"></i>${key.label}</span>`,
    )}
  </div>`;
