import { decodeGrid } from "@fencerow/core/grid/gridFile";
import {
  type Baseline,
  INDEX_BANDS,
  type IndexBands,
} from "@fencerow/core/imagery/fieldImage";
import { max } from "d3-array";
import type { Db } from "../../database/tables";
import { FeedUnreachable } from "../../feeds/feedFaults";
import { release } from "../../threads/release";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import { type JudgedDay, judgeDay, readDay, sceneIdsOf } from "./judgeDay";
import type { Run } from "./run";
import type { Site } from "./survey";

export type PastImage = Pick<
  ImageRow,
  "fieldId" | "date" | "boundaryNumber" | "sceneIds" | "cloudy"
>;

export const pastImages = (db: Db, fieldIds: string[]): Promise<PastImage[]> =>
  db
    .selectFrom("fieldImages")
    .select(["fieldId", "date", "boundaryNumber", "sceneIds", "cloudy"])
    .where("fieldId", "in", fieldIds)
    .where("provisional", "=", false)
    .execute();

const loadBaseline = async (
  db: Db,
  { fieldId, boundaryNumber, frame, scenes }: Site,
  date: string,
): Promise<Baseline> => {
  const { indexGrid } = await db
    .selectFrom("fieldImages")
    .select("indexGrid")
    .where("fieldId", "=", fieldId)
    .where("date", "=", date)
    .where("boundaryNumber", "=", boundaryNumber)
    .executeTakeFirstOrThrow();
  const ofDay = scenes.get(date);
  // Files that have since been removed must not hold up every later date.
  const bands = ofDay
    ? await readScenes(ofDay, frame.window, INDEX_BANDS).catch((error) => {
        if (error instanceof FeedUnreachable) throw error;
        return null;
      })
    : null;
  return { date, index: decodeGrid(indexGrid!).values, bands };
};

export interface History {
  fieldId: string;
  /** The dates that are new, or whose scenes have changed. */
  pending: Set<string>;
  /** Call it oldest date first. */
  judge: (date: string) => Promise<JudgedDay>;
}

/** Walks one field through its dates, keeping the last clear image at hand. */
export const historyOf = (
  { db, today }: Run,
  site: Site,
  past: PastImage[],
  firstDay: string,
): History => {
  const known = new Map(
    past
      .filter((image) => image.boundaryNumber === site.boundaryNumber)
      .map((image) => [image.date, image]),
  );
  const pending = [...site.scenes]
    .filter(
      ([date, scenes]) => known.get(date)?.sceneIds !== sceneIdsOf(scenes),
    )
    .map(([date]) => date)
    .filter((date) => date >= firstDay)
    .sort();
  let held: Baseline | null = null;

  const baselineFor = async (date: string) => {
    const lastClear = max(known.values(), (image) =>
      image.date < date && !image.cloudy ? image.date : undefined,
    );
    if (!lastClear) return null;
    return held?.date === lastClear ? held : loadBaseline(db, site, lastClear);
  };

  // The next date's tiles are fetched and inflated while this date is being judged.
  let ahead: { date: string; bands: Promise<IndexBands> } | null = null;
  const read = async (date: string) => {
    const bands = await (ahead?.date === date
      ? ahead.bands
      : readDay(site, date));
    const next = pending[pending.indexOf(date) + 1];
    ahead = next ? { date: next, bands: readDay(site, next) } : null;
    // A failure is thrown when its date's turn comes.
    ahead?.bands.catch(() => {});
    return bands;
  };

  return {
    fieldId: site.fieldId,
    pending: new Set(pending),
    judge: async (date) => {
      const bands = await read(date);
      const baseline = await baselineFor(date);
      const { day, index } = await judgeDay(site, date, bands, baseline, today);
      const { indexGrid, colourGrid, ...summary } = day.image;
      known.set(date, summary);
      const judged = { date, index, bands };
      const spent = summary.cloudy ? judged : baseline;
      held = summary.cloudy ? baseline : judged;
      if (spent) release(spent.index, ...Object.values(spent.bands ?? {}));
      return day;
    },
  };
};
