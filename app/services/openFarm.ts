import { RECORD_KINDS } from "@fencerow/core/access/roles";
import type { RecordKind } from "@fencerow/core/records/kinds";
import type { Unsubscribe } from "../device/common";
import { selectOffline } from "../store/connectionSlice";
import { selectMembership } from "../store/membership";
import { selectList, selectRecord } from "../store/records";
import { createGrids } from "./cache/grids";
import { createPhotos } from "./cache/photos";
import { createReplies } from "./cache/replies";
import { createPuller } from "./copy/puller";
import { createStoredCopy } from "./copy/storedCopy";
import type { FarmScope } from "./farmScope";
import type { FarmServices } from "./farmServices";
import { followerRunner, type SyncFollower } from "./followers/follower";
import { createKept, restoreKept } from "./storage/kept";
import { createOutbox, type Outbox } from "./outbox/outbox";
import { createQueue } from "./outbox/queue";
import { createSender } from "./outbox/sender";
import { stayCurrent } from "./stayCurrent";
import { createSyncLoop, type SyncLoop } from "./syncLoop";
import { createWorkStorage, type WorkStorage } from "./storage/workStorage";

/** The long lists, which the first screen doesn't need. */
const READ_AFTER_OPENING: RecordKind[] = [
  "seasons",
  "jobs",
  "strays",
  "alerts",
  "observations",
  "loads",
];

export interface OpenFarm {
  services: FarmServices;
  outbox: Outbox;
  sync: SyncLoop;
  storage: WorkStorage;
  pullDroppedSeasons(): Promise<void>;
  stayCurrent(): Unsubscribe;
  /** For when the scope has closed. Resolves once nothing more will be written. */
  windDown(): Promise<void>;
}

interface FarmOptions {
  apiUrl: string;
  token: string;
  followers: readonly SyncFollower[];
  refreshProfile(): Promise<void>;
}

/** Wires one farm's services together, and resolves as soon as the first screen has what it needs. */
export const openFarm = async (
  scope: FarmScope,
  { followers, refreshProfile, ...server }: FarmOptions,
): Promise<OpenFarm> => {
  const { getState } = scope;
  const storedCopy = createStoredCopy(scope);
  const storage = createWorkStorage(scope, storedCopy);
  const kept = createKept(scope, storage);
  const queue = createQueue(scope, storage);
  const photos = createPhotos(scope, (key) =>
    queue.changes().some(({ id }) => id === key),
  );
  const sender = createSender(scope, queue, photos);
  const puller = createPuller(scope, storedCopy);

  const services: FarmServices = {
    records: (kind) => selectList[kind].present(getState()),
    record: (kind, id) => selectRecord(getState(), kind, id),
    membership: () => selectMembership(getState()),
    isOffline: () => selectOffline(getState()),
    now: scope.now,
    api: scope.api,
    replies: createReplies(scope),
    grids: createGrids(scope),
    kept,
    photos,
  };

  const keys = await scope.device.storage.keys();
  const restoreWork = async (): Promise<void> => {
    await Promise.all([restoreKept(scope, keys), queue.restore(keys)]);
    const drafts = JSON.stringify(getState().kept);
    await photos.sweep((key) => drafts.includes(key));
  };
  await Promise.all([
    restoreWork(),
    puller.restoreOpenAlerts(keys),
    puller.restore(
      RECORD_KINDS.filter((kind) => !READ_AFTER_OPENING.includes(kind)),
      keys,
    ),
  ]);
  const restored = puller.restore(READ_AFTER_OPENING, keys);

  const sync = createSyncLoop(scope, {
    queue,
    sender,
    puller,
    kept,
    refreshProfile,
    runFollowers: followerRunner(followers, services, scope),
  });

  return {
    services,
    sync,
    storage,
    outbox: createOutbox(scope, {
      queue,
      sender,
      photos,
      restored,
      push: sync.push,
    }),
    pullDroppedSeasons: puller.pullDroppedSeasons,
    stayCurrent: () => stayCurrent(scope, sync, server),
    windDown: () => storage.idle().then(photos.sweepUploaded),
  };
};
