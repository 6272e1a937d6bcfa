import pLimit from "p-limit";
import type { Context } from "../context";
import { Refused } from "../http/refusals";
import { threadsFor } from "../threads/threads";
import { type LayerOwner, planLayers, type Summaries } from "./layerPlans";
import { keptSummary } from "./layerSets";

interface LayerDrawer {
  /** The summary of the current version, which is drawn first if need be. It checks no access. */
  summaryOf: <Kind extends keyof Summaries>(
    owner: LayerOwner<Kind>,
  ) => Promise<Summaries[Kind]>;
  stop: () => Promise<void>;
}

export const startLayerDrawer = ({ db, databaseUrl }: Context): LayerDrawer => {
  const thread = threadsFor(new URL("layerThread.ts", import.meta.url), 1, {
    databaseUrl,
  });
  const inTurn = pLimit(1);

  // A drawing can outlast the phone that asked for it. One that closing cuts short is no failure to log.
  const closing = new AbortController();
  const run = (owner: LayerOwner) => {
    closing.signal.throwIfAborted();
    return thread.run(owner).finally(() => closing.signal.throwIfAborted());
  };

  // A running job has a new version every few seconds. All who ask before its turn comes share one drawing.
  const waiting = new Map<string, Promise<unknown>>();
  const draw = (owner: LayerOwner) => {
    const drawing =
      waiting.get(owner.id) ??
      inTurn(() => {
        waiting.delete(owner.id);
        return run(owner);
      });
    waiting.set(owner.id, drawing);
    return drawing;
  };

  return {
    summaryOf: async (owner) => {
      const plan = await planLayers(db, owner);
      const summary =
        plan &&
        ((await keptSummary(db, owner.id, plan.version)) ??
          (await draw(owner)));
      return summary as Summaries[typeof owner.kind];
    },
    stop: () => {
      closing.abort(
        new Refused(503, {
          code: "server_error",
          message: "The server is stopping. Try again in a moment.",
        }),
      );
      return thread.destroy();
    },
  };
};
