import type { Area } from "../area";
import { keepCatchingUp } from "../coverage/catchUp";
import { coverageHooks } from "../coverage/hooks";
import { serveLayers } from "../coverage/layerRoutes";
import { strays } from "../coverage/strays";
import { serveReads } from "../records/readRoutes";
import { serveIntake } from "./intake";

export const telemetryArea: Area = {
  hooks: coverageHooks,
  routes: (api) => {
    serveIntake(api);
    serveLayers(api);
    serveReads(api, strays);
    api.addHook("onClose", keepCatchingUp(api.context));
  },
};
