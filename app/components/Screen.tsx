import type { ReactElement, ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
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
  scrollRef?: Ref<ScrollView>;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children?: ReactNode;
}

export const Screen = ({
  title,
  actions,
  top,
  footer,
  scroll = true,
  scrollRef,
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
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[shared.page, styles.grow]}
            refreshControl={refresh && <RefreshControl {...refresh} />}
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
