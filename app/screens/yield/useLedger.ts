import type { Load } from "@fencerow/core/records/load";
import { groupBy } from "@fencerow/core/yield/groupBy";
import {
  createLedger,
  type Ledger,
  YIELD_KINDS,
} from "@fencerow/core/yield/ledger";
import { lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { useFarm } from "../../hooks/useMembership";
import {
  useAllRecords,
  useListsReady,
  usePartialSeasons,
} from "../../hooks/useRecords";

// Kept apart from the ledger, which is made anew each time a working combine reports.
const groupBySeason = lruMemoize((loads: readonly Load[]) =>
  groupBy(loads, (load) => load.seasonId),
);

// The table and the screens opened from it share one ledger, and so the rows that it has worked out.
const ledgerOf = lruMemoize(createLedger, shallowEqual);

export const useLoadsBySeason = (): ReadonlyMap<string, readonly Load[]> =>
  groupBySeason(useAllRecords("loads"));

/** The farm's harvests, waiting changes included. Null until every list that they need is on the phone. */
export const useLedger = (): Ledger | null => {
  const records = {
    standardMoisture: useFarm().standardMoisture,
    fields: useAllRecords("fields"),
    seasons: useAllRecords("seasons"),
    jobs: useAllRecords("jobs"),
    strays: useAllRecords("strays"),
    loadsBySeason: useLoadsBySeason(),
    partialSeasonIds: usePartialSeasons().ids,
  };
  return useListsReady(...YIELD_KINDS) ? ledgerOf(records) : null;
};
