import type { Area } from "../area";
import { serveRecords } from "../records/writeRoutes";
import { observations } from "./observations";

export const observationsArea: Area = {
  routes: (api) => serveRecords(api, observations),
};
