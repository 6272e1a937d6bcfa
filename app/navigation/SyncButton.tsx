import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { IconAction } from "../components/IconAction";
import { palette, TOUCH_TARGET } from "../constants/theme";
import { useRefresh, useUnsentCounts } from "../hooks/useSyncState";
import { useStack } from "./useStack";

export const SyncButton = (): ReactElement => {
  const { waitingCount, refusedCount } = useUnsentCounts();
  const { refreshing, onRefresh } = useRefresh();
  const stack = useStack();

  if (refreshing)
    return (
      <ActivityIndicator
        aria-label="Syncing"
        color={palette.primary}
        style={styles.spinner}
      />
    );
  // Syncing again can't mend a refusal, so the button leads to it.
  if (refusedCount > 0) {
    return (
      <IconAction
        icon="sync-alert"
        label={`${refusedCount} refused by the server`}
        badge={{ count: refusedCount, tone: "alert" }}
        onPress={() => stack.navigate("UnsentWork")}
      />
    );
  }
  return (
    <IconAction
      icon="sync"
      label={
        waitingCount > 0 ? `Sync now, ${waitingCount} waiting` : "Sync now"
      }
      badge={{ count: waitingCount, tone: "watch" }}
      onPress={onRefresh}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
