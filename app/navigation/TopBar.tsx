import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "../components/IconAction";
import { Mark } from "../components/Mark";
import { shared } from "../constants/sharedStyles";
import { palette, TOUCH_TARGET, typeScale } from "../constants/theme";
import { useFarm } from "../hooks/useMembership";
import { FarmMenu } from "./FarmMenu";
import { OfflineStrip } from "./OfflineStrip";
import { SyncButton } from "./SyncButton";
import { useIsTab } from "./useIsTab";
import { useStack } from "./useStack";

interface Props {
  title?: string;
  actions?: ReactNode;
}

const FarmBar = (): ReactElement => (
  <View style={styles.band}>
    <View style={shared.fill}>
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[shared.strong, styles.farm]}
      >
        {useFarm().name}
      </Text>
    </View>
    <Mark size={34} />
    <View style={[shared.fill, styles.end]}>
      <SyncButton />
      <FarmMenu />
    </View>
  </View>
);

/** The title stays centred while it can, and then takes the room that the buttons leave. */
const TitleBar = ({ title, actions }: Props): ReactElement => {
  const [actionsWidth, setActionsWidth] = useState(TOUCH_TARGET);
  return (
    <View style={styles.band}>
      <View style={styles.side}>
        <IconAction
          icon="arrow-left"
          label="Back"
          onPress={useStack().goBack}
        />
      </View>
      <Text
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[shared.headline, styles.subject]}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end, { minWidth: actionsWidth }]}>
        <View
          style={styles.buttons}
          onLayout={({ nativeEvent }) =>
            setActionsWidth(nativeEvent.layout.width || actionsWidth)
          }
        >
          {actions}
        </View>
      </View>
    </View>
  );
};

export const TopBar = (props: Props): ReactElement => (
  <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>
    <OfflineStrip />
    {useIsTab() ? <FarmBar /> : <TitleBar {...props} />}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    zIndex: 1,
    backgroundColor: palette.surface,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.18)",
  },
  band: {
    minHeight: 56,
    paddingHorizontal: 4,
    flexDirection: "row",
    alignItems: "center",
  },
  side: { flex: 1, minWidth: TOUCH_TARGET },
  buttons: { flexDirection: "row", minWidth: TOUCH_TARGET },
  end: { flexDirection: "row", justifyContent: "flex-end" },
  farm: { paddingLeft: 12, paddingRight: 8, fontSize: typeScale.detail },
  subject: { flexShrink: 1, textAlign: "center" },
});
