import type { Area } from "../area";

export const telemetryArea: Area = {};
