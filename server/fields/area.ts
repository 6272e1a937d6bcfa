import type { Area } from "../area";
import { serveReads } from "../records/readRoutes";
import { serveRecords } from "../records/writeRoutes";
import { fields } from "./fields";
import { seasons } from "./seasons";

export const fieldsArea: Area = {
  routes: (api) => {
    serveRecords(api, fields);
    serveReads(api, seasons);
  },
};
