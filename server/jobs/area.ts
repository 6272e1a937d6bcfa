import type { Area } from "../area";

export const jobsArea: Area = {};
