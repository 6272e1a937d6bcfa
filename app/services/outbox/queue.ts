import {
  changesDropped,
  changesStored,
  selectChanges,
} from "../../store/outboxSlice";
import type { FarmScope } from "../farmScope";
import { readUnder } from "../storage/readUnder";
import type { WorkStorage } from "../storage/workStorage";
import type { Change } from "./change";

/** The outbox's items, one storage key each. Screens see a change only once it is stored. */
export interface Queue {
  restore(allKeys: readonly string[]): Promise<void>;
  /** In the order in which they go out. */
  changes(): readonly Change[];
  nextOrder(): number;
  /** Replaces the change with the same `order`, if there is one. */
  store(change: Change): Promise<void>;
  drop(changes: readonly Change[]): Promise<void>;
}

export const createQueue = (scope: FarmScope, storage: WorkStorage): Queue => {
  const prefix = scope.places.changePrefix;
  let lastOrder = 0;

  // After a change of role another queue owns the same keys.
  const keyOf = (order: number): string => {
    if (scope.closed.aborted) throw new Error("This farm is no longer open.");
    return prefix + order;
  };

  return {
    restore: async (allKeys) => {
      const found = await readUnder<Change>(
        scope.device.storage,
        allKeys,
        prefix,
      );
      const changes = found.map(([, change]) => change);
      for (const { order, refusedAtOrder = 0, resavedAtOrder = 0 } of changes) {
        lastOrder = Math.max(lastOrder, order, refusedAtOrder, resavedAtOrder);
      }
      scope.dispatch(changesStored(changes));
    },
    changes: () => selectChanges(scope.getState()),
    nextOrder: () => ++lastOrder,
    store: async (change) => {
      await storage.set(keyOf(change.order), change);
      scope.dispatch(changesStored([change]));
    },
    drop: async (changes) => {
      if (changes.length === 0) return;
      const orders = changes.map(({ order }) => order);
      await storage.remove(orders.map(keyOf));
      scope.dispatch(changesDropped(orders));
    },
  };
};
