import { group } from "d3-array";
import { isWaiting, isWrite, type Change, type Write } from "./change";

/** Oldest first, except that a draft saved again follows what was done to its parents meanwhile, such as a new bin for it. */
export const inSendingOrder = (changes: readonly Change[]): Change[] => {
  const changesOf = group(changes, ({ id }) => id);
  const placed = new Set<Change>();
  const place = (change: Change): void => {
    if (placed.has(change)) return;
    for (const id of [change.id, ...change.parentIds]) {
      const upTo =
        id === change.id
          ? change.order
          : (change.resavedAtOrder ?? change.order);
      for (const other of changesOf.get(id) ?? []) {
        if (other.order < upTo) place(other);
      }
    }
    placed.add(change);
  };
  changes.forEach(place);
  return [...placed];
};

/** The waiting changes that depend on a refused draft, directly or through each other. */
export const heldChanges = (changes: readonly Change[]): Set<Change> => {
  const held = new Set<Change>();
  const missingIds = new Set<string>();
  const stalledUpTo = new Map<string, number>();

  for (const change of changes) {
    const isHeld =
      isWaiting(change) &&
      ([change.id, ...change.parentIds].some((id) => missingIds.has(id)) ||
        change.order <= (stalledUpTo.get(change.id) ?? 0));
    if (isHeld) held.add(change);
    if (!isHeld && !change.refusal) continue;
    for (const id of change.newIds) missingIds.add(id);
    stalledUpTo.set(change.id, change.refusedAtOrder ?? Infinity);
  }
  return held;
};

const mustFollow = (later: Change, earlier: Change): boolean =>
  later.id === earlier.id ||
  later.parentIds.includes(earlier.id) ||
  earlier.parentIds.includes(later.id) ||
  // Status changes name their machine as a parent.
  (later.action === "status" &&
    earlier.action === "status" &&
    later.parentIds.some((id) => earlier.parentIds.includes(id)));

/** The first change that neither failed in this pass nor has to follow one that did. */
export const nextToSend = (
  sendable: readonly Change[],
  failedOrders: ReadonlySet<number>,
): Change | undefined => {
  const stuck: Change[] = [];
  for (const change of sendable) {
    const isStuck =
      failedOrders.has(change.order) ||
      stuck.some((earlier) => mustFollow(change, earlier));
    if (!isStuck) return change;
    stuck.push(change);
  }
  return undefined;
};

export interface RefusedDraft {
  refused: Change & Write;
  /** The record's later edits, which are held with it. The last has the newest values. */
  laterEdits: (Change & Write)[];
}

export const refusedDraftOf = (
  changes: readonly Change[],
  id: string,
): RefusedDraft | undefined => {
  const writes = changes.filter(isWrite).filter((write) => write.id === id);
  const refused = writes.find((write) => write.refusal);
  if (!refused) return undefined;
  const held = heldChanges(changes);
  return { refused, laterEdits: writes.filter((write) => held.has(write)) };
};

/** A record that was never made takes its later changes and its photos with it. */
export const discardedWith = (
  changes: readonly Change[],
  refused: Change,
): Change[] =>
  refused.action === "create"
    ? changes.filter(
        ({ id, action, parentIds }) =>
          id === refused.id ||
          (action === "upload" && parentIds.includes(refused.id)),
      )
    : [refused];
