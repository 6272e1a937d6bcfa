import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { usePhoneState } from "../../hooks/usePhoneState";
import type { PhoneState } from "../../store/phoneStore";
import { selectRecord, selectWaitingIds } from "../../store/records";

// The server's copy is asked too, for the season that a load was moved or deleted from.
const selectTouched = (state: PhoneState): string[] =>
  [...selectWaitingIds(state)].flatMap((id) =>
    (["loads", "jobs"] as const)
      .flatMap((kind) => [
        state.copy[kind].entities[id],
        selectRecord(state, kind, id),
      ])
      .flatMap((record) =>
        record?.seasonId && (!("type" in record) || record.type === "harvest")
          ? record.seasonId
          : [],
      ),
  );

/** The seasons whose yield a waiting load or harvest job changes. */
export const useWaitingSeasons = (): ReadonlySet<string> => {
  const ids = usePhoneState(selectTouched, shallowEqual);
  return useMemo(() => new Set(ids), [ids]);
};
