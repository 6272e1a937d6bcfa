import { seasonAfterMove } from "@fencerow/core/seasons/seasonAfterMove";
import { notFound } from "../http/refusals";
import type { Reader } from "../records/source";

interface OnField {
  fieldId: string;
  seasonId?: string | null;
}

/**
 * The id of the season that a record belongs to: the one it names, else its field's current one.
 * Deleted fields are accepted, since the record may have waited on a phone.
 */
export const seasonOfRecord = async (
  { db, member }: Reader,
  { fieldId, seasonId }: OnField,
  before?: Pick<OnField, "seasonId">,
): Promise<string> => {
  const ofFarm = db
    .selectFrom("seasons")
    .innerJoin("fields", "fields.id", "seasons.fieldId")
    .select(["seasons.id", "fieldId", "year", "cropNumber", "seasons.crop"])
    .select("fields.seasonId as currentId")
    .where("fields.farmId", "=", member.farmId);
  const seasons = await ofFarm.where("fieldId", "=", fieldId).execute();
  const currentId = seasons[0]?.currentId;
  if (!currentId) throw notFound("field", "fieldId");
  if (!seasonId) return currentId;
  if (seasons.some(({ id }) => id === seasonId)) return seasonId;
  if (seasonId !== before?.seasonId) throw notFound("season", "seasonId");

  const left = await ofFarm
    .where("seasons.id", "=", seasonId)
    .executeTakeFirst();
  return seasonAfterMove(left, { id: fieldId, seasonId: currentId }, seasons);
};
