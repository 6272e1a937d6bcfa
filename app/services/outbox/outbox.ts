import type { FarmSettings } from "@fencerow/core/records/farm";
import type { StatusRequest } from "@fencerow/core/records/job";
import type { InputOf, WritableKind } from "@fencerow/core/records/kinds";
import { selectOffline } from "../../store/connectionSlice";
import type { StagedPhotos } from "../cache/photos";
import { refusalOf } from "../failures";
import type { FarmScope } from "../farmScope";
import { newId } from "../ids";
import { takeTurns } from "../pacing";
import type { Change, Intent, SaveResult } from "./change";
import {
  composeRemoval,
  composeSettings,
  composeStatus,
  composeWrite,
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

  const enqueue = async (intent: Intent, replaced?: Change) => {
    const order = queue.nextOrder();
    const change: Change = {
      ...intent,
      ...(replaced
        ? { order: replaced.order, resavedAtOrder: order }
        : { order }),
      idempotencyKey: newId(),
    };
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

  const discard = (refused: Change): Promise<void> =>
    queue.drop(discardedWith(queue.changes(), refused));

  /** In an order that loses nothing if the app is killed between any two steps. */
  const store = async (intent: Intent | null, draft?: RefusedDraft) => {
    const replaced = intent && "values" in intent ? draft?.refused : undefined;
    if (intent) await enqueuePhotos(intent);
    const change = intent && (await enqueue(intent, replaced));
    if (draft) await queue.drop(draft.laterEdits);
    if (draft && !replaced) await discard(draft.refused);
    return change;
  };

  const awaitAnswer = ({ idempotencyKey }: Change) =>
    new Promise<SaveResult>((resolve) => {
      const finish = (result: SaveResult = { ok: true, sent: false }) => {
        clearTimeout(timer);
        sender.listeners.delete(idempotencyKey);
        resolve(result);
      };
      const timer = setTimeout(() => finish(), REFUSAL_WAIT_MS);
      sender.listeners.set(idempotencyKey, (refusal) =>
        finish(refusal ? { ok: false, refusal } : { ok: true, sent: true }),
      );
      void push().then(() => finish());
      if (selectOffline(getState())) finish();
    });

  const submit = async (
    isFormOpen: () => boolean,
    compose: (draft?: RefusedDraft) => Composed,
    findDraft?: () => RefusedDraft | undefined,
  ): Promise<SaveResult> => {
    try {
      await restored;
      const { answer, droppable } = await inTurn(async () => {
        const draft = findDraft?.();
        const composed = compose(draft);
        if (composed && "code" in composed) {
          return { answer: { ok: false, refusal: composed } as const };
        }
        const change = await store(composed, draft);
        // A draft that is refused again stays a draft, as other changes may be held with it.
        if (change)
          return { answer: awaitAnswer(change), droppable: !draft && change };
        void push();
        return { answer: { ok: true, sent: true } as const };
      });
      const result = await answer;
      if (!result.ok && droppable && isFormOpen()) await discard(droppable);
      return result;
    } catch (error) {
      return { ok: false, refusal: refusalOf(error) };
    }
  };

  /** Emptying a bin, say, has nothing to do with a refused change of its name. */
  const draftCorrectedBy = (id: string, values: object) => {
    const draft = refusedDraftOf(queue.changes(), id);
    return draft?.refused.names.some((name) => name in values)
      ? draft
      : undefined;
  };

  return {
    writesFor: (isFormOpen) => ({
      save: (kind, id, values) =>
        submit(
          isFormOpen,
          (draft) =>
            composeWrite(getState(), now(), { kind, id, draft }, values),
          () => draftCorrectedBy(id, values),
        ),
      remove: (kind, id) =>
        submit(
          isFormOpen,
          () => composeRemoval(getState(), now(), kind, id),
          () => refusedDraftOf(queue.changes(), id),
        ),
      changeJobStatus: (id, request) =>
        submit(isFormOpen, () => composeStatus(getState(), now(), id, request)),
      saveSettings: (values) =>
        submit(isFormOpen, () => composeSettings(getState(), now(), values)),
    }),

    retry: async (refused) => {
      const { refusal, refusedAtOrder, ...intent } = refused;
      await enqueue(intent, refused);
      await push();
    },

    discard: async (refused) => {
      await inTurn(() => discard(refused));
      void push();
    },
  };
};
