import type { Area } from "../area";
import { farmRoutes } from "./farmRoutes";
import { memberRoutes } from "./memberRoutes";
import { onboardingRoutes } from "./onboardingRoutes";

export const farmsArea: Area = {
  routes: (api) => {
    onboardingRoutes(api);
    farmRoutes(api);
    memberRoutes(api);
  },
};
