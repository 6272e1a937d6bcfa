import type { Entry } from "@fencerow/core/scouting/summary";
import {
  entryTitle,
  type Fact,
  severityText,
} from "@fencerow/core/scouting/wording";
import { range } from "d3-array";
import { severityTone } from "../../constants/severityTones";
import { html, type Markup } from "../markup";

export const numberDisc = ({ number, severity }: Entry): Markup =>
  html`<b class="disc solid-${severityTone(severity)}">${number}</b>`;

export const entryHeading = (entry: Entry): Markup =>
  html`<div class="entry-heading">
    ${numberDisc(entry)}
    <h3>${entryTitle(entry)}</h3>
    <span class="pill solid-${severityTone(entry.severity)}"
      >${severityText(entry.severity)}</span
    >
  </div>`;

export const factList = (facts: readonly Fact[]): Markup =>
  html`<dl class="facts">
    ${facts.map(
      ([name, lines]) =>
        html`<div>
          <dt class="faint">${name}</dt>
          ${lines.map((line) => html`<dd>${line}</dd>`)}
        </div>`,
    )}
  </dl>`;

export const isLongNote = (note: string): boolean =>
  note.length > 500 || note.split("\n").length > 6;

export interface NoteSetting {
  size: number;
  columns: number;
}

export const usualSetting = (note: string): NoteSetting => ({
  size: isLongNote(note) ? 12 : 14,
  columns: 1,
});

export const noteColumns = (note: string, columns: number): string[] => {
  const lines = note.split("\n");
  const each = Math.ceil(lines.length / columns);
  return range(columns).map((column) =>
    lines.slice(column * each, (column + 1) * each).join("\n"),
  );
};

export const noteBlock = (
  { note }: Entry,
  { size, columns } = usualSetting(note),
): Markup | null =>
  note
    ? html`<div
        dir="auto"
        class="note ${columns > 1 && "columns"}"
        style="${`font-size:${size}px`}"
      >
        ${noteColumns(note, columns).map(
          (text) => html`<p><span class="typed">${text}</span></p>`,
        )}
      </div>`
    : null;
