import { HarvestScreen } from "../../screens/harvest/HarvestScreen";
import { FarmYieldScreen } from "../../screens/yield/farm/FarmYieldScreen";
import { FieldLoadsScreen } from "../../screens/yield/field/FieldLoadsScreen";
import { FieldYieldScreen } from "../../screens/yield/field/FieldYieldScreen";
import { MonitorTotalScreen } from "../../screens/yield/monitor/MonitorTotalScreen";
import { PastHarvestScreen } from "../../screens/yield/monitor/PastHarvestScreen";
import type { ScreenTable } from "../../types/navigation";

export const yieldScreens = {
  Harvest: HarvestScreen,
  FieldYield: FieldYieldScreen,
  FieldLoads: FieldLoadsScreen,
  FarmYield: FarmYieldScreen,
  MonitorTotal: MonitorTotalScreen,
  PastHarvest: PastHarvestScreen,
} satisfies ScreenTable;
