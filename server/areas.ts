import type { Area } from "./area";
import { accountsArea } from "./accounts/area";
import { alertsArea } from "./alerts/area";
import { binsArea } from "./bins/area";
import { boundariesArea } from "./boundaries/area";
import { farmsArea } from "./farms/area";
import { fieldsArea } from "./fields/area";
import { imageryArea } from "./imagery/area";
import { jobsArea } from "./jobs/area";
import { liveArea } from "./live/area";
import { loadsArea } from "./loads/area";
import { machinesArea } from "./machines/area";
import { marketsArea } from "./markets/area";
import { mediaArea } from "./media/area";
import { observationsArea } from "./observations/area";
import { recordsArea } from "./records/area";
import { telemetryArea } from "./telemetry/area";
import { timelineArea } from "./timeline/area";
import { weatherArea } from "./weather/area";
import { yieldArea } from "./yield/area";

export const AREAS: Area[] = [
  recordsArea,
  accountsArea,
  farmsArea,
  fieldsArea,
  machinesArea,
  jobsArea,
  telemetryArea,
  liveArea,
  imageryArea,
  alertsArea,
  boundariesArea,
  observationsArea,
  mediaArea,
  binsArea,
  loadsArea,
  yieldArea,
  timelineArea,
  weatherArea,
  marketsArea,
];
