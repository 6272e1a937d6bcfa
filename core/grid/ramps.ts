import { rgb } from "d3-color";
import { interpolateRgb, piecewise, quantize } from "d3-interpolate";
import { interpolateRdBu, interpolateViridis } from "d3-scale-chromatic";

const RAMPS = {
  index: piecewise(interpolateRgb, [
    "#8c510a",
    "#d8b365",
    "#f7f0a8",
    "#9ed07a",
    "#2f9a55",
    "#00512c",
  ]),
  change: interpolateRdBu,
  amount: interpolateViridis,
} satisfies Record<string, (share: number) => string>;

export type RampName = keyof typeof RAMPS;

/** The colour at a share of the way along a ramp. Shares past either end take that end's colour. */
export const rampColour = (ramp: RampName, share: number): string =>
  rgb(RAMPS[ramp](Math.min(1, Math.max(0, share)))).formatHex();

/** Evenly spaced colours from end to end, for a gradient or a look-up table. */
export const rampColours = (ramp: RampName, count = 11): string[] =>
  quantize((share) => rampColour(ramp, share), count);
