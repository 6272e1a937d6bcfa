import type { ListPage } from "@fencerow/core/api/envelopes";
import type { HealthAlert } from "@fencerow/core/records/alert";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import type { ListUpdates } from "../../store/recordSlices";
import type { FarmScope } from "../farmScope";
import { takeTurns } from "../pacing";
import {
  DROPPABLE_KINDS,
  groupOf,
  isSeasonGroup,
  nextGroupsToDrop,
} from "./eviction";
import { StoredList } from "./storedList";

type AnyRecord = RecordOf[RecordKind];
export type KindPage = [RecordKind, ListPage<AnyRecord>];

/** The server's lists in the phone's storage, which gives way whenever storage is full. */
export interface StoredCopy {
  read(
    kinds: readonly RecordKind[],
    allKeys: readonly string[],
  ): Promise<{
    lists: ListUpdates;
    cursors: [RecordKind, string][];
    partialSeasonIds: string[];
  }>;
  /** Ahead of the whole list, whose years of closed alerts hold megabytes of zones. */
  peekAtOpenAlerts(allKeys: readonly string[]): Promise<HealthAlert[]>;
  save(pages: readonly KindPage[]): Promise<void>;
  erase(kind: RecordKind): Promise<void>;
  /** Takes whole lists, to fill the gaps left by dropped seasons as far as there is room. */
  refill(lists: readonly [RecordKind, AnyRecord[]][]): Promise<void>;
  /** Stores something that can't be fetched again, giving up as much of the copy as that takes. */
  setWithRoom(key: string, value: string): Promise<void>;
  /** Resolves when no write is under way. */
  idle(): Promise<void>;
}

export const createStoredCopy = ({
  device: { storage },
  places,
  closed,
}: Pick<FarmScope, "device" | "places" | "closed">): StoredCopy => {
  const inTurn = takeTurns();
  const lists = new Map<RecordKind, StoredList<AnyRecord>>();
  const dropped = new Set<string>();
  let givenUp = false;

  const listOf = <Kind extends RecordKind>(kind: Kind) => {
    const list =
      lists.get(kind) ??
      new StoredList<AnyRecord>(
        storage,
        `${places.copyPrefix}${kind}/`,
        (record) =>
          kind === "alerts" && (record as HealthAlert).status === "open",
      );
    lists.set(kind, list);
    return list as unknown as StoredList<RecordOf[Kind]>;
  };

  const writeLists = async (): Promise<boolean> => {
    const unfinished = [];
    for (const list of lists.values()) {
      if (!(await list.write())) unfinished.push(list);
    }
    // A list written later may have shrunk.
    for (const list of unfinished) if (!(await list.write())) return false;
    return true;
  };

  const shrink = async (): Promise<void> => {
    const stored = DROPPABLE_KINDS.flatMap((kind) =>
      listOf(kind)
        .records()
        .flatMap((record) => groupOf(kind, record) ?? []),
    );
    const groups = nextGroupsToDrop(
      [...new Set(stored)],
      listOf("seasons").records(),
      listOf("fields").records(),
    );
    for (const group of groups) dropped.add(group);
    for (const kind of DROPPABLE_KINDS) {
      listOf(kind).drop((record) => {
        const group = groupOf(kind, record);
        return group !== null && dropped.has(group) ? group : null;
      });
    }
    if (groups.length > 0) return;
    givenUp = true;
    for (const list of lists.values()) await list.erase();
  };

  const writeWhatFits = async (): Promise<void> => {
    while (!(await writeLists())) await shrink();
  };

  const whileKept = (work: () => Promise<void>): Promise<void> =>
    inTurn(async () => {
      if (!givenUp && !closed.aborted) await work();
    });

  return {
    read: (kinds, allKeys) =>
      inTurn(async () => {
        await Promise.all(
          kinds
            .map(listOf)
            .map((list) => list.read(allKeys).catch(() => list.erase())),
        );
        const found: Record<string, ListUpdates[RecordKind]> = {};
        const cursors: [RecordKind, string][] = [];
        for (const kind of kinds) {
          const list = listOf(kind);
          // A pull from the start names no removals, so sheets with no bookmark could keep a deleted record.
          if (!list.bookmark) {
            if (list.records().length > 0) await list.erase();
            continue;
          }
          const more = !list.bookmark.whole;
          found[kind] = { items: list.records() as never[], removed: [], more };
          cursors.push([kind, list.bookmark.cursor]);
          for (const group of list.droppedGroups()) dropped.add(group);
        }
        const partialSeasonIds = [...dropped].filter(isSeasonGroup);
        return { lists: found, cursors, partialSeasonIds };
      }),

    // A damaged sheet is dealt with when the list is read.
    peekAtOpenAlerts: (allKeys) =>
      listOf("alerts")
        .peekAtFront(allKeys)
        .catch(() => []),

    save: (pages) =>
      whileKept(() => {
        for (const [kind, page] of pages) listOf(kind).apply(page);
        return writeWhatFits();
      }),

    erase: (kind) => whileKept(() => listOf(kind).erase()),

    refill: (wholeLists) =>
      whileKept(async () => {
        for (const [kind, records] of wholeLists) {
          for (const record of records) {
            if (dropped.has(groupOf(kind, record) ?? "")) {
              listOf(kind).put(record);
            }
          }
        }
        dropped.clear();
        await writeWhatFits();
        for (const list of lists.values()) list.unmarkAllBut(dropped);
        await writeWhatFits();
      }),

    setWithRoom: (key, value) =>
      storage.set(key, value).catch(() =>
        inTurn(async () => {
          for (;;) {
            try {
              return await storage.set(key, value);
            } catch (error) {
              if (givenUp || closed.aborted) throw error;
              await shrink();
              await writeLists();
            }
          }
        }),
      ),

    idle: () => inTurn(async () => {}),
  };
};
