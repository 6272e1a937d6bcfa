import { isFresh } from "@fencerow/core/imagery/alertRules";
import { type Baseline, INDEX_BANDS } from "@fencerow/core/imagery/fieldImage";
import DataLoader from "dataloader";
import type { Finding } from "../../alerts/raise";
import { buffersIn } from "../../threads/release";
import { threadsFor } from "../../threads/threads";
import type { Scene } from "../feed";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import { readColour } from "./colour";
import type { Comparison, Reading, Verdict } from "./judgeThread";
import type { Site } from "./survey";

/** Few enough that the first are being stored while the rest are judged. */
const DAYS_PER_MESSAGE = 24;

const thread = threadsFor<readonly Comparison[], Verdict[]>(
  new URL("judgeThread.ts", import.meta.url),
  1,
  {},
  Infinity,
);

const verdicts = new DataLoader<Comparison, Verdict>(
  (comparisons) =>
    thread.run(comparisons, {
      transferList: buffersIn(
        comparisons.map(({ reading, baseline }) => [
          reading.bands,
          reading.colour,
          baseline,
        ]),
      ),
    }),
  { cache: false, maxBatchSize: DAYS_PER_MESSAGE },
);

export interface JudgedDay {
  image: Omit<ImageRow, "credit">;
  findings: Finding[];
}

export const sceneIdsOf = (scenes: readonly Scene[]): string =>
  JSON.stringify(scenes.map(({ id }) => id));

export const readDay = async (
  site: Site,
  date: string,
  today: string,
): Promise<Reading> => {
  const { frame } = site;
  const scenes = site.scenes.get(date)!;
  const [bands, colour] = await Promise.all([
    readScenes(scenes, frame.window, INDEX_BANDS),
    // A picture costs four times what the index does, and few old ones are ever opened.
    isFresh(date, today) ? readColour(site, date) : null,
  ]);
  return { frame, date, sceneIds: sceneIdsOf(scenes), bands, colour };
};

/**
 * Makes one field's layers for one day on a thread, and compares them with the last clear image.
 * It uses up the pixels of both: `lastClear` is the baseline from then on.
 */
export const judgeDay = async (
  { fieldId, seasonId, boundaryNumber, scenes }: Site,
  reading: Reading,
  baseline: Baseline | null,
): Promise<{ day: JudgedDay; lastClear: Baseline | null }> => {
  const { date, sceneIds } = reading;
  const { layers, drops, lastClear } = await verdicts.load({
    reading,
    baseline,
  });
  const image = {
    ...layers,
    fieldId,
    date,
    boundaryNumber,
    sceneIds,
    provisional: false,
  };
  const takenAt = scenes.get(date)![0]!.takenAt.toISOString();
  const findings = drops.map((drop) => ({
    fieldId,
    seasonId,
    drop,
    image: { date, takenAt, baselineDate: baseline!.date },
  }));
  return { day: { image, findings }, lastClear };
};
