import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, radius, type Tone, tones } from "../constants/theme";
import { ActionButton } from "./ActionButton";
import { Icon, type IconName } from "./Icon";

const ICONS: Record<Tone, IconName> = {
  primary: "information-outline",
  neutral: "information-outline",
  good: "check-circle-outline",
  watch: "alert-outline",
  alert: "alert-circle-outline",
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Text, which may hold nested Text. */
  children: ReactNode;
}

export const Notice = ({
  tone = "primary",
  icon = ICONS[tone],
  action,
  children,
}: Props): ReactElement => (
  <View
    role={tone === "alert" ? "alert" : "status"}
    style={[
      styles.box,
      {
        backgroundColor: tones[tone].tint,
        borderColor: `${tones[tone].solid}55`,
      },
    ]}
  >
    <Icon name={icon} color={tones[tone].solid} />
    <Text style={[shared.detail, shared.fill, styles.words]}>{children}</Text>
    {action && <ActionButton look="text" style={styles.remedy} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 12,
    gap: 10,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  words: { paddingVertical: 12, color: palette.text },
  remedy: { maxWidth: "40%", paddingHorizontal: 4 },
});
