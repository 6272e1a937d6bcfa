import type { ListPage } from "@fencerow/core/api/envelopes";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import { selectListedKinds } from "../../store/membership";
import { listsArrived, type ListUpdates } from "../../store/recordSlices";
import { syncMoved } from "../../store/syncSlice";
import { isFailure } from "../failures";
import type { FarmScope } from "../farmScope";
import { takeTurns } from "../pacing";
import { DROPPABLE_KINDS } from "./eviction";
import type { KindPage, StoredCopy } from "./storedCopy";

type AnyRecord = RecordOf[RecordKind];

/** The only way that records enter the copy. */
export interface Puller {
  restore(
    kinds: readonly RecordKind[],
    allKeys: readonly string[],
  ): Promise<void>;
  /** The list of alerts is still to be restored after this. */
  restoreOpenAlerts(allKeys: readonly string[]): Promise<void>;
  /** Pulls each list to its end. One that fails doesn't stop the others. */
  pull(
    kinds: readonly RecordKind[],
  ): Promise<{ changed: Set<RecordKind>; failures: Map<RecordKind, unknown> }>;
  pullDroppedSeasons(): Promise<void>;
}

export const createPuller = (
  scope: FarmScope,
  storedCopy: StoredCopy,
): Puller => {
  const inTurn = takeTurns();
  const cursors = new Map<RecordKind, string>();

  const listed = (kinds: readonly RecordKind[]) =>
    selectListedKinds(scope.getState()).filter((kind) => kinds.includes(kind));

  const fetchPage = (kind: RecordKind, cursor: string | undefined) =>
    scope.api.call<ListPage<AnyRecord>>({
      method: "GET",
      path: `/${kind}?deleted=true${cursor ? `&since=${encodeURIComponent(cursor)}` : ""}`,
    });

  const forget = (kind: RecordKind): void => {
    const { copy, sync } = scope.getState();
    const emptied = { items: [], removed: copy[kind].ids, more: true };
    scope.dispatch(syncMoved({ ready: { ...sync.ready, [kind]: undefined } }));
    scope.dispatch(listsArrived({ [kind]: emptied }));
  };

  const nextPage = async (kind: RecordKind): Promise<KindPage> => {
    try {
      return [kind, await fetchPage(kind, cursors.get(kind))];
    } catch (error) {
      if (!isFailure(error, "refused") || error.refusal.code !== "bad_cursor") {
        throw error;
      }
      // The server was restored from a backup, so the list starts again.
      await storedCopy.erase(kind);
      cursors.delete(kind);
      forget(kind);
      return [kind, await fetchPage(kind, undefined)];
    }
  };

  const pull: Puller["pull"] = async (kinds) => {
    const changed = new Set<RecordKind>();
    const failures = new Map<RecordKind, unknown>();
    let unfinished = listed(kinds);
    let saving = Promise.resolve();
    while (unfinished.length > 0) {
      const asking = Promise.all(
        unfinished.map((kind) =>
          nextPage(kind).catch((error: unknown) => {
            failures.set(kind, error);
            // A bin's fill is adjusted by the loads that the copy lacks, so neither list may run ahead.
            if (kind === "bins") failures.set("loads", error);
            if (kind === "loads") failures.set("bins", error);
            return null;
          }),
        ),
      );
      // The last pages are stored while the next are on their way.
      const [answers] = await Promise.all([asking, saving]);
      const pages = answers
        .filter((answer) => answer !== null)
        .filter(([kind]) => !failures.has(kind));

      scope.dispatch(listsArrived(Object.fromEntries(pages) as ListUpdates));
      for (const [kind, { items, removed, cursor }] of pages) {
        cursors.set(kind, cursor);
        if (items.length + removed.length > 0) changed.add(kind);
      }
      saving = storedCopy.save(pages);
      unfinished = pages.filter(([, { more }]) => more).map(([kind]) => kind);
    }
    await saving;
    return { changed, failures };
  };

  // From the start, but beside the list's own cursor, which still has to bring the removals.
  const wholeList = async (
    kind: RecordKind,
  ): Promise<[RecordKind, AnyRecord[]]> => {
    const records = new Map<string, AnyRecord>();
    let page: ListPage<AnyRecord> | undefined;
    do {
      page = await fetchPage(kind, page?.cursor);
      for (const record of page.items) records.set(record.id, record);
    } while (page.more);
    return [kind, [...records.values()]];
  };

  return {
    restore: (kinds, allKeys) =>
      inTurn(async () => {
        const found = await storedCopy.read(listed(kinds), allKeys);
        for (const [kind, cursor] of found.cursors) cursors.set(kind, cursor);
        scope.dispatch(syncMoved({ partialSeasonIds: found.partialSeasonIds }));
        scope.dispatch(listsArrived(found.lists));
        // A pull from the start names no removals, so the open alerts can't outlive their list.
        if (kinds.includes("alerts") && !found.lists.alerts) forget("alerts");
      }),

    restoreOpenAlerts: async (allKeys) => {
      const items = await storedCopy.peekAtOpenAlerts(allKeys);
      scope.dispatch(
        listsArrived({ alerts: { items, removed: [], more: true } }),
      );
    },

    pull: (kinds) => inTurn(() => pull(kinds)),

    pullDroppedSeasons: () =>
      inTurn(async () => {
        const lists = await Promise.all(listed(DROPPABLE_KINDS).map(wholeList));
        for (const [kind, items] of lists) {
          scope.dispatch(
            listsArrived({ [kind]: { items, removed: [], more: false } }),
          );
        }
        scope.dispatch(syncMoved({ partialSeasonIds: [] }));
        await storedCopy.refill(lists);
      }),
  };
};
