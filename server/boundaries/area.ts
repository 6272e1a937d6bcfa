import type { Area } from "../area";

export const boundariesArea: Area = {};
