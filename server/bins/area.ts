import type { Area } from "../area";
import { serveRecords } from "../records/writeRoutes";
import { bins } from "./bins";

export const binsArea: Area = { routes: (api) => serveRecords(api, bins) };
