import type { Area } from "../area";

export const marketsArea: Area = {};
