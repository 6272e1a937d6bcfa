import { firstDayToRead } from "@fencerow/core/imagery/alertRules";
import { group, min } from "d3-array";
import { FeedFault, FeedUnreachable } from "../../feeds/feedFaults";
import { type History, historyOf, pastImages } from "./history";
import { createImageWriter } from "./imageWriter";
import type { Run } from "./run";
import { planSteps, takeSteps } from "./steps";
import { byDistrict, survey } from "./survey";
import { answerWatches, dueWatches, paceNews, type Watch } from "./watches";

const readHistories = async (run: Run, watches: Watch[]) => {
  const fieldIds = watches.map(({ fieldId }) => fieldId);
  const past = group(
    await pastImages(run.db, fieldIds),
    (image) => image.fieldId,
  );
  const pastOf = ({ fieldId }: Watch) => past.get(fieldId) ?? [];
  const firstDayOf = (watch: Watch) =>
    min([
      firstDayToRead(watch.seasonYear, run.today),
      // A corrected boundary keeps the dates of its earlier seasons.
      ...pastOf(watch)
        .filter((image) => image.boundaryNumber < watch.boundaryNumber)
        .map((image) => image.date),
    ])!;
  const sites = await survey(run, watches, min(watches, firstDayOf)!);
  return sites.map((site) =>
    historyOf(run, site, pastOf(site), firstDayOf(site)),
  );
};

/** Returns the fields for which something couldn't be read, or null if the time ran out. */
const detectDistrict = async (
  run: Run,
  watches: Watch[],
  isTimeUp: () => boolean,
): Promise<Set<string> | null> => {
  const failedIds = new Set<string>();
  const logged = new Set<string>();
  let feedDown = false;
  const noteFault = (error: unknown, fields: { fieldId: string }[]) => {
    if (!(error instanceof FeedFault)) throw error;
    if (!logged.has(error.message))
      run.log.warn({ err: error }, "Imagery could not be read");
    logged.add(error.message);
    feedDown ||= error instanceof FeedUnreachable;
    for (const { fieldId } of feedDown ? watches : fields)
      failedIds.add(fieldId);
  };

  const histories =
    (await readHistories(run, watches).catch((error) =>
      noteFault(error, watches),
    )) ?? [];
  const writer = createImageWriter(run, paceNews(watches));
  let judged = 0;
  const judge = async (history: History, date: string) => {
    const day = await history
      .judge(date)
      .catch((error) => noteFault(error, [history.site]));
    if (!day) return;
    judged++;
    await writer.add(day);
  };

  const tookAll = await takeSteps(planSteps(histories, run.today), {
    take: ({ date, fields }) =>
      Promise.all(fields.map((history) => judge(history, date))),
    // Out of time, it goes on only until something is judged.
    mayOverlap: () => !isTimeUp(),
    shouldStop: () => feedDown || (judged > 0 && isTimeUp()),
  });
  await writer.finish();
  return tookAll || feedDown ? failedIds : null;
};

/** Judges every new date of a farm's due fields. Returns false if it stopped for time, with its progress stored. */
export const detect = async (run: Run, budgetMs: number): Promise<boolean> => {
  const { db, clock, farm } = run;
  const deadline = performance.now() + budgetMs;
  const isTimeUp = () => performance.now() > deadline;
  for (const watches of byDistrict(await dueWatches(db, farm.id))) {
    const failedIds = await detectDistrict(run, watches, isTimeUp);
    if (!failedIds) return false;
    await answerWatches(db, farm.id, watches, failedIds, clock.now());
  }
  return true;
};
