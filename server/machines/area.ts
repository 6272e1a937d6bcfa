import type { Area } from "../area";

export const machinesArea: Area = {};
