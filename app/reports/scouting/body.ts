import type { Entry, Section, Summary } from "@fencerow/core/scouting/summary";
import {
  entryFacts,
  groundText,
  OWN_JOBS_NOTE,
} from "@fencerow/core/scouting/wording";
import type { Format } from "@fencerow/core/units/format";
import { type Content, html, type Markup } from "../markup";
import {
  entryHeading,
  factList,
  isLongNote,
  noteParagraph,
} from "./entryParts";
import { entriesTable, overview } from "./overview";

interface Pictures {
  maps: ReadonlyMap<Section, Markup>;
  /** By alert. */
  evidence: ReadonlyMap<string, Markup>;
  photos: ReadonlyMap<Entry, Content>;
}

export const reportBody = (
  summary: Summary,
  format: Format,
  { maps, evidence, photos }: Pictures,
): Markup => {
  const caveat =
    summary.ownJobsOnly && html`<p class="faint caveat">${OWN_JOBS_NOTE}</p>`;
  const facts = (entry: Entry): Markup => factList(entryFacts(entry, format));
  const pictures = (entry: Entry): Content => [
    entry.alert && evidence.get(entry.alert.id),
    photos.get(entry),
  ];

  if (summary.entries.length === 1) {
    const entry = summary.entries[0]!;
    return html`${entryHeading(entry)} ${noteParagraph(entry)}
      <div class="beside">${maps.get(summary.sections[0]!)}${facts(entry)}</div>
      ${caveat} ${pictures(entry)}`;
  }

  const entryBlock = (entry: Entry): Markup => {
    const runsOn = isLongNote(entry.note);
    return html`<article class="entry ${!runsOn && "keep"}">
      <div class="keep">
        ${entryHeading(entry)} ${facts(entry)}
        ${!runsOn && noteParagraph(entry)}
      </div>
      ${runsOn && noteParagraph(entry)} ${pictures(entry)}
    </article>`;
  };

  return html`${overview(summary, format)} ${caveat}
  ${summary.sections.map(
    (section, index) =>
      html`<section class="${index > 0 && "new-page"}">
        <div class="keep">
          <h2>${groundText(section.ground, format)}</h2>
          ${maps.get(section)}
        </div>
        ${entriesTable(section.entries, format)}
        ${section.entries.map(entryBlock)}
      </section>`,
  )}`;
};
