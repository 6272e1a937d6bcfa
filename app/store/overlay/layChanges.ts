import { healthOf } from "@fencerow/core/imagery/alertRules";
import { applyStatus, NEXT_STATUSES } from "@fencerow/core/jobs/status";
import type { WritableKind } from "@fencerow/core/records/kinds";
import type { Member } from "@fencerow/core/records/member";
import { max } from "d3-array";
import {
  valuesSetOn,
  type Change,
  type Write,
} from "../../services/outbox/change";
import { heldChanges } from "../../services/outbox/ordering";
import type { Copy } from "../recordSlices";
import { DERIVE, moveGrain } from "./derive";
import { Overlay } from "./overlay";

const layWrite = <Kind extends WritableKind>(
  records: Overlay,
  write: Write<Kind>,
  { id, editedAt, sent }: Change,
  member: Member,
): void => {
  const before = records.get(write.kind, id);
  // Only the server knows whether a later edit set the same values, so an unsent one still shows.
  const isSettled = sent || write.action === "create";
  const overtaken = before
    ? isSettled && before.editedAt >= editedAt
    : write.action === "update";
  if (overtaken) return;
  const record = DERIVE[write.kind](records, {
    input: { ...write.values, ...before, ...valuesSetOn(before, write) },
    before,
    stamp: {
      id,
      farmId: member.farmId,
      editedAt: max([editedAt, before?.editedAt ?? ""])!,
    },
    authorId: member.id,
  });
  records.set(write.kind, id, record);
};

const layRemoval = (
  records: Overlay,
  { kind, id, editedAt }: Change & { action: "remove" },
): void => {
  if (kind === "loads") moveGrain(records, records.get(kind, id), -1);
  const record = records.get(kind, id);
  if (!record) return;
  const hidden = "deletedAt" in record && {
    ...record,
    deletedAt: record.deletedAt ?? editedAt,
  };
  records.set(kind, id, hidden || null);
};

const layStatus = (
  records: Overlay,
  { id, move }: Change & { action: "status" },
): void => {
  const job = records.get("jobs", id);
  if (!job || !NEXT_STATUSES[job.status].includes(move.status)) return;
  if (job.statusChanges.some(({ at }) => at > move.at)) return;
  const seasonId =
    move.seasonId ?? records.get("fields", job.fieldId)?.seasonId ?? null;
  records.set("jobs", id, applyStatus(job, move, seasonId));
};

const layHealthBadges = (records: Overlay): void => {
  if (!records.patches.alerts) return;
  const open = records.all("alerts").filter(({ status }) => status === "open");
  for (const alert of Object.values(records.patches.alerts)) {
    const field = records.get("fields", alert?.fieldId);
    if (!field) continue;
    const healthStatus = healthOf(
      open
        .filter(({ fieldId }) => fieldId === field.id)
        .map(({ severity }) => severity),
    );
    records.set("fields", field.id, { ...field, healthStatus });
  }
};

/** A change that the copy already shows, or has overtaken, lays nothing. Nor does a refused or held one. */
export const layChanges = (
  copy: Copy,
  changes: readonly Change[],
  member: Member | null | undefined,
): Overlay => {
  const records = new Overlay(copy);
  const held = heldChanges(changes);
  for (const change of changes) {
    if (!member || change.refusal || held.has(change)) continue;
    if (change.action === "remove") layRemoval(records, change);
    else if (change.action === "status") layStatus(records, change);
    else if ("values" in change) layWrite(records, change, change, member);
  }
  layHealthBadges(records);
  return records;
};
