import { Mark } from "@fencerow/app/components/Mark";
import { shared } from "@fencerow/app/constants/sharedStyles";
import { palette } from "@fencerow/app/constants/theme";
import type { LocalNotification } from "@fencerow/app/device/notifications";
import { type ReactElement, useEffect, useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { setSwitches } from "../switches";
import { onShown } from "./notifications";

const SHOWN_FOR_MS = 5000;

export const NotificationBanner = (): ReactElement | null => {
  const [shown, setShown] = useState<LocalNotification | null>(null);

  useEffect(() => onShown(setShown), []);
  useEffect(() => {
    const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${shown.title}`}
      style={styles.banner}
      onPress={() => {
        setShown(null);
        setSwitches({ tapped: shown.id });
      }}
    >
      <Mark size={36} />
      <View style={shared.fill}>
        <Text style={shared.strong}>{shown.title}</Text>
        <Text style={shared.detail}>{shown.body}</Text>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 8,
    left: 8,
    right: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: 16,
    backgroundColor: palette.surface,
    boxShadow: "0 6px 24px rgba(0, 0, 0, 0.3)",
  },
});
