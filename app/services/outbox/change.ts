import type { Refusal } from "@fencerow/core/api/envelopes";
import type { StatusChange } from "@fencerow/core/jobs/status";
import type { FarmSettings } from "@fencerow/core/records/farm";
import type { InputOf, WritableKind } from "@fencerow/core/records/kinds";
import { withOthersPhotos } from "./differences";

export type Write<Kind extends WritableKind = WritableKind> = {
  [K in Kind]: {
    action: "create" | "update";
    kind: K;
    /** The whole form as it was saved. */
    values: InputOf[K];
    /** Which of the values go out. An update sends only what it changed. */
    names: string[];
    /** The photos that an observation had when this edit changed them. */
    seenPhotoKeys?: string[];
  };
}[Kind];

export type Intent = (
  | Write
  | { action: "remove"; kind: WritableKind }
  | { action: "status"; kind: "jobs"; move: StatusChange }
  | { action: "settings"; kind: "farm"; settings: Partial<FarmSettings> }
  | { action: "upload"; kind: "photos" }
) & {
  /** The record's id, or the photo's key. */
  id: string;
  editedAt: string;
  /** Records that this one points to. Their earlier changes go first. */
  parentIds: string[];
  /** Records that the server won't have until this is sent: a new record, or a field's new season. */
  newIds: string[];
};

/** One item of the outbox, as it is stored. */
export type Change = Intent & {
  /** Its place in the queue, and its storage key. */
  order: number;
  idempotencyKey: string;
  /** Accepted by the server. It stays laid over the copy until a pull has brought the result. */
  sent?: true;
  /** Makes it a refused draft. */
  refusal?: Refusal;
  /** The last `order` given out when it was refused. The record's changes up to there were built on it. */
  refusedAtOrder?: number;
  /** Likewise when a refused draft was saved again. It keeps its place, but follows its parents' changes up to there. */
  resavedAtOrder?: number;
};

export type SaveResult =
  { ok: true; sent: boolean } | { ok: false; refusal: Refusal };

export const isWaiting = (change: Change): boolean =>
  !change.sent && !change.refusal;

export const isWrite = (change: Change): change is Change & Write =>
  change.action === "create" || change.action === "update";

export const sentValuesOf = <Kind extends WritableKind>({
  values,
  names,
}: Write<Kind>): Partial<InputOf[Kind]> =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => names.includes(name)),
  ) as Partial<InputOf[Kind]>;

/** The values that a write will set on the record as it is now. */
export const valuesSetOn = <Kind extends WritableKind>(
  record: object | undefined,
  write: Write<Kind>,
): Partial<InputOf[Kind]> =>
  withOthersPhotos(sentValuesOf(write), write.seenPhotoKeys, record);
