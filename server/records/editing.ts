import type {
  RecordKind,
  RecordOf,
  WritableKind,
} from "@fencerow/core/records/kinds";
import { sql } from "kysely";
import { deleted, forbidden, notFound, parseOrRefuse } from "../http/refusals";
import type { RecordHooks } from "./hooks";
import { settleEdit } from "./laterEdit";
import {
  isDeleted,
  requireRecord,
  type Change,
  type DeletableSource,
  type EditableSource,
} from "./source";
import { notAfter, type Write } from "./write";

/** What an id stands for. One that is another farm's, or out of the member's sight, is a 404. */
const lookUp = async <Kind extends WritableKind>(
  write: Write,
  source: EditableSource<Kind>,
  id: string,
): Promise<RecordOf[Kind] | "unused" | "deleted"> => {
  const { db, member } = write;
  const { stored, listed } = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      sql<boolean>`exists (select from ${sql.table(source.kind)} where id = ${id})`.as(
        "stored",
      ),
      exists(
        selectFrom("changes")
          .select("position")
          .where("farmId", "=", member.farmId)
          .where("kind", "=", source.kind as RecordKind)
          .where("recordId", "=", id),
      ).as("listed"),
    ])
    .executeTakeFirstOrThrow();
  if (!stored) return listed ? "deleted" : "unused";

  const record = await requireRecord(write, source, id);
  if (isDeleted(record)) return "deleted";
  if (source.mayEdit?.(member, record) === false) {
    throw forbidden(
      `Only its author or a manager can change this ${source.noun}.`,
    );
  }
  return record;
};

const save = async <Kind extends WritableKind>(
  write: Write,
  source: EditableSource<Kind>,
  hooks: RecordHooks[],
  change: Change<Kind>,
): Promise<RecordOf[Kind]> => {
  await source.save(write, change);
  const record = await requireRecord(write, source, change.stamp.id);
  const reactions = hooks.flatMap((area) => area[source.kind]?.saved ?? []);
  for (const react of reactions) await react(write, record, change.before);
  // A hook may have changed what is derived on the record.
  return reactions.length > 0
    ? requireRecord(write, source, record.id)
    : record;
};

interface Stamped {
  id: string;
  editedAt?: string;
}

const stampOf = ({ member, now }: Write, { id, editedAt }: Stamped) => ({
  id,
  farmId: member.farmId,
  editedAt: notAfter(now, editedAt),
});

/** Creating an id again changes nothing, unless the values are stamped later than the stored ones. */
export const createRecord = async <Kind extends WritableKind>(
  write: Write,
  source: EditableSource<Kind>,
  hooks: RecordHooks[],
  sent: Stamped & Pick<Change<Kind>, "input">,
): Promise<{ record: RecordOf[Kind]; isNew: boolean }> => {
  const found = await lookUp(write, source, sent.id);
  if (found === "deleted") throw deleted(source.noun);
  const before = found === "unused" ? undefined : found;
  const stamp = stampOf(write, sent);
  if (before && (!sent.editedAt || stamp.editedAt <= before.editedAt)) {
    return { record: before, isNew: false };
  }
  const change = { stamp, input: sent.input, before };
  return { record: await save(write, source, hooks, change), isNew: !before };
};

/** Gives the record with those of the patch's values that no later edit has set. */
export const editRecord = async <Kind extends WritableKind>(
  write: Write,
  source: EditableSource<Kind>,
  hooks: RecordHooks[],
  patch: Stamped,
): Promise<RecordOf[Kind]> => {
  const before = await lookUp(write, source, patch.id);
  if (before === "deleted") throw deleted(source.noun);
  if (before === "unused") throw notFound(source.noun);
  const { won, someLost, editedAt } = await settleEdit(
    write,
    source.kind,
    before,
    Object.keys(source.input.shape),
    patch,
  );
  const changeTo = (values: object): Change<Kind> => ({
    stamp: { ...stampOf(write, patch), editedAt },
    input: parseOrRefuse<Change<Kind>["input"]>(source.input, {
      ...before,
      ...values,
    }),
    before,
  });
  if (someLost) await source.superseded?.(write, changeTo(patch));
  const values = { ...won, ...source.merge?.(patch, before) };
  return Object.keys(values).length > 0
    ? save(write, source, hooks, changeTo(values))
    : before;
};

export const deleteRecord = async <Kind extends WritableKind>(
  write: Write,
  source: DeletableSource<Kind>,
  hooks: RecordHooks[],
  id: string,
): Promise<void> => {
  const record = await lookUp(write, source, id);
  if (record === "deleted") return;
  if (record === "unused") throw notFound(source.noun);
  for (const area of hooks) await area[source.kind]?.deleting?.(write, record);
  await source.remove(write, record);
};
