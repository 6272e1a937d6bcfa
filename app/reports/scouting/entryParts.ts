import type { Entry } from "@fencerow/core/scouting/summary";
import {
  entryTitle,
  type Fact,
  severityText,
} from "@fencerow/core/scouting/wording";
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

export const noteParagraph = ({ note }: Entry): Markup | null =>
  note
    ? html`<p dir="auto" class="note ${isLongNote(note) && "long"}">
        <span class="typed">${note}</span>
      </p>`
    : null;
