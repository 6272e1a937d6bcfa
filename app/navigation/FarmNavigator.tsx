import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { palette } from "../constants/theme";
import { MachineEditorScreen } from "../screens/cab/MachineEditorScreen";
import { MachineScreen } from "../screens/cab/MachineScreen";
import { FieldEditorScreen } from "../screens/fieldEditor/FieldEditorScreen";
import { ImportBoundariesScreen } from "../screens/fieldEditor/import/ImportBoundariesScreen";
import { FieldMapScreen } from "../screens/fieldMap/FieldMapScreen";
import { FieldDetailScreen } from "../screens/fields/FieldDetailScreen";
import { BinEditorScreen } from "../screens/harvest/BinEditorScreen";
import { LoadEditorScreen } from "../screens/harvest/LoadEditorScreen";
import { JobEditorScreen } from "../screens/jobs/JobEditorScreen";
import { JobScreen } from "../screens/jobs/JobScreen";
import { MarketsScreen } from "../screens/markets/MarketsScreen";
import { FarmSettingsScreen } from "../screens/more/FarmSettingsScreen";
import { AlertDetailScreen } from "../screens/scouting/AlertDetailScreen";
import { ObservationEditorScreen } from "../screens/scouting/editor/ObservationEditorScreen";
import { GuideScreen } from "../screens/scouting/guide/GuideScreen";
import { ObservationDetailScreen } from "../screens/scouting/ObservationDetailScreen";
import { ScoutingScreen } from "../screens/scouting/ScoutingScreen";
import { ShareObservationsScreen } from "../screens/scouting/share/ShareObservationsScreen";
import { TeamScreen } from "../screens/team/TeamScreen";
import { TimelineScreen } from "../screens/timeline/TimelineScreen";
import { UnsentWorkScreen } from "../screens/unsent/UnsentWorkScreen";
import { WeatherScreen } from "../screens/weather/WeatherScreen";
import { FarmYieldScreen } from "../screens/yield/farm/FarmYieldScreen";
import { FieldLoadsScreen } from "../screens/yield/field/FieldLoadsScreen";
import { FieldYieldScreen } from "../screens/yield/field/FieldYieldScreen";
import { MonitorTotalScreen } from "../screens/yield/monitor/MonitorTotalScreen";
import { PastHarvestScreen } from "../screens/yield/monitor/PastHarvestScreen";
import type { StackRoutes } from "../types/navigation";
import { guardScreen } from "./guardScreen";
import { HomeTabs } from "./HomeTabs";

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.primary,
    background: palette.ground,
    border: palette.border,
  },
};

const Stack = createNativeStackNavigator<StackRoutes>();

export const FarmNavigator = (): ReactElement => (
  <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
    <Stack.Navigator
      screenLayout={guardScreen}
      // From iOS 26 a drag to the right anywhere goes back, even one meant for a map.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Home" component={HomeTabs} />

      <Stack.Screen name="FieldDetail" component={FieldDetailScreen} />
      <Stack.Screen name="FieldMap" component={FieldMapScreen} />
      <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
      <Stack.Screen
        name="ImportBoundaries"
        component={ImportBoundariesScreen}
      />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="Weather" component={WeatherScreen} />

      <Stack.Screen name="JobDetail" component={JobScreen} />
      <Stack.Screen name="JobEditor" component={JobEditorScreen} />
      <Stack.Screen name="Machine" component={MachineScreen} />
      <Stack.Screen name="MachineEditor" component={MachineEditorScreen} />

      <Stack.Screen name="Scouting" component={ScoutingScreen} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen
        name="ObservationDetail"
        component={ObservationDetailScreen}
      />
      <Stack.Screen
        name="ObservationEditor"
        component={ObservationEditorScreen}
      />
      <Stack.Screen
        name="ShareObservations"
        component={ShareObservationsScreen}
      />

      <Stack.Screen name="LoadEditor" component={LoadEditorScreen} />
      <Stack.Screen name="BinEditor" component={BinEditorScreen} />
      <Stack.Screen name="FarmYield" component={FarmYieldScreen} />
      <Stack.Screen name="FieldYield" component={FieldYieldScreen} />
      <Stack.Screen name="FieldLoads" component={FieldLoadsScreen} />
      <Stack.Screen name="MonitorTotal" component={MonitorTotalScreen} />
      <Stack.Screen name="PastHarvest" component={PastHarvestScreen} />

      <Stack.Screen name="Markets" component={MarketsScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="FarmSettings" component={FarmSettingsScreen} />
      <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
