import { RECORD_KINDS } from "@fencerow/core/access/roles";
import { type Topic, ALL_TOPICS } from "@fencerow/core/api/live";
import type { RecordKind } from "@fencerow/core/records/kinds";
import { LAST_SYNC_NAME, syncMoved } from "../store/syncSlice";
import type { Puller } from "./copy/puller";
import { isFailure, refusalOf } from "./failures";
import type { FarmScope } from "./farmScope";
import type { RunFollowers } from "./followers/follower";
import type { Kept } from "./storage/kept";
import type { Change } from "./outbox/change";
import type { Queue } from "./outbox/queue";
import type { Sender } from "./outbox/sender";
import { backOffMs, coalesce } from "./pacing";

/** Where the result of each kind of change shows. */
const TOUCHED_BY: Record<Change["kind"], Topic[]> = {
  farm: ["farm"],
  fields: ["fields", "seasons"],
  machines: ["machines"],
  jobs: ["jobs"],
  alerts: ["alerts", "fields"],
  observations: ["observations", "alerts", "fields"],
  bins: ["bins", "loads"],
  loads: ["loads", "bins"],
  photos: [],
};

/** None of these rejects: a failure goes to the store, and is tried again. */
export interface SyncLoop {
  /** Sends the waiting records and pulls every list. Photos and followers go on behind it. */
  syncNow(): Promise<void>;
  push(): Promise<void>;
  pull(topics: readonly Topic[]): Promise<void>;
  /** Why the last pull failed, in words for the user. */
  pullFailure(): string | undefined;
  /** Resolves once the photos and followers behind a sync have ended too. */
  finish(): Promise<void>;
  /** Failures are tried again by timer only while there is a screen. */
  setRetrying(retrying: boolean): void;
}

interface SyncParts {
  queue: Queue;
  sender: Sender;
  puller: Puller;
  kept: Kept;
  refreshProfile(): Promise<void>;
  runFollowers: RunFollowers;
}

export const createSyncLoop = (
  scope: FarmScope,
  { queue, sender, puller, kept, refreshProfile, runFollowers }: SyncParts,
): SyncLoop => {
  const errors = new Map<unknown, string>();
  const timers = new Map<unknown, ReturnType<typeof setTimeout>>();
  const wanted = new Set<Topic>();
  const toFollow = new Set<RecordKind>();
  let following = Promise.resolve();
  let sending: Promise<unknown> = Promise.resolve();
  let retrying = false;

  const withBackOff = (work: () => Promise<void>): (() => Promise<void>) => {
    let failures = 0;
    const run = coalesce(async () => {
      clearTimeout(timers.get(work));
      try {
        await work();
        failures = 0;
        errors.delete(work);
      } catch (error) {
        failures += 1;
        errors.set(work, refusalOf(error).message);
        if (retrying) timers.set(work, setTimeout(run, backOffMs(failures)));
      }
      const [error = null] = errors.values();
      scope.dispatch(syncMoved({ error }));
    });
    return run;
  };

  const pullTopics = async (topics: ReadonlySet<Topic>, sent: Change[]) => {
    if (topics.has("farm")) await refreshProfile();
    const { changed, failures } = await puller.pull(
      RECORD_KINDS.filter((kind) => topics.has(kind)),
    );
    const failed = new Set<Topic>(failures.keys());
    await queue.drop(
      sent.filter(
        ({ kind }) => !TOUCHED_BY[kind].some((topic) => failed.has(topic)),
      ),
    );
    for (const kind of changed) toFollow.add(kind);
    const [failure] = failures.values();
    if (failure) throw failure;
  };

  const pullWanted = async (): Promise<void> => {
    const sent = queue.changes().filter((change) => change.sent);
    const topics = new Set([
      ...wanted,
      ...sent.flatMap(({ kind }) => TOUCHED_BY[kind]),
    ]);
    wanted.clear();
    try {
      await pullTopics(topics, sent);
    } catch (error) {
      for (const topic of topics) wanted.add(topic);
      // A list is refused when the role or the membership has ended.
      if (isFailure(error, "refused")) wanted.add("farm");
      throw error;
    }
    if (topics.size === ALL_TOPICS.length) {
      await kept.set(LAST_SYNC_NAME, scope.now());
    }
    // The server is back, so waiting work needn't sit out its own back-off.
    if (retrying && errors.has(pullWanted)) void push();
    // Their downloads would take the link from work that is still going out.
    const changed = new Set(toFollow);
    const latest = sending.then(() => runFollowers(changed));
    following = following.then(() => latest);
    toFollow.clear();
  };

  const pullLane = withBackOff(pullWanted);
  const photoLane = withBackOff(sender.sendPhotos);
  const push = withBackOff(async () => {
    try {
      const sent = sender.sendRecords();
      sending = Promise.allSettled([sent]);
      await sent;
    } finally {
      if (queue.changes().some((change) => change.sent)) void pullLane();
      void photoLane();
    }
  });

  const pull: SyncLoop["pull"] = (topics) => {
    for (const topic of topics) wanted.add(topic);
    return pullLane();
  };

  return {
    push,
    pull,
    pullFailure: () => errors.get(pullWanted),
    syncNow: coalesce(async () => {
      await push();
      for (const kind of RECORD_KINDS) toFollow.add(kind);
      await pull(ALL_TOPICS);
    }),
    finish: async () => {
      await Promise.all([photoLane(), following]);
    },
    setRetrying: (value) => {
      retrying = value;
      if (!retrying) timers.forEach((timer) => clearTimeout(timer));
    },
  };
};
