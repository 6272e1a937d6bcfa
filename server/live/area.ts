import type { Area } from "../area";

export const liveArea: Area = {};
