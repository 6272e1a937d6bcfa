import type { Area } from "../area";
import { serveRecords } from "../records/writeRoutes";
import { loads } from "./loads";

export const loadsArea: Area = { routes: (api) => serveRecords(api, loads) };
