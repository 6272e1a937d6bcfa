import type { Area } from "../area";

export const yieldArea: Area = {};
