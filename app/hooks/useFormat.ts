import { createFormat, type Format } from "@fencerow/core/units/format";
import type { UnitSystem } from "@fencerow/core/records/farm";
import { lruMemoize } from "@reduxjs/toolkit";
import { useDevice } from "../device/DeviceContext";
import { useFarm } from "./useMembership";

// Every component shares one formatter, and so the dates that it remembers.
const formatFor = lruMemoize(
  (units: UnitSystem, timeZone: string, locale: string) =>
    createFormat({ units, timeZone, locale }),
);

/** Figures in the farm's units and zone, written as the phone's locale writes them. */
export const useFormat = (): Format => {
  const { units, timeZone } = useFarm();
  return formatFor(units, timeZone, useDevice().region.locale);
};
