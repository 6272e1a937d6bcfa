import { groupBy } from "@fencerow/core/yield/groupBy";
import {
  createLedger,
  type Ledger,
  YIELD_KINDS,
} from "@fencerow/core/yield/ledger";
import { createSelector } from "@reduxjs/toolkit";
import { selectListsReady, selectMembership } from "./membership";
import type { PhoneState } from "./phoneStore";
import { selectList } from "./records";

export const selectLoadsBySeason = createSelector(
  [selectList.loads.all],
  (loads) => groupBy(loads, (load) => load.seasonId),
);

const selectLedgerSoFar = createSelector(
  [
    (state: PhoneState) => selectMembership(state).farm.standardMoisture,
    selectList.fields.all,
    selectList.seasons.all,
    selectList.jobs.all,
    selectList.strays.all,
    selectLoadsBySeason,
    (state: PhoneState) => state.sync.partialSeasonIds,
  ],
  (
    standardMoisture,
    fields,
    seasons,
    jobs,
    strays,
    loadsBySeason,
    partialIds,
  ) =>
    createLedger({
      standardMoisture,
      fields,
      seasons,
      jobs,
      strays,
      loadsBySeason,
      partialSeasonIds: new Set(partialIds),
    }),
);

/** The farm's harvests, waiting changes included. Null until every list that they need is on the phone. */
export const selectLedger = (state: PhoneState): Ledger | null =>
  selectListsReady(state, YIELD_KINDS) ? selectLedgerSoFar(state) : null;
