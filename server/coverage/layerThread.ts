import { workerData } from "piscina";
import { connect } from "../database/connect";
import type { LayerOwner } from "./layerPlans";
import { drawLayers } from "./layerSets";

const { db } = connect(workerData.databaseUrl, console);

export const handle = (owner: LayerOwner): Promise<unknown> =>
  drawLayers(db, owner);
