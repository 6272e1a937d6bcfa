import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { palette, typeScale } from "../constants/theme";
import { useOffline, useUnsentCounts } from "../hooks/useSyncState";

export const OfflineStrip = memo((): ReactElement | null => {
  const offline = useOffline();
  const { waitingCount } = useUnsentCounts();
  if (!offline) return null;
  return (
    <Text role="status" style={styles.strip}>
      {waitingCount > 0
        ? `Offline · ${waitingCount} waiting to send`
        : "Offline"}
    </Text>
  );
});

const styles = StyleSheet.create({
  strip: {
    padding: 4,
    textAlign: "center",
    fontSize: typeScale.caption,
    fontWeight: "700",
    color: palette.onSolid,
    backgroundColor: palette.alert,
  },
});
