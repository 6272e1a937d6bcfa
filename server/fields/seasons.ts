import { idSchema } from "@fencerow/core/records/common";
import { seasonSchema, type Season } from "@fencerow/core/records/field";
import type { FieldHistory } from "@fencerow/core/seasons/seasonChange";
import type { Db } from "../database/tables";
import type { RecordSource } from "../records/source";

export const seasons: RecordSource<"seasons"> = {
  kind: "seasons",
  noun: "season",
  schema: seasonSchema,
  filters: { fieldId: idSchema },
  read: ({ db }, ids) =>
    db.selectFrom("seasons").selectAll().where("id", "in", ids).execute(),
};

export const readHistory = async (
  db: Db,
  field: FieldHistory["field"],
): Promise<FieldHistory> => {
  const rows = await db
    .selectFrom("seasons")
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("loads")
          .select("id")
          .whereRef("seasonId", "=", "seasons.id"),
      ).as("hasLoads"),
    )
    .where("fieldId", "=", field.id)
    .execute();
  return {
    field,
    seasons: rows,
    hasLoads: (seasonId) =>
      rows.some(({ id, hasLoads }) => id === seasonId && hasLoads),
  };
};

export const saveSeason = async (db: Db, season: Season): Promise<void> => {
  const row = { ...season, boundary: JSON.stringify(season.boundary) };
  await db
    .insertInto("seasons")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
};
