import { YIELD_KINDS } from "@fencerow/core/yield/ledger";
import { yieldTable } from "@fencerow/core/yield/table";
import { useEffect } from "react";
import { useStore } from "react-redux";
import { useCan } from "../../hooks/useMembership";
import { useListsReady } from "../../hooks/useRecords";
import type { PhoneState } from "../../store/phoneStore";
import { selectLedger } from "../../store/yields";

const AFTER_LAUNCH_MS = 300;

/** Sums the latest harvest once the first screen is up, so that a large farm's table opens as fast as a small one's. */
export const YieldsAhead = (): null => {
  const store = useStore<PhoneState>();
  const ready = useListsReady(...YIELD_KINDS);
  const wanted = useCan("harvest.read") && ready;
  useEffect(() => {
    if (!wanted) return;
    const timer = setTimeout(() => {
      const ledger = selectLedger(store.getState());
      if (ledger?.latestYear) yieldTable(ledger, ledger.latestYear, "weighed");
    }, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [store, wanted]);
  return null;
};
