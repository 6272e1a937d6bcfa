import type { Load } from "@fencerow/core/records/load";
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
  useRecords,
} from "../../hooks/useRecords";

// A plain loop: on a large farm this passes over every load of every year.
const groupBySeason = lruMemoize((loads: readonly Load[]) => {
  const groups = new Map<string, Load[]>();
  for (let index = 0; index < loads.length; index++) {
    const load = loads[index]!;
    const group = groups.get(load.seasonId);
    if (group) group.push(load);
    else groups.set(load.seasonId, [load]);
  }
  return groups;
});

// The table and the screens opened from it share one ledger, and so the rows that it has worked out.
const ledgerOf = lruMemoize(createLedger, shallowEqual);

export const useLoadsBySeason = (): ReadonlyMap<string, readonly Load[]> =>
  groupBySeason(useRecords("loads"));

/** The farm's harvests, waiting changes included. Null until every list that they need is on the phone. */
export const useLedger = (): Ledger | null => {
  const records = {
    standardMoisture: useFarm().standardMoisture,
    fields: useAllRecords("fields"),
    seasons: useRecords("seasons"),
    jobs: useRecords("jobs"),
    strays: useRecords("strays"),
    loadsBySeason: useLoadsBySeason(),
    partialSeasonIds: usePartialSeasons().ids,
  };
  return useListsReady(...YIELD_KINDS) ? ledgerOf(records) : null;
};
