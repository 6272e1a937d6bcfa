import type { Load } from "@fencerow/core/records/load";
import { palette } from "../../constants/theme";
import { html, type Markup } from "../markup";
import { DEVIATION_NOTE } from "./headlines";
import type { YieldSources } from "./sources";

export const YIELD_STYLES = `
h2 small { margin-left: 8px; font-size: 12px; font-weight: 400; color: ${palette.textSecondary} }
.fixed { table-layout: fixed }
.close td, .close th { padding-top: 3px; padding-bottom: 3px }
.bar { height: 8px; margin-top: 5px; border-radius: 4px; background: ${palette.controlBorder} }
.bar.own { background: ${palette.primary} }
.chart { display: inline-block; width: 50%; margin-bottom: 6px; vertical-align: top }
.note { margin-top: 6px }
.method { margin-top: 14px }
.sum th { font-weight: 600 }
.sum + .sum, .panel + .panel { margin-top: 10px }`;

export const bar = (share: number, own = true): Markup =>
  html`<div
    class="bar ${own && "own"}"
    style="${`width:${(share * 100).toFixed(1)}%`}"
  ></div>`;

/** For a reader who doesn't have the app. */
export const methodNote = (
  loads: readonly Load[],
  { format, waitingIds }: YieldSources,
): Markup => {
  const waiting = loads.filter(({ id }) => waitingIds.has(id)).length;
  return html`<p class="faint method keep">
    Weighed yield is the net weight of a field's loads over its whole area.
    Machine yield is the grain that the combine's monitor measured, over the
    same area. ${DEVIATION_NOTE}
    ${waiting > 0 && `${format.count(waiting, "load")} counted here had not yet been sent from the phone.`}
  </p>`;
};
