import type { Refusal } from "@fencerow/core/api/envelopes";
import type { ApiRequest } from "../api";
import type { StagedPhotos } from "../cache/photos";
import { isFailure } from "../failures";
import type { FarmScope } from "../farmScope";
import { isWaiting, sentValuesOf, type Change } from "./change";
import { heldChanges, nextToSend } from "./ordering";
import type { Queue } from "./queue";

const requestOf = (
  change: Exclude<Change, { action: "upload" }>,
): ApiRequest => {
  const { kind, id, editedAt } = change;
  switch (change.action) {
    case "create": {
      const body = { ...change.values, id, editedAt };
      return { method: "POST", path: `/${kind}`, body };
    }
    case "update": {
      const { seenPhotoKeys } = change;
      const body = { ...sentValuesOf(change), seenPhotoKeys, editedAt };
      return { method: "PATCH", path: `/${kind}/${id}`, body };
    }
    case "remove":
      return { method: "DELETE", path: `/${kind}/${id}` };
    case "status":
      return { method: "POST", path: `/jobs/${id}/status`, body: change.move };
    case "settings": {
      const body = { ...change.settings, editedAt };
      return { method: "PATCH", path: "/farm", body };
    }
  }
};

/** Both senders go on past a change that fails, then throw that failure so that they are run again. */
export interface Sender {
  sendRecords(): Promise<void>;
  /** Apart from the records, so that a slow upload holds none of them up. */
  sendPhotos(): Promise<void>;
  /** By idempotency key. Each hears the server's answer to one change, once that answer is stored. */
  listeners: Map<string, (refusal: Refusal | null) => void>;
}

export const createSender = (
  { api }: FarmScope,
  queue: Queue,
  photos: StagedPhotos,
): Sender => {
  const listeners: Sender["listeners"] = new Map();

  const deliver = async (change: Change): Promise<Refusal | null> => {
    try {
      const { idempotencyKey } = change;
      if (change.action === "upload") await photos.upload(change.id);
      else await api.call({ ...requestOf(change), idempotencyKey });
      return null;
    } catch (error) {
      if (!isFailure(error, "refused")) throw error;
      const alreadyGone = change.action === "remove" && error.status === 404;
      return alreadyGone ? null : error.refusal;
    }
  };

  const isRemovedLater = ({ id, order }: Change): boolean =>
    queue
      .changes()
      .some(
        (later) =>
          later.action === "remove" && later.id === id && later.order > order,
      );

  const settle = async (change: Change, refusal: Refusal | null) => {
    if (refusal ? isRemovedLater(change) : change.action === "upload") {
      await queue.drop([change]);
    } else if (refusal) {
      await queue.store({
        ...change,
        refusal,
        refusedAtOrder: queue.nextOrder(),
      });
    } else {
      // With storage too full even for this mark, the queue must still drain.
      await queue
        .store({ ...change, sent: true })
        .catch(() => queue.drop([change]));
    }
    listeners.get(change.idempotencyKey)?.(refusal);
  };

  const sendAll = async (isWanted: (change: Change) => boolean) => {
    const failedOrders = new Set<number>();
    let failure: unknown;
    for (;;) {
      const held = heldChanges(queue.changes());
      const change = nextToSend(
        queue
          .changes()
          .filter(
            (each) => isWanted(each) && isWaiting(each) && !held.has(each),
          ),
        failedOrders,
      );
      if (!change) break;
      try {
        await settle(change, await deliver(change));
      } catch (error) {
        // A first silence may be a proxy's dislike of that one change.
        const stopsAll =
          (isFailure(error, "unreachable") &&
            isFailure(failure, "unreachable")) ||
          isFailure(error, "signed_out") ||
          (isFailure(error, "busy") && error.status === 429);
        if (stopsAll) throw error;
        failedOrders.add(change.order);
        failure = error;
      }
    }
    if (failure) throw failure;
  };

  return {
    listeners,
    sendRecords: () => sendAll(({ action }) => action !== "upload"),
    sendPhotos: () => sendAll(({ action }) => action === "upload"),
  };
};
