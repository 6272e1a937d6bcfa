import {
  CATEGORY_LABELS,
  cropAndSeason,
  SEVERITY_LABELS,
} from "@fencerow/core/labels/labels";
import { categorySchema, SEVERITIES } from "@fencerow/core/records/observation";
import type { Entry, Summary } from "@fencerow/core/scouting/summary";
import { severityText } from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import { severityTone } from "../../constants/severityTones";
import type { Tone } from "../../constants/theme";
import { html, type Markup } from "../markup";
import { figures } from "../page";
import { numberDisc } from "./entryParts";

type Count = [label: string, count: number | undefined, tone: Tone];

const countBars = (title: string, counts: Count[]): Markup => {
  const most = Math.max(...counts.map(([, count = 0]) => count));
  return html`<div>
    <h3>${title}</h3>
    ${counts.map(
      ([label, count, tone]) =>
        count &&
        html`<div class="count">
          <span>${label}</span><b>${count}</b>
          <div>
            <i
              class="solid-${tone}"
              style="${`width:${(100 * count) / most}%`}"
            ></i>
          </div>
        </div>`,
    )}
  </div>`;
};

const numberRange = (entries: readonly Entry[]): string =>
  entries.length > 1
    ? `${entries[0]!.number}–${entries.at(-1)!.number}`
    : `${entries[0]!.number}`;

const fieldsTable = ({ sections }: Summary, format: Format): Markup =>
  html`<table>
    <thead>
      <tr>
        <th>Field</th>
        <th>Crop</th>
        <th class="number">Area</th>
        <th>Worst finding</th>
        <th class="number">Numbers</th>
      </tr>
    </thead>
    ${sections.map(({ ground, entries }) => {
      const { category, severity } = entries[0]!;
      return html`<tr>
        <td><b>${ground.name}</b></td>
        <td>${cropAndSeason(ground)}</td>
        <td class="number">${format.area(ground.areaHa)}</td>
        <td class="tight ${severityTone(severity)}">
          ${CATEGORY_LABELS[category]}, ${severityText(severity)}
        </td>
        <td class="number">${numberRange(entries)}</td>
      </tr>`;
    })}
  </table>`;

/** The top of the first page. */
export const overview = (summary: Summary, format: Format): Markup => {
  const { entries, byCategory, bySeverity, photoCount } = summary;
  const fields = new Set(entries.map((entry) => entry.fieldId)).size;
  const serious = entries.filter((entry) => entry.severity >= 4).length;
  return html`${figures([
      { value: entries.length, caption: "observations" },
      { value: fields, caption: fields === 1 ? "field" : "fields" },
      {
        value: serious,
        caption: "severity 4 or 5",
        tone: serious > 0 ? "alert" : undefined,
      },
      { value: photoCount, caption: photoCount === 1 ? "photo" : "photos" },
    ])}
    <div class="columns panel counts">
      ${countBars(
        "By category",
        categorySchema.options.map((category) => [
          CATEGORY_LABELS[category],
          byCategory.get(category),
          "primary",
        ]),
      )}
      ${countBars(
        "By severity",
        [...SEVERITIES]
          .reverse()
          .map((severity) => [
            `${SEVERITY_LABELS[severity]} (${severity})`,
            bySeverity.get(severity),
            severityTone(severity),
          ]),
      )}
    </div>
    ${summary.sections.length > 1 && fieldsTable(summary, format)}`;
};

const OPENING_LETTERS = 95;

/** The whole note follows in the observation's own entry. */
const noteOpening = (note: string): string => {
  const letters = [...note.replace(/\s+/g, " ")];
  return letters.length > OPENING_LETTERS
    ? `${letters.slice(0, OPENING_LETTERS).join("").replace(/ \S*$/, "")}…`
    : letters.join("");
};

export const entriesTable = (
  entries: readonly Entry[],
  format: Format,
): Markup =>
  html`<table class="entries">
    <thead>
      <tr>
        <th>No.</th>
        <th>Category</th>
        <th>Severity</th>
        <th>Seen</th>
        <th>Note</th>
      </tr>
    </thead>
    ${entries.map(
      (entry) =>
        html`<tr>
          <td>${numberDisc(entry)}</td>
          <td class="tight">${CATEGORY_LABELS[entry.category]}</td>
          <td class="tight">${severityText(entry.severity)}</td>
          <td>${format.day(entry.createdAt)}</td>
          <td dir="auto">${noteOpening(entry.note)}</td>
        </tr>`,
    )}
  </table>`;
