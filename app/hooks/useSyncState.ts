import { useCallback, useState } from "react";
import { shallowEqual } from "react-redux";
import { toast } from "../components/toast";
import { isWaiting } from "../services/outbox/change";
import { selectOffline } from "../store/connectionSlice";
import { selectChanges } from "../store/outboxSlice";
import { LAST_SYNC_NAME } from "../store/syncSlice";
import { usePhoneState } from "./usePhoneState";
import { useOpenFarm } from "./useServices";

interface SyncSummary {
  /** No signal, or the server doesn't answer. */
  offline: boolean;
  error: string | null;
  lastSyncAt: number | null;
  syncNow(): Promise<void>;
}

export const useSyncState = (): SyncSummary => {
  const { syncNow } = useOpenFarm().sync;
  return usePhoneState(
    (state) => ({
      offline: selectOffline(state),
      error: state.sync.error,
      lastSyncAt: (state.kept[LAST_SYNC_NAME] as number | undefined) ?? null,
      syncNow,
    }),
    shallowEqual,
  );
};

export const useUnsentCounts = (): {
  waitingCount: number;
  refusedCount: number;
} =>
  usePhoneState((state) => {
    const changes = selectChanges(state);
    return {
      waitingCount: changes.filter(isWaiting).length,
      refusedCount: changes.filter(({ refusal }) => refusal).length,
    };
  }, shallowEqual);

export const useOffline = (): boolean => usePhoneState(selectOffline);

/** For pull to refresh: `refreshing` is true only during a sync that `onRefresh` began. */
export const useRefresh = (): { refreshing: boolean; onRefresh(): void } => {
  const { sync } = useOpenFarm();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void sync.syncNow().then(() => {
      setRefreshing(false);
      const failure = sync.pullFailure();
      if (failure) toast(failure, "error");
    });
  }, [sync]);
  return { refreshing, onRefresh };
};
