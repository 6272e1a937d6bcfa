import type { Area } from "../area";

export const weatherArea: Area = {};
