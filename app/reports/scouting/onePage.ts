import type { Entry } from "@fencerow/core/scouting/summary";
import { entryTitle, type Fact } from "@fencerow/core/scouting/wording";
import { max, sum } from "d3-array";
import { noteColumns, type NoteSetting, usualSetting } from "./entryParts";

export const FACTS_WIDTH = 220;

const LINE_HEIGHT = 1.35;
const COLUMN_GAP = 24;
const LEAST_NOTE_SIZE = 10;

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

type Heights = Record<"map" | "evidence" | "photos", number>;

/**
 * Keeps one observation on one page: the pictures shrink first, then the note takes columns and smaller type.
 * It is never cut: if it must, it runs on.
 */
export const onePageLayout = ({
  entry,
  facts,
  subtitle,
  page,
}: OnePage): { heights: Heights; note: NoteSetting } => {
  const room =
    page.height -
    FIXED_HEIGHT -
    textHeight(subtitle, 14, page.width - 60) -
    textHeight(entryTitle(entry), 19, page.width - 180);
  const noteHeight = ({ size, columns }: NoteSetting): number =>
    max(noteColumns(entry.note, columns), (text) =>
      textHeight(text, size, (page.width + COLUMN_GAP) / columns - COLUMN_GAP),
    )!;
  const factsHeight = sum(
    facts,
    ([, lines]) => 25 + textHeight(lines.join("\n"), 12, FACTS_WIDTH),
  );

  const heightsAt = (share: number): Heights => {
    const grown = ({ least, most }: typeof MAP): number =>
      Math.floor(least + share * (most - least));
    return {
      map: Math.floor(Math.max(grown(MAP), factsHeight - MAP.around)),
      evidence: grown(EVIDENCE),
      photos: grown(PHOTOS),
    };
  };

  const usual = usualSetting(entry.note);
  const settings = [usual.size, LEAST_NOTE_SIZE].flatMap((size) =>
    [1, 2, 3].map((columns) => ({ size, columns })),
  );
  for (const note of settings) {
    const left = room - noteHeight(note);
    for (let steps = 50; steps >= 0; steps--) {
      const heights = heightsAt(steps / 50);
      const needed =
        heights.map +
        MAP.around +
        (entry.alert ? heights.evidence + EVIDENCE.around : 0) +
        (entry.photoKeys.length > 0 ? heights.photos + PHOTOS.around : 0);
      if (needed <= left) return { heights, note };
    }
  }
  return { heights: heightsAt(0.7), note: usual };
};
