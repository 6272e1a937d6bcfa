import type { Area } from "../area";

export const binsArea: Area = {};
