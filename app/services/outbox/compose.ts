import type { Refusal } from "@fencerow/core/api/envelopes";
import { invalidRefusal } from "@fencerow/core/api/invalid";
import { statusRefusal } from "@fencerow/core/jobs/status";
import type { FarmSettings } from "@fencerow/core/records/farm";
import type { StatusRequest } from "@fencerow/core/records/job";
import type { InputOf, WritableKind } from "@fencerow/core/records/kinds";
import { seasonAfterMove } from "@fencerow/core/seasons/seasonAfterMove";
import { selectMembership } from "../../store/membership";
import { DERIVE, type Edit } from "../../store/overlay/derive";
import type { Overlay } from "../../store/overlay/overlay";
import type { PhoneState } from "../../store/phoneStore";
import { selectOverlay } from "../../store/records";
import type { Intent, Write } from "./change";
import { changedNames, photoKeysOf } from "./differences";
import { INPUT_SCHEMAS, startingValues } from "./inputs";
import type { RefusedDraft } from "./ordering";
import { EDIT_RULES, machineUse, removalRefusal } from "./rules";

/** A change for the outbox, the rule that refuses it, or null when it would change nothing. */
export type Composed = Intent | Refusal | null;

const DELETED: Refusal = {
  code: "deleted",
  message: "This was deleted, so it can't be changed.",
};

const LINKS = ["fieldId", "seasonId", "machineId", "binId", "alertId"] as const;
type Links = { [Name in (typeof LINKS)[number]]?: string | null };

const linkedIds = (links: Links = {}): string[] =>
  LINKS.flatMap((name) => links[name] ?? []);

/** An edit is always later than the version it was made from, whatever the clock says. */
const stampAfter = (nowMs: number, editedAt?: string): string =>
  new Date(
    Math.max(nowMs, editedAt ? Date.parse(editedAt) + 1 : 0),
  ).toISOString();

const seasonFor = (
  records: Overlay,
  { fieldId, seasonId }: Links,
  before: Links = {},
) => {
  if (fieldId === before.fieldId && seasonId === before.seasonId) return {};
  const field = records.get("fields", fieldId);
  const season = records.get("seasons", seasonId);
  if (!field || seasonId === null || season?.fieldId === field.id) return {};
  return { seasonId: seasonAfterMove(season, field, records.all("seasons")) };
};

export const composeWrite = <Kind extends WritableKind>(
  state: PhoneState,
  nowMs: number,
  { kind, id, draft }: { kind: Kind; id: string; draft?: RefusedDraft },
  values: Partial<InputOf[Kind]>,
): Composed => {
  const records = selectOverlay(state);
  const before = records.get(kind, id);
  const gone = before
    ? "deletedAt" in before && before.deletedAt
    : kind === "alerts" || draft?.refused.action === "update";
  if (gone) return DELETED;

  const now = new Date(nowMs).toISOString();
  const parsed = INPUT_SCHEMAS[kind].safeParse({
    ts: now,
    createdAt: now,
    ...startingValues(kind, before, draft),
    ...Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== undefined),
    ),
  });
  if (!parsed.success) return invalidRefusal(parsed.error.issues);
  const input = {
    ...parsed.data,
    ...seasonFor(records, parsed.data as Links, before as Links),
  };
  const names = changedNames(input, before);
  if (names.length === 0) return null;

  const { member } = selectMembership(state);
  const editedAt = stampAfter(nowMs, before?.editedAt);
  const stamp = { id, farmId: member.farmId, editedAt };
  const edit: Edit<Kind> = { input, before, stamp, authorId: member.id };
  const after = DERIVE[kind](records.fork(), edit);
  const madeIds = kind === "fields" ? [id, ...linkedIds(after as Links)] : [id];
  return (
    EDIT_RULES[kind]?.(records, after, edit) ?? {
      ...({
        action: before ? "update" : "create",
        kind,
        values: input,
        names,
        ...(before &&
          names.includes("photoKeys") && {
            seenPhotoKeys: photoKeysOf(before),
          }),
      } as Write),
      id,
      editedAt,
      parentIds: [
        ...new Set([
          ...linkedIds(input as Links),
          ...linkedIds(before as Links),
        ]),
      ],
      newIds: madeIds.filter(
        (made) => !records.get(made === id ? kind : "seasons", made),
      ),
    }
  );
};

export const composeRemoval = (
  state: PhoneState,
  nowMs: number,
  kind: WritableKind,
  id: string,
): Composed => {
  const records = selectOverlay(state);
  const record = records.get(kind, id);
  if (!record) return null;
  return (
    removalRefusal(records, kind, id) ?? {
      action: "remove",
      kind,
      id,
      editedAt: stampAfter(nowMs, record.editedAt),
      parentIds: linkedIds(record as Links),
      newIds: [],
    }
  );
};

export const composeStatus = (
  state: PhoneState,
  nowMs: number,
  id: string,
  request: StatusRequest,
): Composed => {
  const records = selectOverlay(state);
  const job = records.get("jobs", id);
  if (!job) return DELETED;
  const editedAt = stampAfter(nowMs, job.statusChanges.at(-1)?.at);
  const seasonId = records.get("fields", job.fieldId)?.seasonId;
  const move = { ...request, at: request.at ?? editedAt, seasonId };
  const heardAt = [
    state.live.samplesByMachine[job.machineId ?? ""]?.ts,
    records.get("machines", job.machineId)?.lastSeenAt,
  ];
  const lastSeenAt = heardAt.filter(Boolean).sort().at(-1) ?? null;
  return (
    statusRefusal(job, move, { ...machineUse(records), nowMs, lastSeenAt }) ?? {
      action: "status",
      kind: "jobs",
      id,
      editedAt,
      move,
      parentIds: linkedIds(job),
      newIds: [],
    }
  );
};

export const composeSettings = (
  state: PhoneState,
  nowMs: number,
  values: FarmSettings,
): Composed => {
  const { farm } = selectMembership(state);
  const names = changedNames(values, farm);
  if (names.length === 0) return null;
  return {
    action: "settings",
    kind: "farm",
    id: farm.id,
    editedAt: stampAfter(nowMs, farm.editedAt),
    settings: Object.fromEntries(
      Object.entries(values).filter(([name]) => names.includes(name)),
    ),
    parentIds: [],
    newIds: [],
  };
};
