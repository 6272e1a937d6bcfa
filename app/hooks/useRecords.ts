import type { Refusal } from "@fencerow/core/api/envelopes";
import type { RecordKind, RecordOf } from "@fencerow/core/records/kinds";
import isEqual from "fast-deep-equal";
import { useMemo } from "react";
import { refusalOf } from "../services/failures";
import { selectListsReady } from "../store/membership";
import { selectList, selectRecord, selectWaitingIds } from "../store/records";
import { usePhoneState } from "./usePhoneState";
import { useOpenFarm } from "./useServices";

/** Unsorted, with waiting changes laid over, and without deleted records. */
export const useRecords = <Kind extends RecordKind>(
  kind: Kind,
): readonly RecordOf[Kind][] => usePhoneState(selectList[kind].present);

/** With the deleted fields, machines, bins and members that history still names. */
export const useAllRecords = <Kind extends RecordKind>(
  kind: Kind,
): readonly RecordOf[Kind][] => usePhoneState(selectList[kind].all);

/** Holds deleted records too. */
export const useRecordsById = <Kind extends RecordKind>(
  kind: Kind,
): Readonly<Record<string, RecordOf[Kind]>> =>
  usePhoneState(selectList[kind].byId);

export const useRecord = <Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordOf[Kind] | undefined =>
  usePhoneState((state) => selectRecord(state, kind, id), isEqual);

/** False until each list is on the phone whole. */
export const useListsReady = (...kinds: RecordKind[]): boolean =>
  usePhoneState((state) => selectListsReady(state, kinds));

/** Records with a change that the server doesn't have yet, and photos not yet uploaded. */
export const useWaitingIds = (): ReadonlySet<string> =>
  usePhoneState(selectWaitingIds);

interface PartialSeasons {
  /** Seasons that gave way when storage was full. They must not be totalled. */
  ids: ReadonlySet<string>;
  fetchAll(): Promise<Refusal | null>;
}

export const usePartialSeasons = (): PartialSeasons => {
  const farm = useOpenFarm();
  const ids = usePhoneState((state) => state.sync.partialSeasonIds, isEqual);
  return useMemo(
    () => ({
      ids: new Set(ids),
      fetchAll: () => farm.pullDroppedSeasons().then(() => null, refusalOf),
    }),
    [farm, ids],
  );
};
