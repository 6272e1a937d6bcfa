import { decodeGrid } from "@fencerow/core/grid/gridFile";
import { type Baseline, INDEX_BANDS } from "@fencerow/core/imagery/fieldImage";
import { max } from "d3-array";
import pLimit from "p-limit";
import type { Db } from "../../database/tables";
import { FeedUnreachable } from "../../feeds/feedFaults";
import { readScenes } from "../readScenes";
import type { ImageRow } from "../tables";
import { type JudgedDay, judgeDay, readDay, sceneIdsOf } from "./judgeDay";
import type { Reading } from "./judgeThread";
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

/** Hundreds of fields ask at once, and must leave connections for requests. */
const fewAtOnce = pLimit(3);

const loadBaseline = async (
  db: Db,
  { fieldId, boundaryNumber, frame, scenes }: Site,
  date: string,
): Promise<Baseline> => {
  const stored = db
    .selectFrom("fieldImages")
    .select("indexGrid")
    .where("fieldId", "=", fieldId)
    .where("date", "=", date)
    .where("boundaryNumber", "=", boundaryNumber);
  const ofDay = scenes.get(date);
  const [{ indexGrid }, bands] = await Promise.all([
    fewAtOnce(() => stored.executeTakeFirstOrThrow()),
    // Files that have since been removed must not hold up every later date.
    ofDay
      ? readScenes(ofDay, frame.window, INDEX_BANDS).catch((error) => {
          if (error instanceof FeedUnreachable) throw error;
          return null;
        })
      : null,
  ]);
  return { date, index: decodeGrid(indexGrid!).values, bands };
};

export interface History {
  site: Site;
  /** The dates that are new, or whose scenes have changed. */
  pending: Set<string>;
  /** Call it oldest date first. It reads at once, and compares when the dates before it are done. */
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

  const compare = async (reading: Reading) => {
    const baseline = await baselineFor(reading.date);
    held = null;
    const { day, lastClear } = await judgeDay(site, reading, baseline);
    const { indexGrid, colourGrid, ...summary } = day.image;
    known.set(reading.date, summary);
    held = lastClear;
    return day;
  };

  let earlier = Promise.resolve();
  return {
    site,
    pending: new Set(pending),
    judge: (date) => {
      const day = Promise.all([readDay(site, date, today), earlier]).then(
        ([reading]) => compare(reading),
      );
      earlier = Promise.allSettled([earlier, day]).then(() => {});
      return day;
    },
  };
};
