import type { LonLat } from "@fencerow/core/geometry/shapes";
import { HOUR_MS } from "@fencerow/core/units/dates";
import { sort, sum } from "d3-array";
import { CROP_CALENDAR, type CropName, YEAR_DAYS } from "../landscape/crops";
import { groundAt } from "../landscape/ground";
import { randomFor } from "../landscape/noise";
import { toSurvey } from "../landscape/township";
import type { DemoFarm } from "./farm";
import type { Plantings } from "./fields";
import { driveField, recordWork, type Work } from "./fieldWork";
import type { Fleet } from "./fleet";
import {
  type HarvestStory,
  LAST_HARVEST,
  MONITOR_BIAS,
  THIS_HARVEST,
} from "./harvestStories";
import { fillTrucks, type Truckload } from "./truckloads";

const GRAIN: Record<CropName, { tPerHa: number; moisturePct: number }> = {
  Corn: { tPerHa: 12.6, moisturePct: 18 },
  Soybeans: { tPerHa: 4.1, moisturePct: 13 },
  Wheat: { tPerHa: 6.2, moisturePct: 14.4 },
};
const TARE_KG = 9_840;
const TRUCK_KG = 15_000;

interface Season {
  /** 0 for this season and −1 for the last. */
  offset: number;
  fields: Plantings;
  stories: HarvestStory[];
  bins: { id: string; roomKg: number }[];
}

const dayOf = (
  { offset, fields }: Season,
  { field, day }: HarvestStory,
): number => offset * YEAR_DAYS + CROP_CALENDAR[fields[field].crop].cut + day;

const cut = async (
  farm: DemoFarm,
  fleet: Fleet,
  season: Season,
  story: HarvestStory,
): Promise<Truckload[]> => {
  const planting = season.fields[story.field];
  const random = randomFor(planting.parcel.number, season.offset);
  const bias = MONITOR_BIAS[story.combine] + (random() - 0.5) * 0.016;
  const level =
    GRAIN[planting.crop].tPerHa *
    (0.93 + random() * 0.14 + season.offset * 0.04);
  const nowMs = farm.startDay.getTime();
  const work: Work = {
    job: { type: "harvest" },
    planting,
    rig: fleet[story.combine],
    rate: {
      unit: "t/ha",
      at: (point: LonLat) =>
        level * bias * (1 + 0.36 * groundAt(...toSurvey(point)).soil),
    },
    startMs: story.stillCutting
      ? nowMs - 2.2 * HOUR_MS
      : farm.timeOn(dayOf(season, story), "10:30"),
    unfinished: story.stillCutting
      ? { atMs: nowMs, status: "in_progress" }
      : undefined,
  };
  const track = driveField(work);
  const trucks = fillTrucks(
    track,
    work.rig.widthM,
    bias,
    () => TRUCK_KG * (0.97 + random() * 0.06),
  );
  if (story.contractor) work.job.machineId = null;
  if (story.contractor === "gave a total")
    work.job.monitorTotalT = Math.round(
      (sum(trucks, (truck) => truck.netKg) / 1000) * (0.96 + random() * 0.06),
    );
  await recordWork(farm, work, track);
  return trucks;
};

const book = async (
  farm: DemoFarm,
  { fields, bins, offset }: Season,
  story: HarvestStory,
  trucks: Truckload[],
  firstTicket: number,
): Promise<void> => {
  const random = randomFor(firstTicket, offset);
  const tickets = trucks
    .map((truck, index) => ({
      ...truck,
      ticket: String(firstTicket + index),
      moisturePct:
        Math.round(
          (GRAIN[fields[story.field].crop].moisturePct +
            (random() - 0.5) * 1.6) *
            10,
        ) / 10,
      planting:
        fields[
          story.bookedTo && index >= trucks.length - 2
            ? story.bookedTo
            : story.field
        ],
    }))
    .slice(story.lostTickets);
  if (story.typedTwice) tickets.push(tickets[1]!);

  for (const { netKg, planting, ...load } of tickets) {
    const bin = bins.find(({ roomKg }) => roomKg >= netKg);
    if (bin) bin.roomKg -= netKg;
    await farm.manager("POST", "/loads", {
      ...load,
      fieldId: planting.fieldId,
      seasonId: planting.seasonId,
      binId: bin?.id,
      source: "scale",
      grossKg: TARE_KG + netKg,
      tareKg: TARE_KG,
    });
  }
};

/** Last season's grain was sold off the field; this season's goes into the bins. */
export const bringInHarvests = async (
  farm: DemoFarm,
  fleet: Fleet,
  last: Plantings,
  current: Plantings,
): Promise<void> => {
  const bins = await Promise.all(
    [400, 400, 250, 900].map(async (capacityT, index) => {
      const { id } = await farm.manager("POST", "/bins", {
        name: `Bin ${index + 1}`,
        capacityT,
        crop: index < 3 ? "Wheat" : "Corn",
      });
      return { id, roomKg: capacityT * 1000 };
    }),
  );
  const seasons: Season[] = [
    { offset: -1, fields: last, stories: LAST_HARVEST, bins: [] },
    { offset: 0, fields: current, stories: THIS_HARVEST, bins },
  ];
  let ticket = 4001;
  for (const season of seasons) {
    for (const story of sort(season.stories, (each) => dayOf(season, each))) {
      const trucks = await cut(farm, fleet, season, story);
      await book(farm, season, story, trucks, ticket);
      ticket += trucks.length;
    }
  }
};
