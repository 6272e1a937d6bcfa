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
  restore(kinds: readonly RecordKind[]): Promise<void>;
  /** Pulls each list to its end. `onChanged` hears of each list that had news. */
  pull(
    kinds: readonly RecordKind[],
    onChanged: (kind: RecordKind) => void,
  ): Promise<void>;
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
      path: `/${kind}${cursor ? `?since=${encodeURIComponent(cursor)}` : ""}`,
    });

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
      const { copy, sync } = scope.getState();
      const emptied = { items: [], removed: copy[kind].ids, more: true };
      scope.dispatch(
        syncMoved({ ready: { ...sync.ready, [kind]: undefined } }),
      );
      scope.dispatch(listsArrived({ [kind]: emptied }));
      return [kind, await fetchPage(kind, undefined)];
    }
  };

  const pull: Puller["pull"] = async (kinds, onChanged) => {
    let unfinished = listed(kinds);
    let failure: unknown;
    while (unfinished.length > 0) {
      const failed = new Set<RecordKind>();
      const answers = await Promise.all(
        unfinished.map((kind) =>
          nextPage(kind).catch((error: unknown) => {
            failure = error;
            failed.add(kind);
            // A bin's fill is adjusted by the loads that the copy lacks, so neither list may run ahead.
            if (kind === "bins") failed.add("loads");
            if (kind === "loads") failed.add("bins");
            return null;
          }),
        ),
      );
      const pages = answers
        .filter((answer) => answer !== null)
        .filter(([kind]) => !failed.has(kind));

      scope.dispatch(listsArrived(Object.fromEntries(pages) as ListUpdates));
      for (const [kind, { items, removed, cursor }] of pages) {
        cursors.set(kind, cursor);
        if (items.length + removed.length > 0) onChanged(kind);
      }
      await storedCopy.save(pages);
      unfinished = pages.filter(([, { more }]) => more).map(([kind]) => kind);
    }
    if (failure) throw failure;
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
    restore: (kinds) =>
      inTurn(async () => {
        const found = await storedCopy.read(listed(kinds));
        for (const [kind, cursor] of found.cursors) cursors.set(kind, cursor);
        scope.dispatch(syncMoved({ partialSeasonIds: found.partialSeasonIds }));
        scope.dispatch(listsArrived(found.lists));
      }),

    pull: (kinds, onChanged) => inTurn(() => pull(kinds, onChanged)),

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
