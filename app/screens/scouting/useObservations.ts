import type { Observation } from "@fencerow/core/records/observation";
import {
  filterObservations,
  newestFirst,
  type ObservationFilter,
} from "@fencerow/core/scouting/filter";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useFarm } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";

// Sorted once for each version of the list, and not each time that a screen opens.
const sortedObservations = weakMapMemoize(
  (all: readonly Observation[]): readonly Observation[] =>
    [...all].sort(newestFirst),
);

/** Newest first. Keep the filter's identity between renders. */
export const useObservations = (filter: ObservationFilter): Observation[] => {
  const all = useRecords("observations");
  const { timeZone } = useFarm();
  return useMemo(
    () => filterObservations(sortedObservations(all), filter, timeZone),
    [all, filter, timeZone],
  );
};
