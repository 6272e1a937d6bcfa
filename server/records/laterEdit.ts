import type { WritableKind } from "@fencerow/core/records/kinds";
import { max } from "d3-array";
import { notAfter, type Write } from "./write";

interface Outcome {
  /** Those of the patch's values that no later edit has set. */
  won: Record<string, unknown>;
  someLost: boolean;
  /** The record's, once they are saved. */
  editedAt: string;
}

/**
 * The later edit wins value by value, so edits of different values both stay, in whichever
 * order they arrive. `names` are the record's editable values.
 */
export const settleEdit = async (
  { db, now }: Write,
  kind: WritableKind | "farm",
  record: { id: string; editedAt: string },
  names: string[],
  patch: { editedAt?: string },
): Promise<Outcome> => {
  const { times = {} } =
    (await db
      .selectFrom("editTimes")
      .select("times")
      .where("kind", "=", kind)
      .where("recordId", "=", record.id)
      .where("editedAt", "=", record.editedAt)
      .executeTakeFirst()) ?? {};
  // With no times for this version, it was written whole.
  for (const name of names) times[name] ??= record.editedAt;

  const sent = Object.entries(patch).filter(([name]) => names.includes(name));
  const won = sent.filter(
    ([name]) => !patch.editedAt || patch.editedAt >= times[name]!,
  );
  for (const [name] of won) times[name] = notAfter(now, patch.editedAt);

  const editedAt = max(Object.values(times))!;
  const row = {
    kind,
    recordId: record.id,
    editedAt,
    times: JSON.stringify(times),
  };
  await db
    .insertInto("editTimes")
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(["kind", "recordId"]).doUpdateSet(row),
    )
    .execute();
  return {
    won: Object.fromEntries(won),
    someLost: won.length < sent.length,
    editedAt,
  };
};
