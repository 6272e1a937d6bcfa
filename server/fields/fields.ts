import { fieldInputSchema, fieldSchema } from "@fencerow/core/records/field";
import { nameRefusal } from "@fencerow/core/records/uniqueName";
import {
  cropChangeRefusal,
  seasonAfterEdit,
} from "@fencerow/core/seasons/seasonChange";
import { enforce } from "../http/refusals";
import type { DeletableSource } from "../records/source";
import { readHistory, saveSeason } from "./seasons";

export const fields: DeletableSource<"fields"> = {
  kind: "fields",
  noun: "field",
  permission: "fields.edit",
  schema: fieldSchema,
  input: fieldInputSchema,

  read: ({ db }, ids) =>
    db.selectFrom("fields").selectAll().where("id", "in", ids).execute(),

  save: async ({ db }, { stamp, input, before }) => {
    const others = await db
      .selectFrom("fields")
      .select(["id", "name", "deletedAt"])
      .where("farmId", "=", stamp.farmId)
      .execute();
    enforce(nameRefusal("field", { ...stamp, ...input }, others));
    const history = await readHistory(db, before ?? stamp);
    enforce(cropChangeRefusal(input, history));

    const season = seasonAfterEdit(input, history);
    const row = {
      ...stamp,
      name: input.name,
      seasonId: season.id,
      seasonYear: season.year,
      crop: season.crop,
      boundary: JSON.stringify(season.boundary),
      areaHa: season.areaHa,
    };
    await (
      before
        ? db.updateTable("fields").set(row).where("id", "=", row.id)
        : db.insertInto("fields").values(row)
    ).execute();
    await saveSeason(db, season);
  },

  // The phone that made the edit may hold loads for the season that it opened.
  superseded: async ({ db }, { stamp, input }) => {
    const history = await readHistory(db, stamp);
    const season = seasonAfterEdit(input, history);
    if (history.seasons.every(({ id }) => id !== season.id)) {
      await saveSeason(db, season);
    }
  },

  remove: async ({ db, now }, { id }) => {
    await db
      .updateTable("fields")
      .set({ deletedAt: now })
      .where("id", "=", id)
      .execute();
  },
};
