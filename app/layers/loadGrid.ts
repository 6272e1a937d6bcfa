import type { Grid } from "@fencerow/core/grid/grid";
import { decodeGrid } from "@fencerow/core/grid/gridFile";
import QuickLRU from "quick-lru";
import type { FarmServices } from "../services/farmServices";
import { noteGridText } from "./gridText";
import { perFarm } from "./perFarm";

const RECENT_GRIDS = 16;

const recentOf = perFarm(
  () => new QuickLRU<string, Grid>({ maxSize: RECENT_GRIDS }),
);

export const gridInMemory = (
  services: FarmServices,
  path: string,
): Grid | undefined => recentOf(services).get(path);

/** From memory, else the phone's files, else the server. Throws a `RequestError` when none has it. */
export const loadGrid = async (
  services: FarmServices,
  path: string,
): Promise<Grid> => {
  const recent = recentOf(services);
  if (!recent.has(path)) {
    const [bytes, text] = await Promise.all([
      services.grids.read(path),
      services.grids.readBase64(path),
    ]);
    // Two readers get one object, since a grid is known by its identity.
    if (!recent.has(path)) recent.set(path, decodeGrid(bytes));
    noteGridText(recent.get(path)!, text);
  }
  return recent.get(path)!;
};
