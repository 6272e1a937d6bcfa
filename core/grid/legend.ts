import { ticks, tickStep } from "d3-array";
import { type RampScale, shareOfScale } from "./scales";

export interface LegendTick {
  /** From 0 at the ramp's left end to 1 at its right. */
  share: number;
  /** In the unit shown. */
  value: number;
  /** As many as it takes to tell the ticks apart. */
  decimals: number;
}

/** About `count` round numbers along a ramp. `factor` turns a grid's value into the unit shown. */
export const legendTicks = (
  scale: RampScale,
  factor = 1,
  count = 5,
): LegendTick[] => {
  const slack = (scale.max - scale.min) * 1e-9;
  const from = (scale.min - slack) * factor;
  const to = (scale.max + slack) * factor;
  const decimals = Math.max(
    0,
    -Math.floor(Math.log10(tickStep(from, to, count))),
  );
  return ticks(from, to, count).map((value) => ({
    share: Math.min(1, Math.max(0, shareOfScale(scale, value / factor))),
    value,
    decimals,
  }));
};
