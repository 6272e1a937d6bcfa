import type { Role } from "@fencerow/core/records/member";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { Icon, type IconName } from "../components/Icon";
import { useMember } from "../hooks/useMembership";
import { InCabScreen } from "../screens/cab/InCabScreen";
import { FieldsScreen } from "../screens/fields/FieldsScreen";
import { HarvestScreen } from "../screens/harvest/HarvestScreen";
import { JobListScreen } from "../screens/jobs/JobListScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { ScoutingScreen } from "../screens/scouting/ScoutingScreen";
import { useScoutingLinks } from "../screens/scouting/useScoutingLinks";
import type { TabRoutes } from "../types/navigation";
import { guardScreen } from "./guardScreen";
import { TabBar } from "./TabBar";

interface Tab {
  title: string;
  icon: IconName;
  screen: ComponentType;
}

const TABS: Record<keyof TabRoutes, Tab> = {
  Fields: { title: "Fields", icon: "texture-box", screen: FieldsScreen },
  Jobs: {
    title: "Jobs",
    icon: "clipboard-check-outline",
    screen: JobListScreen,
  },
  InCab: { title: "In-Cab", icon: "tractor", screen: InCabScreen },
  Harvest: { title: "Harvest", icon: "barley", screen: HarvestScreen },
  Scouting: { title: "Scouting", icon: "binoculars", screen: ScoutingScreen },
  More: { title: "More", icon: "dots-horizontal", screen: MoreScreen },
};

const TABS_OF_ROLE: Record<Role, (keyof TabRoutes)[]> = {
  manager: ["Fields", "Jobs", "InCab", "Harvest", "More"],
  operator: ["Fields", "Jobs", "InCab", "More"],
  scout: ["Fields", "Scouting", "More"],
};

const Tabs = createBottomTabNavigator<TabRoutes>();

export const HomeTabs = (): ReactElement => {
  useScoutingLinks();
  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_OF_ROLE[useMember().role].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TABS[name].screen}
          options={{
            title: TABS[name].title,
            tabBarIcon: ({ color }) => (
              <Icon name={TABS[name].icon} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};
