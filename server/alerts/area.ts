import type { Area } from "../area";

export const alertsArea: Area = {};
