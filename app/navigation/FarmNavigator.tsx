import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { palette } from "../constants/theme";
import type { StackRoutes } from "../types/navigation";
import { HomeTabs } from "./HomeTabs";
import { screens } from "./screens";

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
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);
