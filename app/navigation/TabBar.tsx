import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { DefaultTheme } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, Text, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { palette, typeScale } from "../constants/theme";

const BAR_HEIGHT = 60;

/** The stock bar mounts each icon twice and an animated badge, which made it a tenth of opening the app. */
export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => (
  <View
    role="tablist"
    style={[
      styles.bar,
      { height: BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom },
    ]}
  >
    {state.routes.map(({ key, name }, index) => {
      const { title, tabBarIcon } = descriptors[key]!.options;
      const focused = index === state.index;
      const color = focused ? palette.primary : palette.textFaint;
      return (
        <Pressable
          key={key}
          // iOS makes nothing of role="tab".
          role={Platform.OS === "ios" ? "button" : "tab"}
          aria-label={title}
          aria-selected={focused}
          // The words can't grow, so iOS shows them large on a long press.
          accessibilityShowsLargeContentViewer
          accessibilityLargeContentTitle={title}
          onPress={() => navigation.navigate(name)}
          style={({ pressed }) => [styles.tab, pressed && shared.pressed]}
        >
          {tabBarIcon?.({ focused, color, size: 24 })}
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.word, { color }]}
          >
            {title}
          </Text>
        </Pressable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, paddingTop: 9, gap: 2, alignItems: "center" },
  word: {
    ...DefaultTheme.fonts.medium,
    fontSize: typeScale.caption,
    fontWeight: "600",
  },
});
