import { type Expression, type SelectQueryBuilder, sql } from "kysely";
import type { Db, Tables } from "../database/tables";

/** A field's images, all of one boundary: the old one's stay until the new one has any. */
export const listedImages = (
  db: Db,
  fieldId: string | Expression<string>,
): SelectQueryBuilder<Tables, "fieldImages", object> =>
  db
    .selectFrom("fieldImages")
    .where("fieldId", "=", fieldId)
    .where("indexGrid", "is not", null)
    .where(
      "boundaryNumber",
      "=",
      sql<number>`(select max(boundary_number) from field_images where field_id = ${fieldId})`,
    );

/** Tells phones that these fields' imagery has changed. `db` holds the farm's lock. */
export const noteNewImagery = async (
  db: Db,
  fieldIds: string[],
): Promise<void> => {
  if (fieldIds.length === 0) return;
  await db
    .updateTable("fields")
    .set({
      imageryVersion: sql`left(gen_random_uuid()::text, 8)`,
      lastClearDate: listedImages(db, sql.ref<string>("fields.id"))
        .select(({ fn }) => fn.max("date").as("date"))
        .where("cloudy", "=", false),
    })
    .where("id", "in", fieldIds)
    .execute();
};
