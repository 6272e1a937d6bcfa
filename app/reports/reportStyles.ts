import type { UnitSystem } from "@fencerow/core/records/farm";
import { palette, tones } from "../constants/theme";
import { bodySize, PAPER } from "./paper";

// iOS takes its margins from the print call, so the page rule is hidden from it. It would also print
// a pixel 7% larger than Android does; a body of fixed width makes it shrink to the same layout.
const paperRules = (units: UnitSystem): string => {
  const { width, height } = PAPER[units];
  const { top, right, bottom, left } = PAPER[units].margins;
  const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  return `
@supports not (-webkit-touch-callout: none) {
  @page { size: ${width}pt ${height}pt; margin: ${margins} }
}
body { width: ${bodySize(units).width}px; margin: 0 }
@media screen { body { margin: ${margins} } }
@media print { body > footer { display: none } }`;
};

const TONE_RULES = Object.entries(tones)
  .map(
    ([tone, { solid }]) =>
      `.${tone} { color: ${solid} } .solid-${tone} { color: ${palette.onSolid}; background: ${solid} }`,
  )
  .join("\n");

const TEXT_RULES = `
* { box-sizing: border-box }
html { background: ${palette.surface}; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 13px/1.35 -apple-system, Roboto, "Noto Sans", sans-serif; color: ${palette.text}; overflow-wrap: break-word; font-variant-ligatures: none; orphans: 2; widows: 2 }
h1, h2, h3, p, figure, dl, dd { margin: 0 }
h1 { font-size: 24px; line-height: 1.2 }
h2 { font-size: 16px; color: ${palette.primary}; margin: 16px 0 8px; break-after: avoid }
h3 { font-size: 13px }
main > :last-child { margin-bottom: 0 }
.masthead { display: flex; align-items: center; gap: 16px; padding-bottom: 10px; margin-bottom: 12px; border-bottom: 2px solid ${palette.primary} }
.masthead div { flex: 1; min-width: 0 }
.masthead p { font-size: 14px; margin-top: 2px; color: ${palette.textSecondary} }
.masthead svg { flex: none; width: 44px; height: 44px }
body > footer { margin-top: 24px; font-size: 11px; color: ${palette.textFaint} }
.keep, figure, tr { break-inside: avoid }
.faint { font-size: 11px; color: ${palette.textFaint} }
.typed { white-space: pre-wrap; overflow-wrap: anywhere }
.figures { display: flex; gap: 20px; margin-bottom: 12px; break-inside: avoid }
.figures div { flex: 1 1 auto }
.figures b { display: block; font-size: 22px; line-height: 1.2 }
.columns { display: flex; gap: 24px; break-inside: avoid }
.columns > * { flex: 1; min-width: 0 }
.panel { padding: 10px 12px; border: 1px solid ${palette.border}; border-radius: 8px; background: ${palette.ground}; break-inside: avoid }
.pill { display: inline-block; padding: 3px 9px; border-radius: 5px; font-weight: 600; white-space: nowrap }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 6px 12px 6px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${palette.border} }
th:last-child, td:last-child { padding-right: 0 }
th { font-size: 11px; font-weight: 400; color: ${palette.textFaint}; vertical-align: bottom }
td { overflow-wrap: anywhere }
.tight, .number { white-space: nowrap }
.number { text-align: right }
.total td { font-weight: 700; border-bottom: 0 }
.map { display: block; width: 100%; height: auto; border-radius: 4px }
.legend { margin-top: 6px; font-size: 11px; color: ${palette.textSecondary} }
.ramp { height: 8px; border-radius: 4px }
.legend > svg { display: block }
.keys { display: flex; flex-wrap: wrap; gap: 2px 14px }
.keys i { display: inline-block; width: 11px; height: 11px; margin-right: 5px; vertical-align: -1px }`;

export const reportStyles = (units: UnitSystem): string =>
  [paperRules(units), TEXT_RULES, TONE_RULES].join("\n");
