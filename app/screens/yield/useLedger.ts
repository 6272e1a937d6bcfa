import type { Load } from "@fencerow/core/records/load";
import type { Ledger } from "@fencerow/core/yield/ledger";
import { usePhoneState } from "../../hooks/usePhoneState";
import { selectLedger, selectLoadsBySeason } from "../../store/yields";

export const useLedger = (): Ledger | null => usePhoneState(selectLedger);

export const useLoadsBySeason = (): ReadonlyMap<string, readonly Load[]> =>
  usePhoneState(selectLoadsBySeason);
