import { palette } from "../../constants/theme";
import { FACTS_WIDTH } from "./onePage";
import { PHOTO_GAP } from "./photos";

export const LEGEND_WIDTH = 166;
export const SIDE_GAP = 20;

// The rows of `.entries` are blocks, because iOS splits a table row over two pages.
export const SCOUTING_STYLES = `
.disc { display: block; flex: none; width: 24px; border-radius: 50%; font-size: 11px; line-height: 24px; text-align: center; white-space: nowrap }
.counts h3 { margin-bottom: 3px }
.counts + table { margin-top: 8px }
.count { display: flex; align-items: center; gap: 8px; font-size: 12px }
.count span { width: 80px; white-space: nowrap }
.count b { width: 22px; text-align: right; white-space: nowrap }
.count div { flex: 1 }
.count i { display: block; height: 7px; border-radius: 4px }
.under-map { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 12px }
.legend + .under-map { margin-top: -5px }
.credit { margin-top: 2px; font-size: 9px; color: ${palette.textFaint} }
.entries td:first-child { padding-top: 3px; padding-bottom: 3px }
.entries { margin-top: 6px }
.entries, .entries > * { display: block }
.entries tr { display: flex }
.entries tr > * { flex: none; width: 72px }
.entries tr > :first-child { width: 36px }
.entries tr > :nth-child(3) { width: 126px }
.entries tr > :last-child { flex: 1 }
.counts + table .number:not(:last-child) { padding-right: 32px }
section { margin-top: 18px }
section + section { margin-top: 32px }
section h2 { margin: 0; padding-bottom: 5px; font-size: 18px; border-bottom: 2px solid }
article { margin-top: 22px }
article .entry-heading h3 { font-size: 16px }
.entry-heading { display: flex; align-items: center; gap: 10px; margin-bottom: 10px }
article .entry-heading { padding-bottom: 8px; margin-bottom: 8px; border-bottom: 1px solid ${palette.border} }
.entry-heading .disc { width: 28px; font-size: 13px; line-height: 28px }
.entry-heading h3 { flex: 1; min-width: 0; font-size: 18px; line-height: 22px }
.facts { display: flex; gap: 12px; font-size: 12px }
.facts div { flex: none; width: 142px }
.facts div:last-child { flex: 1; min-width: 0 }
.beside { display: flex; gap: ${SIDE_GAP}px; margin-top: 12px; break-inside: avoid }
.beside figure { flex: 1; min-width: 0 }
.beside .facts { display: block; width: ${FACTS_WIDTH}px }
.beside .facts div { width: auto; margin-bottom: 7px }
aside { flex: none; width: ${LEGEND_WIDTH}px }
aside .keys { flex-direction: column; width: 100%; gap: 4px; margin: 14px 0 }
.lone { display: flex; gap: ${SIDE_GAP}px }
.lone > :first-child { flex: 1; min-width: 0 }
.lone .facts { flex-wrap: wrap; gap: 6px 12px }
.lone .facts div:nth-child(even) { flex: 1 0 calc(100% - 160px) }
.lone .photos { margin-top: 2px }
.note { margin-top: 10px }
.evidence { margin-top: 10px; padding: 8px 12px 4px }
.evidence .columns { gap: 12px; margin-top: 2px }
.evidence figcaption { margin-bottom: 2px }
.evidence .legend { margin-top: 4px; font-size: 9px }
.evidence .ramp { height: 5px }
.evidence > p { margin-bottom: 4px }
.photos { display: flex; gap: ${PHOTO_GAP}px; margin-top: 10px; break-inside: avoid }
.photos img { display: block }
.missing { margin-top: 6px; font-size: 12px }
.caveat { margin-top: 6px }`;
