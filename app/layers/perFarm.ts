import { weakMapMemoize } from "@reduxjs/toolkit";
import type { FarmServices } from "../services/farmServices";

/** Memory that belongs to the open farm, and goes when its member signs out. */
export const perFarm = <Value>(
  make: () => Value,
): ((services: FarmServices) => Value) => weakMapMemoize(make);
