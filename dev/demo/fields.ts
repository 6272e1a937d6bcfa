import type { FieldImagery } from "@fencerow/core/api/layers";
import type { Field } from "@fencerow/core/records/field";
import { setTimeout } from "node:timers/promises";
import { CROP_CALENDAR, type CropName, cropOf } from "../landscape/crops";
import type { DemoFarm } from "./farm";
import { type Plot, type PlotName, surveyPlots } from "./plots";

/** One field in one season. */
export interface Planting extends Plot {
  fieldId: string;
  seasonId: string;
  crop: CropName;
}

export type Plantings = Record<PlotName, Planting>;

const awaitImagery = async (
  farm: DemoFarm,
  { id, name }: Field,
): Promise<void> => {
  for (let tries = 0; tries < 1200; tries++) {
    const { state } = await farm.manager<FieldImagery>(
      "GET",
      `/fields/${id}/imagery`,
    );
    if (state !== "searching") return;
    await setTimeout(500);
  }
  throw new Error(`The imagery of ${name} never arrived.`);
};

/** Each field starts in last season, long enough for that season's imagery to be read, and then moves on. */
export const layOutFields = async (
  farm: DemoFarm,
): Promise<{ last: Plantings; current: Plantings }> => {
  const year = Number(farm.dateOn(CROP_CALENDAR.Corn.sown).slice(0, 4));
  const seasons = { last: {} as Plantings, current: {} as Plantings };
  await Promise.all(
    surveyPlots(farm.near).map(async (plot) => {
      const { name, boundary, parcel } = plot;
      const plantingOf = ({ id, seasonId, crop }: Field): Planting => ({
        ...plot,
        fieldId: id,
        seasonId,
        crop: crop as CropName,
      });
      const field = await farm.manager<Field>("POST", "/fields", {
        name,
        boundary,
        crop: cropOf(parcel, -1),
        seasonYear: year - 1,
      });
      seasons.last[name] = plantingOf(field);
      await awaitImagery(farm, field);
      seasons.current[name] = plantingOf(
        await farm.manager<Field>("PATCH", `/fields/${field.id}`, {
          crop: cropOf(parcel, 0),
          seasonYear: year,
        }),
      );
    }),
  );
  return seasons;
};
