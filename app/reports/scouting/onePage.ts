import type { Entry } from "@fencerow/core/scouting/summary";
import { entryTitle, type Fact } from "@fencerow/core/scouting/wording";
import { sum } from "d3-array";
import { isLongNote } from "./entryParts";

export const FACTS_WIDTH = 220;
export const NOTE_SIZES = { usual: 14, long: 12 };

const LINE_HEIGHT = 1.35;

/** In ems, and on the wide side, since the phone's own fonts can't be measured from here. */
const letterWidth = (letter: string): number =>
  letter >= "\u1100" ? 1.25 : /[a-z .,]/.test(letter) ? 0.52 : 0.72;

const textHeight = (text: string, size: number, width: number): number =>
  size *
  LINE_HEIGHT *
  sum(text.split("\n"), (line) =>
    Math.max(1, Math.ceil((sum(line, letterWidth) * size) / width)),
  );

/** A picture's least and greatest height, and what its captions, legend and margins add. */
const MAP = { least: 150, most: 420, around: 70 };
const EVIDENCE = { least: 70, most: 150, around: 86 };
const PHOTOS = { least: 100, most: 330, around: 40 };
/** The title, the margins between the parts, and a line for a caveat. */
const FIXED_HEIGHT = 96;

interface OnePage {
  entry: Entry;
  facts: readonly Fact[];
  subtitle: string;
  page: { width: number; height: number };
}

/** The largest pictures that keep one observation on one page. The text is never cut: if it must, it runs on. */
export const onePageHeights = ({
  entry,
  facts,
  subtitle,
  page,
}: OnePage): { map: number; evidence: number; photos: number } => {
  const noteSize = isLongNote(entry.note) ? NOTE_SIZES.long : NOTE_SIZES.usual;
  const room =
    page.height -
    FIXED_HEIGHT -
    textHeight(subtitle, 14, page.width - 60) -
    textHeight(entryTitle(entry), 19, page.width - 180) -
    textHeight(entry.note, noteSize, page.width);
  const factsHeight = sum(
    facts,
    ([, lines]) => 25 + textHeight(lines.join("\n"), 12, FACTS_WIDTH),
  );

  const heightsAt = (share: number): ReturnType<typeof onePageHeights> => {
    const grown = ({ least, most }: typeof MAP): number =>
      Math.floor(least + share * (most - least));
    return {
      map: Math.floor(Math.max(grown(MAP), factsHeight - MAP.around)),
      evidence: grown(EVIDENCE),
      photos: grown(PHOTOS),
    };
  };

  for (let steps = 50; steps >= 0; steps--) {
    const heights = heightsAt(steps / 50);
    const needed =
      heights.map +
      MAP.around +
      (entry.alert ? heights.evidence + EVIDENCE.around : 0) +
      (entry.photoKeys.length > 0 ? heights.photos + PHOTOS.around : 0);
    if (needed <= room) return heights;
  }
  return heightsAt(0.7);
};
