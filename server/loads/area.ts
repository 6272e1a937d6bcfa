import type { Area } from "../area";

export const loadsArea: Area = {};
