import { wordingFor } from "@fencerow/core/yield/wording";
import { useFormat } from "../../hooks/useFormat";
import { useFarm } from "../../hooks/useMembership";
import {
  useAllRecords,
  useRecordsById,
  useWaitingIds,
} from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import type { YieldSources } from "../../reports/yield/sources";

export const useYieldSources = (): YieldSources => {
  const bins = useRecordsById("bins");
  return {
    ...wordingFor(useFormat(), useAllRecords("machines")),
    farmName: useFarm().name,
    binName: (binId) =>
      binId === null ? "Off the farm" : (bins[binId]?.name ?? "A bin"),
    waitingIds: useWaitingIds(),
    now: useServices().now,
  };
};
