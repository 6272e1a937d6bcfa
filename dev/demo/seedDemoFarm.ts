import { tendCrops } from "./applications";
import { foundFarm, type SeedOptions } from "./farm";
import { layOutFields } from "./fields";
import { buyFleet } from "./fleet";
import { bringInHarvests } from "./harvest";
import { walkFields } from "./scouting";

/** Needs a running server with its worker on, and the generated landscape for the same `startDay` as its imagery. */
export const seedDemoFarm = async (options: SeedOptions): Promise<void> => {
  const farm = await foundFarm(options);
  const fleet = await buyFleet(farm);
  const { last, current } = await layOutFields(farm);
  await Promise.all([
    tendCrops(farm, fleet, current),
    bringInHarvests(farm, fleet, last, current),
    walkFields(farm, current),
  ]);
};
