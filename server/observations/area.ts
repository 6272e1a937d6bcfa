import type { Area } from "../area";

export const observationsArea: Area = {};
