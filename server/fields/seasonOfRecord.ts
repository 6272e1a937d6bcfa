import { notFound } from "../http/refusals";
import type { Reader } from "../records/source";

interface OnField {
  fieldId: string;
  seasonId?: string | null;
}

/**
 * The id of the season that a record belongs to: the one it names, else its field's current one.
 * A record moved to another field stays in the same year, if that field has it.
 * Deleted fields are accepted, since the record may have waited on a phone.
 */
export const seasonOfRecord = async (
  { db, member }: Reader,
  { fieldId, seasonId }: OnField,
  before?: OnField,
): Promise<string> => {
  const seasons = await db
    .selectFrom("seasons")
    .innerJoin("fields", "fields.id", "seasons.fieldId")
    .select(["seasons.id", "year", "fields.seasonId as currentId"])
    .where("fields.id", "=", fieldId)
    .where("fields.farmId", "=", member.farmId)
    .orderBy("cropNumber", "desc")
    .execute();
  const currentId = seasons[0]?.currentId;
  if (!currentId) throw notFound("field", "fieldId");
  if (!seasonId) return currentId;
  if (seasons.some(({ id }) => id === seasonId)) return seasonId;
  if (seasonId !== before?.seasonId) throw notFound("season", "seasonId");

  const left = await db
    .selectFrom("seasons")
    .select("year")
    .where("id", "=", seasonId)
    .executeTakeFirstOrThrow();
  return seasons.find(({ year }) => year === left.year)?.id ?? currentId;
};
