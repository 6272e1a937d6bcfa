import type { JobInput } from "@fencerow/core/records/job";
import { MINUTE_MS } from "@fencerow/core/units/dates";
import { sort } from "d3-array";
import { CROP_CALENDAR } from "../landscape/crops";
import { noise } from "../landscape/noise";
import type { DemoFarm } from "./farm";
import type { Planting, Plantings } from "./fields";
import { recordWork, type Work } from "./fieldWork";
import type { Fleet, Rig } from "./fleet";

const PRODUCTS = {
  Corn: {
    type: "planting",
    product: "Corn seed, 108 day",
    targetRate: 82_000,
    rateUnit: "seeds/ha",
  },
  Soybeans: {
    type: "planting",
    product: "Soybean seed, group 3",
    targetRate: 340_000,
    rateUnit: "seeds/ha",
  },
  Wheat: {
    type: "planting",
    product: "Hard wheat seed",
    targetRate: 110,
    rateUnit: "kg/ha",
  },
  herbicide: {
    type: "spraying",
    product: "Herbicide",
    targetRate: 100,
    rateUnit: "L/ha",
  },
  fungicide: {
    type: "spraying",
    product: "Fungicide",
    targetRate: 150,
    rateUnit: "L/ha",
  },
  urea: {
    type: "fertilizer",
    product: "Urea",
    targetRate: 120,
    rateUnit: "kg/ha",
  },
} satisfies Record<string, Partial<JobInput>>;
type Product = (typeof PRODUCTS)[keyof typeof PRODUCTS];

/** This season's planting, spraying and spreading, with jobs left in every status. */
export const tendCrops = async (
  farm: DemoFarm,
  fleet: Fleet,
  fields: Plantings,
): Promise<void> => {
  const { operatorId } = farm;
  const sprayer = fleet["Sprayer 1"];
  const apply = (
    product: Product,
    planting: Planting,
    rig: Rig,
    startMs: number,
    unfinished?: Work["unfinished"],
  ): Promise<void> =>
    recordWork(farm, {
      job: { ...product, operatorId: rig === sprayer ? operatorId : null },
      rate: {
        unit: product.rateUnit,
        at: ([lon, lat]) =>
          product.targetRate * (1 + 0.09 * noise(lon * 320, lat * 320)),
      },
      planting,
      rig,
      startMs,
      unfinished,
    });
  const plan = (
    job: Partial<JobInput>,
    { fieldId }: Planting,
    rig: Rig,
    day: number,
  ): Promise<{ id: string }> =>
    farm.manager("POST", "/jobs", {
      ...job,
      fieldId,
      machineId: rig.id,
      scheduledFor: farm.dateOn(day),
    });

  const sownOn = ({ crop, parcel }: Planting): number =>
    CROP_CALENDAR[crop].sown + parcel.lagDays;
  for (const planting of sort(Object.values(fields), sownOn)) {
    await apply(
      PRODUCTS[planting.crop],
      planting,
      fleet["Tractor 1"],
      farm.timeOn(sownOn(planting), "08:00"),
    );
    if (planting.crop !== "Wheat")
      await apply(
        PRODUCTS.herbicide,
        planting,
        sprayer,
        farm.timeOn(sownOn(planting) + 28, "07:00"),
      );
  }

  const nowMs = farm.startDay.getTime();
  await apply(
    PRODUCTS.urea,
    fields.Pivot,
    fleet["Tractor 2"],
    farm.timeOn(-1, "15:00"),
    { atMs: farm.timeOn(-1, "15:40"), status: "paused" },
  );
  await apply(
    PRODUCTS.fungicide,
    fields["Slough Quarter"],
    sprayer,
    nowMs - 35 * MINUTE_MS,
    { atMs: nowMs, status: "in_progress" },
  );

  await plan(
    { ...PRODUCTS.fungicide, operatorId },
    fields["South Quarter"],
    sprayer,
    1,
  );
  await plan(
    { ...PRODUCTS.herbicide, operatorId },
    fields["Creek Bend"],
    sprayer,
    3,
  );
  await plan(
    { type: "maintenance", product: "Mow the creek bank" },
    fields["Creek Top"],
    fleet["Tractor 1"],
    5,
  );
  const calledOff = await plan(
    PRODUCTS.fungicide,
    fields["Middle Quarter"],
    sprayer,
    -2,
  );
  await farm.manager("POST", `/jobs/${calledOff.id}/status`, {
    status: "cancelled",
  });
};
