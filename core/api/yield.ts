import { z } from "zod";
import { idSchema } from "../records/common";
import { onBasis } from "../yield/basis";
import {
  type FieldYield,
  GRADES,
  STAGES,
  WITHHELD_REASONS,
} from "../yield/fieldYield";
import { withheldSentence, type Wording } from "../yield/wording";

const figure = z.number().nullable();

/** Tonnes and yields are as weighed, except the `dry` ones, which are at `standardMoisturePct`. */
const yieldItemSchema = z.object({
  fieldId: idSchema,
  fieldName: z.string(),
  seasonId: idSchema,
  crop: z.string(),
  areaHa: z.number(),
  stage: z.enum(STAGES),
  loadCount: z.int(),
  weighedT: figure,
  weighedTPerHa: figure,
  moisturePct: figure,
  borrowedMoistureCount: z.int(),
  standardMoisturePct: figure,
  dryT: figure,
  dryTPerHa: figure,
  machineT: figure,
  machineTPerHa: figure,
  cutPct: figure,
  cutTPerHa: figure,
  deviationPct: figure,
  grade: z.enum(GRADES).nullable(),
  withheld: z
    .object({
      reason: z.enum(WITHHELD_REASONS),
      machineIds: z.array(idSchema.nullable()),
      message: z.string(),
    })
    .nullable(),
});

/** The reply of `GET /yield`. `season` is null on a farm with no fields. */
export const yieldReplySchema = z.object({
  season: z.int().nullable(),
  items: z.array(yieldItemSchema),
});
export type YieldReply = z.infer<typeof yieldReplySchema>;

export const toYieldItem = (
  row: FieldYield,
  wording: Wording,
): YieldReply["items"][number] => {
  const { season, weighing, withheld } = row;
  return {
    fieldId: season.fieldId,
    fieldName: row.fieldName,
    seasonId: season.id,
    crop: season.crop,
    areaHa: season.areaHa,
    stage: row.stage,
    loadCount: weighing.loadCount,
    ...onBasis(row, "weighed"),
    moisturePct: weighing.moisturePct,
    borrowedMoistureCount: weighing.borrowedMoistureCount,
    standardMoisturePct: row.terms.standardPct,
    dryT: weighing.dryT,
    dryTPerHa: weighing.dryT && onBasis(row, "standard").weighedTPerHa,
    cutPct: row.cutPct,
    deviationPct: row.deviationPct,
    grade: row.grade,
    withheld: withheld && {
      reason: withheld.reason,
      machineIds: withheld.machineIds,
      message: withheldSentence(row, wording)!,
    },
  };
};
