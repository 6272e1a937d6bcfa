import type { Entry, Section, Summary } from "@fencerow/core/scouting/summary";
import {
  entryFacts,
  groundText,
  OWN_JOBS_NOTE,
} from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import { type Content, html, type Markup } from "../markup";
import { bodySize } from "../paper";
import {
  entryHeading,
  factList,
  isLongNote,
  noteBlock,
  type NoteSetting,
} from "./entryParts";
import type { FieldMap } from "./fieldMap";
import { entriesTable, overview } from "./overview";
import { missingPhotosLine, photoRows, type ReportPhoto } from "./photos";

export interface Pictures {
  maps: Map<Section, FieldMap>;
  /** By alert. */
  evidence: Map<string, Markup>;
  photos: Map<Entry, ReportPhoto[]>;
  photoHeight: number;
}

const ROWS_KEPT_WITH_MAP = 6;
const LONE_PHOTO = { width: 330, maxHeight: 250 };

export const reportBody = (
  summary: Summary,
  format: Format,
  { maps, evidence, photos, photoHeight }: Pictures,
  onlyNote?: NoteSetting,
): Markup => {
  const caveat =
    summary.ownJobsOnly && html`<p class="faint caveat">${OWN_JOBS_NOTE}</p>`;
  const rowSize = {
    width: bodySize(format.units).width,
    maxHeight: photoHeight,
  };
  const facts = (entry: Entry): Markup => factList(entryFacts(entry, format));
  const photosOf = (entry: Entry): ReportPhoto[] => photos.get(entry) ?? [];
  const findings = (entry: Entry): Content => [
    entry.alert && evidence.get(entry.alert.id),
    missingPhotosLine(entry.photoKeys.length, photosOf(entry).length),
  ];

  if (summary.entries.length === 1) {
    const entry = summary.entries[0]!;
    const { picture, legend } = maps.get(summary.sections[0]!)!;
    const note = noteBlock(entry, onlyNote);
    const place = html`<div class="beside">
      <figure>${picture}${legend}</figure>
      ${facts(entry)}
    </div>`;
    return html`${[
      entryHeading(entry),
      isLongNote(entry.note) ? [place, caveat, note] : [note, place, caveat],
      findings(entry),
      photoRows(photosOf(entry), rowSize),
    ]}`;
  }

  const entryBlock = (entry: Entry): Markup => {
    const heading = entryHeading(entry);
    const note = noteBlock(entry);
    const found = photosOf(entry);
    if (isLongNote(entry.note)) {
      return html`<article>
        <div class="keep">${heading}${facts(entry)}</div>
        ${note}${findings(entry)}${photoRows(found, rowSize)}
      </article>`;
    }
    const details =
      found.length === 1
        ? html`<div class="lone">
              <div>${facts(entry)}${note}</div>
              ${photoRows(found, LONE_PHOTO)}
            </div>
            ${findings(entry)}`
        : [facts(entry), note, findings(entry), photoRows(found, rowSize)];
    return html`<article class="keep">${heading}${details}</article>`;
  };

  const fieldBlock = (section: Section, index: number): Markup => {
    const { picture, legend } = maps.get(section)!;
    const table = entriesTable(section.entries, format);
    // The first map stays on the first page, even if its table must run on.
    const short = index > 0 && section.entries.length <= ROWS_KEPT_WITH_MAP;
    return html`<section>
      <div class="keep">
        <h2>${groundText(section.ground, format)}</h2>
        <div class="beside">
          <figure>${picture}</figure>
          <aside>${legend}</aside>
        </div>
        ${short && table}
      </div>
      ${!short && table}${section.entries.map(entryBlock)}
    </section>`;
  };

  return html`${[overview(summary, format), caveat, summary.sections.map(fieldBlock)]}`;
};
