import type { Area } from "../area";

export const imageryArea: Area = {};
