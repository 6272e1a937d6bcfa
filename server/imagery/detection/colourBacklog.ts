import { FeedFault, FeedUnreachable } from "../../feeds/feedFaults";
import { enqueue, type Task } from "../../tasks/task";
import { addColour } from "./colour";
import { startRun } from "./run";

/** Few enough that other tasks and a shutdown don't wait. */
const IMAGES_PER_TURN = 25;
const AFTER_DETECTION = 20;

/** Stores the pictures of clear images that detection left for later, so that past seasons outlast the catalogue. */
export const colourBacklogTask: Task<{
  after?: { date: string; fieldId: string };
}> = {
  name: "storePastPictures",
  cron: "40 3 * * *",
  run: async (context, { after }) => {
    const { db, log } = context;
    // Day by day, so that neighbouring fields share their tiles.
    const images = await db
      .selectFrom("fieldImages")
      .innerJoin("fields", "fields.id", "fieldId")
      .select(["farmId", "fieldId", "date", "version"])
      .where("deletedAt", "is", null)
      .where("cloudy", "=", false)
      .where("colourGrid", "is", null)
      .$if(after !== undefined, (query) =>
        query.where(({ eb, refTuple, tuple }) =>
          eb(
            refTuple("date", "fieldId"),
            ">",
            tuple(after!.date, after!.fieldId),
          ),
        ),
      )
      .orderBy("date")
      .orderBy("fieldId")
      .limit(IMAGES_PER_TURN)
      .execute();

    for (const image of images) {
      const run = await startRun(context, image.farmId);
      if (!run) return;
      try {
        await addColour(run, image);
      } catch (err) {
        if (!(err instanceof FeedFault)) throw err;
        log.warn({ err }, "A past picture could not be read");
        if (err instanceof FeedUnreachable) return;
      }
    }
    if (images.length > 0) {
      await enqueue(
        db,
        colourBacklogTask,
        { after: images.at(-1) },
        { key: "next", priority: AFTER_DETECTION },
      );
    }
  },
};
