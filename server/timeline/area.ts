import type { Area } from "../area";

export const timelineArea: Area = {};
