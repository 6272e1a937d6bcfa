import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shared } from "../constants/sharedStyles";
import { palette } from "../constants/theme";
import { TopBar } from "../navigation/TopBar";
import { useIsTab } from "../navigation/useIsTab";
import { FootBar } from "./FootBar";
import { PullToRefresh } from "./PullToRefresh";

export interface FrameProps {
  /** Inside a tab the header shows the farm instead. */
  title?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Edge to edge above the scrolling part, as for a map. */
  top?: ReactNode;
  footer?: ReactNode;
  /** False leaves the scrolling and the margins to the content. */
  scroll?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children?: ReactNode;
}

export const Screen = ({
  title,
  actions,
  top,
  footer,
  scroll = true,
  refresh,
  children,
}: FrameProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsTab() ? 0 : insets.bottom;
  return (
    <View style={[styles.ground, { paddingBottom }]}>
      {/* Android draws edge to edge, so it needs the padding as much as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={shared.fill}>
        <TopBar title={title} actions={actions} />
        {top}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[shared.page, styles.grow]}
            refreshControl={refresh && <PullToRefresh {...refresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={shared.fill}>{children}</View>
        )}
        {footer && <FootBar>{footer}</FootBar>}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.ground },
  grow: { flexGrow: 1 },
});
