import type { Role } from "@fencerow/core/records/member";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/Icon";
import { Screen } from "../components/Screen";
import { palette, typeScale } from "../constants/theme";
import { useMember } from "../hooks/useMembership";
import { useScoutingLinks } from "../screens/scouting/useScoutingLinks";
import { useYieldsAhead } from "../screens/yield/useLedger";
import type { TabRoutes } from "../types/navigation";
import { screens } from "./screens";

const TABS: Record<keyof TabRoutes, { title: string; icon: IconName }> = {
  Fields: { title: "Fields", icon: "texture-box" },
  Jobs: { title: "Jobs", icon: "clipboard-check-outline" },
  InCab: { title: "In-Cab", icon: "tractor" },
  Harvest: { title: "Harvest", icon: "barley" },
  Scouting: { title: "Scouting", icon: "binoculars" },
  More: { title: "More", icon: "dots-horizontal" },
};

const TABS_OF_ROLE: Record<Role, (keyof TabRoutes)[]> = {
  manager: ["Fields", "Jobs", "InCab", "Harvest", "More"],
  operator: ["Fields", "Jobs", "InCab", "More"],
  scout: ["Fields", "Scouting", "More"],
};

const BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabRoutes>();

export const HomeTabs = (): ReactElement => {
  useScoutingLinks();
  useYieldsAhead();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.textFaint,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: typeScale.caption, fontWeight: "600" },
        tabBarStyle: {
          height: BAR_HEIGHT + useSafeAreaInsets().bottom,
          paddingTop: 2,
        },
      }}
    >
      {TABS_OF_ROLE[useMember().role].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screens[name] ?? Screen}
          options={{
            title: TABS[name].title,
            tabBarAccessibilityLabel: TABS[name].title,
            tabBarIcon: ({ color }) => (
              <Icon name={TABS[name].icon} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};
