import type { FarmSettings } from "@fencerow/core/records/farm";
import type { StatusRequest } from "@fencerow/core/records/job";
import type { InputOf, WritableKind } from "@fencerow/core/records/kinds";
import { selectOffline } from "../../store/connectionSlice";
import { selectMembership } from "../../store/membership";
import type { StagedPhotos } from "../cache/photos";
import { refusalOf } from "../failures";
import type { FarmScope } from "../farmScope";
import { newId } from "../ids";
import { takeTurns } from "../pacing";
import type { Change, Intent, SaveResult } from "./change";
import {
  changedNames,
  composeRemoval,
  composeStatus,
  composeWrite,
  stampAfter,
  type Composed,
} from "./compose";
import { discardedWith, refusedDraftOf, type RefusedDraft } from "./ordering";
import type { Queue } from "./queue";
import type { Sender } from "./sender";

const REFUSAL_WAIT_MS = 5000;

/** Each checks the rules, stores the change, and with signal waits a moment for the server. None throws. */
export interface Writes {
  /** Creates the record if `id` is new. Otherwise `values` may be any part of it. */
  save<Kind extends WritableKind>(
    kind: Kind,
    id: string,
    values: Partial<InputOf[Kind]>,
  ): Promise<SaveResult>;
  remove(kind: WritableKind, id: string): Promise<SaveResult>;
  changeJobStatus(jobId: string, request: StatusRequest): Promise<SaveResult>;
  saveSettings(settings: FarmSettings): Promise<SaveResult>;
}

export interface Outbox {
  /** A refusal that comes once `isFormOpen` is false is kept as a refused draft. */
  writesFor(isFormOpen: () => boolean): Writes;
  /** Sends a refused draft again. */
  retry(refused: Change): Promise<void>;
  discard(refused: Change): Promise<void>;
}

interface OutboxParts {
  queue: Queue;
  sender: Sender;
  photos: StagedPhotos;
  /** Resolves once every stored list is in memory, for the rules to see. */
  restored: Promise<void>;
  push(): Promise<void>;
}

export const createOutbox = (
  { getState, now }: FarmScope,
  { queue, sender, photos, restored, push }: OutboxParts,
): Outbox => {
  const inTurn = takeTurns();

  const enqueue = async (intent: Intent, order = queue.nextOrder()) => {
    const change = { ...intent, order, idempotencyKey: newId() };
    await queue.store(change);
    return change;
  };

  const enqueuePhotos = async (intent: Intent): Promise<void> => {
    if (!("values" in intent) || intent.kind !== "observations") return;
    const { editedAt } = intent;
    for (const id of intent.values.photoKeys) {
      const isQueued = queue.changes().some((change) => change.id === id);
      if (isQueued || !(await photos.isStaged(id))) continue;
      const links = { parentIds: [intent.id], newIds: [] };
      await enqueue({
        action: "upload",
        kind: "photos",
        id,
        editedAt,
        ...links,
      });
    }
  };

  /** Stored in an order that loses nothing if the app is killed between any two steps. */
  const store = async (intent: Intent | null, draft?: RefusedDraft) => {
    const replaces = intent && "values" in intent ? draft?.refused : undefined;
    const order = replaces?.order ?? queue.nextOrder();
    if (intent) await enqueuePhotos(intent);
    const change = intent && (await enqueue(intent, order));
    if (draft) await queue.drop(draft.laterEdits);
    if (draft && !replaces) await discard(draft.refused);
    return change;
  };

  const discard = (refused: Change): Promise<void> =>
    queue.drop(discardedWith(queue.changes(), refused));

  const awaitAnswer = (change: Change, mayDrop: () => boolean) =>
    new Promise<SaveResult>((resolve) => {
      const finish = (result: SaveResult = { ok: true, sent: false }) => {
        clearTimeout(timer);
        sender.listeners.delete(change.idempotencyKey);
        resolve(result);
      };
      const timer = setTimeout(() => finish(), REFUSAL_WAIT_MS);
      sender.listeners.set(change.idempotencyKey, (refusal) => {
        finish(refusal ? { ok: false, refusal } : { ok: true, sent: true });
        return mayDrop();
      });
      void push().then(() => finish());
      if (selectOffline(getState())) finish();
    });

  const submit = async (
    isFormOpen: () => boolean,
    compose: (draft?: RefusedDraft) => Composed,
    draftId = "",
  ): Promise<SaveResult> => {
    try {
      await restored;
      const { result } = await inTurn(async () => {
        const draft = refusedDraftOf(queue.changes(), draftId);
        const composed = compose(draft);
        if (composed && "code" in composed) {
          return { result: { ok: false, refusal: composed } as const };
        }
        const change = await store(composed, draft);
        if (change) {
          // A draft that is refused again stays a draft, as other changes may be held with it.
          return { result: awaitAnswer(change, () => !draft && isFormOpen()) };
        }
        void push();
        const sent = queue.changes().every((c) => c.id !== draftId || c.sent);
        return { result: { ok: true, sent } as const };
      });
      return await result;
    } catch (error) {
      return { ok: false, refusal: refusalOf(error) };
    }
  };

  const composeSettings = (values: FarmSettings): Composed => {
    const { farm } = selectMembership(getState());
    const names = changedNames(values, farm);
    if (names.length === 0) return null;
    return {
      action: "settings",
      kind: "farm",
      id: farm.id,
      editedAt: stampAfter(now(), farm.editedAt),
      settings: Object.fromEntries(
        Object.entries(values).filter(([name]) => names.includes(name)),
      ),
      parentIds: [],
      newIds: [],
    };
  };

  return {
    writesFor: (isFormOpen) => ({
      save: (kind, id, values) =>
        submit(
          isFormOpen,
          (draft) =>
            composeWrite(getState(), now(), { kind, id, draft }, values),
          id,
        ),
      remove: (kind, id) =>
        submit(
          isFormOpen,
          () => composeRemoval(getState(), now(), kind, id),
          id,
        ),
      changeJobStatus: (id, request) =>
        submit(isFormOpen, () => composeStatus(getState(), now(), id, request)),
      saveSettings: (values) =>
        submit(isFormOpen, () => composeSettings(values)),
    }),

    retry: async (refused) => {
      await queue.store({
        ...refused,
        refusal: undefined,
        refusedAtOrder: undefined,
        idempotencyKey: newId(),
      });
      await push();
    },

    discard: async (refused) => {
      await inTurn(() => discard(refused));
      void push();
    },
  };
};
